import { expect, test, vi } from 'vitest';
import { hours } from '../src/durations';
import { company, PASSWORD, post, serverForFile, times, verdictOf } from './support';

const server = await serverForFile({ listen: true, settings: { logLevel: 'silent' } });
const NEW_PASSWORD = 'crème brûlée on site';

const forgot = (email: string) => post(server, '/auth/forgot', { email });
const reset = (link: string, password = NEW_PASSWORD) =>
  post(server, '/auth/reset', { token: new URL(link).searchParams.get('token'), password });
const submitForm = (link: string, password: string, repeat = password) =>
  fetch(link, { method: 'POST', body: new URLSearchParams({ password, repeat }) });
const queuedJobs = async () =>
  (
    await server.pool.query(
      `select id, last_error from graphile_worker.jobs where task_identifier = 'reset_mail'`,
    )
  ).rows;
const eventually = () => expect.poll(queuedJobs, { timeout: 20_000 });

async function linkFor(email: string) {
  await forgot(email);
  return (await server.mail.nextTo(email)).links[0];
}

test('the mailed link opens a page that sets the password and ends every sign-in', async () => {
  const { wendy, sam } = await company(server);
  const link = await linkFor(wendy.email);
  const page = await fetch(link);
  const html = await page.text();
  expect(html).toContain('Choose a new password');
  expect(html).not.toContain('<script');
  expect(page.headers.get('referrer-policy')).toBe('no-referrer');
  expect(page.headers.get('cache-control')).toBe('no-store');

  expect(await (await submitForm(link, 'short')).text()).toContain('Use between 10 and 256');
  expect(await (await submitForm(link, NEW_PASSWORD, 'other')).text()).toContain('differ');
  expect(await (await submitForm(link, NEW_PASSWORD)).text()).toContain('Password saved');

  const login = (password: string) => post(server, '/auth/login', { email: wendy.email, password });
  expect(verdictOf(await wendy.get('/sync/pull'))).toBe('401 signed_out');
  expect(verdictOf(await login(PASSWORD))).toBe('401 wrong_credentials');
  expect((await login(NEW_PASSWORD.normalize('NFD'))).statusCode).toBe(200);
  expect((await sam.get('/sync/pull')).statusCode).toBe(200);
  expect(await (await fetch(link)).text()).toContain('This link no longer works');
});

test('a link works once, even when used twice at the same moment, and voids the others', async () => {
  const { wendy } = await company(server);
  const [link, spare] = [await linkFor(wendy.email), await linkFor(wendy.email)];
  expect(verdictOf(await reset(link, 'short'))).toBe('400 invalid');
  const replies = await Promise.all([reset(link), reset(link)]);
  expect(replies.map((reply) => reply.json().code ?? 'ok').sort()).toEqual(['link_expired', 'ok']);
  expect(verdictOf(await reset(spare))).toBe('400 link_expired');
});

test('a link expires after an hour, or when the email changes', async () => {
  const { wendy, sam, by } = await company(server);
  const [wendys, sams] = [await linkFor(wendy.email), await linkFor(sam.email)];
  await server.setUp.updatePerson(by, sam.id, { email: 'samuel@acme.example' });
  expect(verdictOf(await reset(sams))).toBe('400 link_expired');
  server.skipTime(hours(1));
  expect(verdictOf(await reset(wendys))).toBe('400 link_expired');
});

test('an invited person is welcomed, and their email stays text', async () => {
  const { by } = await company(server);
  const email = "o'neil&lt@acme.example";
  await server.setUp.addPerson(by, { name: 'Orla', email, role: 'worker' });
  const html = await (await fetch(await linkFor(email))).text();
  expect(html).toContain('Choose your password');
  expect(html).toContain('o&#39;neil&amp;lt@acme.example');
});

test('forgot answers alike for everyone, and mails only active people, five times an hour', async () => {
  const { wendy, sam, by } = await company(server);
  await server.setUp.disablePerson(by, sam.id);
  const before = server.mail.messages.length;
  for (const email of ['nobody@acme.example', sam.email, ...times(7, () => wendy.email)]) {
    expect((await forgot(email)).json()).toEqual({ ok: true });
  }
  await eventually().toEqual([]);
  expect(server.mail.messages.slice(before).flatMap(({ to }) => to)).toEqual(
    times(5, () => wendy.email),
  );
});

test('mail that cannot be sent stays queued, and goes on the next try', async () => {
  const { wendy } = await company(server);
  vi.spyOn(server.services.mailer, 'send').mockRejectedValueOnce(new Error('SMTP is down'));
  await forgot(wendy.email);
  await eventually().toMatchObject([{ last_error: 'SMTP is down' }]);
  const [{ id }] = await queuedJobs();
  await server.pool.query('select graphile_worker.reschedule_jobs($1, run_at => now())', [[id]]);
  const { links } = await server.mail.nextTo(wendy.email);
  expect((await reset(links[0])).statusCode).toBe(200);
});
