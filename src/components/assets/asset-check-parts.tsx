import { findAsset, idsOfAsset, needsFixing } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import type { Summary } from '~/models/cache';
import type { KindParts, PartProps } from '../form/kind-parts';
import { useRows } from '../form/use-rows';
import { statusLooks } from '../pills';
import { usePlant } from '../readiness/use-plant';
import { VerdictBanner } from '../readiness/verdict';
import { Pill } from '../ui/pill';
import { AssetRow } from './asset-row';

const isOpenOnAsset = (row: Summary) => Boolean(row.assetId) && needsFixing(row.status);

function CheckedAsset({ editor }: PartProps) {
  const { t } = useTranslation();
  const { projectId } = editor.subject;
  const asset = findAsset(usePlant().plant, editor.form.getValues('assetId'));
  const { rows } = useRows(projectId, isOpenOnAsset);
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
