import { serviceReturnRefusal, writeRoutes, type ServiceReturnWrite } from '@toeboard/domain';
import { assetChanges, projectsHolding } from '../assets/changes';
import { findAssets, type AssetRow } from '../assets/sql';
import { bulkInsert, bulkInsertNew, lookupById, type Db } from '../database/statements';
import { found, Refusal } from '../refusal';
import { checkInOrganisation } from '../writes/references';
import { inNamedProject, type Admitted, type Subject } from '../writes/subject';

const insertReturns = bulkInsert('service_returns');
const insertClearances = bulkInsertNew('clearances');

const findChecks = lookupById<{ project_id: string; asset_ids: string[] }>(`
  select project_id, array (select asset_id from check_failures where record_id = r.id) || r.asset_id as asset_ids
  from records r where id = wanted.id`);

const findFormerSites = lookupById<{ project_ids: string[] }>(`
  select array (
    select project_id from removals
    where id = (select asset_id from asset_ids where id = wanted.id limit 1)) as project_ids`);

/** A supervisor answers for plant that is or was on their project, and for the checks made there. */
async function openAuthority(db: Db, bodies: ServiceReturnWrite[]) {
  const [checks, formerSites] = await Promise.all([
    findChecks(
      db,
      bodies.flatMap(({ clears }) => clears.map(({ recordId }) => recordId)),
    ),
    findFormerSites(
      db,
      bodies.map(({ assetId }) => assetId),
    ),
  ]);
  return (
    { body: { projectId, assetId, clears }, first }: Admitted<ServiceReturnWrite>,
    asset: AssetRow,
  ) => {
    // It passed before a restore, which may have lost the move that let it.
    if (first) return;
    const named = clears.map(({ recordId }) => checks.get(recordId));
    if (named.some((check) => check && !check.asset_ids.includes(asset.id)))
      throw new Refusal('invalid', 'clears: not a check of this asset');
    const sites = [asset.project_id, ...(formerSites.get(assetId)?.project_ids ?? [])];
    if (!sites.includes(projectId) && named.some((check) => check?.project_id !== projectId))
      throw new Refusal('grant_missing');
  };
}

/** It is never stale and waits for nothing: it clears what it names, and only that. */
export const serviceReturnSubject: Subject<ServiceReturnWrite> = {
  type: 'serviceReturn',
  schema: writeRoutes.serviceReturn.schema,
  singleUseTable: 'service_returns',
  deviceTime: ({ at }) => at,

  async locate(db, bodies) {
    const assetIds = bodies.map(({ assetId }) => assetId);
    return { ...inNamedProject(db, bodies), alsoLock: await projectsHolding(db, assetIds) };
  },

  async open(db, items) {
    const assetIds = items.map(({ body }) => body.assetId);
    const bodies = items.map(({ body }) => body);
    const [known, checkAuthority] = await Promise.all([
      findAssets(db, assetIds),
      openAuthority(db, bodies),
    ]);
    const assets = assetChanges();
    const returns: object[] = [];
    const clearances: object[] = [];

    return {
      refusal: (_body, access) => serviceReturnRefusal(access),

      judge(item) {
        const { id, assetId, projectId, clears } = item.body;
        checkInOrganisation(item, [assetId], known, 'unknown_asset');
        const asset = found(known.get(assetId));
        checkAuthority(item, asset);
        return {
          ownerId: asset.id,
          apply(position, journals) {
            const cleared = { asset_id: asset.id, return_id: id, at: item.actedAt };
            returns.push({ id, asset_id: asset.id, project_id: projectId, position });
            for (const { recordId, fieldKey } of clears)
              clearances.push({ ...cleared, record_id: recordId, field_key: fieldKey });
            assets.note(asset, 'asset.reassessed', item, journals);
            return null;
          },
        };
      },

      save: () =>
        Promise.all([
          insertReturns(db, returns),
          insertClearances(db, clearances),
          assets.save(db),
        ]),
    };
  },
};
