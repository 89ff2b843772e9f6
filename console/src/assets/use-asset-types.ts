import { assetTypeKey } from '@toeboard/domain';
import { useRead } from '../api/queries';

export const useAssetTypeNames = () =>
  useRead('listAssetTypes', {}).data?.map(({ type }) => type) ?? [];

/** Undefined until the types have loaded. */
export function useAssetType(type: string) {
  const { data } = useRead('listAssetTypes', {});
  const known = data?.find((each) => assetTypeKey(each.type) === assetTypeKey(type));
  return data && (known ?? { type, assets: 0, hasCheck: false });
}
