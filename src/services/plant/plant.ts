import {
  captureRefusal,
  newAsset,
  serviceReturnRefusal,
  serviceReturnWriteSchema,
  siteAssetWriteSchema,
  type Asset,
  type AssetNaming,
  type FailureRef,
  type Write,
} from '@toeboard/domain';
import { Failure } from '~/api/failure';
import type { Context } from '../context';
import type { Drafts } from '../drafts';
import { newId, nowIso } from '../ids';

type PlantWrite = Extract<Write, { type: 'siteAsset' | 'serviceReturn' }>;

export function createPlant({ device, cache }: Context, drafts: Drafts) {
  const actOn = (projectId: string) => ({ id: newId(device), projectId, at: nowIso(device) });

  function queue(write: PlantWrite, title: string) {
    const { id, projectId } = write.body;
    return drafts.queue({ id, projectId, kind: 'assetCheck', title }, write, () => true);
  }

  return {
    /** Plant whose tag this phone does not know. It can be checked at once. */
    async add(projectId: string, naming: AssetNaming): Promise<Asset> {
      const refusal = captureRefusal(cache.accessTo(projectId), 'assetCheck');
      if (refusal) throw new Failure(refusal);
      const body = siteAssetWriteSchema.parse({ ...naming, ...actOn(projectId) });
      await queue({ type: 'siteAsset', body }, body.name);
      return newAsset(body);
    },

    /** `clears` are the failures that the supervisor was shown. */
    async returnToService(asset: Asset, clears: readonly FailureRef[], note: string) {
      const refusal = serviceReturnRefusal(cache.accessTo(asset.projectId));
      if (refusal) throw new Failure(refusal);
      const act = { ...actOn(asset.projectId), assetId: asset.id, clears, note };
      await queue({ type: 'serviceReturn', body: serviceReturnWriteSchema.parse(act) }, asset.name);
    },
  };
}
