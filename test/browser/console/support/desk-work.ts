import { expect, type Locator, type Page } from '@playwright/test';
import { button, textbox } from '../../support/filling';

export const link = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('link', { name, exact: true });

export const row = (scope: Page | Locator, hasText: string | RegExp) =>
  scope.getByRole('row').filter({ hasText });

export const rows = (scope: Page | Locator) => scope.locator('tbody tr');

export const card = (page: Page, name: string) => page.getByRole('region', { name, exact: true });

export const tick = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('checkbox', { name, exact: true });

/** The one on top. */
export const dialog = (page: Page) => page.getByRole('dialog').or(page.getByRole('alertdialog'));

export const goTo = (page: Page, section: string) =>
  link(page.getByRole('navigation', { name: 'Sections' }), section).click();

export async function fill(scope: Page | Locator, typed: Record<string, string>) {
  for (const [label, text] of Object.entries(typed)) {
    await scope.getByLabel(label, { exact: true }).fill(text);
  }
}

/** Presses a dialog's button, and waits for that dialog to close. */
export async function confirm(page: Page, name: string) {
  const pressed = button(dialog(page), name);
  await pressed.click();
  await expect(pressed).toBeHidden();
}

export async function act(page: Page, on: string, action: string) {
  await button(page, `Actions for ${on}`).click();
  await page.getByRole('menuitem', { name: action, exact: true }).click();
}

export async function filterBy(page: Page, filter: string, choice: string) {
  await button(page.getByRole('search'), new RegExp(`^${filter}`)).click();
  await page.getByRole('menu').getByText(choice, { exact: true }).click();
  await page.keyboard.press('Escape');
}

export const fileOf = (name: string, content: string | Buffer, mimeType = 'text/plain') => ({
  name,
  mimeType,
  buffer: Buffer.from(content),
});

export async function chooseFiles(page: Page, name: string, ...files: ReturnType<typeof fileOf>[]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, name).click(),
  ]);
  await chooser.setFiles(files);
}

export async function addQuestion(page: Page, type: string, label: string) {
  await button(page.getByRole('group', { name: 'Add a question' }), type).click();
  await textbox(page, 'Question').fill(label);
}

export async function startTemplate(page: Page, kind: string, title: string) {
  await button(page, 'New template').click();
  await fill(dialog(page), { Title: title });
  await page.getByRole('radio', { name: kind, exact: true }).check();
  await confirm(page, 'Start building');
}
