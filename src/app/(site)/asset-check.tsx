import { useTranslation } from 'react-i18next';
import { AssetFinder } from '~/components/assets/asset-finder';
import { useAssets } from '~/components/assets/use-assets';
import { IfPermitted } from '~/components/form/if-permitted';
import { NothingYet } from '~/components/form/nothing-yet';
import { Header } from '~/components/ui/header';
import { Screen } from '~/components/ui/screen';
import { useProject, useWorkspace } from '~/providers/workspace';

export default function AssetCheck() {
  const { t } = useTranslation();
  const { cache } = useWorkspace();
  const { id } = useProject();
  const { items, status } = useAssets(id);
  // Until all are read, a good tag could be called unknown.
  const ready = status === 'ready' && items.length > 0;
  return (
    <IfPermitted kind="assetCheck">
      <Screen scroll={!ready} header={<Header title={t('common.kind.assetCheck')} />}>
        {ready ? (
          <AssetFinder assets={items} />
        ) : (
          <NothingYet
            status={status}
            title={t('assets.empty.title')}
            message={t('assets.empty.message')}
            onReload={cache.project(id).assets.reload}
          />
        )}
      </Screen>
    </IfPermitted>
  );
}
