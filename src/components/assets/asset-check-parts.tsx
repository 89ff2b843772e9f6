import { needsFixing } from '@toeboard/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Summary } from '~/models/cache';
import type { KindParts, PartProps } from '../form/kind-parts';
import { useRows } from '../form/use-rows';
import { statusLooks } from '../pills';
import { Pill } from '../ui/pill';
import { AssetRow } from './asset-row';
import { FailedItem } from './failed-item';
import { useAsset } from './use-assets';

function CheckedAsset({ editor }: PartProps) {
  const { t } = useTranslation();
  const { projectId } = editor.subject;
  const assetId = editor.form.getValues('assetId');
  const asset = useAsset(projectId, assetId);
  const isItsOpenDefect = useCallback(
    (row: Summary) => row.assetId === assetId && needsFixing(row.status),
    [assetId],
  );
  const count = useRows(projectId, isItsOpenDefect).rows.length;
  if (!asset) return null;
  return (
    <AssetRow asset={asset}>
      {count > 0 && <Pill {...statusLooks.open} label={t('assets.openDefects', { count })} />}
    </AssetRow>
  );
}

export const assetCheckParts: KindParts = { Intro: CheckedAsset, AfterField: FailedItem };
