import logins from '../../../dev/logins.json' with { type: 'json' };
import { signInOn } from '../support/phone';
import {
  button,
  confirm,
  dialog,
  expect,
  expectAccessible,
  fill,
  goTo,
  link,
  row,
  rows,
  test,
  textbox,
} from './support';

test('signing in explains each refusal, then opens the page that was asked for', async ({
  desk,
}) => {
  const page = await desk(null, 'defects?severity=critical');
  await signInOn(page, { ...logins.admin, password: 'not the password' });
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
  await signInOn(page, 'worker');
  await expect(page.getByRole('alert')).toContainText('Use the phone app');
  await expectAccessible(page);

  await signInOn(page, 'admin');
  await expect(rows(page)).toHaveText([/Toeboard missing/]);
  await button(page, /Helen Marsh/).click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await page.context().cookies()).toEqual([]);
});

test('a forgotten password is reset by mail', async ({ desk, server }) => {
  const page = await desk(null);
  await fill(page, { Email: logins.admin.email });
  await link(page, 'Forgot password?').click();
  await button(page, 'Send the link').click();
  await expect(page.getByText('Check your mail')).toBeVisible();
  await expectAccessible(page);
  expect((await server.mail.nextTo(logins.admin.email)).links[0]).toContain(server.url);
});

test('a supervisor sees their own projects and no set-up', async ({ desk }) => {
  const page = await desk('supervisor', 'people');
  await expect(page.getByText('This page is for admins')).toBeVisible();
  await expect(page.getByRole('navigation')).toContainText(/Records.*Defects/);
  await expect(page.getByRole('navigation')).not.toContainText(
    /Projects|People|Templates|Assets|Documents|Devices|Audit trail|Organisation/,
  );
  await goTo(page, 'Records');
  await button(page, 'Project').click();
  await expect(page.getByRole('menuitemradio')).toHaveText([
    'Any',
    'Calico Wharf',
    'Moss Lane Primary School',
  ]);
});

test('what was typed is still sent after the sign-in has ended', async ({ desk }) => {
  const page = await desk('admin', 'assets');
  await button(page, 'Add asset').click();
  await fill(dialog(page), { Name: 'Lighting tower', Tag: 'LT-1', Type: 'Lighting' });
  await page.context().clearCookies();
  await button(dialog(page), 'Add asset').click();

  await textbox(page, 'Password').fill(logins.admin.password);
  await expectAccessible(page);
  await confirm(page, 'Carry on');
  await expect(row(page, 'Lighting tower')).toBeVisible();
});

test('work is not sent as someone who signed in on another tab', async ({ desk, server }) => {
  const page = await desk('supervisor', 'defects');
  await row(page, 'Hairline crack').click();
  await button(page, 'Comment').click();
  await fill(page, { 'Your comment': 'Sarah wrote this' });

  await page.context().clearCookies();
  const otherTab = await page.context().newPage();
  await otherTab.goto('');
  await signInOn(otherTab, 'admin');
  await expect(link(otherTab, 'People')).toBeVisible();

  await button(page, 'Add comment').click();
  await textbox(page, 'Password').fill(logins.supervisor.password);
  await confirm(page, 'Carry on');
  await expect(page.getByRole('listitem').last()).toHaveText(
    /^Sarah Okafor commented.*Sarah wrote this/,
  );
  expect(
    await server.rows(`select 1 from writes where body::text like '%Sarah wrote this%'`),
  ).toHaveLength(1);
});
