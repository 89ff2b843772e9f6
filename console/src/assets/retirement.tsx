import { mdiArchiveArrowUpOutline, mdiArchiveOutline } from '@mdi/js';
import type { JudgedAsset } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { ReadinessPill } from '../readiness/looks';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { Pill } from '../ui/pill';

export const retirementIcons = { retire: mdiArchiveOutline, restore: mdiArchiveArrowUpOutline };

export const nextTurnOf = ({ retiredAt }: JudgedAsset) => (retiredAt ? 'restore' : 'retire');

export function AssetStatusPill({ asset }: { asset: JudgedAsset }) {
  const { t } = useTranslation();
  if (!asset.retiredAt) return <ReadinessPill status={asset.readiness.status} />;
  return (
    <Pill icon={mdiArchiveOutline} tone="neutral">
      {t('assets.retired')}
    </Pill>
  );
}

export function RetirementDialog({ asset }: { asset: JudgedAsset }) {
  const { t } = useTranslation();
  const { id, name } = asset;
  const turn = nextTurnOf(asset);
  return (
    <ConfirmDialog
      icon={retirementIcons[turn]}
      title={t(`assets.${turn}.title`, { name })}
      description={t(`assets.${turn}.message`)}
      confirmLabel={t(`assets.${turn}.confirm`)}
      action={() => call(`${turn}Asset`, { params: { id } })}
      done={t(`assets.${turn}.done`, { name })}
    />
  );
}
