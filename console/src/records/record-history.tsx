import { mdiHistory } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import type { RecordDetail } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { fetchRevision } from '../api/client';
import { useSite } from '../auth/use-session';
import { formatInstant } from '../lib/format';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ViewDialog } from '../ui/dialog';
import { openDialog } from '../ui/dialog-host';
import { Loaded } from '../ui/loaded';
import { statusLooks } from '../ui/looks';
import { Moment, Quote, Timeline } from '../ui/timeline';
import { RecordContent } from './record-content';

type HistoryProps = Pick<RecordDetail, 'record' | 'template' | 'erasedMedia'>;

function EarlierVersionDialog({
  record: { id },
  revision,
  ...shown
}: HistoryProps & { revision: string }) {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['revision', id, revision],
    queryFn: () => fetchRevision(id, revision),
  });
  return (
    <ViewDialog
      wide
      icon={mdiHistory}
      title={t('records.earlier.title')}
      description={t('records.earlier.lead')}
    >
      <Loaded query={query}>
        {({ content }) => <RecordContent content={content} {...shown} />}
      </Loaded>
    </ViewDialog>
  );
}

export function RecordHistory({ record, ...shown }: HistoryProps) {
  const { t } = useTranslation();
  const { timeZone } = useSite(record.projectId);
  return (
    <Card title={t('common.history')}>
      <Timeline>
        {record.history.map(({ action, revision, actorId, actorName, at, comment }, index) => {
          const again = action === 'submitted' && index > 0 && 'resubmitted';
          const own = action === 'approved' && actorId === record.authorId && 'selfApproved';
          return (
            <Moment
              key={index}
              {...statusLooks[action]}
              title={t(`terms.history.${again || own || action}`, { name: actorName })}
              when={formatInstant(at, timeZone)}
            >
              <Quote>{comment}</Quote>
              {action === 'submitted' && revision !== record.revision && (
                <Button
                  onClick={() =>
                    openDialog(
                      <EarlierVersionDialog record={record} revision={revision} {...shown} />,
                    )
                  }
                >
                  {t('records.earlier.open')}
                </Button>
              )}
            </Moment>
          );
        })}
      </Timeline>
    </Card>
  );
}
