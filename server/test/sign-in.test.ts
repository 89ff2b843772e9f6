import { doneSchema } from '@toeboard/domain';
import { describe, expect, test } from 'vitest';
import { checkLogin } from '../src/auth/sessions';
import { createServer } from '../src';
import { deleteExpired } from '../src/auth/expiry';
import { days, minutes } from '../src/durations';
import {
  clientOf,
  company,
  PASSWORD,
  post,
  serverForFile,
  signIn,
  times,
  verdictOf,
} from './support';

const server = await serverForFile();
const login = (email: string, password = PASSWORD, to = server) =>
  post(to, '/auth/login', { email, password });
const refresh = ({ refreshToken }) => post(server, '/auth/refresh', { refreshToken });

test('signing in gives the user with their modules, whatever the case of the email', async () => {
  const { wendy, by } = await company(server);
  await server.setUp.setModules(by, ['forms', 'clock']);
  const { user } = (await login(` ${wendy.email.toUpperCase()} `)).json();
  expect(user).toMatchObject({ id: wendy.id, orgName: 'Acme Build', modules: ['forms', 'clock'] });
});

test('passwords are stored as argon2id, and tokens only as hashes', async () => {
  const { wendy } = await company(server);
  const { rows } = await server.pool.query(
    `select u.password_hash, concat(s, t) as rest from users u
     join sessions s on s.user_id = u.id join bearer_tokens t on t.session_id = s.id where u.id = $1`,
    [wendy.id],
  );
  expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  expect(rows[0].rest).not.toContain(wendy.accessToken);
  expect(rows[0].rest).not.toContain(wendy.refreshToken);
});

test('a wrong password, an unknown email and an invited person get the same answer', async () => {
  const { wendy, by } = await company(server);
  await server.setUp.addPerson(by, { name: 'Ivy', email: 'ivy@acme.example', role: 'worker' });
  const wrong = await login(wendy.email, 'wrong');
  expect(verdictOf(wrong)).toBe('401 wrong_credentials');
  expect((await login('nobody@acme.example')).body).toBe(wrong.body);
  expect((await login('ivy@acme.example')).body).toBe(wrong.body);
});

test('an expired access token is replaced by a refresh token that does not rotate', async () => {
  const { wendy } = await company(server);
  server.skipTime(minutes(16));
  expect(verdictOf(await wendy.get('/sync/pull'))).toBe('401 token_expired');
  await refresh(wendy);
  const { accessToken } = (await refresh(wendy)).json();
  expect((await clientOf(server, accessToken).pull()).user.id).toBe(wendy.id);
});

test('a sign-in ends after 90 days without use, and is then swept away', async () => {
  const { wendy, sam } = await company(server);
  server.skipTime(days(60));
  await refresh(sam);
  server.skipTime(days(60));
  expect(verdictOf(await refresh(wendy))).toBe('401 signed_out');
  await deleteExpired(server.services);
  expect((await server.pool.query('select user_id from sessions')).rows).toEqual([
    { user_id: sam.id },
  ]);
  expect((await refresh(sam)).statusCode).toBe(200);
});

test('signing out ends that sign-in at once, and no other', async () => {
  const { wendy } = await company(server);
  const otherPhone = await signIn(server, wendy.email);
  for (const refreshToken of [wendy.refreshToken, wendy.refreshToken, 'unknown']) {
    doneSchema.parse((await post(server, '/auth/logout', { refreshToken })).json());
  }
  expect(verdictOf(await wendy.get('/sync/pull'))).toBe('401 signed_out');
  expect(verdictOf(await refresh(wendy))).toBe('401 signed_out');
  expect((await otherPhone.pull()).projects).toHaveLength(1);
});

test('a disabled account is told so only after a right password, and works again once enabled', async () => {
  const { wendy, by } = await company(server);
  await server.setUp.disablePerson(by, wendy.id);
  expect(verdictOf(await login(wendy.email, 'wrong'))).toBe('401 wrong_credentials');
  for (const reply of [
    await login(wendy.email),
    await refresh(wendy),
    await wendy.get('/sync/pull'),
  ]) {
    expect(verdictOf(reply)).toBe('403 account_disabled');
    expect(reply.json().handover).toEqual({ token: expect.any(String), userId: wendy.id });
  }
  await server.setUp.updatePerson(by, wendy.id, { active: true });
  expect((await refresh(wendy)).statusCode).toBe(200);
  expect((await wendy.pull()).projects).toHaveLength(1);
});

describe('throttling', () => {
  test('ten wrong passwords are all that concurrent attempts get, known email or not', async () => {
    const { wendy, sam } = await company(server);
    const second = { ...server, app: await createServer(server.services) };
    for (const email of [wendy.email, 'stranger@acme.example']) {
      const replies = await Promise.all(
        times(16, (n) => login(email, 'wrong', n % 2 ? server : second)),
      );
      expect(replies.map(verdictOf).sort()).toEqual([
        ...times(10, () => '401 wrong_credentials'),
        ...times(6, () => '429 too_many_attempts'),
      ]);
    }
    await second.app.close();
    expect(verdictOf(await login(wendy.email))).toBe('429 too_many_attempts');
    expect((await login(sam.email)).statusCode).toBe(200);
    server.skipTime(minutes(10));
    expect((await login(wendy.email)).statusCode).toBe(200);
  });

  test('right passwords are never throttled, however many come at once', async () => {
    const { wendy } = await company(server);
    const replies = await Promise.all(times(24, () => login(wendy.email)));
    expect(new Set(replies.map(({ statusCode }) => statusCode))).toEqual(new Set([200]));
  });
});

test('a flood of sign-ins is turned away once a thousand are waiting', async () => {
  const backend = {
    ...server.services,
    pool: { query: async () => ({ rows: [{ attempts: 99 }] }) },
  };
  const login = { email: 'flood@acme.example', password: PASSWORD };
  const codes = await Promise.all(
    times(1_100, () => checkLogin(backend, login).catch(({ code }) => code)),
  );
  expect(codes.indexOf('unavailable')).toBe(1_002);
  await expect(checkLogin(backend, login)).rejects.toMatchObject({ code: 'too_many_attempts' });
});
