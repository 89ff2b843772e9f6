import type { auditPackEndpoints, PackPreview } from '@toeboard/domain/admin';
import type { Handlers } from '../admin/handlers';
import { statement } from '../database/statements';
import { found } from '../refusal';
import { readProgress } from './progress';
import { openScope } from './scope';

const idsIn = (table: string, references: string) => `array(
  select one.id from unnest(${references}::integer[]) as wanted (reference) cross join lateral (
    select id from ${table} where project_id = $1 and reference = wanted.reference offset 0) one)`;

const countFiles = statement<Omit<PackPreview, 'records' | 'defects'>>(`
  select count(remote_key)::integer as files, coalesce(sum(bytes), 0)::float8 as "fileBytes",
    (count(*) - count(remote_key))::integer as "filesAwaited"
  from media
  where shared and erased_by is null
    and (record_id = any (${idsIn('records', '$2')}) or defect_id = any (${idsIn('defects', '$3')}))`);

export const auditPackHandlers: Handlers<typeof auditPackEndpoints> = (services) => ({
  async previewPack({ caller, params, query }) {
    const { selected } = await openScope(services, caller, { ...query, projectId: params.id });
    const records = selected.record.flatMap(({ references }) => references);
    const defects = selected.defect.flatMap(({ references }) => references);
    const files = found((await countFiles(services.pool, params.id, records, defects))[0]);
    return { records: records.length, defects: defects.length, ...files };
  },

  getPackProgress: ({ caller, params }) => readProgress(services, caller.user.id, params.id),
});
