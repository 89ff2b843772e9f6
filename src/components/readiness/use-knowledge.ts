import { findAsset, type Asset } from '@toeboard/domain';
import { millisecondsInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { formatAgo } from '~/lib/format';
import { useNow } from '~/lib/hooks/use-now';
import { useProject, useWorkspace } from '~/providers/workspace';

const STALE_MS = 12 * millisecondsInHour;

/** How old this phone's knowledge of the project, or of one of its assets, is. */
export function useKnowledge(asset?: Asset) {
  const { t } = useTranslation();
  const { cache } = useWorkspace();
  const { id } = useProject();
  const now = useNow();
  const syncedAt = useStore(cache.position, (position) => position.syncedAt[id]);
  const onlyHere = useStore(
    cache.project(id).assets.watch(),
    ({ items }) => asset !== undefined && !findAsset(items, asset.id),
  );
  if (onlyHere) return { words: t('readiness.addedHere'), stale: false };
  if (!syncedAt) return { words: t('readiness.neverSynced'), stale: true };
  return {
    words: t('readiness.asOf', { ago: formatAgo(syncedAt, now) }),
    stale: now - Date.parse(syncedAt) > STALE_MS,
  };
}
