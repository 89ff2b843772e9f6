import { useLocalSearchParams } from 'expo-router';
import { IfPermitted } from '~/components/form/if-permitted';
import { AssetScreen } from '~/components/readiness/asset-screen';

export default function Asset() {
  const { id, checking } = useLocalSearchParams<{ id: string; checking?: string }>();
  return (
    <IfPermitted kind="assetCheck">
      <AssetScreen key={id} id={id} checking={Boolean(checking)} />
    </IfPermitted>
  );
}
