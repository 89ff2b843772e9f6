import type { DefectEvent } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatDay } from '~/lib/format';
import { useWorkspace } from '~/providers/workspace';
import type { DefectView } from '~/services/defects/view';
import { syncStateOf } from '~/services/outbox/delivery';
import { PhotoGrid } from '../media/photo-grid';
import { statusLooks, SyncPill } from '../pills';
import { TimelineEntry } from '../records/timeline';
import { Section } from '../ui/card';
import { Pill } from '../ui/pill';
import { Text } from '../ui/text';
import { stepLooks } from './steps';

function Assignment({ assigneeId, assigneeName: name, dueDate }: DefectEvent) {
  const { t } = useTranslation();
  return (
    <View>
      {assigneeId !== undefined && (
        <Text>{name ? t('defects.assignedTo', { name }) : t('defects.unassigned')}</Text>
      )}
      {dueDate !== undefined && (
        <Text>
          {dueDate ? t('defects.due', { day: formatDay(dueDate) }) : t('defects.noDueDate')}
        </Text>
      )}
    </View>
  );
}

function Standing({ id, defectId, applied }: DefectEvent) {
  const { t } = useTranslation();
  const state = useStore(useWorkspace().outbox.state, ({ items }) =>
    syncStateOf(items.get(defectId)?.writes.filter(({ body }) => body.id === id) ?? []),
  );
  if (state === 'refused' || (state === 'pending' && applied)) return <SyncPill state={state} />;
  return (
    !applied && (
      <Pill icon="clock-remove-outline" tone="warning" label={t('terms.defectEvent.tooLate')} />
    )
  );
}

export function DefectTimeline({ defect }: { defect: DefectView }) {
  const { t } = useTranslation();
  const { events } = defect;
  return (
    <Section title={t('defects.detail.timeline')}>
      <View role="list">
        <TimelineEntry
          {...statusLooks.open}
          title={t('terms.defectEvent.raise', { name: defect.createdByName })}
          at={defect.createdAt}
          last={events.length === 0}
        />
        {events.map((event) => (
          <TimelineEntry
            key={event.id}
            icon={stepLooks[event.action].icon}
            tone={event.applied ? stepLooks[event.action].tone : 'neutral'}
            title={t(`terms.defectEvent.${event.action}`, { name: event.actorName })}
            at={event.at}
            note={event.note}
            last={event === events.at(-1)}
          >
            {event.action === 'assign' && <Assignment {...event} />}
            <PhotoGrid projectId={defect.projectId} photos={event.media ?? []} />
            <Standing {...event} />
          </TimelineEntry>
        ))}
      </View>
    </Section>
  );
}
