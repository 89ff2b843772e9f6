import { CSRF_HEADER } from '@toeboard/domain/admin';
import { expect, test } from 'vitest';
import { deleteExpired } from '../../src/auth/expiry';
import { hours } from '../../src/durations';
import { PASSWORD, post, serverForFile } from '../support';
import { browserOf, codeOf, office, openConsole, useLink } from './support';

const server = await serverForFile();
const stranger = browserOf(server);
const signIn = ({ email }, password = PASSWORD) =>
  stranger.send('signIn', { body: { email, password } });

test('the cookie is hidden from scripts, other sites and plain HTTP, and is stored hashed', async () => {
  const { ada } = await office(server);
  const [cookie] = (await signIn(ada)).cookies;
  expect({ ...cookie }).toEqual({
    name: '__Host-toeboard',
    value: expect.stringMatching(/^[\w-]{43}$/),
    path: '/',
    httpOnly: true,
    secure: true,
    sameSite: 'Strict',
  });
  const stored = await server.pool.query('select * from console_sessions');
  expect(JSON.stringify(stored.rows)).not.toContain(cookie.value);
});

test('an admin is shown every project, and a supervisor their own with their grants', async () => {
  const { ada, sam, addProject } = await office(server);
  await addProject({ name: 'Abbey Road' });
  expect((await ada.call('getSession')).projects).toMatchObject([
    { name: 'Abbey Road', membership: null },
    { name: 'Mill Street', membership: null },
  ]);
  expect((await signIn(sam)).json().projects).toMatchObject([
    { name: 'Mill Street', membership: { grants: ['approve', 'closeDefect'] } },
  ]);
});

test('a worker and a disabled account get no cookie, and learn why only by a right password', async () => {
  const { by, wendy, sam } = await office(server);
  await server.setUp.disablePerson(by, sam.id);
  const replies = await Promise.all([
    signIn(wendy),
    signIn(sam),
    signIn(wendy, 'no'),
    signIn(sam, 'no'),
  ]);
  expect(replies.map(codeOf)).toEqual([
    'no_console_access',
    'account_disabled',
    'wrong_credentials',
    'wrong_credentials',
  ]);
  expect(replies.flatMap(({ cookies }) => cookies)).toEqual([]);
});

test('the console and the phone share one throttle', async () => {
  const { ada } = await office(server);
  for (let round = 0; round < 5; round += 1) {
    await signIn(ada, 'wrong');
    await post(server, '/auth/login', { email: ada.email, password: 'wrong' });
  }
  expect(codeOf(await signIn(ada))).toBe('too_many_attempts');
});

test('a form on another site cannot sign a browser in', async () => {
  const { ada } = await office(server);
  const body = JSON.stringify({ email: ada.email, password: PASSWORD });
  for (const type of ['text/plain', 'application/x-www-form-urlencoded', 'multipart/form-data']) {
    expect(codeOf(await stranger.send('signIn', { body }, { 'content-type': type }))).toBe(
      'invalid',
    );
  }
});

test('a review by cookie needs that sign-in’s own CSRF token', async () => {
  const { ada, sam, wendy, inspection, review } = await office(server);
  const approval = review(await wendy.write('record', inspection()));
  const { headers } = await openConsole(server, sam);
  const send = async (given) => codeOf(await browserOf(server, given).post('/reviews', approval));
  expect(await send({ cookie: headers.cookie })).toBe('csrf_failed');
  expect(await send({ ...headers, [CSRF_HEADER]: ada.headers[CSRF_HEADER] })).toBe('csrf_failed');
  expect(await send(headers)).toBe('ok');
});

test('signing out ends that browser’s sign-in, and a new password ends them all', async () => {
  const { ada } = await office(server);
  const laptop = await openConsole(server, ada);
  expect((await ada.send('signOut')).cookies).toMatchObject([{ value: '', maxAge: 0 }]);
  expect(await ada.tries('getSession')).toBe('signed_out');

  const { link } = await laptop.call('resendLink', { params: ada, body: { delivery: 'link' } });
  await useLink(server, link);
  expect(await laptop.tries('getSession')).toBe('signed_out');
});

test('a sign-in ends after two idle hours, and after twelve however busy', async () => {
  const { ada: busy } = await office(server);
  const idle = await openConsole(server, busy);
  const after = async (ms: number) => {
    server.skipTime(ms);
    return busy.tries('getSession');
  };
  expect([await after(hours(1)), await after(hours(1.1))]).toEqual(['ok', 'ok']);
  expect(await idle.tries('getSession')).toBe('signed_out');
  for (let hour = 3; hour <= 11; hour += 1) expect(await after(hours(1))).toBe('ok');
  expect(await after(hours(1))).toBe('signed_out');
});

test('a sign-in that has lapsed is swept away', async () => {
  await office(server);
  server.skipTime(hours(3));
  await deleteExpired(server.services);
  expect((await server.pool.query('select from console_sessions')).rowCount).toBe(0);
});
