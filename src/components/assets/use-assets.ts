import { findAsset, type Asset } from '@toeboard/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '~/providers/workspace';
import { addedPlant, withAddedPlant } from '~/services/plant/view';

/** For naming assets. Whether one is safe comes from `usePlant`. */
export function useAssets(projectId: string) {
  const { cache, outbox } = useWorkspace();
  const { items: cached, status } = useStore(cache.project(projectId).assets.watch());
  const added = useStore(
    outbox.state,
    useShallow(({ items }) => addedPlant(items, projectId)),
  );
  return { items: useMemo(() => withAddedPlant(cached, added), [cached, added]), status };
}

export const useAsset = (projectId: string, assetId: string | null | undefined) =>
  findAsset(useAssets(projectId).items, assetId);

export const nameAndTag = ({ name, tag }: Asset) => `${name} (${tag})`;
