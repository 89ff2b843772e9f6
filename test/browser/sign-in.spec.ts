import logins from '../../dev/logins.json' with { type: 'json' };
import { expect, test } from './support';
import { button } from './support/filling';
import { arrive, banner, heading, openMe } from './support/shell';

const NO_PROJECTS = 'No projects assigned – contact your administrator';

test(
  '1. a disabled account is refused and gets no project data',
  { tag: '@acceptance' },
  async ({ phone }) => {
    const leaver = await phone();
    const calls: string[] = [];
    leaver.page.on('request', (request) => {
      if (request.url().includes('/api/')) calls.push(new URL(request.url()).pathname);
    });

    await leaver.signIn('disabled');
    await expect(leaver.page.getByRole('alert')).toContainText('Account disabled');
    await leaver.expectAccessible();

    for (const path of ['/projects', '/records']) {
      await leaver.page.goto(path);
      await expect(button(leaver.page, 'Sign in')).toBeVisible();
    }
    expect(calls).toEqual(['/api/auth/login']);
  },
);

test(
  '2. a user with no assignments sees the empty state',
  { tag: '@acceptance' },
  async ({ phone }) => {
    const starter = await phone();
    await starter.signIn('unassigned');
    await expect(heading(starter, NO_PROJECTS)).toBeVisible();
    await starter.expectAccessible();

    await button(starter.page, 'Sign out').click();
    await expect(button(starter.page, 'Sign in')).toBeVisible();
  },
);

test('a first sync that is slow or fails never claims that there are no projects', async ({
  phone,
}) => {
  const worker = await phone();
  const { page } = worker;
  await page.route('**/api/sync/pull*', () => undefined);
  await worker.signIn('worker');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await worker.expectAccessible();

  await worker.setAirplaneMode(true);
  await expect(heading(worker, 'Projects not loaded yet')).toBeVisible();
  await expect(page.getByText(NO_PROJECTS)).toHaveCount(0);
  await worker.expectAccessible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await worker.setAirplaneMode(false);
  await expect(button(worker.page, /^Calico Wharf HL-214 Last synced just now/)).toBeVisible();
  await worker.expectAccessible();
});

test('sign-in names what is missing, a wrong password and too many attempts', async ({
  phone,
  server,
}) => {
  const worker = await phone();
  const { page } = worker;
  await button(worker.page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText(['Enter your email', 'Enter your password']);
  await worker.expectAccessible();

  await worker.signIn({ email: logins.worker.email, password: 'Not-The-Password' });
  await expect(page.getByRole('alert')).toContainText('Wrong email or password');
  const password = page.getByRole('textbox', { name: 'Password' });
  await expect(password).toHaveJSProperty('type', 'password');
  await button(worker.page, 'Show password').click();
  await expect(password).toHaveJSProperty('type', 'text');
  await expect(password).toHaveValue('Not-The-Password');

  await server.rows('update throttles set attempts = 100');
  await worker.signIn('worker');
  await expect(page.getByRole('alert')).toContainText('Too many attempts');
});

test('the first sign-in needs the network', async ({ phone }) => {
  const worker = await phone();
  await worker.setAirplaneMode(true);
  await worker.signIn('worker');
  await expect(worker.page.getByRole('alert')).toContainText(
    'No connection – sign-in needs network the first time',
  );

  await worker.setAirplaneMode(false);
  await button(worker.page, 'Sign in').click();
  await expect(heading(worker, 'Choose a project')).toBeVisible();
});

test('someone who has signed in before can do so again offline', async ({ phone }) => {
  const worker = await arrive(await phone(), 'worker');
  await openMe(worker);
  await button(worker.page, 'Sign out').click();
  await expect(button(worker.page, 'Sign in')).toBeVisible();
  await worker.setAirplaneMode(true);
  await worker.restart();

  await worker.signIn({ email: logins.worker.email, password: 'not-the-password' });
  await expect(worker.page.getByRole('alert')).toContainText('Wrong email or password');
  await worker.signIn('worker');
  await expect(heading(worker, 'Calico Wharf')).toBeVisible();
  await expect(banner(worker)).toContainText('Offline');

  await worker.setAirplaneMode(false);
  await expect(banner(worker)).toContainText('All synced');
});

test('a forgotten password is reset through the mailed link', async ({ phone, server }) => {
  const worker = await phone();
  const { email } = logins.worker;
  const password = 'three unrelated words';
  await worker.page.getByRole('textbox', { name: 'Email' }).fill(email);
  await button(worker.page, 'Forgot password').click();
  await expect(heading(worker, 'Forgot password')).toBeVisible();
  await worker.expectAccessible();
  await button(worker.page, 'Send reset link').click();
  await expect(heading(worker, 'Check your email')).toBeVisible();
  await worker.expectAccessible();

  const { links } = await server.mail.nextTo(email);
  const resetPage = await worker.page.context().newPage();
  await resetPage.goto(links[0]!);
  await resetPage.getByLabel('New password').fill(password);
  await resetPage.getByLabel('Type it again').fill(password);
  await resetPage.getByRole('button', { name: 'Save password' }).click();
  await expect(resetPage.getByRole('heading', { name: 'Password saved' })).toBeVisible();
  await resetPage.close();

  await button(worker.page, 'Back to sign-in').click();
  await worker.signIn('worker');
  await expect(worker.page.getByRole('alert')).toContainText('Wrong email or password');
  await worker.signIn({ email, password });
  await expect(heading(worker, 'Choose a project')).toBeVisible();
});

test('storage that cannot be read is never taken for an empty phone', async ({ phone }) => {
  const worker = await arrive(await phone(), 'worker');
  await worker.page.addInitScript(() => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = () => {
      throw new Error('The disk is not ready');
    };
    addEventListener('disk-ready', () => (IDBDatabase.prototype.transaction = transaction));
  });
  await worker.restart();
  await expect(heading(worker, 'Toeboard could not start')).toBeVisible();
  await worker.expectAccessible();

  await worker.page.evaluate(() => dispatchEvent(new Event('disk-ready')));
  await button(worker.page, 'Try again').click();
  await expect(heading(worker, 'Calico Wharf')).toBeVisible();
});
