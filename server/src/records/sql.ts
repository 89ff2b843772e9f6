import type { RecordKind, SiteRecord } from '@toeboard/domain';
import { rowChanges } from '../database/row-changes';
import { bulk, bulkInsert, insertByColumn, lookup, lookupById } from '../database/statements';
import type { FirstColumns } from '../writes/subject';

export interface RecordRow extends FirstColumns {
  kind: RecordKind;
  template_id: string | null;
  template_version: number | null;
  asset_id: string | null;
  date: string;
  status: SiteRecord['status'];
  revision: string;
  /** It is never read back, so it is here only when it changes. */
  content?: string;
  lists_media: boolean;
  submitted_at: Date;
  updated_at: Date;
  reviewer_id: string | null;
  review_comment: string | null;
  losing_revisions: string[];
  /** Every revision, winner or loser. It comes from `writes`. */
  revisions: string[];
}

/** SQL for the id of the record that an id or an alias names. */
export const recordIdSql = (id: string) =>
  `coalesce((select a.record_id from record_aliases a where a.id = ${id}), ${id})`;

const SELECT_RECORD = `
  select r.id, r.org_id, r.project_id, r.reference, r.kind, r.template_id, r.template_version,
    r.author_id, r.asset_id, to_json(r.date) as date, r.status, r.revision, r.lists_media,
    r.submitted_at, r.received_at, r.updated_at, r.reviewer_id, r.review_comment,
    r.losing_revisions, r.taken_in, r.bytes, r.position,
    (select json_agg(hash) from writes where owner_id = r.id and type = 'record') as revisions
  from records r`;

/** By id or alias. Two names for one record give the same object. */
export async function findRecords(...query: Parameters<typeof selectRecords>) {
  const named = await selectRecords(...query);
  const byId = new Map([...named.values()].map((row) => [row.id, row]));
  return new Map([...named].map(([name, row]) => [name, byId.get(row.id) ?? row]));
}

const selectRecords = lookupById<RecordRow>(
  `${SELECT_RECORD} where r.id = ${recordIdSql('wanted.id')}`,
);

export type DiaryDay = Pick<RecordRow, 'project_id' | 'date' | 'author_id'>;

export const selectDiaries = lookup<DiaryDay, RecordRow>(
  'project_id uuid, date date, author_id uuid',
  `${SELECT_RECORD} where r.kind = 'diary'
     and (r.project_id, r.date, r.author_id) = (wanted.project_id, wanted.date, wanted.author_id)`,
);

// A review is a commit of its own, so no new record has one.
const insertRecords = insertByColumn<RecordRow>('records', {
  id: 'uuid',
  org_id: 'uuid',
  project_id: 'uuid',
  reference: 'integer',
  kind: 'text',
  template_id: 'uuid',
  template_version: 'integer',
  author_id: 'uuid',
  asset_id: 'uuid',
  date: 'date',
  status: 'text',
  revision: 'text',
  content: 'text',
  lists_media: 'boolean',
  submitted_at: 'timestamptz',
  received_at: 'timestamptz',
  updated_at: 'timestamptz',
  losing_revisions: 'text[]',
  taken_in: 'boolean',
  bytes: 'integer',
  position: 'integer',
});

const updateRecords = bulk<RecordRow>(
  'records',
  `update records r
   set asset_id = given.asset_id, date = given.date, status = given.status,
     revision = given.revision, content = coalesce(given.content, r.content),
     lists_media = given.lists_media, submitted_at = given.submitted_at,
     received_at = given.received_at, updated_at = given.updated_at,
     reviewer_id = given.reviewer_id, review_comment = given.review_comment,
     losing_revisions = given.losing_revisions, taken_in = given.taken_in, bytes = given.bytes,
     position = given.position
   from given where r.id = given.id and r.id = any (array (select id from given))`,
);

export const recordChanges = () => rowChanges(insertRecords, updateRecords);

export const insertAliases = bulkInsert<{ id: string; record_id: string }>('record_aliases');
