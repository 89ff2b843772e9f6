import { findAsset, idsOfAsset } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useWorkspace } from '~/providers/workspace';
import { openOnPlant } from '~/services/records/digests';
import type { KindParts, PartProps } from '../form/kind-parts';
import { statusLooks } from '../pills';
import { usePlant } from '../readiness/use-plant';
import { VerdictBanner } from '../readiness/verdict';
import { Pill } from '../ui/pill';
import { AssetRow } from './asset-row';

function CheckedAsset({ editor }: PartProps) {
  const { t } = useTranslation();
  const { projectId } = editor.subject;
  const asset = findAsset(usePlant().plant, editor.form.getValues('assetId'));
  const rows = openOnPlant(useStore(useWorkspace().overviewOf(projectId)));
  if (!asset) return null;
  const count = rows.filter(({ assetId = '' }) => idsOfAsset(asset).includes(assetId)).length;
  return (
    <>
      <VerdictBanner asset={asset} />
      <AssetRow asset={asset}>
        {count > 0 && <Pill {...statusLooks.open} label={t('assets.openDefects', { count })} />}
      </AssetRow>
    </>
  );
}

export const assetCheckParts: KindParts = { Intro: CheckedAsset };
