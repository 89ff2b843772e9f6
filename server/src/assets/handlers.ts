import type { assetEndpoints } from '@toeboard/domain/admin';
import type { Call, Handlers } from '../admin/handlers';
import type { Actor } from '../journal/set-up-change';
import { updateListings } from '../listings/follow';
import { readAssetHistory } from './history';
import { addAsset, moveAsset, setRetired, updateAsset } from './operations';
import { listAssets, listAssetTypes, readAsset } from './register';

export const assetHandlers: Handlers<typeof assetEndpoints> = (services) => {
  const { pool } = services;
  const read = (by: Actor, id: string) => readAsset(services, by.orgId, id);

  const retiring =
    (retired: boolean) =>
    async ({ by, params }: Call<'retireAsset' | 'restoreAsset'>) => {
      await setRetired(services, by, params.id, retired);
      return read(by, params.id);
    };

  return {
    listAssets: ({ by, query }) => listAssets(services, by.orgId, query),
    listAssetTypes: ({ by }) => listAssetTypes(pool, by.orgId),
    getAsset: ({ by, params }) => read(by, params.id),
    addAsset: async ({ by, body }) => read(by, (await addAsset(services, by, body)).id),
    retireAsset: retiring(true),
    restoreAsset: retiring(false),

    async updateAsset({ by, params, body }) {
      await updateAsset(services, by, params.id, body);
      return read(by, params.id);
    },

    async moveAsset({ by, params, body }) {
      await moveAsset(services, by, params.id, body.projectId);
      return read(by, params.id);
    },

    async getAssetHistory({ by, params, query }) {
      const { id } = await read(by, params.id);
      await updateListings(pool, by.orgId);
      return readAssetHistory(pool, id, query);
    },
  };
};
