import type { Page } from '@playwright/test';
import { setUp } from '@toeboard/server';
import {
  act,
  addQuestion,
  button,
  card,
  confirm,
  dialog,
  expect,
  expectAccessible,
  fill,
  goTo,
  link,
  row,
  startTemplate,
  test,
  textbox,
  tick,
} from './support';

const questions = (page: Page) => card(page, 'Questions').getByRole('listitem');
const expectSaved = (page: Page) => expect(page.getByText('All changes saved')).toBeVisible();

test('a template with every type of question is built, previewed and published', async ({
  desk,
  server,
}) => {
  const page = await desk('admin', 'templates');
  await startTemplate(page, 'Inspection', 'Pump check');
  await addQuestion(page, 'Number', 'Pressure');
  await fill(page, { 'Lowest allowed': '9', 'Highest allowed': '6,5' });
  await addQuestion(page, 'Yes/No', 'Any leaks?');
  await tick(page, 'Fails on No').uncheck();
  await tick(page, 'Fails on Yes').check();
  await tick(page, 'Required').check();
  await addQuestion(page, 'Choice', 'Hoses');
  await textbox(page, 'Option 1').fill('Sound');
  await page.keyboard.press('Enter');
  await tick(page, 'Fails').last().check();
  await textbox(page, 'Option 2').fill('Split');
  await expectAccessible(page);
  const plain = ['Text', 'Date', 'Photo', 'Signature', 'Location'];
  for (const type of plain) await addQuestion(page, type, `The ${type}`);

  const leaks = page.getByRole('complementary').getByRole('group', { name: 'Any leaks?' });
  await leaks.getByText('Yes').click();
  await expect(leaks).toContainText('Failed');

  await button(page, 'Publish').click();
  await expect(textbox(page, 'Lowest allowed')).toBeFocused();
  await fill(page, { 'Lowest allowed': '0' });
  await button(page, 'Publish').click();
  await confirm(page, 'Publish version 1');
  await expect(button(page, 'Publish')).toBeDisabled();

  const [{ fields }] = await server.rows(
    `select fields from template_versions where title = 'Pump check'`,
  );
  expect(fields).toMatchObject([
    { type: 'number', label: 'Pressure', min: 0, max: 6.5 },
    { type: 'yesNoNa', required: true, failOn: ['yes'] },
    { type: 'choice', options: ['Sound', 'Split'], failOn: ['Split'] },
    ...plain.map((type) => ({ type: type.toLowerCase() })),
  ]);
});

test('a condition is built, tried in the preview, and kept through rewording and moving', async ({
  desk,
  server,
}) => {
  const page = await desk('admin', 'templates');
  await startTemplate(page, 'Inspection', 'Sump check');
  await addQuestion(page, 'Choice', 'Faults');
  await textbox(page, 'Option 1').fill('Leak');
  await tick(page, 'Allow several answers').check();
  await button(page, 'Section heading').click();
  await page.keyboard.type('The pump');
  await addQuestion(page, 'Date', 'Since when?');
  await tick(page, 'Ask for the time too').check();
  await button(page, 'Guidance').click();
  await page.keyboard.type('Ask the last operator.');
  await button(page, 'Condition').click();
  await page.getByRole('combobox', { name: 'Test' }).selectOption('is one of');
  await tick(card(page, 'Questions'), 'Leak').check();
  await expectAccessible(page);
  await button(page, 'Move up').click();
  await expect(page.getByText('must come after the one that it depends on')).toBeVisible();
  await button(page, 'Close').click();

  await addQuestion(page, 'Number', 'Depth');
  await fill(page, { 'Highest that passes': '0,5' });
  await tick(page, 'Critical').check();
  await button(page, /^1\. Faults/).click();
  await textbox(page, 'Option 1').fill('Oil leak');
  await button(page, 'Move down').click();

  const preview = page.getByRole('complementary', { name: 'Phone preview' });
  await expect(preview).not.toContainText('Since when?');
  await tick(preview, 'Oil leak').check();
  await textbox(preview, 'Try an answer: Depth').fill('0.6');
  await expect(preview).toContainText(/Failed.*Since when\?.*Score 0%/);
  await expectAccessible(page);
  await button(page, 'Publish').click();
  await confirm(page, 'Publish version 1');

  const [{ fields }] = await server.rows(
    `select fields from template_versions where title = 'Sump check'`,
  );
  expect(fields).toMatchObject([
    { label: 'Depth', section: 'The pump', passMax: 0.5, critical: true },
    { label: 'Faults', multiple: true },
    {
      withTime: true,
      guidance: 'Ask the last operator.',
      showIf: { key: fields[1].key, test: 'oneOf', options: ['Oil leak'] },
    },
  ]);

  await page.goto('records?search=barriers+haul');
  await row(page, '55%').click();
  await expect(card(page, 'Air')).toContainText(/18\.2.*Failed.*Nobody has gone in/);
  await expect(card(page, 'The job')).not.toContainText('dust extraction');
  await button(page, 'Photo 1 of 1').click();
  await expect(dialog(page).getByTestId('marks')).toBeVisible();
  await expectAccessible(page);
  await tick(page, 'Show arrows and circles').uncheck();
  await expect(dialog(page).getByTestId('marks')).toBeHidden();
});

