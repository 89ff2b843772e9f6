import type { CaptureKind, Media, MediaMime } from '@toeboard/domain';
import { rowChanges } from '../database/row-changes';
import {
  bulkInsert,
  bulkUpdate,
  lookup,
  lookupById,
  statement,
  type Db,
} from '../database/statements';
import { describeWriteSql } from '../handover/admission';
import type { Place } from '../journal/journal';
import { placeSql } from '../journal/places';
import { recordIdSql } from '../records/sql';

export type OwnerType = 'record' | 'defect';

export interface MediaRow {
  id: string;
  org_id: string;
  project_id: string;
  record_id: string | null;
  defect_id: string | null;
  author_id: string;
  kind: Media['kind'];
  sha256: string;
  declared: boolean;
  shared: boolean;
  /** Set on the signature of someone who was anonymised. Its bytes are never kept. */
  erased_by?: number | null;
  /** This and what follows come with the upload. */
  remote_key?: string | null;
  mime?: MediaMime | null;
  bytes?: number | null;
  position?: number | null;
  /** It comes from the journal. */
  place?: Place | null;
}

export const ownerColumns = (type: OwnerType, id: string) => ({
  record_id: type === 'record' ? id : null,
  defect_id: type === 'defect' ? id : null,
});

const COLUMNS = `id, org_id, project_id, record_id, defect_id, author_id, kind, sha256, declared,
  shared, erased_by, remote_key, mime, bytes, position`;

export const findMedia = lookupById<MediaRow>(
  `select ${COLUMNS}, ${placeSql('m')} as place from media m where id = wanted.id`,
);

export const insertMedia = bulkInsert<MediaRow>('media');
const updateMedia = bulkUpdate<MediaRow>('media', [
  'shared',
  'remote_key',
  'mime',
  'bytes',
  'position',
]);

export const mediaChanges = () => rowChanges(insertMedia, updateMedia);

export const selectMedia = statement<MediaRow & { owner_kind: CaptureKind }>(`
  select ${COLUMNS},
    coalesce((select kind from records where id = m.record_id), 'defect') as owner_kind
  from media m where m.id = $1`);

export interface Owner {
  type: OwnerType;
  id: string;
  project_id: string;
  author_id: string;
  kind: CaptureKind;
  lists_media: boolean;
  approved: boolean;
}

interface Naming {
  id: string;
  ownerId: string;
}

// The file's id decides it if a record and a defect share an id.
const selectOwners = lookup<Naming, Naming & { owner: Owner }>(
  'id uuid, "ownerId" uuid',
  `select wanted.*, to_json(named) as owner from (
     select 'record' as type, id, project_id, author_id, kind, lists_media,
       status = 'approved' as approved
     from records where id = ${recordIdSql('wanted."ownerId"')}
       and (select defect_id from media where id = wanted.id) is distinct from wanted."ownerId"
     union all
     select 'defect', id, project_id, author_id, 'defect', lists_media, false
     from defects where id = wanted."ownerId"
     limit 1) named`,
);

export async function findOwners(db: Db, files: readonly Naming[]) {
  const keys = files.map(({ id, ownerId }) => ({ id, ownerId }));
  const keyOf = ({ id, ownerId }: Naming) => id + ownerId;
  const owners = new Map((await selectOwners(db, keys)).map((row) => [keyOf(row), row.owner]));
  return (file: Naming) => owners.get(keyOf(file));
}

/** Takes the author, the owner and the file. It finds a write that an admin took in with it. */
export const selectTakenWrite = statement(`
  select from writes w
  join handover_decisions d on d.user_id = w.author_id and d.hash = w.hash and d.decision = 'take'
    and coalesce(d.shown_as = ${describeWriteSql('w')}, true)
  where w.author_id = $1 and w.owner_id = $2
    and w.body::jsonb -> 'media' @> jsonb_build_array(jsonb_build_object('id', $3::text))
  limit 1`);

/**
 * SQL for a stored body, less any `erased` that only its author claimed. A write keeps the flag,
 * since its hash covers it, and after a restore an honest phone can send one that is not yet true.
 */
export const withTrueErasuresSql = (body: string) => `
  case when strpos(${body}, '"erased":true') = 0 then ${body}
    when not ${body}::jsonb @> '{"media":[{"erased":true}]}' then ${body}
    else jsonb_set(${body}::jsonb, '{media}', (
      select jsonb_agg(
        case when (select erased_by from media where id = (file ->> 'id')::uuid) is null
          then file - 'erased' else file end order by place)
      from jsonb_array_elements(${body}::jsonb -> 'media') with ordinality named (file, place)))::text
  end`;

/** SQL for `e.content`, with the uploaded files as its `media` where the client sent no list. */
export const contentWithMediaSql = (ownerColumn: 'record_id' | 'defect_id') => `
  case when e.lists_media then ${withTrueErasuresSql('e.content')} else join_objects(e.content, (
    select json_build_object('media', coalesce(json_agg(json_strip_nulls(json_build_object(
      'id', id, 'kind', kind, 'mime', mime, 'bytes', bytes, 'sha256', sha256, 'erased', erased_by > 0
    )) order by position), '[]'))
    from media where ${ownerColumn} = e.id and not declared))
  end`;
