import { joinDetails, type Media } from '@toeboard/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAgo, titleOf } from '~/lib/format';
import { useNow } from '~/lib/hooks/use-now';
import type { OutboxItem } from '~/models/outbox';
import { useWorkspace } from '~/providers/workspace';
import { fileProgress, syncStateOf } from '~/services/outbox/delivery';
import { kindIcons, kindTone } from '../kind-icons';
import { StatusPill, SyncPill } from '../pills';
import { Card } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { Pill } from '../ui/pill';
import { workName } from './work-name';

export function FilesPill({ item, kind }: { item: OutboxItem; kind: Media['kind'] }) {
  const { t } = useTranslation();
  const { uploaded, total } = fileProgress(item.writes, kind);
  if (uploaded === total) return null;
  return (
    <Pill
      tone="neutral"
      icon={kind === 'photo' ? 'image-outline' : 'draw'}
      label={t(`sync.log.${kind}s`, { uploaded, count: total })}
    />
  );
}

/** One piece of work that this phone holds. */
export function OutboxCard({ item, children }: { item: OutboxItem; children?: ReactNode }) {
  const { t } = useTranslation();
  const project = useWorkspace().cache.projectOf(item.projectId);
  const now = useNow();
  const write = item.writes[0];
  const state = syncStateOf(item.writes);
  const title = write?.type === 'clockEvent' ? t(`sync.write.${write.body.type}`) : titleOf(item);

  return (
    <Card>
      <ListRow
        icon={kindIcons[item.kind]}
        tone={kindTone(item.kind)}
        title={title}
        detail={joinDetails(
          workName(item, write?.type),
          project?.code,
          formatAgo(write?.queuedAt ?? item.changedAt, now),
        )}
        className="items-start p-0"
      >
        {state === 'synced' ? <StatusPill status="draft" /> : <SyncPill state={state} />}
        <FilesPill item={item} kind="photo" />
        <FilesPill item={item} kind="signature" />
      </ListRow>
      {children}
    </Card>
  );
}
