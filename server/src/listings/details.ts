import {
  mayView,
  viewRefusal,
  type CaptureKind,
  type Defect,
  type SiteRecord,
} from '@toeboard/domain';
import type { DefectDetail, DefectRow, RecordDetail, RecordRow } from '@toeboard/domain/admin';
import type { Pool } from 'pg';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Caller } from '../auth/callers';
import { selectItems } from '../database/lists';
import { statement } from '../database/statements';
import { defectFeed } from '../defects/feed';
import { checkViewAccess } from '../projects/view-access';
import type { Feed } from '../pull/feeds';
import { recordFeed } from '../records/feed';
import { recordIdSql } from '../records/sql';
import { found } from '../refusal';
import { selectVersion } from '../templates/catalogue';
import { updateListings } from './follow';
import { LISTING_JSON, namedAssetSql, type ListingType } from './sql';

/** Reads one entity as a pull would send it. It takes the entity's id and the viewer's. */
const detailOf = <Entity>({ table, json }: Feed, type: ListingType, id: string) =>
  statement<Pick<RecordDetail, 'asset' | 'missingMedia' | 'erasedMedia'> & { entity: Entity }>(`
    select (${json})::json as entity, ${namedAssetSql('e.asset_id')} as asset,
      array(select id from media where ${type}_id = e.id and shared and num_nonnulls(remote_key, erased_by) = 0)
        as "missingMedia",
      array(select id from media where ${type}_id = e.id and erased_by is not null) as "erasedMedia"
    from ${table} e, (select $2::uuid as id) viewer where e.id = ${id}`);

const selectRecord = detailOf<SiteRecord>(recordFeed, 'record', recordIdSql('$1'));
const selectDefect = detailOf<Defect>(defectFeed, 'defect', '$1');

/** Checks that the caller may see an item, and lists what they may see of the work linked to it. */
async function linkedTo<Row>(
  pool: Pool,
  caller: Caller,
  { projectId, kind }: { projectId: string; kind: CaptureKind },
  link: Sql,
) {
  const access = await checkViewAccess(pool, caller, projectId, (own) => viewRefusal(own, kind));
  await updateListings(pool, caller.user.orgId);
  const rows = await selectItems<Row & { kind: CaptureKind }>(
    pool,
    sql`select ${raw(LISTING_JSON)} as item from listings l
          where l.project_id = ${projectId} and ${link} order by l.reference`,
  );
  return rows.filter((row) => caller.oversees || mayView(access, row.kind));
}

export async function readRecord(pool: Pool, caller: Caller, id: string): Promise<RecordDetail> {
  const { user } = caller;
  const { entity: record, ...rest } = found((await selectRecord(pool, id, user.id))[0]);
  const raisedFromIt = sql`l.source_record_id = ${record.id}`;
  const defects = await linkedTo<DefectRow>(pool, caller, record, raisedFromIt);
  const [used] = await selectVersion(pool, user.orgId, record.templateId, record.templateVersion);
  return { ...rest, record, defects, template: used?.template ?? null };
}

export async function readDefect(pool: Pool, caller: Caller, id: string): Promise<DefectDetail> {
  const { user } = caller;
  const { entity: defect, ...rest } = found((await selectDefect(pool, id, user.id))[0]);
  const raisedIt = sql`l.type = 'record' and l.id = ${defect.sourceRecordId}`;
  const [source] = await linkedTo<RecordRow>(pool, caller, { ...defect, kind: 'defect' }, raisedIt);
  return { ...rest, defect, source: source ?? null };
}
