import type { User } from '@toeboard/domain';
import type { FastifyRequest } from 'fastify';
import { batched } from '../database/batched';
import { lookup, type Db } from '../database/statements';
import { sha256 } from '../hashing';
import { USER_JSON } from '../people/sql';
import { Refusal } from '../refusal';
import type { Backend } from '../services';
import { disabledRefusal } from './tokens';

/** Whoever sends a write or a file. */
export interface Author {
  user: Pick<User, 'id' | 'orgId' | 'active'>;
  /** They showed a handover token, so only work that an admin has taken in is accepted. */
  handingOver: boolean;
}

export interface Caller extends Author {
  user: User;
  /** Null in the console. */
  deviceId: string | null;
  /** An admin in the console, who may read all of the organisation's work. */
  oversees?: boolean;
}

interface Token extends Caller {
  deviceId: string;
  expiresAtMs: number;
  signedOut: boolean | null;
}

/**
 * Reads tokens by their hashes. `moreFields` adds to the JSON from `bearer_tokens t`, `users u`
 * and `organisations o`, so that a route can fetch what it needs in the sign-in check's query.
 */
export function tokenReader<More extends object = object>(moreFields = '') {
  const select = lookup<{ hash: string }, { hash: string; token: Token & More }>(
    'hash sha256',
    `select t.hash, json_build_object(
       'user', ${USER_JSON}, 'deviceId', t.device_id, 'handingOver', t.purpose = 'handover',
       'expiresAtMs', date_part('epoch', t.expires_at) * 1000,
       'signedOut', (select ended from sessions where id = t.session_id)
       ${moreFields && `, ${moreFields}`}) as token
     from bearer_tokens t
     join users u on u.id = t.user_id
     join organisations o on o.id = u.org_id
     where t.hash = wanted.hash`,
  );
  return async (db: Db, secrets: readonly string[]) => {
    const keys = secrets.map((secret) => ({ hash: sha256(secret) }));
    const tokens = new Map((await select(db, keys)).map(({ hash, token }) => [hash, token]));
    return keys.map(({ hash }) => tokens.get(hash));
  };
}

const TOKENS_PER_QUERY = 100;

/** Requests that arrive together share one query. */
export const sharingQueries = <Found>(
  { pool }: Backend,
  read: (db: Db, secrets: string[]) => Promise<Found[]>,
) =>
  batched(
    () => 1 / TOKENS_PER_QUERY,
    (secrets: string[]) => read(pool, secrets),
  );

export function bearerOf({ headers }: FastifyRequest): string {
  const secret = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!secret) throw new Refusal('token_expired');
  return secret;
}

/** Gives back a token that is good now, and refuses any other. */
export async function admit<Found extends Token>(
  backend: Backend,
  secret: string,
  token: Found | undefined,
  { handover } = { handover: false },
): Promise<Found> {
  if (token?.signedOut) throw new Refusal('signed_out');
  if (!token || token.expiresAtMs <= backend.time.now() || (token.handingOver && !handover)) {
    throw new Refusal('token_expired');
  }
  if (token.user.active || token.handingOver) return token;
  const holder = { user_id: token.user.id, device_id: token.deviceId };
  throw await disabledRefusal(backend, holder, secret);
}
