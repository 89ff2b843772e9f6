import { randomUUID } from 'node:crypto';
import type { Login, LoginReply, User } from '@toeboard/domain';
import pLimit from 'p-limit';
import { statement } from '../database/statements';
import { days } from '../durations';
import { newToken, sha256 } from '../hashing';
import { saveLocale } from '../mail/locale';
import { USER_JSON } from '../people/sql';
import { Refusal } from '../refusal';
import type { Backend } from '../services';
import { passwordMatches } from './passwords';
import { loginThrottle } from './throttles';
import { disabledRefusal, issueAccessToken, type Session } from './tokens';

const DISUSE_MS = days(90);

const selectAccount = statement<{ user: User; password_hash: string | null }>(`
  select ${USER_JSON} as user, u.password_hash
  from users u join organisations o on o.id = u.org_id where u.email = $1`);

const upsertDevice = statement(`
  insert into devices (user_id, id, name) values ($1, $2, $3)
  on conflict (user_id, id) do update set name = excluded.name`);

// Inserts nothing if the password was reset while the old one was being checked.
const insertSession = statement<Session>(`
  insert into sessions (user_id, device_id, refresh_hash, created_at, expires_at, locale)
  select id, $3, $4, $5, $6, $7 from users where id = $1 and password_hash = $2 for share
  returning id, user_id, device_id`);

const renewSession = statement<Session & { active: boolean; locale: string | null }>(`
  update sessions s set expires_at = $3, locale = coalesce($4, s.locale) from users u, sessions before
  where s.refresh_hash = $1 and not s.ended and s.expires_at > $2 and u.id = s.user_id
    and before.id = s.id
  returning s.id, s.user_id, s.device_id, u.active, before.locale`);

const endSession = statement('update sessions set ended = true where refresh_hash = $1');

// Hashing shares Node's four threads with file writes, which a morning rush must not starve.
const inTurn = pLimit(2);

// Any more would time out before their turn, and a flood would leave a queue that never clears.
const MOST_WAITING = 1_000;

async function checkPassword(backend: Backend, { email, password }: Login) {
  if (!(await loginThrottle.allows(backend, email))) throw new Refusal('too_many_attempts');
  const [account] = await selectAccount(backend.pool, email);
  const matches = await passwordMatches(password, account?.password_hash);
  if (!account || !matches) throw new Refusal('wrong_credentials');
  await loginThrottle.clear(backend.pool, email);
  return account;
}

export async function checkLogin(backend: Backend, login: Login) {
  if (inTurn.pendingCount >= MOST_WAITING) throw new Refusal('unavailable');
  return inTurn(() => checkPassword(backend, login));
}

function nowAndExpiry({ time }: Backend) {
  const now = time.now();
  return [new Date(now), new Date(now + DISUSE_MS)];
}

export async function signIn(backend: Backend, login: Login, locale?: string): Promise<LoginReply> {
  const { pool } = backend;
  const { user, password_hash } = await checkLogin(backend, login);
  const holder = { user_id: user.id, device_id: login.device?.id ?? randomUUID() };
  await upsertDevice(pool, user.id, holder.device_id, login.device?.name);
  if (!user.active) throw await disabledRefusal(backend, holder, newToken());

  const refreshToken = newToken();
  const columns = [holder.device_id, sha256(refreshToken), ...nowAndExpiry(backend), locale];
  const [session] = await insertSession(pool, user.id, password_hash, ...columns);
  if (!session) throw new Refusal('wrong_credentials');
  await saveLocale(pool, user.id, locale);
  return { accessToken: await issueAccessToken(backend, session), refreshToken, user };
}

/** The refresh token does not rotate, since a lost reply would then sign the worker out. */
export async function refreshAccess(backend: Backend, refreshToken: string, locale?: string) {
  const [session] = await renewSession(
    backend.pool,
    sha256(refreshToken),
    ...nowAndExpiry(backend),
    locale,
  );
  if (!session) throw new Refusal('signed_out');
  if (!session.active) throw await disabledRefusal(backend, session, refreshToken);
  if (locale !== session.locale) await saveLocale(backend.pool, session.user_id, locale);
  return { accessToken: await issueAccessToken(backend, session) };
}

export const signOut = ({ pool }: Backend, refreshToken: string) =>
  endSession(pool, sha256(refreshToken));
