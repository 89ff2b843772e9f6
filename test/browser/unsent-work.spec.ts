import { setUp } from '@toeboard/server';
import logins from '../../dev/logins.json' with { type: 'json' };
import { expect, makePhoto, test, type Phone, type TestServer } from './support';
import { cards } from './support/browsing';
import { addLine, button, openTile, returnRecord, textbox } from './support/filling';
import { arrive, banner, heading, membershipOf, openMe } from './support/shell';

const TITLE = 'Loose toeboard on the third lift';

async function raiseDefect(phone: Phone, { photos = 0 } = {}) {
  await button(phone.page, /^Defect/).click();
  await phone.page.getByRole('textbox', { name: 'Title' }).fill(TITLE);
  for (let taken = 1; taken <= photos; taken++) {
    await phone.takePhoto(
      button(phone.page, /^Take photo/),
      await makePhoto({ width: 400, height: 300 }),
    );
    await expect(button(phone.page, `Remove photo ${taken}`)).toBeVisible();
  }
  await button(phone.page, 'Raise defect').click();
  await expect(banner(phone)).toContainText('1 item pending');
}

async function withUnsentDefect(phone: Phone, options?: { photos: number }) {
  await arrive(phone, 'worker');
  await phone.setAirplaneMode(true);
  await raiseDefect(phone, options);
  return phone;
}

const raisedBy = async (server: TestServer) =>
  (
    await server.rows(
      `select email from defects join users on users.id = author_id
       where content::jsonb->>'title' = $1`,
      [TITLE],
    )
  ).map(({ email }) => email);

const text = ({ page }: Phone, words: string) => page.getByText(words).filter({ visible: true });

test('sign-out warns of unsynced work, which waits for its owner on a shared phone', async ({
  phone,
  server,
}) => {
  const shared = await withUnsentDefect(await phone());
  await openMe(shared);
  await button(shared.page, 'Sign out').click();
  await expect(
    shared.page.getByRole('alertdialog', { name: '1 item is not synced' }),
  ).toBeVisible();
  await shared.expectAccessible();
  await button(shared.page, 'Stay signed in').click();
  await button(shared.page, 'Sign out').click();
  await button(shared.page, 'Sign out anyway').click();
  await expect(button(shared.page, 'Sign in')).toBeVisible();

  await shared.setAirplaneMode(false);
  await arrive(shared, 'supervisor');
  expect(await raisedBy(server)).toEqual([]);
  await openMe(shared);
  await button(shared.page, 'Sign out').click();

  await shared.signIn('worker');
  await expect(banner(shared)).toContainText('All synced');
  expect(await raisedBy(server)).toEqual([logins.worker.email]);
});

test('the sync log counts uploaded photos, and retries the rest', async ({ phone }) => {
  const worker = await withUnsentDefect(await phone(), { photos: 3 });
  let uploads = 0;
  await worker.page.route('**/api/media', (route) =>
    ++uploads === 1
      ? route.continue()
      : route.fulfill({ status: 413, json: { code: 'file_too_large', message: '' } }),
  );
  await banner(worker).click();
  await expect(text(worker, '0 of 3 photos')).toBeVisible();
  await worker.expectAccessible();

  await worker.setAirplaneMode(false);
  await expect(text(worker, '1 of 3 photos')).toBeVisible();
  await expect(text(worker, 'can be at most 10 MB').first()).toBeVisible();
  await worker.expectAccessible();

  await worker.page.unrouteAll();
  await button(worker.page, `Retry: ${TITLE}`).click();
  await expect(banner(worker)).toContainText('All synced');
  await expect(heading(worker, 'Needs attention')).toHaveCount(0);
  await worker.expectAccessible();
});

test('work refused after leaving a project shows its reason, and syncs on return', async ({
  phone,
  server,
}) => {
  const worker = await withUnsentDefect(await phone());
  const { by, ...member } = await membershipOf(server, 'worker');
  await setUp.removeMember(server.services, by, member);
  await worker.setAirplaneMode(false);

  await expect(heading(worker, 'Choose a project')).toBeVisible();
  await expect(banner(worker)).toContainText('1 item needs attention');
  await banner(worker).click();
  await expect(text(worker, 'You are not assigned to this project').first()).toBeVisible();
  await worker.expectAccessible();
  expect(await raisedBy(server)).toEqual([]);
  await button(worker.page, `View: ${TITLE}`).click();
  await expect(heading(worker, TITLE)).toBeVisible();
  await button(worker.page, 'Close').click();

  await setUp.setMember(server.services, by, member);
  await button(worker.page, 'Sync now').click();
  await expect(banner(worker)).toContainText('All synced');
  expect(await raisedBy(server)).toEqual([logins.worker.email]);
});

