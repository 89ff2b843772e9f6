import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { wordsForCode } from '~/lib/failure-words';
import { useAction } from '~/lib/hooks/use-action';
import { useProject, useWorkspace } from '~/providers/workspace';
import type { Loaded } from '~/services/cache/collection';
import { EmptyState, ErrorState } from '../ui/empty-state';
import { ListSkeleton } from '../ui/skeleton';

interface NothingYetProps {
  status: Loaded<unknown>['status'];
  onReload: () => void;
  /** What to say once it is certain that there is nothing. */
  title: string;
  message: string;
}

/** Why some of the project's set-up is absent: not read yet, unreadable, not synced, or not there. */
export function NothingYet({ status, onReload, ...words }: NothingYetProps) {
  const { t } = useTranslation();
  const { cache, sync } = useWorkspace();
  const { id } = useProject();
  const hasSynced = useStore(cache.position, ({ syncedAt }) => id in syncedAt);
  const trouble = useStore(sync.status, (state) => state.trouble);
  const syncNow = useAction(() => sync.syncNow());
  const title = t('forms.notLoaded');

  if (status === 'failed')
    return <ErrorState title={title} message={wordsForCode('unreadable')} onRetry={onReload} />;
  if (status === 'ready' && hasSynced) return <EmptyState drawing="clipboard" {...words} />;
  if (status !== 'ready' || !trouble) return <ListSkeleton />;
  return (
    <ErrorState
      title={title}
      message={wordsForCode(trouble)}
      retrying={syncNow.busy}
      onRetry={syncNow.run}
    />
  );
}
