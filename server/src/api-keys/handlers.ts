import type { ApiKey, apiKeyEndpoints } from '@toeboard/domain/admin';
import type { Handlers } from '../admin/handlers';
import { sessionSecretOf } from '../auth/console-sessions';
import { statement } from '../database/statements';
import { DONE } from '../http/routes';
import { changeSetUp } from '../journal/set-up-change';
import { found } from '../refusal';
import { createApiKey, revokeApiKeys } from './operations';

const selectKeys = statement<ApiKey>(`
  select k.id, k.name, k.ending, u.name as "createdByName",
    case when k.revoked_at is null then 'active' else 'revoked' end as status,
    iso_instant(k.created_at) as "createdAt", iso_instant(k.last_used_at) as "lastUsedAt"
  from api_keys k join users u on u.id = k.created_by
  where k.org_id = $1 order by k.revoked_at is not null, k.created_at desc`);

export const apiKeyHandlers: Handlers<typeof apiKeyEndpoints> = (services) => ({
  listApiKeys: ({ by }) => selectKeys(services.pool, by.orgId),

  createApiKey: ({ by, body, request }) =>
    createApiKey(services, by, sessionSecretOf(request, services), body.name),

  async revokeApiKey({ by, params }) {
    const { id } = found(
      (await selectKeys(services.pool, by.orgId)).find((key) => key.id === params.id),
    );
    await changeSetUp(services, by, [], (scope) => revokeApiKeys(scope, by.orgId, { id }));
    return DONE;
  },
});
