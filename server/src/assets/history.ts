import { textSchema } from '@toeboard/domain';
import type { AssetEvent, PageQuery } from '@toeboard/domain/admin';
import type { Pool } from 'pg';
import sql from 'sql-template-tag';
import { allOf, instantKey, readPage } from '../database/lists';
import { LISTING_JSON } from '../listings/sql';
import { nameSql } from '../people/sql';

const listing = (type: string) =>
  `(select ${LISTING_JSON} from listings l where l.id = h.listing_id and l.type = '${type}')`;

// Both halves of a move have the same content, which names the two projects.
const EVENT_JSON = `json_build_object(
  'key', h.key, 'type', h.type, 'at', iso_instant(h.at), 'projectId', h.project_id,
  'actorName', ${nameSql('h.actor_id')},
  'record', ${listing('record')}, 'defect', ${listing('defect')},
  'fromProjectId', (
    select journal_id from journal_entries
    where subject_id = h.asset_id and changes_set_up(action) and action = 'asset.movedOut'
      and content_hash = h.content_hash limit 1))`;

const happenings = (assetId: string) => sql`(
  select hash::text as key, at, journal_id as project_id, actor_id, subject_id as asset_id,
    content_hash, null::uuid as listing_id,
    case action when 'asset.updated' then 'edited' when 'asset.movedIn' then 'moved'
      else split_part(action, '.', 2) end as type
  from journal_entries
  where subject_id = ${assetId} and changes_set_up(action)
    and action in ('asset.added', 'asset.updated', 'asset.movedIn', 'asset.retired', 'asset.restored')
  union all
  select type || id, at, project_id, author_id, asset_id, null, id,
    case type when 'defect' then 'defect' else 'check' end
  from listings where asset_id = ${assetId} and kind in ('assetCheck', 'defect'))`;

export const readAssetHistory = (db: Pool, assetId: string, query: PageQuery) =>
  readPage<AssetEvent>(
    db,
    {
      item: EVENT_JSON,
      alias: 'h',
      from: happenings(assetId),
      where: allOf(),
      order: { 'h.at': instantKey, 'h.key': textSchema() },
      descending: true,
    },
    query,
  );
