import type { Asset } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { formatAgo, joinDetails } from '~/lib/format';
import { useNow } from '~/lib/hooks/use-now';
import { useOutboxItems } from '~/lib/hooks/use-outbox';
import { kindIcons } from '../kind-icons';
import { ListRow, type ListRowProps } from '../ui/list-row';

/** A check made with no signal counts, though the server has not heard of it. */
function useLastCheck({ id, lastCheckAt }: Asset) {
  const unsent = [...useOutboxItems().values()]
    .flatMap(({ writes }) => writes)
    .flatMap(({ type, body }) => (type === 'record' && body.assetId === id ? body.createdAt : []));
  const times = [...unsent, lastCheckAt].flatMap((at) => (at ? Date.parse(at) : []));
  return times.length > 0 ? Math.max(...times) : null;
}

export function AssetRow({ asset, ...row }: Partial<ListRowProps> & { asset: Asset }) {
  const { t } = useTranslation();
  const now = useNow();
  const lastCheck = useLastCheck(asset);
  const checked =
    lastCheck === null
      ? t('assets.neverChecked')
      : t('assets.lastChecked', { ago: formatAgo(lastCheck, now) });
  return (
    <ListRow
      card
      icon={kindIcons.assetCheck}
      title={asset.name}
      detail={joinDetails(asset.tag, checked)}
      {...row}
    />
  );
}
