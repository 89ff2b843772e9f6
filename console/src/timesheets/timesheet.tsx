import { hasException, totalMinutes } from '@toeboard/domain';
import type { ReplyOf, VisibleProject } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { formatMinutes } from '../lib/format';
import { listsOf } from '../reports/list-links';
import { sectionIcons } from '../shell/sections';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { EmptySection } from '../ui/listing';
import { Notice } from '../ui/notice';
import { Cell, Row, Table } from '../ui/table';
import { matchingShifts, narrowingOf, type TimesheetFilters } from './filters';
import { ShiftRow } from './shift-row';
import { WeekGrid } from './week-grid';

interface TimesheetProps {
  project: VisibleProject;
  sheet: ReplyOf<'getTimesheet'>;
  filters: TimesheetFilters;
  mayCorrect: boolean;
}

function ShiftList({ sheet, filters, ...row }: TimesheetProps) {
  const { t } = useTranslation();
  const matches = matchingShifts(sheet.people, filters.values);
  if (matches.length === 0) {
    return (
      <EmptyState
        icon={sectionIcons.timesheets}
        title={t('timesheets.noMatch.title')}
        message={t('timesheets.noMatch.message')}
      >
        <Button onClick={narrowingOf(filters).clear}>{t('timesheets.noMatch.clear')}</Button>
      </EmptyState>
    );
  }
  return (
    <Table
      label={t('timesheets.shifts')}
      columns={(['shift', 'in', 'out', 'hours', 'notes'] as const).map((name) =>
        t(`timesheets.${name}`),
      )}
      actions={row.mayCorrect}
    >
      {matches.map((match) => (
        <ShiftRow key={match.shift.id} {...match} {...row} />
      ))}
      {!filters.values.onSite && (
        <Row className="bg-primary-tint font-semibold text-primary">
          <Cell colSpan={3}>{t('timesheets.total')}</Cell>
          <Cell colSpan={row.mayCorrect ? 3 : 2} className="font-bold tabular-nums">
            {formatMinutes(totalMinutes(matches.map(({ shift }) => shift)))}
          </Cell>
        </Row>
      )}
    </Table>
  );
}

function WholeWeek({ project, sheet, filters }: TimesheetProps) {
  const { t } = useTranslation();
  const shifts = sheet.people.flatMap((person) => person.shifts);
  const exceptions = shifts.filter(hasException).length;
  const uncounted = shifts.filter(({ state }) => state === 'unknown').length;
  if (shifts.length === 0) {
    return <EmptySection section="timesheets" />;
  }
  return (
    <>
      {exceptions > 0 && (
        <Notice
          tone="warning"
          title={t('timesheets.exceptionCount', { count: exceptions })}
          action={
            <Button onClick={() => filters.set({ exceptions: true })}>
              {t('timesheets.review')}
            </Button>
          }
        >
          {uncounted > 0 && t('timesheets.uncountedCount', { count: uncounted })}
        </Notice>
      )}
      <WeekGrid week={sheet} people={sheet.people} list={listsOf(project.id)} />
      <p className="text-detail text-muted-foreground">
        {t('timesheets.footnote')} {t('timesheets.zone', { timeZone: project.timeZone })}
      </p>
    </>
  );
}

export const Timesheet = (props: TimesheetProps) =>
  narrowingOf(props.filters).active ? <ShiftList {...props} /> : <WholeWeek {...props} />;