test('a draft on a project that its author has left can be read and deleted', async ({
  phone,
  server,
}) => {
  const supervisor = await arrive(await phone(), 'supervisor');
  const { page } = supervisor;
  await openTile(page, 'Daywork');
  await textbox(page, 'Description of work').fill('Pump out the lift pit');
  await supervisor.takePhoto(button(page, 'Take photo'));
  await expect(page.getByRole('img', { name: /^Photo 1/ })).toBeVisible();
  await addLine(page, 'Labour 1', { Trade: 'Ganger', 'Total hours': '1,500' });
  await button(page, 'Save draft').click();
  await expect(banner(supervisor)).toContainText('1 draft');
  const { by, ...member } = await membershipOf(server, 'supervisor');
  await setUp.removeMember(server.services, by, member);
  await supervisor.restart();
  await expect(heading(supervisor, 'Choose a project')).toBeVisible();
  await supervisor.restart();

  await banner(supervisor).click();
  await expect(heading(supervisor, 'Drafts on projects you have left')).toBeVisible();
  await button(page, /^View: /).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('group', { name: 'Description of work' })).toContainText('lift pit');
  await expect(sheet).toContainText('Ganger · 1,500');
  await expect(sheet.getByRole('img', { name: /^Photo 1/ })).toBeVisible();
  await supervisor.expectAccessible();
  await button(page, 'Close').click();

  await button(page, /^Delete draft: /).click();
  await button(page, 'Delete draft').click();
  await expect(heading(supervisor, 'Drafts on projects you have left')).toBeHidden();
  await expect(banner(supervisor)).not.toContainText('draft');
});

test('a review that came too late needs attention until it is dismissed', async ({ phone }) => {
  const [late, prompt] = [await phone(), await phone()];
  for (const supervisor of [late, prompt]) {
    await arrive(supervisor, 'supervisor');
    await button(supervisor.page, /awaiting review/).click();
    await cards(supervisor.page).first().click();
  }
  await late.setAirplaneMode(true);
  await button(late.page, 'Approve').click();
  await button(late.page, 'Approve record').click();
  await returnRecord(prompt.page, 'Add the afternoon’s pour');
  await expect(button(prompt.page, 'Return record')).toHaveCount(0);
  await prompt.restart();
  await expect(banner(prompt)).toContainText('All synced');

  await late.restart();
  await late.setAirplaneMode(false);
  await expect(banner(late)).toContainText('1 item needs attention');
  await banner(late).click();
  await expect(text(late, 'reviewed after you saw it').first()).toBeVisible();
  await late.expectAccessible();
  await button(late.page, /^Dismiss/).click();
  await expect(banner(late)).toContainText('All synced');
});

test('a disabled account is blocked, and keeps its work until an admin takes it in', async ({
  phone,
  server,
}) => {
  const worker = await withUnsentDefect(await phone(), { photos: 1 });
  const { by, userId } = await membershipOf(server, 'worker');
  await setUp.disablePerson(server.services, by, userId);
  await worker.setAirplaneMode(false);
  await expect(heading(worker, 'Account disabled')).toBeVisible();

  await worker.page.goto('/records');
  await expect(text(worker, '1 unsynced item is kept')).toBeVisible();
  await expect(text(worker, TITLE)).toBeVisible();
  await expect(worker.page.getByRole('tab')).toHaveCount(0);
  await worker.expectAccessible();

  const reported = () =>
    server.rows(
      `select write->>'hash' as hash from devices, jsonb_array_elements(held->'writes') write where user_id = $1`,
      [userId],
    );
  await expect.poll(reported).toHaveLength(1);
  const [{ hash }] = await reported();
  await setUp.decideHandover(server.services, by, userId, [{ hash, decision: 'take' }]);
  await button(worker.page, 'Check again').click();
  await expect(text(worker, 'No unsynced work is left')).toBeVisible();
  expect(await raisedBy(server)).toEqual([logins.worker.email]);

  await setUp.updatePerson(server.services, by, userId, { active: true });
  await button(worker.page, 'Check again').click();
  await expect(heading(worker, 'Calico Wharf')).toBeVisible();
});

test('an ended sign-in asks for the password and never stops capture', async ({
  phone,
  server,
}) => {
  const worker = await arrive(await phone(), 'worker');
  await server.rows('update sessions set ended = true');
  await worker.restart();
  await expect(banner(worker)).toContainText('Enter your password again');
  await raiseDefect(worker);

  await banner(worker).click();
  const password = worker.page.getByRole('textbox', { name: 'Password' });
  await password.fill('not-the-password');
  await button(worker.page, 'Sign in and sync').click();
  await expect(worker.page.getByRole('alert')).toContainText('Wrong password');
  await worker.expectAccessible();

  await password.fill(logins.worker.password);
  await button(worker.page, 'Sign in and sync').click();
  await expect(banner(worker)).toContainText('All synced');
  expect(await raisedBy(server)).toEqual([logins.worker.email]);
});

test('the banner names a Wi-Fi sign-in page, a wrong clock and full storage', async ({ phone }) => {
  const worker = await arrive(await phone(), 'worker');
  const { page } = worker;
  await page.route('**/api/**', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Site cabin Wi-Fi</h1>' }),
  );
  await raiseDefect(worker);
  await expect(banner(worker)).toContainText('Wi-Fi may need a sign-in');
  await expect(banner(worker)).toContainText('1 item pending');
  await worker.expectAccessible();

  await page.unrouteAll();
  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await worker.restart();
  await expect(banner(worker)).toContainText('This phone’s clock is wrong');
  await worker.expectAccessible();

  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await openMe(worker);
  await button(worker.page, 'Sync now').click();
  await expect(banner(worker)).toContainText('Not saved');
  await worker.expectAccessible();
});
