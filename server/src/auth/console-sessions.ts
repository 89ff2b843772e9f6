import type { Login, User } from '@toeboard/domain';
import { audienceRefusal, type Audience } from '@toeboard/domain/admin';
import type { FastifyRequest } from 'fastify';
import { statement } from '../database/statements';
import { hours, minutes } from '../durations';
import { newToken, sha256 } from '../hashing';
import { USER_JSON } from '../people/sql';
import { Refusal, refuseIf } from '../refusal';
import type { Backend, Services } from '../services';
import type { Caller } from './callers';
import { checkCsrf, readCookie } from './console-cookie';
import { checkLogin } from './sessions';

const IDLE_MS = hours(2);
const LONGEST_MS = hours(12);
const RENEWAL_PRECISION_MS = minutes(1);

// Inserts nothing if the password was reset while the old one was being checked.
const insertSession = statement(`
  insert into console_sessions (hash, user_id, expires_at, ends_at)
  select $3, id, $4, $5 from users where id = $1 and password_hash = $2 for share
  returning true`);

const useSession = statement<{ user: User }>(`
  with renewed as (
    update console_sessions set expires_at = least($3, ends_at)
    where hash = $1 and expires_at > $2 and expires_at < least($4, ends_at))
  select ${USER_JSON} as user
  from console_sessions s join users u on u.id = s.user_id join organisations o on o.id = u.org_id
  where s.hash = $1 and s.expires_at > $2`);

const deleteSession = statement('delete from console_sessions where hash = $1');

const checkAudience = (user: User, who: Audience) =>
  refuseIf(user.active ? audienceRefusal(user, who) : 'account_disabled');

export async function openConsoleSession(backend: Backend, login: Login) {
  const { user, password_hash } = await checkLogin(backend, login);
  checkAudience(user, 'staff');
  const secret = newToken();
  const ends = [IDLE_MS, LONGEST_MS].map((ms) => new Date(backend.time.now() + ms));
  const opened = await insertSession(backend.pool, user.id, password_hash, sha256(secret), ...ends);
  if (opened.length === 0) throw new Refusal('wrong_credentials');
  return { user, secret };
}

export function sessionSecretOf(request: FastifyRequest, { settings }: Services) {
  const secret = readCookie(request, settings);
  if (!secret) throw new Refusal('signed_out');
  return secret;
}

/** Whoever the cookie belongs to, as their account stands now. It also keeps their sign-in alive. */
export async function admitByCookie(
  services: Services,
  request: FastifyRequest,
  who: Audience,
): Promise<Caller> {
  const secret = sessionSecretOf(request, services);
  const now = services.time.now();
  const times = [0, IDLE_MS, IDLE_MS - RENEWAL_PRECISION_MS].map((ms) => new Date(now + ms));
  const [session] = await useSession(services.pool, sha256(secret), ...times);
  if (!session) throw new Refusal('signed_out');
  const { user } = session;
  checkCsrf(request, secret);
  checkAudience(user, who);
  return { user, deviceId: null, handingOver: false, oversees: user.admin };
}

export const closeConsoleSession = ({ pool }: Backend, secret: string) =>
  deleteSession(pool, sha256(secret));
