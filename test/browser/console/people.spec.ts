import logins from '../../../dev/logins.json' with { type: 'json' };
import {
  act,
  button,
  card,
  confirm,
  dialog,
  expect,
  expectAccessible,
  fill,
  filterBy,
  goTo,
  link,
  row,
  rows,
  test,
  textbox,
  tick,
} from './support';

test('a supervisor is invited by a link that is handed over', async ({ desk }) => {
  const page = await desk('admin', 'people');
  await button(page, 'Invite person').click();
  await button(page, 'Invite').click();
  await expect(textbox(page, 'Full name')).toHaveAccessibleDescription('This is required.');

  await fill(dialog(page), { 'Full name': 'Zoë <b>Ash</b>', Email: logins.worker.email });
  await page.getByRole('radio', { name: 'Supervisor' }).check();
  await page.getByRole('radio', { name: 'I will hand it over' }).check();
  for (const name of ['Calico Wharf', 'Approve records']) await tick(page, name).check();
  await button(page, 'Invite').click();
  await expect(textbox(page, 'Email')).toHaveAccessibleDescription(/already has this email/);
  await expectAccessible(page);
  await fill(dialog(page), { Email: 'zoe@harbourline.example' });
  await confirm(page, 'Invite');

  const invited = await desk(null, await textbox(page, 'Password link').inputValue());
  await expect(invited.getByText('zoe@harbourline.example')).toBeVisible();
  await expectAccessible(page);
  await confirm(page, 'Done');
  await link(page, 'Zoë <b>Ash</b>').click();
  await expect(tick(page, /^Approve records/)).toBeChecked();
  await expect(tick(page, /^Close defects/)).not.toBeChecked();

  await button(page, 'Add to projects').click();
  await tick(page, 'Irwell Road Depot').check();
  await confirm(page, 'Add');
  await expect(rows(card(page, 'Projects'))).toHaveCount(2);
  await expectAccessible(page);

  await goTo(page, 'Audit trail');
  await filterBy(page, 'About', 'People');
  await filterBy(page, 'Done by', 'Helen Marsh');
  await expect(row(page, 'Helen Marsh added Zoë <b>Ash</b>')).toBeVisible();
});

test('a person is edited, reset, disabled and enabled, but the last admin stays', async ({
  desk,
  server,
}) => {
  const page = await desk('admin', 'people');
  const tomasz = row(page, 'Tomasz Nowak');
  await act(page, 'Tomasz Nowak', 'Edit');
  await page.getByRole('radio', { name: 'Supervisor' }).check();
  await confirm(page, 'Save');
  await expect(tomasz).toContainText('Supervisor');

  for (const [action, status] of [
    ['Disable account', 'Disabled'],
    ['Enable account', 'Active'],
  ]) {
    await act(page, 'Tomasz Nowak', action);
    await confirm(page, action);
    await expect(tomasz).toContainText(status);
  }
  await act(page, 'Tomasz Nowak', 'Reset password');
  await confirm(page, 'Reset password');
  expect((await server.mail.nextTo(logins.worker.email)).links[0]).toContain(server.url);
  expect((await page.request.post('/auth/login', { data: logins.worker })).status()).toBe(401);

  await act(page, 'Helen Marsh', 'Disable account');
  const asked = new Promise((resolve) => page.route('**/admin/people/*', resolve));
  await button(page, 'Disable account').click();
  const request = await asked;
  await page.keyboard.press('Escape');
  await expect(button(page, 'Cancel')).toBeDisabled();
  await request.continue();
  await expect(dialog(page).getByRole('alert')).toContainText('must keep one admin');
});
