import logins from '../../dev/logins.json' with { type: 'json' };
import { expect, test } from './support';
import { signInOn } from './support/phone';

test('a phone reaches the server, except in airplane mode', async ({ phone, server }) => {
  const worker = await phone();
  await worker.setAirplaneMode(true);
  await worker.restart();
  await worker.signIn('worker');
  await expect(worker.page.getByText('No connection')).toBeVisible();
  await worker.expectAccessible();

  await worker.setAirplaneMode(false);
  await worker.page.getByRole('button', { name: /Forgot/ }).click();
  await worker.page.getByRole('button', { name: /Send/ }).click();
  expect((await server.mail.nextTo(logins.worker.email)).links[0]).toContain(server.url);
});

test('the dev panel controls two phones separately', async ({ phone }) => {
  const { page, expectAccessible } = await phone({ viewport: { width: 1280, height: 900 } });
  await page.goto('/dev');
  const press = (name: string) => page.getByRole('button', { name }).click();
  const first = page.getByTitle('Phone 1').contentFrame();
  const second = page.getByTitle('Phone 2').contentFrame();

  await page.getByLabel('Airplane mode').check();
  await press('Phone 2');
  for (const app of [first, second]) await signInOn(app, 'unassigned');
  await expect(first.getByText('No connection')).toBeVisible();
  await expect(second.getByText('No projects assigned')).toBeVisible();
  expect(await second.locator('body').evaluate(() => innerWidth)).toBe(390);
  await expectAccessible();

  await press('Restart app');
  await expect(second.getByText('No projects assigned')).toBeVisible();

  page.once('dialog', (question) => question.accept());
  await press('Wipe phone');
  await expect(second.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});
