import { bulkUpdate, lookupById } from '../database/statements';
import type { Feed } from '../pull/feeds';

export interface AssetRow {
  id: string;
  org_id: string;
  project_id: string;
  last_check_at: Date | null;
  position: number;
}

export const findAssets = lookupById<AssetRow>(
  'select id, org_id, project_id, last_check_at, position from assets where id = wanted.id',
);

export const updateLastChecks = bulkUpdate<AssetRow>('assets', ['last_check_at', 'position']);

export const assetFeed: Feed = {
  list: 'assets',
  table: 'assets',
  visible: 'viewer.sees_assets',
  bytes: 'octet_length(e.tag || e.name || e.type) + 200',
  json: `json_build_object(
    'id', e.id, 'projectId', e.project_id, 'tag', e.tag, 'name', e.name, 'type', e.type,
    'lastCheckAt', iso_instant(e.last_check_at))`,
};
