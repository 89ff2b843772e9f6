import { mdiPlus } from '@mdi/js';
import { crewClockRefusal, weekOf } from '@toeboard/domain';
import type { VisibleProject } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useRead } from '../api/queries';
import { useSession, useSite } from '../auth/use-session';
import { ExportButton } from '../exports/export-button';
import { formatDayAs } from '../lib/format';
import { useFilters } from '../lib/use-filters';
import { ModuleNotice } from '../organisation/module-notice';
import { ReportPage } from '../reports/report-page';
import { useReportProject } from '../reports/use-report-project';
import { WeekStepper } from '../reports/week-stepper';
import { sectionIcons } from '../shell/sections';
import { Button } from '../ui/button';
import { openDialog } from '../ui/dialog-host';
import { EmptyState } from '../ui/empty-state';
import { FilterBar, FlagFilter, OneFilter } from '../ui/filters';
import { Loaded } from '../ui/loaded';
import { Notice } from '../ui/notice';
import { CorrectionDialog } from './correction-dialog';
import { filtersSchema, narrowingOf, type TimesheetFilters } from './filters';
import { Timesheet } from './timesheet';

function ProjectWeek({ project, filters }: { project: VisibleProject; filters: TimesheetFilters }) {
  const { t } = useTranslation();
  const { today, access } = useSite(project.id);
  const { values, set } = filters;
  const { userId, day, exceptions, onSite } = values;
  const week = weekOf(values.week ?? today);
  const query = useRead('getTimesheet', {
    params: { id: project.id },
    query: { week: week.from, onSite },
  });
  const people = query.data?.people ?? [];
  const chosen = people.filter(({ id }) => id === userId);
  const refusal = crewClockRefusal(access);
  const mayCorrect = !refusal;
  const addShift = () =>
    openDialog(
      <CorrectionDialog
        project={project}
        people={chosen.length > 0 ? chosen : people}
        day={day ?? (week.to < today ? week.from : today)}
      />,
    );

  return (
    <>
      <div className="flex flex-wrap items-start gap-2">
        <FilterBar filters={narrowingOf(filters)}>
          {onSite ? (
            <FlagFilter
              label={t('dashboard.onSite.title')}
              value
              onChange={() => set({ onSite: undefined })}
            />
          ) : (
            <WeekStepper
              span={week}
              today={today}
              onChange={(last) => set({ week: last, day: undefined })}
            />
          )}
          {day && (
            <FlagFilter
              label={formatDayAs('medium', day)}
              value
              onChange={() => set({ day: undefined })}
            />
          )}
          <OneFilter
            label={t('timesheets.person')}
            value={userId}
            options={people.map(({ id, name }) => ({ value: id, label: name }))}
            onChange={(id) => set({ userId: id })}
          />
          <FlagFilter
            label={t('timesheets.exceptions')}
            value={exceptions}
            onChange={(on) => set({ exceptions: on })}
          />
        </FilterBar>
        <div className="flex flex-wrap gap-2">
          {mayCorrect && (
            <Button icon={mdiPlus} disabled={!query.data} onClick={addShift}>
              {t('timesheets.form.add.title')}
            </Button>
          )}
          {!onSite && (
            <ExportButton
              lists={day || exceptions ? ['timesheets'] : ['weekly-hours', 'timesheets']}
              filters={{ projectId: project.id, ...week, userId, day, exceptions }}
            />
          )}
        </div>
      </div>
      {refusal && refusal !== 'module_off' && narrowingOf(filters).active && (
        <Notice tone="neutral">{t('timesheets.cannotCorrect')}</Notice>
      )}
      <Loaded query={query}>
        {(sheet) => (
          <Timesheet project={project} sheet={sheet} filters={filters} mayCorrect={mayCorrect} />
        )}
      </Loaded>
    </>
  );
}

export default function TimesheetsPage() {
  const { t } = useTranslation();
  const { admin, modules } = useSession().user;
  const filters = useFilters(filtersSchema);
  const project = useReportProject(filters.values.projectId);
  return (
    <ReportPage
      section="timesheets"
      project={project}
      onProject={(projectId) => filters.set({ projectId, userId: undefined })}
    >
      {admin && <ModuleNotice module="clock" />}
      {admin || modules.includes('clock') ? (
        project && <ProjectWeek project={project} filters={filters} />
      ) : (
        <EmptyState
          icon={sectionIcons.timesheets}
          title={t('timesheets.off.title')}
          message={t('timesheets.off.message')}
        />
      )}
    </ReportPage>
  );
}
