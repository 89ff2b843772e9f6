import { contentWithMediaSql, withTrueErasuresSql } from '../media/sql';
import { nameSql } from '../people/sql';
import type { Feed } from '../pull/feeds';

const EVENTS = `(
  select coalesce(json_agg(step.json order by step.received_at, v.position), '[]')
  from defect_events v, lateral (
    select w.received_at, join_objects(${withTrueErasuresSql('w.body')}, json_build_object(
      'actorId', w.author_id, 'actorName', ${nameSql('w.author_id')},
      'assigneeName', ${nameSql('v.assignee_id')}, 'applied', v.applied))::json as json
    from writes w where w.project_id = v.project_id and w.position = v.position offset 0) step
  where v.defect_id = e.id)`;

export const defectFeed: Feed = {
  list: 'defects',
  table: 'defects',
  visible: 'viewer.sees_defects',
  bytes: 'e.bytes',
  json: `join_objects(${contentWithMediaSql('defect_id')}, json_build_object(
    'reference', e.reference, 'status', e.status, 'reopenCount', e.reopen_count,
    'assigneeId', e.assignee_id, 'assigneeName', ${nameSql('e.assignee_id')},
    'dueDate', e.due_date, 'createdBy', e.author_id, 'createdByName', ${nameSql('e.author_id')},
    'receivedAt', iso_instant(e.received_at), 'takenIn', e.taken_in, 'events', ${EVENTS}))`,
};
