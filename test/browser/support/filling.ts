import type { Locator, Page } from '@playwright/test';
import { TRENCH } from './new-site';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const textbox = (scope: Scope, name: string) =>
  scope.getByRole('textbox', { name, exact: true });

export const option = (page: Page, question: string, name: string) =>
  page.getByRole('radiogroup', { name: question }).getByRole('radio', { name, exact: true });

/** Covered screens stay in the page, so this leaves them out. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const openTile = (page: Page, name: string) =>
  button(page, new RegExp(`^${name} `))
    .last()
    .click();

export async function startTemplate(page: Page, { kind, title }: { kind: string; title: string }) {
  await openTile(page, kind === 'briefing' ? 'Briefing' : 'Inspection/Form');
  await page.getByRole('searchbox').fill(title);
  await button(page, new RegExp(`^${title}`)).click();
}

export const pad = (page: Page) => page.getByRole('img', { name: 'Signature pad' });

/** Signs the open pad and presses its main button. */
export async function signPad(page: Page, done = 'Done') {
  await pad(page).hover();
  const { x, y } = (await pad(page).boundingBox())!;
  await page.mouse.move(x + 30, y + 260);
  await page.mouse.down();
  for (const [step, height] of [170, 280, 200, 270, 230, 255].entries())
    await page.mouse.move(x + 70 + step * 40, y + height);
  await page.mouse.up();
  await button(page, done).click();
}

export async function sign(page: Page, label: string) {
  await button(page, new RegExp(`^Sign( again)?: ${label}`)).click();
  await signPad(page);
  await pad(page).waitFor({ state: 'detached' });
}

/** Answers all that the trench inspection requires. */
export async function fillTrenchInspection(page: Page) {
  await startTemplate(page, TRENCH);
  await textbox(page, 'Which trench?').fill('North outfall');
  await textbox(page, 'Depth in metres').fill('2,4');
  await option(page, 'Are all struts tight?', 'Yes').click();
  await sign(page, 'Inspector’s signature');
}

export async function fillDiary(page: Page, people: string) {
  await option(page, 'Weather', 'Rain').click();
  await textbox(page, 'People on site').fill(people);
}

export async function addLine(page: Page, line: string, typed: Record<string, string>) {
  await button(page, `Add ${line.split(' ')[0]!.toLowerCase()}`).click();
  const card = page.getByRole('group', { name: line });
  for (const [label, text] of Object.entries(typed)) await textbox(card, label).fill(text);
}

export async function returnRecord(page: Page, comment: string) {
  await button(page, 'Return').click();
  await textbox(page, 'What needs changing?').fill(comment);
  await button(page, 'Return record').click();
}
