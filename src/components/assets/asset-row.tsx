import { joinDetails } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { formatAgo } from '~/lib/format';
import { useNow } from '~/lib/hooks/use-now';
import { kindIcons } from '../kind-icons';
import { DuePill, ReadinessPill } from '../readiness/looks';
import type { Plant } from '../readiness/use-plant';
import { ListRow, type ListRowProps } from '../ui/list-row';

/** Children take the place of its status. */
export function AssetRow({ asset, children, ...row }: Partial<ListRowProps> & { asset: Plant }) {
  const { t } = useTranslation();
  const now = useNow();
  const { lastCheck } = asset.safety;
  const { status, dueness } = asset.readiness;
  const checked = lastCheck
    ? t('assets.lastChecked', { ago: formatAgo(lastCheck.at, now) })
    : t('terms.reason.neverChecked');
  return (
    <ListRow
      card
      icon={kindIcons.assetCheck}
      title={asset.name}
      detail={joinDetails(asset.tag, checked)}
      {...row}
    >
      {children ?? (
        <>
          <ReadinessPill status={status} />
          {dueness?.state === 'overdue' && <DuePill dueness={dueness} />}
        </>
      )}
    </ListRow>
  );
}
