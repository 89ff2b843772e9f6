import { bulkInsert, bulkUpdate, lookupById, type Db, type MaybeIds } from '../database/statements';
import type { Feed } from '../pull/feeds';
import { SAFETY_BYTES, SAFETY_JSON } from '../readiness/safety-sql';

export interface AssetRow {
  id: string;
  org_id: string;
  project_id: string;
  tag: string;
  type: string;
  last_check_at: Date | null;
  placed_at: Date;
  retired_at: Date | null;
  position: number;
}

const selectAssets = lookupById<AssetRow>(`
  select id, org_id, project_id, tag, type, last_check_at, placed_at, retired_at, position from assets
  where id = (select asset_id from asset_ids where id = wanted.id limit 1)`);

/** By any of their ids. All of one asset's ids give the same object, so no change to it is lost. */
export async function findAssets(db: Db, ids: MaybeIds) {
  const found = await selectAssets(db, ids);
  const rows = new Map([...found.values()].map((row) => [row.id, row]));
  return new Map([...found].map(([wanted, row]) => [wanted, rows.get(row.id) ?? row]));
}

export const insertAssets = bulkInsert('assets');

export const updateAssets = bulkUpdate<AssetRow>('assets', [
  'project_id',
  'last_check_at',
  'placed_at',
  'retired_at',
  'position',
]);

export const assetFeed: Feed = {
  list: 'assets',
  table: 'assets',
  visible: 'viewer.sees_assets and e.retired_at is null',
  bytes: `octet_length(e.tag || e.name || e.type) + ${SAFETY_BYTES}`,
  json: `json_build_object(
    'id', e.id, 'projectId', e.project_id, 'tag', e.tag, 'name', e.name, 'type', e.type,
    'lastCheckAt', iso_instant(e.last_check_at), 'certificateExpiresOn', e.certificate_expires_on,
    'aliases', array (select id from asset_aliases where asset_id = e.id order by id),
    'safety', ${SAFETY_JSON})`,
};
