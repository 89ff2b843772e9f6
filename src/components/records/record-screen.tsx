import { mayEditRecord, mayReviewRecord } from '@toeboard/domain';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAction } from '~/lib/hooks/use-action';
import { useToday } from '~/lib/hooks/use-today';
import { draftPath } from '~/lib/navigation';
import { useAccess, useWorkspace } from '~/providers/workspace';
import { summariseRecord } from '~/services/cache/summaries';
import type { RecordView } from '~/services/records/view';
import { useRows } from '../form/use-rows';
import { statusLooks } from '../pills';
import { Button } from '../ui/button';
import { Section } from '../ui/card';
import { Header } from '../ui/header';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { RecordContent } from './record-content';
import { ConflictCopies, RecordHistory } from './record-history';
import { ReviewActions } from './review-actions';
import { SharePdf } from './share-pdf';
import { SummaryCard } from './summary-card';
import { SummaryHeading } from './summary-pills';
import { referenceOf } from './words';

function AmendButton({ record }: { record: RecordView }) {
  const { t } = useTranslation();
  const { records, outbox } = useWorkspace();
  const begun = useStore(outbox.state, ({ items }) => Boolean(items.get(record.id)?.draft));
  const amend = useAction(async () => router.navigate(draftPath(await records.amend(record))));
  return (
    <Button
      icon="pencil-outline"
      label={t(begun ? 'records.review.resumeAmend' : 'records.review.amend')}
      busy={amend.busy}
      onPress={() => amend.run()}
    />
  );
}

function RaisedDefects({
  record: { id, projectId },
  today,
}: {
  record: RecordView;
  today: string;
}) {
  const { t } = useTranslation();
  const { rows } = useRows(
    projectId,
    useCallback((row) => row.sourceRecordId === id, [id]),
  );
  if (rows.length === 0) return null;
  return (
    <Section title={t('records.detail.defects')}>
      {rows.map((row) => (
        <SummaryCard key={row.id} row={row} today={today} />
      ))}
    </Section>
  );
}

export function RecordScreen({ record: latest }: { record: RecordView }) {
  const { t } = useTranslation();
  const { cache, seenConflicts } = useWorkspace();
  const access = useAccess();
  const today = useToday();
  const { items: templates } = useStore(cache.templates.watch());

  // A reviewer keeps the version that they are reading until they ask for the newer one.
  const [record, setRecord] = useState(latest);
  const newerWaits =
    latest.revision !== record.revision &&
    latest.authorId !== access.userId &&
    mayReviewRecord(access, latest);
  if (latest !== record && !newerWaits) setRecord(latest);

  const summary = summariseRecord(record, templates);
  const unseenCopy = useStore(seenConflicts.state, ({ revisions }) =>
    record.conflicts?.some(({ revision }) => !revisions.includes(revision)),
  );

  function actions() {
    if (newerWaits) {
      return (
        <Notice
          tone="warning"
          icon="update"
          title={t('records.review.newerTitle', { name: latest.authorName })}
          message={t('records.review.newerMessage')}
        >
          <Button label={t('records.review.readNewer')} onPress={() => setRecord(latest)} />
        </Notice>
      );
    }
    if (mayReviewRecord(access, record)) return <ReviewActions record={record} />;
    return mayEditRecord(access, record) && <AmendButton record={record} />;
  }

  return (
    <Screen
      key={record.revision}
      header={<Header title={referenceOf(record)} right={<SharePdf item={latest} />} />}
      footer={actions()}
      className="gap-5"
    >
      <SummaryHeading row={summary} today={today} />
      {record.status === 'returned' && (
        <Notice
          {...statusLooks.returned}
          title={t('terms.history.returned', { name: record.history.at(-1)?.actorName })}
          message={record.reviewComment ?? undefined}
        />
      )}
      {unseenCopy && <ConflictCopies record={record} tone="warning" />}
      <RecordContent record={record} />
      <RaisedDefects record={record} today={today} />
      <RecordHistory record={record} />
      {!unseenCopy && <ConflictCopies record={record} tone="neutral" />}
    </Screen>
  );
}
