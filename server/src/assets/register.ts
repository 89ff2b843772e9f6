import { assetTypeKey, textSchema } from '@toeboard/domain';
import type { AssetType, QueryOf, RegisteredAsset } from '@toeboard/domain/admin';
import type { Pool } from 'pg';
import sql from 'sql-template-tag';
import { allOf, holdsWords, readCountedPage } from '../database/lists';
import { statement, type Db } from '../database/statements';
import { NEEDS_FIXING } from '../listings/sql';
import { found } from '../refusal';
import { assetFeed } from './sql';

const ASSET_JSON = `join_objects(${assetFeed.json}::text, json_build_object(
  'openDefects', (select count(*) from defects where asset_id = e.id and ${NEEDS_FIXING})))::json`;

const selectAsset = statement<{ asset: RegisteredAsset }>(
  `select ${ASSET_JSON} as asset from assets e where e.org_id = $1 and e.id = $2`,
);

export const readAsset = async (db: Db, orgId: string, id: string) =>
  found((await selectAsset(db, orgId, id))[0]).asset;

const selectSpellings = statement<AssetType>(`
  select type, count(*)::integer as assets, false as "hasCheck" from assets
  where org_id = $1 group by type
  union all
  select asset_type, 0, true from template_versions
  where org_id = $1 and published and asset_type is not null
  order by assets desc, type`);

/** Spellings that the phone takes for one type are one type here, under the commonest of them. */
export async function listAssetTypes(db: Db, orgId: string) {
  const types = new Map<string, AssetType>();
  for (const { type, assets, hasCheck } of await selectSpellings(db, orgId)) {
    const known = types.get(assetTypeKey(type));
    types.set(assetTypeKey(type), {
      type: known?.type ?? type,
      assets: assets + (known?.assets ?? 0),
      hasCheck: hasCheck || Boolean(known?.hasCheck),
    });
  }
  return [...types.values()].sort((a, b) => a.type.localeCompare(b.type));
}

const spellingsOf = async (db: Db, orgId: string, wanted: string) =>
  (await selectSpellings(db, orgId))
    .map(({ type }) => type)
    .filter((type) => assetTypeKey(type) === assetTypeKey(wanted));

export async function listAssets(db: Pool, orgId: string, query: QueryOf<'listAssets'>) {
  const where = allOf(
    sql`e.org_id = ${orgId}`,
    holdsWords(`e.tag || ' ' || e.name || ' ' || e.type`, query.search),
    query.projectId && sql`e.project_id = ${query.projectId}`,
    query.type && sql`e.type = any (${await spellingsOf(db, orgId, query.type)})`,
    query.ids && sql`e.id = any (${query.ids})`,
  );
  const order = { 'e.tag': textSchema() };
  const list = { item: ASSET_JSON, alias: 'e', from: sql`assets`, where, order };
  return readCountedPage<RegisteredAsset>(db, list, query);
}
