import { dayInZone, failedFields, fieldsOf, templateOf, type RecordWrite } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { formatDateTime, formatDay } from '~/lib/format';
import { useProject, useWorkspace } from '~/providers/workspace';
import type { RecordView } from '~/services/records/view';
import { Topic } from '../briefing/topic';
import { AnswersView } from '../form/answers-view';
import { RowGroup } from '../ui/card';
import { Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { ListSkeleton } from '../ui/skeleton';
import { Text } from '../ui/text';
import { AssetFact, Fact, LocationFact, TakenInFact } from './facts';

/** What a record says or, given a copy, what that copy of it said. */
export function RecordContent({ record, copy }: { record: RecordView; copy?: RecordWrite }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const templates = useStore(useWorkspace().cache.templates.watch());
  const [topicOpen, setTopicOpen] = useState(false);
  const content = copy ?? record;
  const template = templateOf(templates.items, content);
  const fields = fieldsOf(content.kind, template);
  const stillReading = templates.status === 'loading' || templates.status === 'partial';
  const submittedAt = copy?.updatedAt ?? record.submittedAt;
  const failed = failedFields(fields ?? [], content.answers);

  return (
    <>
      {failed.length > 0 && (
        <Notice
          tone="destructive"
          icon="close-circle"
          title={t('records.detail.failed', { count: failed.length })}
          message={failed
            .map(({ label, critical }) => (critical ? t('forms.criticalItem', { label }) : label))
            .join('\n')}
        />
      )}
      <RowGroup>
        <Fact
          icon="account-outline"
          label={t('records.detail.author')}
          value={record.authorName}
          detail={formatDateTime(submittedAt, timeZone)}
        />
        {!copy && record.takenIn && <TakenInFact />}
        {content.date && content.date !== dayInZone(submittedAt, timeZone) ? (
          <Fact
            icon="calendar-blank-outline"
            label={t('records.detail.date')}
            value={formatDay(content.date)}
          />
        ) : null}
        <LocationFact where={content} />
        {content.assetId ? <AssetFact assetId={content.assetId} /> : null}
        {template?.content ? (
          <Fact
            icon="bullhorn-outline"
            label={t('records.detail.topic')}
            value={t('records.detail.readTopic')}
            onPress={() => setTopicOpen(true)}
          />
        ) : null}
      </RowGroup>
      {fields && <AnswersView record={content} fields={fields} />}
      {!fields &&
        (stillReading ? (
          <ListSkeleton />
        ) : (
          <Notice tone="warning" message={t('records.detail.noTemplate')} />
        ))}
      {template && (
        <Text variant="detail" className="-mt-2 text-center">
          {t('records.detail.templateVersion', { version: template.version })}
        </Text>
      )}
      <Sheet open={topicOpen} title={t('records.detail.topic')} onClose={() => setTopicOpen(false)}>
        <Topic alone template={template} />
      </Sheet>
    </>
  );
}
