import {
  button,
  confirm,
  expect,
  expectAccessible,
  fill,
  filterBy,
  goTo,
  rows,
  test,
  textbox,
} from './support';

test('closing a dialog or leaving a page asks before typed work is lost', async ({ desk }) => {
  const page = await desk('admin', 'organisation');
  await fill(page, { Address: '1 New Street' });
  await goTo(page, 'People');
  await confirm(page, 'Keep editing');
  await expect(textbox(page, 'Address')).toHaveValue('1 New Street');
  await goTo(page, 'People');
  await confirm(page, 'Discard changes');

  await button(page, 'Invite person').press('Enter');
  await page.keyboard.type('Half a name');
  await page.keyboard.press('Escape');
  await confirm(page, 'Keep editing');
  await expect(textbox(page, 'Full name')).toBeFocused();
  await page.evaluate(() => history.back());
  await confirm(page, 'Keep editing');
  await expect(textbox(page, 'Full name')).toHaveValue('Half a name');

  const [question] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({ runBeforeUnload: true }),
  ]);
  expect(question.type()).toBe('beforeunload');
  await question.accept();
});

test('a list says when it is loading, has failed or is offline, and recovers', async ({ desk }) => {
  const page = await desk('admin', 'people');
  const asked = new Promise((resolve) => page.route('**/admin/defects', resolve));
  await goTo(page, 'Defects');
  const request = await asked;
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

  await page.route('**/admin/defects', (route) =>
    route.fulfill({ status: 502, body: '<h1>Bad gateway' }),
  );
  await request.abort();
  await expect(page.getByRole('alert')).toContainText('The server is not answering');
  await expectAccessible(page);
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(rows(page).first()).toBeVisible();

  await page.context().setOffline(true);
  await filterBy(page, 'Severity', 'Critical');
  await expect(page.getByRole('heading', { name: 'You are offline' })).toBeVisible();
  await page.context().setOffline(false);
  await expect(rows(page)).toHaveCount(1);

  await page.goto('records/mistyped');
  await expect(page.getByText('Nothing at this address')).toBeVisible();
});
