import { setTimeout } from 'node:timers/promises';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { phoneOn, type Phone } from './phone';
import { siteDay, startTestServer, type TestServer } from './server';

export { kilometreNorthOf, ON_SITE } from '../../../dev/web/controls';
export { makePhoto } from './photos';
export { expect, type Phone, type TestServer };

interface Fixtures {
  server: TestServer;
  /** Each call unpacks another new phone and opens the app on it. */
  phone: (options?: BrowserContextOptions) => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async server({}, use, testInfo) {
    // Tests speak of today, so one that could run past midnight waits for it.
    const { timeout } = testInfo;
    if (siteDay(timeout) !== siteDay()) testInfo.setTimeout(2 * timeout);
    while (siteDay(timeout) !== siteDay()) await setTimeout(1_000);

    const server = await startTestServer();
    await use(server);
    await server.close();
  },

  async phone({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    const uncaught: string[] = [];

    await use(async (options) => {
      const context = await browser.newContext({
        baseURL: server.appUrl,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        ...options,
      });
      contexts.push(context);
      // Against a running Metro, saving a file would otherwise reload the app in mid-test.
      await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaught.push(error.stack || error.message));
      await page.goto('/');
      return phoneOn(page);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaught, 'uncaught errors in the app').toEqual([]);
  },
});
