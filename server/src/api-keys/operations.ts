import { randomUUID } from 'node:crypto';
import { statement } from '../database/statements';
import { newToken, sha256 } from '../hashing';
import { changeSetUp, type Actor, type SetUpScope } from '../journal/set-up-change';
import type { Backend } from '../services';
import { KEY_PREFIX } from './admit';

const ENDING_CHARACTERS = 4;

const insertKey = statement(`
  insert into api_keys (id, org_id, created_by, name, hash, ending, created_at)
  values ($1, $2, $3, $4, $5, $6, $7)`);

const markRevoked = statement<{ id: string }>(`
  update api_keys set revoked_at = $2
  where org_id = $1 and revoked_at is null and id = coalesce($3, id) returning id`);

export async function createApiKey(backend: Backend, by: Actor, name: string) {
  const id = randomUUID();
  const secret = KEY_PREFIX + newToken();
  const kept = [sha256(secret), secret.slice(-ENDING_CHARACTERS)];
  await changeSetUp(backend, by, [], async ({ db, log }) => {
    await insertKey(db, id, by.orgId, by.id, name, ...kept, new Date(backend.time.now()));
    log(by.orgId, 'apiKey.created', id, { id, name });
  });
  return { id, secret };
}

/** Without an id, it revokes all of the organisation's keys. */
export async function revokeApiKeys(
  { time }: Backend,
  { db, log }: Pick<SetUpScope, 'db' | 'log'>,
  orgId: string,
  onlyId?: string,
) {
  for (const { id } of await markRevoked(db, orgId, new Date(time.now()), onlyId)) {
    log(orgId, 'apiKey.revoked', id, { id });
  }
}
