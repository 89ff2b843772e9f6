import { revokeApiKeys } from '../api-keys/operations';
import { statement } from '../database/statements';
import { changeAccess } from '../organisations/operations';
import type { Backend } from '../services';

const selectOrganisations = statement<{ id: string }>('select id from organisations');

const OF_ORGANISATION = 'user_id in (select id from users where org_id = $1)';

const endSignInsAndLinks = statement(`
  with handovers as (delete from bearer_tokens where purpose = 'handover' and ${OF_ORGANISATION}),
    browsers as (delete from console_sessions where ${OF_ORGANISATION}),
    links as (delete from password_links where ${OF_ORGANISATION})
  update sessions set ended = true where ${OF_ORGANISATION}`);

const skipReferences = statement(
  'update journals set last_reference = last_reference + $2 where org_id = $1 and id <> org_id',
);

/**
 * A backup brings back sign-ins, links and keys that have ended since, and forgets references that
 * people have already quoted. This ends the former, and leaves room for the latter.
 */
export async function settleRestore(backend: Backend, referencesToSkip: number) {
  for (const { id } of await selectOrganisations(backend.pool)) {
    await changeAccess(backend, { orgId: id, id: null }, async (scope) => {
      const { db, log } = scope;
      await endSignInsAndLinks(db, id);
      await revokeApiKeys(scope, id);
      await skipReferences(db, id, referencesToSkip);
      log(id, 'organisation.restored', id, { referencesToSkip });
    });
  }
}
