import type { Page, Request } from '@playwright/test';
import type { TestServer } from '../../support';
import { expect } from '../support';

/** An address, which starts with a slash; the name of something to press; or anything else to do. */
export type Step = string | RegExp | ((page: Page, server: TestServer) => Promise<unknown>);

/** Words that it shows, and the way there from the screen before. */
export type Screen = [shows: string, ...steps: Step[]];

export const OVERLAYS = '[role=dialog], [role=alertdialog], [role=menu]';

const inFront = (page: Page) => page.locator(`body, ${OVERLAYS}`).last();

function press(page: Page, name: string | RegExp) {
  const [button, link, item] = (['button', 'link', 'menuitem'] as const).map((role) =>
    inFront(page).getByRole(role, { name, exact: true }),
  );
  return button.or(link).or(item).first().click();
}

/** Goes to each screen in turn, and looks at it once it has loaded. */
export async function walk(
  page: Page,
  server: TestServer,
  screens: Screen[],
  look: (shows: string) => Promise<void>,
) {
  const underWay = new Set<Request>();
  page.on('request', (request) => request.resourceType() === 'xhr' && underWay.add(request));
  page.on('requestfinished', (request) => underWay.delete(request));
  page.on('requestfailed', (request) => underWay.delete(request));
  page.on('domcontentloaded', () => underWay.clear());

  for (const [shows, ...steps] of screens) {
    for (const step of steps) {
      if (typeof step === 'function') await step(page, server);
      else if (typeof step === 'string' && step.startsWith('/')) await page.goto(step.slice(1));
      else await press(page, step);
    }
    await expect(page.locator(`main, ${OVERLAYS}`).last()).toContainText(shows);
    await expect.poll(() => underWay.size, { intervals: [20] }).toBe(0);
    await expect(page.getByRole('progressbar', { name: 'Cargando' })).toHaveCount(0);
    await look(shows);
    await page.keyboard.press('Escape');
  }
}
