import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { layoutFaults } from '../tour/layout-faults';
import { DESK, expect, test } from './support';
import { PHONE, walks } from './tour/screens';
import { OVERLAYS, walk } from './tour/walk';

const VIEWS = [
  { viewport: PHONE, colorScheme: 'light' },
  { viewport: DESK, colorScheme: 'dark' },
] as const;

/** Lets the page answer a new size or theme, and ends the fades that this starts. */
async function settle() {
  for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  for (const animation of document.getAnimations()) {
    if (animation instanceof CSSTransition) animation.finish();
  }
}

async function faultsOn(page: Page) {
  await page.evaluate(settle);
  const within = (await page.locator(OVERLAYS).count()) > 0 ? OVERLAYS : 'html';
  // Loading axe costs as much as running it, so a page gets it only once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .include(within)
    .analyze();
  const overhang = await page
    .locator('html')
    .evaluate((html) => html.scrollWidth - html.clientWidth);
  return [
    ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ...(await page.evaluate(layoutFaults, { within, excerpts: '[class*=line-clamp]' })),
    ...(overhang > 0 ? [`the page is ${overhang} too wide`] : []),
  ];
}

for (const [subject, screens] of Object.entries(walks)) {
  test(`${subject}: every screen is accessible and fits, in large Spanish`, async ({
    desk,
    server,
  }) => {
    test.slow();
    const page = await desk(null, '', { locale: 'es-MX' });
    await page.evaluate(() => (localStorage.preferences = '{"state":{"textScale":1.5}}'));
    await page.reload();
    await walk(page, server, screens, async (shows) => {
      for (const { viewport, colorScheme } of VIEWS) {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        await expect
          .poll(() => faultsOn(page), {
            message: `“${shows}” at ${viewport.width}`,
            timeout: 30_000,
          })
          .toEqual([]);
      }
    });
  });
}
