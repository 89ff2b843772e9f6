import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { formatAgo } from '~/lib/format';
import { useNow } from '~/lib/hooks/use-now';
import { useWorkspace } from '~/providers/workspace';

/** Gives "Last synced 5 min ago" for a project, and null until it has been pulled to its end. */
export function useLastSynced() {
  const { t } = useTranslation();
  const syncedAt = useStore(useWorkspace().cache.position, (position) => position.syncedAt);
  const now = useNow();
  return (projectId: string) => {
    const at = syncedAt[projectId];
    return at ? t('sync.lastSynced', { ago: formatAgo(at, now) }) : null;
  };
}
