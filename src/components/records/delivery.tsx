import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { wordsForCode } from '~/lib/failure-words';
import { useAction } from '~/lib/hooks/use-action';
import type { Summary } from '~/models/cache';
import { useWorkspace } from '~/providers/workspace';
import { isUnseenConflict, refusalOf } from '~/services/outbox/delivery';
import { SyncPill } from '../pills';
import { FilesPill } from '../sync/outbox-card';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

interface Named {
  id: string;
  aliases?: string[] | null;
}

/** A second diary for a day waits in the outbox under its own id, which is now an alias. */
function useOutboxItem({ id, aliases }: Named) {
  return useStore(useWorkspace().outbox.state, ({ items }) =>
    [id, ...(aliases ?? [])].map((each) => items.get(each)).find((item) => item?.writes.length),
  );
}

export function DeliveryPills({
  of,
}: {
  of: Named & Pick<Summary, 'syncState' | 'conflictRevisions'>;
}) {
  const item = useOutboxItem(of);
  const { revisions: seen } = useStore(useWorkspace().seenConflicts.state);
  const settled =
    of.syncState === 'conflict' &&
    !item?.writes.some(isUnseenConflict) &&
    of.conflictRevisions?.every((revision) => seen.includes(revision));
  return (
    <>
      <SyncPill state={settled ? 'synced' : of.syncState} />
      {item && <FilesPill item={item} kind="photo" />}
    </>
  );
}

/** Why the server did not take this phone's work on an item, and what can be done about it. */
export function DeliveryNotices({ of }: { of: Named }) {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const { id, writes } = useOutboxItem(of) ?? { id: of.id, writes: [] };
  const retry = useAction(() => sync.syncNow(id));
  const dismiss = useAction(() => sync.dismissConflict(id));
  const refused = writes.find(refusalOf);
  const refusal = refused && refusalOf(refused);
  const late = writes.find((write) => write.type !== 'record' && isUnseenConflict(write));

  return (
    <>
      {refusal && (
        <Notice
          tone="destructive"
          title={t(`records.delivery.refused.${refused.type}`)}
          message={t('records.delivery.refusedMessage', { reason: wordsForCode(refusal) })}
        >
          <Button
            variant="outline"
            size="small"
            icon="refresh"
            label={t('records.delivery.retry')}
            busy={retry.busy}
            onPress={() => retry.run()}
          />
        </Notice>
      )}
      {late?.code && (
        <Notice
          tone="warning"
          title={t(
            late.type === 'review' ? 'records.delivery.lateReview' : 'records.delivery.lateStep',
          )}
          message={wordsForCode(late.code)}
        >
          <Button
            variant="outline"
            size="small"
            label={t('common.dismiss')}
            busy={dismiss.busy}
            onPress={() => dismiss.run()}
          />
        </Notice>
      )}
    </>
  );
}
