import type { Feed } from '../pull/feeds';

export const templateFeed: Feed = {
  list: 'templates',
  table: 'template_versions',
  journalColumn: 'org_id',
  visible: 'true',
  bytes: 'e.bytes + 50',
  json: `json_build_object(
    'id', e.id, 'orgId', e.org_id, 'kind', e.kind, 'title', e.title, 'version', e.version,
    'fields', e.fields, 'published', e.published, 'content', e.content, 'assetType', e.asset_type,
    'induction', e.induction)`,
};
