import { mdiPencilOutline, mdiTruckOutline } from '@mdi/js';
import type { JudgedAsset } from '@toeboard/domain/admin';
import { i18n } from '../lib/i18n';
import { openDialog } from '../ui/dialog-host';
import { AssetDialog } from './asset-dialog';
import { MoveAssetDialog } from './move-asset-dialog';
import { nextTurnOf, RetirementDialog, retirementIcons } from './retirement';

const moving = (asset: JudgedAsset) => ({
  label: i18n.t('assets.move.open'),
  icon: mdiTruckOutline,
  run: () => openDialog(<MoveAssetDialog asset={asset} />),
});

export const actionsFor = (asset: JudgedAsset) => [
  {
    label: i18n.t('common.edit'),
    icon: mdiPencilOutline,
    run: () => openDialog(<AssetDialog asset={asset} />),
  },
  ...(asset.retiredAt ? [] : [moving(asset)]),
  {
    label: i18n.t(`assets.${nextTurnOf(asset)}.open`),
    icon: retirementIcons[nextTurnOf(asset)],
    run: () => openDialog(<RetirementDialog asset={asset} />),
  },
];
