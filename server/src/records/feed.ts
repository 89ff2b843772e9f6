import { objectSql, quotedSql } from '../database/json-sql';
import { contentWithMediaSql, withTrueErasuresSql } from '../media/sql';
import { nameSql } from '../people/sql';
import type { Feed } from '../pull/feeds';

const instantSql = (instant: string) => quotedSql(`iso_instant(${instant})`);

/** SQL for the text of a `RecordCopy`, from `writes w`. */
export const COPY_JSON = objectSql({
  revision: quotedSql('w.hash'),
  receivedAt: instantSql('w.received_at'),
  content: withTrueErasuresSql('w.body'),
});

const entrySql = (action: string, revision: string, actorId: string, at: string, comment: string) =>
  objectSql({
    action: quotedSql(action),
    revision: quotedSql(revision),
    actorId: quotedSql(actorId),
    actorName: `to_json(${nameSql(actorId)})`,
    at: instantSql(at),
    comment,
  });

const ONLY_ENTRY = entrySql('e.status', 'e.revision', 'e.author_id', 'e.submitted_at', 'null');

const HISTORY_ENTRY = entrySql(
  `coalesce(v.decision, 'submitted')`,
  'coalesce(v.revision, w.hash)',
  'w.author_id',
  'w.acted_at',
  'to_json(v.comment)',
);

// A review follows its own revision, even when it was resent after a later one.
const SORTED_HISTORY = `(
  select '[' || string_agg(${HISTORY_ENTRY}, ','
    order by coalesce(v.revision_position, w.position), w.position) || ']'
  from writes w
  left join lateral (
    select *, (select position from writes where owner_id = e.id and hash = reviews.revision limit 1)
      as revision_position
    from reviews where w.type = 'review' and id = w.id offset 0) v on true
  where w.owner_id = e.id and w.type in ('record', 'review') and w.conflict is null)`;

// Starting a sort is the dearest part of a history, and one write needs none.
const HISTORY = `
  case when e.status = 'submitted' and (select count(*) from writes where owner_id = e.id) = 1
    then '[' || ${ONLY_ENTRY} || ']' else ${SORTED_HISTORY} end`;

const CONFLICTS = `
  case when e.author_id = viewer.id and cardinality(e.losing_revisions) > 0 then (
    select '[' || string_agg(${COPY_JSON}, ',' order by w.position) || ']'
    from writes w where w.owner_id = e.id and w.hash = any (e.losing_revisions))
  end`;

const DECIDED_BY_SERVER = objectSql({
  id: quotedSql('e.id'),
  reference: 'e.reference',
  revision: quotedSql('e.revision'),
  status: quotedSql('e.status'),
  date: 'to_json(e.date)',
  authorId: quotedSql('e.author_id'),
  authorName: `to_json(${nameSql('e.author_id')})`,
  submittedAt: instantSql('e.submitted_at'),
  receivedAt: instantSql('e.received_at'),
  updatedAt: instantSql('e.updated_at'),
  reviewerId: quotedSql('e.reviewer_id'),
  reviewComment: 'to_json(e.review_comment)',
  takenIn: 'e.taken_in',
  history: HISTORY,
  conflicts: CONFLICTS,
  aliases: `case when e.kind = 'diary' then
    (select json_agg(id order by id) from record_aliases where record_id = e.id) end`,
});

export const recordFeed: Feed = {
  list: 'records',
  table: 'records',
  visible: 'array_position(viewer.record_kinds, e.kind) is not null',
  bytes: 'e.bytes',
  json: `join_objects(${contentWithMediaSql('record_id')}, ${DECIDED_BY_SERVER})`,
};
