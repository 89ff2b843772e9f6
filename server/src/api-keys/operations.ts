import { randomUUID } from 'node:crypto';
import { statement } from '../database/statements';
import { newToken, sha256 } from '../hashing';
import { changeSetUp, type Actor, type SetUpScope } from '../journal/set-up-change';
import { Refusal } from '../refusal';
import type { Backend } from '../services';
import { KEY_PREFIX } from './admit';

const ENDING_CHARACTERS = 4;

// A request is let in before its body is read, and could be held open until its maker's keys had
// been revoked. So the sign-in is checked again here.
const insertKey = statement(`
  insert into api_keys (id, org_id, created_by, name, hash, ending, created_at)
  select $2, u.org_id, u.id, $3, $4, $5, $6
  from console_sessions s join users u on u.id = s.user_id where s.hash = $1 and u.active and u.admin
  returning true`);

const markRevoked = statement<{ id: string }>(`
  update api_keys set revoked_at = $2
  where org_id = $1 and revoked_at is null
    and id = coalesce($3, id) and created_by = coalesce($4, created_by)
  returning id`);

export async function createApiKey(backend: Backend, by: Actor, session: string, name: string) {
  const id = randomUUID();
  const secret = KEY_PREFIX + newToken();
  const kept = [sha256(secret), secret.slice(-ENDING_CHARACTERS)];
  await changeSetUp(backend, by, [], async ({ db, log, at }) => {
    const made = await insertKey(db, sha256(session), id, name, ...kept, at);
    if (made.length === 0) throw new Refusal('signed_out');
    log(by.orgId, 'apiKey.created', id, { id, name });
  });
  return { id, secret };
}

export async function revokeApiKeys(
  { db, log, at }: SetUpScope,
  orgId: string,
  only: { id?: string; madeBy?: string } = {},
) {
  for (const { id } of await markRevoked(db, orgId, at, only.id, only.madeBy)) {
    log(orgId, 'apiKey.revoked', id, { id });
  }
}
