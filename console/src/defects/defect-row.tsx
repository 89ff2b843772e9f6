import { mdiClockAlertOutline } from '@mdi/js';
import { isOverdue, joinDetails, type Defect } from '@toeboard/domain';
import type { DefectRow as ListedDefect } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useSite } from '../auth/use-session';
import { formatDay, formatReference } from '../lib/format';
import { TakenInPill } from '../records/record-row';
import { SeverityPill, StatusPill } from '../ui/looks';
import { Pill, Pills } from '../ui/pill';
import { Cell, Detail, Row, Subject } from '../ui/table';

export function DefectStanding({ defect }: { defect: Defect | ListedDefect }) {
  const { t } = useTranslation();
  const { today } = useSite(defect.projectId);
  return (
    <Pills>
      <StatusPill status={defect.status} />
      {isOverdue(defect, today) && (
        <Pill icon={mdiClockAlertOutline} tone="destructive">
          {t('defects.overdue')}
        </Pill>
      )}
      {defect.takenIn && <TakenInPill />}
    </Pills>
  );
}

export function DefectRow({ defect }: { defect: ListedDefect }) {
  const { t } = useTranslation();
  const site = useSite(defect.projectId);
  return (
    <Row>
      <Cell className="w-[38%]">
        <Subject
          to={`/defects/${defect.id}`}
          title={defect.title}
          detail={
            <span className="line-clamp-1">
              {joinDetails(
                formatReference('defect', defect.reference),
                formatDay(defect.date),
                defect.asset?.name,
                defect.excerpt,
              )}
            </span>
          }
        />
      </Cell>
      <Cell>{site.name}</Cell>
      <Cell>
        <SeverityPill severity={defect.severity} />
      </Cell>
      <Cell>
        {defect.assigneeName ?? (
          <span className="text-muted-foreground">{t('defects.unassigned')}</span>
        )}
        {defect.dueDate && <Detail>{t('defects.due', { day: formatDay(defect.dueDate) })}</Detail>}
      </Cell>
      <Cell className="w-36">
        <DefectStanding defect={defect} />
      </Cell>
    </Row>
  );
}
