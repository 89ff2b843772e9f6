import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AssetFinder } from '~/components/assets/asset-finder';
import { IfPermitted } from '~/components/form/if-permitted';
import { NothingYet } from '~/components/form/nothing-yet';
import { usePlant } from '~/components/readiness/use-plant';
import { Header } from '~/components/ui/header';
import { Screen } from '~/components/ui/screen';
import { useProject, useWorkspace } from '~/providers/workspace';

export default function AssetCheck() {
  const { t } = useTranslation();
  const { id } = useProject();
  const hasSynced = useStore(useWorkspace().cache.position, ({ syncedAt }) => id in syncedAt);
  const { plant, templates, status, reload } = usePlant();
  // Until all are read, a good tag could be called unknown.
  const ready = status === 'ready' && (hasSynced || plant.length > 0);
  return (
    <IfPermitted kind="assetCheck">
      <Screen scroll={!ready} header={<Header title={t('terms.kind.assetCheck')} />}>
        {ready ? (
          <AssetFinder assets={plant} templates={templates} />
        ) : (
          <NothingYet
            status={status}
            title={t('assets.empty.title')}
            message={t('assets.empty.message')}
            onReload={reload}
          />
        )}
      </Screen>
    </IfPermitted>
  );
}
