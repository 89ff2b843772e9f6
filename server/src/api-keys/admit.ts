import type { User } from '@toeboard/domain';
import type { Caller } from '../auth/callers';
import { statement } from '../database/statements';
import { minutes } from '../durations';
import { sha256 } from '../hashing';
import { USER_JSON } from '../people/sql';
import { Refusal } from '../refusal';
import type { Backend } from '../services';

/** It tells a key from a phone's token, and lets a scanner find one that has leaked. */
export const KEY_PREFIX = 'toeboard_key_';

const LAST_USE_PRECISION_MS = minutes(1);

const useKey = statement<{ user: User }>(`
  with good as (
    select k.id, ${USER_JSON} as maker
    from api_keys k join users u on u.id = k.created_by join organisations o on o.id = k.org_id
    where k.hash = $1 and k.revoked_at is null and u.active and u.admin),
  used as (
    update api_keys set last_used_at = $2
    where id = (select id from good) and coalesce(last_used_at < $3, true))
  select maker as user from good`);

/** A key reads what its maker could read in the console, on the routes that take keys. */
export async function admitByKey({ pool, time }: Backend, secret: string): Promise<Caller> {
  const times = [0, LAST_USE_PRECISION_MS].map((ms) => new Date(time.now() - ms));
  const [key] = await useKey(pool, sha256(secret), ...times);
  if (!key) throw new Refusal('key_ended');
  return { user: key.user, deviceId: null, handingOver: false, oversees: true };
}
