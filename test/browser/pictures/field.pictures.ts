import type { Page } from '@playwright/test';
import { expect, test } from '../support';
import { tours } from '../tour/stops';
import { visitorWith, walk, type Stop } from '../tour/visitor';
import { savePicture } from './save-picture';

const preferences: Stop[] = [
  [
    'me',
    'preferences.title',
    async ({ arrive, tap, scrollTo }) => {
      await arrive('worker');
      await tap('common.tab.me');
      await scrollTo('preferences.title');
    },
  ],
  [
    'text size',
    'preferences.textSize.sample',
    async ({ open, tap }) => {
      await open('preferences.textSize.title');
      await tap(...Array(3).fill('preferences.textSize.larger'));
    },
  ],
  [
    'dark',
    'Para usted',
    async ({ open, tap }) => {
      await tap(...Array(3).fill('preferences.textSize.smaller'), 'common.close');
      await open('preferences.theme.title', 'preferences.theme.dark');
      await open('preferences.language.title', 'Español');
      await tap('Crear');
    },
  ],
];

/** Each picture's tour, and the stops on it that it shows. */
const strips: Record<string, [Stop[], ...string[]]> = {
  start: [tours.gettingIn, 'sign-in', 'projects', 'capture'],
  clock: [tours.clock, 'clocked out', 'clocked in', 'outside the fence', 'corrected shift'],
  form: [tours.forms, 'templates', 'form', 'failed item', 'signature pad'],
  plant: [tours.plant, 'scanner', 'asset check', 'defect prompt', 'do not use'],
  defect: [tours.defects, 'new defect', 'markup', 'defect', 'proof of the fix'],
  offline: [tours.trouble, 'offline', 'sync log', 'refused work'],
  preferences: [preferences, 'me', 'text size', 'dark'],
  crew: [tours.crew, 'briefing', 'roster', 'signing round', 'roll call'],
  review: [tours.records, 'records', 'record', 'return', 'returned record'],
};

async function screenshotAtRest(page: Page) {
  await expect(page.getByTestId('toast').or(page.getByText('Saving…'))).toHaveCount(0);
  await page.evaluate(() => (document.activeElement as HTMLElement).blur());
  return page.screenshot({ animations: 'disabled' });
}

for (const [name, [stops, ...shown]] of Object.entries(strips)) {
  test(`field guide: ${name}`, async ({ phone, server }) => {
    const theirs = await phone({ viewport: { width: 390, height: 780 }, deviceScaleFactor: 1.5 });
    const screenshots: Buffer[] = [];
    const end = stops.findLastIndex(([stop]) => shown.includes(stop)) + 1;
    await walk(visitorWith(theirs, server, 'en'), stops.slice(0, end), async (stop) => {
      if (shown.includes(stop))
        screenshots[shown.indexOf(stop)] = await screenshotAtRest(theirs.page);
    });
    await savePicture(`field-${name}`, screenshots);
  });
}
