import { serviceReturnRefusal, writeRoutes, type ServiceReturnWrite } from '@toeboard/domain';
import { assetChanges, projectsHolding } from '../assets/changes';
import { findAssets } from '../assets/sql';
import { bulkInsert, bulkInsertNew } from '../database/statements';
import { found } from '../refusal';
import { checkInOrganisation } from '../writes/references';
import { inNamedProject, type Subject } from '../writes/subject';

const insertReturns = bulkInsert('service_returns');
const insertClearances = bulkInsertNew('clearances');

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
    const known = await findAssets(db, assetIds);
    const assets = assetChanges();
    const returns: object[] = [];
    const clearances: object[] = [];

    return {
      refusal: (_body, access) => serviceReturnRefusal(access),

      judge(item) {
        const { id, assetId, projectId, clears } = item.body;
        checkInOrganisation(item, [assetId], known, 'unknown_asset');
        const asset = found(known.get(assetId));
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
