import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDateTime } from '~/lib/format';
import { useProject } from '~/providers/workspace';
import type { RecordView } from '~/services/records/view';
import { statusLooks } from '../pills';
import { Button } from '../ui/button';
import { Section } from '../ui/card';
import { Notice } from '../ui/notice';
import { Pill } from '../ui/pill';
import type { Tone } from '../ui/tones';
import { TimelineEntry } from './timeline';

const openCopy = ({ id }: RecordView, revision: string) =>
  router.navigate(`/record/${id}/${revision}`);

export function RecordHistory({ record }: { record: RecordView }) {
  const { t } = useTranslation();
  return (
    <Section title={t('records.history.title')}>
      <View role="list">
        {record.history.map(({ action, revision, actorId, actorName, at, comment }, index) => (
          <TimelineEntry
            key={index}
            {...statusLooks[action]}
            title={t(
              `terms.history.${action === 'submitted' && index > 0 ? 'resubmitted' : action}`,
              { name: actorName },
            )}
            at={at}
            note={comment}
            last={index === record.history.length - 1}
          >
            {action === 'approved' && actorId === record.authorId && (
              <Pill
                icon="account-check-outline"
                tone="warning"
                label={t('records.history.selfApproved')}
              />
            )}
            {action === 'submitted' && revision !== record.revision && (
              <Button
                variant="secondary"
                size="small"
                icon="history"
                label={t('records.history.view')}
                className="self-start"
                onPress={() => openCopy(record, revision)}
              />
            )}
          </TimelineEntry>
        ))}
      </View>
    </Section>
  );
}

export function ConflictCopies({ record, tone }: { record: RecordView; tone: Tone }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  if (!record.conflicts?.length) return null;
  return (
    <Notice
      tone={tone}
      icon="call-split"
      title={t('records.copy.conflictTitle', { count: record.conflicts.length })}
      message={t('records.copy.conflictMessage')}
    >
      {record.conflicts.map(({ revision, content }) => (
        <Button
          key={revision}
          variant="outline"
          size="small"
          label={t('records.copy.open', {
            count: record.conflicts?.length,
            when: formatDateTime(content.updatedAt, timeZone),
          })}
          onPress={() => openCopy(record, revision)}
        />
      ))}
    </Notice>
  );
}
