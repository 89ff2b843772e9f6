import { contentWithMediaSql } from '../media/sql';
import { nameSql } from '../people/sql';
import type { Feed } from '../pull/feeds';

/** SQL for the text of a `RecordCopy`, from `writes w`. */
export const COPY_JSON = `format('{"revision":"%s","receivedAt":"%s","content":%s}',
  w.hash, iso_instant(w.received_at), w.body)`;

// A review follows its own revision, even when it was resent after a later one.
const HISTORY = `(
  select json_agg(json_build_object(
    'action', coalesce(v.decision, 'submitted'), 'revision', coalesce(v.revision, w.hash),
    'actorId', w.author_id, 'actorName', ${nameSql('w.author_id')},
    'at', iso_instant(w.acted_at), 'comment', v.comment)
    order by coalesce(v.revision_position, w.position), w.position)
  from writes w
  left join lateral (
    select *, (select position from writes where owner_id = e.id and hash = reviews.revision limit 1)
      as revision_position
    from reviews where w.type = 'review' and id = w.id offset 0) v on true
  where w.owner_id = e.id and w.type in ('record', 'review') and w.conflict is null)`;

const CONFLICTS = `
  case when e.author_id = viewer.id and cardinality(e.losing_revisions) > 0 then (
    select ('[' || string_agg(${COPY_JSON}, ',' order by w.position) || ']')::json
    from writes w where w.owner_id = e.id and w.hash = any (e.losing_revisions))
  end`;

export const recordFeed: Feed = {
  list: 'records',
  table: 'records',
  visible: 'array_position(viewer.record_kinds, e.kind) is not null',
  bytes: 'e.bytes',
  json: `join_objects(${contentWithMediaSql('record_id')}, json_build_object(
    'id', e.id, 'reference', e.reference, 'revision', e.revision, 'status', e.status,
    'date', e.date, 'authorId', e.author_id, 'authorName', ${nameSql('e.author_id')},
    'submittedAt', iso_instant(e.submitted_at), 'receivedAt', iso_instant(e.received_at),
    'updatedAt', iso_instant(e.updated_at), 'reviewerId', e.reviewer_id,
    'reviewComment', e.review_comment, 'takenIn', e.taken_in,
    'history', ${HISTORY}, 'conflicts', ${CONFLICTS},
    'aliases', case when e.kind = 'diary' then
      (select json_agg(id order by id) from record_aliases where record_id = e.id) end))`,
};
