import { mdiPencilOutline, mdiTruckOutline } from '@mdi/js';
import type { Asset } from '@toeboard/domain';
import { i18n } from '../lib/i18n';
import { openDialog } from '../ui/dialog-host';
import { AssetDialog } from './asset-dialog';
import { MoveAssetDialog } from './move-asset-dialog';

export const actionsFor = (asset: Asset) => [
  {
    label: i18n.t('common.edit'),
    icon: mdiPencilOutline,
    run: () => openDialog(<AssetDialog asset={asset} />),
  },
  {
    label: i18n.t('assets.move.open'),
    icon: mdiTruckOutline,
    run: () => openDialog(<MoveAssetDialog asset={asset} />),
  },
];
