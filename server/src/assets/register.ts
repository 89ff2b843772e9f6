import { assetTypeKey, dayInZone, readinessOf, textSchema } from '@toeboard/domain';
import type { AssetType, QueryOf, RegisteredAsset } from '@toeboard/domain/admin';
import sql from 'sql-template-tag';
import { allOf, holdsWords, readCountedPage } from '../database/lists';
import { statement, type Db } from '../database/statements';
import { NEEDS_FIXING } from '../listings/sql';
import { selectSchedules } from '../readiness/schedules';
import { found } from '../refusal';
import type { Backend } from '../services';
import { assetFeed } from './sql';

const ASSET_JSON = `join_objects(${assetFeed.json}::text, json_build_object(
  'retiredAt', iso_instant(e.retired_at),
  'timeZone', (select time_zone from projects where id = e.project_id),
  'openDefects', (select count(*) from defects where asset_id = e.id and ${NEEDS_FIXING})))::json`;

type StoredAsset = Omit<RegisteredAsset, 'readiness'> & { timeZone: string };

const selectAsset = statement<{ asset: StoredAsset }>(
  `select ${ASSET_JSON} as asset from assets e where e.org_id = $1 and e.id = $2`,
);

async function judgeFor({ pool, time }: Backend, orgId: string) {
  const schedules = await selectSchedules(pool, orgId);
  return ({ timeZone, ...asset }: StoredAsset): RegisteredAsset => {
    const today = dayInZone(time.now(), timeZone);
    const outlook = { schedules: asset.retiredAt ? [] : schedules, timeZone, today };
    return { ...asset, readiness: readinessOf(asset, outlook) };
  };
}

export async function readAsset(backend: Backend, orgId: string, id: string) {
  const judge = await judgeFor(backend, orgId);
  return judge(found((await selectAsset(backend.pool, orgId, id))[0]).asset);
}

const selectSpellings = statement<AssetType>(`
  select type, count(*) filter (where retired_at is null)::integer as assets, false as "hasCheck"
  from assets where org_id = $1 group by type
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

export async function listAssets(backend: Backend, orgId: string, query: QueryOf<'listAssets'>) {
  const db = backend.pool;
  const { retired = query.search || query.ids ? null : false } = query;
  const where = allOf(
    sql`e.org_id = ${orgId}`,
    holdsWords(`e.tag || ' ' || e.name || ' ' || e.type`, query.search),
    query.projectId && sql`e.project_id = ${query.projectId}`,
    query.type && sql`e.type = any (${await spellingsOf(db, orgId, query.type)})`,
    query.ids && sql`e.id = any (${query.ids})`,
    retired !== null && sql`(e.retired_at is not null) = ${retired}`,
  );
  const order = { 'e.tag': textSchema() };
  const list = { item: ASSET_JSON, alias: 'e', from: sql`assets`, where, order };
  const page = await readCountedPage<StoredAsset>(db, list, query);
  return { ...page, items: page.items.map(await judgeFor(backend, orgId)) };
}
