import type { Asset } from '@toeboard/domain';
import { useStore } from 'zustand';
import { useWorkspace } from '~/providers/workspace';

export const useAssets = (projectId: string) =>
  useStore(useWorkspace().cache.project(projectId).assets.watch());

export const useAsset = (projectId: string, assetId: string | null | undefined) =>
  useAssets(projectId).items.find(({ id }) => id === assetId);

export const nameAndTag = ({ name, tag }: Asset) => `${name} (${tag})`;
