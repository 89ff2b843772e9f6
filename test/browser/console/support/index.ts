import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { test as base, expect } from '../../support';
import { signInOn, type Login } from '../../support/phone';

export { button, textbox } from '../../support/filling';
export { expectAccessible } from '../../support/phone';
export * from './desk-work';
export { expect };

export const DESK = { width: 1280, height: 800 };

/** Gives the list into which uncaught errors and breaches of the security policy go. */
export async function watchForFaults(context: BrowserContext, faults: string[] = []) {
  context.on('weberror', (error) => faults.push(error.error().stack ?? error.error().message));
  await context.exposeFunction('reportBreach', (breach: string) => faults.push(breach));
  await context.addInitScript(`addEventListener('securitypolicyviolation', (event) =>
    reportBreach(event.violatedDirective + ' refused ' + event.blockedURI + ' in ' + event.sourceFile))`);
  return faults;
}

interface Fixtures {
  /** Opens the console at a path in a browser of its own, and signs in unless `who` is null. */
  desk: (who: Login | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  async desk({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await use(async (who, path = '', options) => {
      const context = await browser.newContext({
        baseURL: `${server.url}/console/`,
        viewport: DESK,
        ...options,
      });
      contexts.push(context);
      await watchForFaults(context, faults);
      const page = await context.newPage();
      await page.goto(path);
      if (who) {
        await signInOn(page, who);
        await page.getByRole('navigation', { name: 'Sections' }).waitFor();
      }
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'uncaught errors and policy breaches').toEqual([]);
  },
});
