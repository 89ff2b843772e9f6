import type { Page } from '@playwright/test';
import { expect, type Phone } from '.';
import { button } from './filling';

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const cards = (page: Page, hasText?: string | RegExp) =>
  page.getByTestId('summary-card').filter({ visible: true, hasText });

export async function openCard(page: Page, hasText: string | RegExp) {
  await openTab(page, 'Records');
  await cards(page, hasText).click();
}

/** Regaining signal starts a sync, whichever screen is open. */
export async function syncInPlace(phone: Phone) {
  await phone.setAirplaneMode(true);
  await phone.setAirplaneMode(false);
}

export const expectAllSynced = (page: Page) =>
  expect(page.getByTestId('sync-banner')).toContainText('All synced');

export const goBack = (page: Page) => button(page, 'Back').click();

/** Gives a function that says how often the screen has been touched since. */
export async function countTaps(page: Page) {
  const taps = await page.evaluateHandle(() => {
    const counted = { count: 0 };
    addEventListener('pointerdown', () => counted.count++, { capture: true });
    return counted;
  });
  return async () => (await taps.jsonValue()).count;
}
