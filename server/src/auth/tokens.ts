import { createHmac } from 'node:crypto';
import { statement } from '../database/statements';
import { days, minutes } from '../durations';
import { newToken, sha256 } from '../hashing';
import { Refusal } from '../refusal';
import type { Backend } from '../services';

const ACCESS_LIFE_MS = minutes(15);
const HANDOVER_LIFE_MS = days(30);

export interface Holder {
  user_id: string;
  device_id: string;
}

export interface Session extends Holder {
  id: string;
}

const storeToken = statement(`
  insert into bearer_tokens (hash, purpose, user_id, device_id, session_id, expires_at)
  values ($1, $2, $3, $4, $5, $6)
  on conflict (hash) do update set expires_at = excluded.expires_at`);

export async function issueAccessToken({ pool, time }: Backend, session: Session) {
  const { id, user_id, device_id } = session;
  const token = newToken();
  const expiry = new Date(time.now() + ACCESS_LIFE_MS);
  await storeToken(pool, sha256(token), 'access', user_id, device_id, id, expiry);
  return token;
}

/**
 * The answer to a disabled account, with its handover token. That is derived from the secret that
 * the caller showed, so a phone that keeps calling renews one token instead of piling them up.
 */
export async function disabledRefusal({ pool, time }: Backend, holder: Holder, secret: string) {
  const { user_id, device_id } = holder;
  const token = createHmac('sha256', secret).update('handover').digest('base64url');
  const expiry = new Date(time.now() + HANDOVER_LIFE_MS);
  await storeToken(pool, sha256(token), 'handover', user_id, device_id, null, expiry);
  return new Refusal('account_disabled', undefined, { token, userId: user_id });
}
