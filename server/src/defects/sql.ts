import type { DefectEventWrite, DefectStatus, Severity } from '@toeboard/domain';
import { rowChanges } from '../database/row-changes';
import { bulkInsert, bulkUpdate, lookup, lookupById } from '../database/statements';
import type { FirstColumns } from '../writes/subject';

export interface DefectRow extends FirstColumns {
  asset_id: string | null;
  severity: Severity;
  status: DefectStatus;
  reopen_count: number;
  assignee_id: string | null;
  due_date: string | null;
  /** It never changes, so it is never read back. */
  content?: string;
  lists_media: boolean;
}

export const findDefects = lookupById<DefectRow>(`
  select id, org_id, project_id, reference, author_id, asset_id, severity, status, reopen_count,
    assignee_id, to_json(due_date) as due_date, lists_media, received_at, taken_in, bytes, position
  from defects where id = wanted.id`);

const insertDefects = bulkInsert<DefectRow>('defects');

const updateDefects = bulkUpdate<DefectRow>('defects', [
  'status',
  'reopen_count',
  'assignee_id',
  'due_date',
  'bytes',
  'position',
]);

export const defectChanges = () => rowChanges(insertDefects, updateDefects);

export const findDefectEvents = lookupById<{ defect_id: string }>(
  'select defect_id from defect_events where id = wanted.id',
);

export const selectAssignments = lookup<
  { id: string },
  { body: DefectEventWrite; receivedAt: Date }
>(
  'id uuid',
  `select w.body::json, w.received_at as "receivedAt"
   from defect_events v join writes w using (project_id, position)
   where v.defect_id = wanted.id and v.action = 'assign' and v.applied`,
);

export const insertDefectEvents = bulkInsert('defect_events');
