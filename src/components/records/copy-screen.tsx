import type { RecordCopy } from '@toeboard/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failureCodeOf, type FailureCode } from '~/api/failure';
import { wordsForCode } from '~/lib/failure-words';
import { useAction } from '~/lib/hooks/use-action';
import { useWorkspace } from '~/providers/workspace';
import type { RecordView } from '~/services/records/view';
import { ErrorState } from '../ui/empty-state';
import { Header } from '../ui/header';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { ListSkeleton } from '../ui/skeleton';
import { toast } from '../ui/toast';
import { RecordContent } from './record-content';
import { referenceOf } from './words';

interface CopyProps {
  record: RecordView;
  revision: string;
}

function ConflictCopy({ record, copy }: { record: RecordView; copy: RecordCopy }) {
  const { t } = useTranslation();
  const { seenConflicts } = useWorkspace();
  const noteSeen = useEffectEvent(() => seenConflicts.add(record, copy.revision));
  useEffect(() => void noteSeen().catch(toast.failure), []);
  return (
    <>
      <Notice tone="warning" icon="call-split" message={t('records.copy.conflictNotice')} />
      <RecordContent record={record} copy={copy.content} />
    </>
  );
}

function EarlierVersion({ record, revision }: CopyProps) {
  const { t } = useTranslation();
  const { records } = useWorkspace();
  const [copy, setCopy] = useState<RecordCopy>();
  const [failure, setFailure] = useState<FailureCode>();
  const fetching = useAction(
    async () => setCopy(await records.fetchRevision(record.id, revision)),
    (error) => setFailure(failureCodeOf(error)),
  );
  const fetchAtFirst = useEffectEvent(fetching.run);
  useEffect(() => fetchAtFirst(), []);

  if (copy) {
    return (
      <>
        <Notice tone="warning" icon="history" message={t('records.copy.earlierNotice')} />
        <RecordContent record={record} copy={copy.content} />
      </>
    );
  }
  if (!failure) return <ListSkeleton />;
  return (
    <ErrorState
      title={t('records.copy.failedTitle')}
      message={failure === 'unreachable' ? t('records.copy.offlineMessage') : wordsForCode(failure)}
      retrying={fetching.busy}
      onRetry={fetching.run}
    />
  );
}

/** A version of a record that is not its current one. */
export function CopyScreen({ record, revision }: CopyProps) {
  const { t } = useTranslation();
  const conflict = record.conflicts?.find((copy) => copy.revision === revision);
  const title = t(conflict ? 'records.copy.conflict' : 'records.copy.earlier');
  return (
    <Screen header={<Header title={title} subtitle={referenceOf(record)} />} className="gap-5">
      {conflict ? (
        <ConflictCopy record={record} copy={conflict} />
      ) : (
        <EarlierVersion record={record} revision={revision} />
      )}
    </Screen>
  );
}
