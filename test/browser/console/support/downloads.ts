import { buffer } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { button } from '../../support/filling';

export * from '../../../../server/test/exports/reading';

export async function downloadFrom(page: Page, start: () => Promise<unknown>) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    start(),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await buffer(await download.createReadStream()),
  };
}

/** Chooses from the page's Export menu. */
export async function exportFrom(page: Page, choice: string) {
  await button(page, 'Export').click();
  return downloadFrom(page, () =>
    page.getByRole('menuitem', { name: choice, exact: true }).click(),
  );
}
