import type { ScheduledWork } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useSession } from '../auth/use-session';
import { formatDay } from '../lib/format';
import { listsOf } from '../reports/list-links';
import { Card, CardLink } from '../ui/card';
import { IconBadge } from '../ui/icon';
import { NothingHere } from '../ui/listing';
import { kindIcons } from '../ui/looks';
import { Cell, Row, Subject, Table } from '../ui/table';
import { DuePill, validityWords } from './looks';

export function InspectionsCard({ work, projectId }: { work: ScheduledWork[]; projectId: string }) {
  const { t } = useTranslation();
  const title = t('readiness.inspections.title');
  const action = useSession().user.admin && (
    <CardLink to={`/schedules?projectId=${projectId}`}>
      {t('readiness.inspections.schedule')}
    </CardLink>
  );
  return (
    <Card flush title={title} action={action}>
      {work.length === 0 ? (
        <NothingHere>{t('readiness.inspections.none')}</NothingHere>
      ) : (
        <Table
          flush
          label={title}
          columns={[
            t('readiness.inspections.template'),
            t('schedules.validity'),
            t('readiness.lastDone'),
            t('readiness.nextDue'),
          ]}
        >
          {work.map(({ templateId, kind, title: name, dueness }) => (
            <Row key={templateId}>
              <Cell>
                <Subject
                  picture={<IconBadge icon={kindIcons[kind]} />}
                  title={name}
                  to={listsOf(projectId)('records', { templateId })}
                />
              </Cell>
              <Cell>{validityWords(dueness.validDays)}</Cell>
              <Cell>{dueness.lastDay ? formatDay(dueness.lastDay) : t('common.never')}</Cell>
              <Cell>
                <DuePill dueness={dueness} />
              </Cell>
            </Row>
          ))}
        </Table>
      )}
    </Card>
  );
}