test('among 300 questions, one is dragged, moved by keys, duplicated and deleted', async ({
  desk,
  server,
}) => {
  const [{ org_id }] = await server.rows(`select org_id from projects where code = 'HL-214'`);
  const fields = Array.from({ length: 300 }, (_, index) => ({
    key: `k${index}`,
    label: `Item ${index}?`,
    type: 'yesNoNa',
    required: true,
  }));
  const { id } = await setUp.publishTemplate(
    server.services,
    { orgId: org_id, id: null },
    { kind: 'inspection', title: 'Long', fields },
  );
  const page = await desk('admin', `templates/${id}`);
  async function expectFirst(...items: number[]) {
    for (const [place, item] of items.entries())
      await expect(questions(page).nth(place)).toContainText(`Item ${item}?`);
  }
  const handle = (number: number) => page.getByTitle(`Reorder question ${number}`, { exact: true });

  await handle(1).hover();
  const { x, y } = (await handle(3).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 20, { steps: 4 });
  await expect(page.getByText('Place 3 of 300.')).toBeAttached();
  await page.mouse.up();
  await expectFirst(1, 2, 0);

  await handle(2).hover();
  await handle(2).press('Space');
  await expect(page.getByText('Place 2 of 300.')).toBeAttached();
  await page.keyboard.press('ArrowUp');
  await expect(page.getByText('Place 1 of 300.')).toBeAttached();
  await page.keyboard.press('Space');
  await expectFirst(2, 1, 0);

  await questions(page).first().getByText('Item 2?').click();
  await page.getByTitle('Duplicate question').click();
  await page.getByTitle('Move down').press('Enter');
  await page.keyboard.press('Enter');
  await expectFirst(2, 1, 0, 2, 3);
  await page.getByTitle('Delete question').click();
  await expectFirst(2, 1, 0, 3);
  await page.getByText('Undo delete').click();
  await expectSaved(page);
  await page.reload();
  await expectFirst(2, 1, 0, 2, 3);
});

test('a new version comes after its warnings, and earlier ones stay', async ({ desk }) => {
  const page = await desk('admin', 'templates');
  await link(page, 'Scaffold inspection').click();
  await button(page, /Number of lifts/).click();
  await button(page, 'Delete question').click();
  await addQuestion(page, 'Text', 'Tag number');
  await tick(page, 'Required').check();
  await goTo(page, 'Templates');
  await row(page, 'Unpublished changes').click();

  await button(page, 'Publish').click();
  await expect(dialog(page)).toContainText(
    /No longer asked.*Number of lifts.*Newly required.*Tag number/,
  );
  await expectAccessible(page);
  await confirm(page, 'Publish version 2');
  await act(page, 'Scaffold inspection', 'Withdraw');
  await confirm(page, 'Withdraw');
  await expect(page.getByText('Withdrawn', { exact: true })).toBeVisible();

  await button(page, 'Versions').click();
  await link(page, 'Version 1').click();
  await button(page, 'Use as draft').click();
  await confirm(page, 'Replace the draft');
  await expect(button(page, /Number of lifts/)).toBeVisible();
  await act(page, 'Scaffold inspection', 'Discard draft');
  await confirm(page, 'Discard draft');
  await expect(button(page, /Tag number/)).toBeVisible();

  await act(page, 'Scaffold inspection', 'Duplicate');
  await confirm(page, 'Duplicate');
  await act(page, 'Copy of Scaffold inspection', 'Delete template');
  await confirm(page, 'Delete template');
  await expect(row(page, 'Scaffold inspection')).toHaveCount(1);
});

test('a draft survives being offline, and a second editor', async ({ desk }) => {
  const [mine, theirs] = [await desk('admin', 'templates'), await desk('admin', 'templates')];
  for (const page of [mine, theirs]) {
    await link(page, 'Near miss report').click();
    await expectSaved(page);
  }
  await theirs.context().setOffline(true);
  await fill(theirs, { Title: 'Their title' });
  await expect(theirs.getByText('Not saved')).toBeVisible();
  await goTo(theirs, 'Templates');
  await confirm(theirs, 'Keep editing');
  await theirs.context().setOffline(false);
  await expectSaved(theirs);

  await fill(mine, { Title: 'My title' });
  await expect(mine.getByRole('alert')).toContainText('Someone else changed this template');
  await button(mine, 'Keep mine').click();
  await expectSaved(mine);
  await fill(theirs, { Title: 'Their second title' });
  await button(theirs, 'Keep theirs').click();
  await expect(textbox(theirs, 'Title')).toHaveValue('My title');
});
