import {
  button,
  card,
  confirm,
  dialog,
  expect,
  expectAccessible,
  fill,
  filterBy,
  link,
  row,
  rows,
  test,
} from './support';

const WAITING = 'records?kind=inspection&status=submitted&search=canal';

test('a search and its filters live in the address', async ({ desk }) => {
  const page = await desk('supervisor', 'records?status=nonsense');
  await expect(rows(page)).toHaveCount(50);
  await button(page, 'Show more').click();
  await expect(rows(page).nth(50)).toBeVisible();

  await page.getByRole('searchbox').fill('excavation');
  await filterBy(page, 'Status', 'Returned');
  await expect(page).toHaveURL(/search=excavation&status=returned$/);
  await page.reload();
  await expect(rows(page)).toHaveText([/Excavation inspection.*1 failed/]);
  await rows(page).click();
  await expect(card(page, 'Answers')).toContainText(/Is water getting in\?YesFailed/);
  await expect(card(page, 'History')).toContainText('Returned by Sarah Okafor');
  await link(page.getByRole('main'), 'Records').click();
  await expect(page.getByRole('searchbox')).toHaveValue('excavation');

  await button(page, 'Date').click();
  await expectAccessible(page);
  await button(page, 'Today').click();
  await button(page, 'Clear search and filters').click();
  await expect(page).toHaveURL(/records$/);
});

test('a record shows its signatures, attendees and lines', async ({ desk }) => {
  const page = await desk('supervisor', 'records?kind=briefing&status=approved');
  await rows(page).first().click();
  await expect(card(page, 'Attendees').getByRole('img').first()).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await expectAccessible(page);
  await page.goto('records?kind=daywork&status=returned');
  await rows(page).first().click();
  await expect(card(page, 'Labour, plant and materials')).toContainText('2.5 h of labour');
});

test('a record is returned with a comment, and a review that comes second is refused', async ({
  desk,
}) => {
  const [sarah, helen] = [await desk('supervisor', WAITING), await desk('admin', WAITING)];
  for (const page of [sarah, helen]) await rows(page).first().click();
  await button(helen, 'Approve').click();

  await button(sarah, 'Return').click();
  await button(sarah, 'Return record').click();
  await expect(dialog(sarah).getByRole('alert')).toContainText('This is required');
  await fill(sarah, { 'What needs changing?': 'Count the lifts again.' });
  await confirm(sarah, 'Return record');
  await expect(card(sarah, 'History')).toContainText('Count the lifts again.');
  await expect(button(sarah, 'Approve')).toBeHidden();
  await expectAccessible(sarah);

  await button(helen, 'Approve record').click();
  await expect(dialog(helen).getByRole('alert')).toContainText('reviewed after you saw it');
});

test('approving takes the grant, even for an admin, and self-approval is labelled', async ({
  desk,
}) => {
  const page = await desk('admin', 'records?kind=diary&status=submitted');
  await row(page, 'Moss Lane').first().click();
  await expect(page.getByText('waiting for a supervisor who may approve')).toBeVisible();
  await expect(button(page, 'Approve')).toBeHidden();

  const sarah = await desk('supervisor', 'records?kind=diary&status=submitted');
  await row(sarah, 'Sarah Okafor').first().click();
  await button(sarah, 'Approve').click();
  await confirm(sarah, 'Approve record');
  await expect(card(sarah, 'History')).toContainText('Self-approved by Sarah Okafor');
});

test('a defect goes through each step, offering only what the rules allow', async ({ desk }) => {
  const page = await desk('supervisor', 'defects', { timezoneId: 'Pacific/Pago_Pago' });
  await row(page, 'Hairline crack').click();
  const steps = page
    .getByRole('main')
    .locator('header')
    .getByRole('button')
    .filter({ hasNotText: 'PDF' });
  await expect(steps).toHaveText(['Comment', 'Assign']);
  await button(page, 'Assign').click();
  await page.getByLabel('Assigned to').selectOption('Sarah Okafor');
  await fill(page, { 'Due date': '2027-03-14' });
  await expectAccessible(page);
  await confirm(page, 'Save assignment');
  await expect(card(page, 'Details')).toContainText('14 Mar 2027');

  for (const [step, confirmation] of [
    ['Start work', 'Start work'],
    ['Resolve', 'Mark resolved'],
    ['Close defect', 'Close defect'],
    ['Reopen', 'Reopen defect'],
  ]) {
    await button(page, step).click();
    await dialog(page).getByRole('textbox').fill(`Note on ${step}`);
    await confirm(page, confirmation);
    await expect(page.getByRole('listitem').last()).toContainText(`Note on ${step}`);
  }
  await expect(steps).toHaveText(['Comment', 'Assign', 'Start work']);
  await expectAccessible(page);
});

test('a photo opens large', async ({ desk }) => {
  const page = await desk('supervisor', 'defects?status=closed');
  await rows(page).first().click();
  await button(page, /^Photo 1 of/)
    .first()
    .click();
  await expect(dialog(page).getByRole('img')).not.toHaveJSProperty('naturalWidth', 0);
  await expectAccessible(page);
});
