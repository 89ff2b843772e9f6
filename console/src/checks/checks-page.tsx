import { idSchema } from '@toeboard/domain';
import {
  crossChecks,
  FINDING_DAYS,
  findingsQuerySchema,
  lastDays,
  modulesLackedBy,
  type VisibleProject,
} from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useRead } from '../api/queries';
import { useSession, useSite } from '../auth/use-session';
import { capitalised, formatDayAs } from '../lib/format';
import { useFilters } from '../lib/use-filters';
import { listsOf } from '../reports/list-links';
import { ReportPage } from '../reports/report-page';
import { useReportProject } from '../reports/use-report-project';
import { WeekStepper } from '../reports/week-stepper';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { EmptySection } from '../ui/listing';
import { Loaded } from '../ui/loaded';
import { checkIcons, FindingRow } from './finding-row';

const filtersSchema = findingsQuerySchema.extend({ projectId: idSchema.optional() });

function WhatIsChecked() {
  const { t } = useTranslation();
  const { modules } = useSession().user;
  return (
    <section
      aria-label={t('checks.about')}
      className="grid grid-cols-1 gap-5 rounded-2xl bg-muted/70 p-5 lg:grid-cols-3"
    >
      {crossChecks.map((check) => {
        const [off] = modulesLackedBy(check, modules);
        return (
          <div key={check}>
            <h2 className="mb-1 flex items-center gap-2 font-semibold">
              <Icon icon={checkIcons[check]} className="text-muted-foreground" />
              {t(`checks.${check}.name`)}
            </h2>
            <p className="text-detail text-muted-foreground">
              {off
                ? t('checks.off', { name: t(`terms.module.${off}`) })
                : t(`checks.${check}.about`)}
            </p>
          </div>
        );
      })}
    </section>
  );
}

function Findings({ project: { id }, to }: { project: VisibleProject; to?: string }) {
  const query = useRead('listFindings', { params: { id }, query: { to } });
  return (
    <Loaded query={query}>
      {({ findings }) => (
        <>
          {findings.length === 0 && <EmptySection section="checks" />}
          {[...new Set(findings.map(({ day }) => day))].map((day) => (
            <Card key={day} flush title={capitalised(formatDayAs('long', day))}>
              <ul className="divide-y">
                {findings
                  .filter((finding) => finding.day === day)
                  .map((finding, index) => (
                    <FindingRow key={index} finding={finding} list={listsOf(id)} />
                  ))}
              </ul>
            </Card>
          ))}
          <WhatIsChecked />
        </>
      )}
    </Loaded>
  );
}

export default function ChecksPage() {
  const { values, set } = useFilters(filtersSchema);
  const project = useReportProject(values.projectId);
  const { today } = useSite(project?.id ?? null);
  return (
    <ReportPage section="checks" project={project} onProject={(projectId) => set({ projectId })}>
      <WeekStepper
        span={lastDays(FINDING_DAYS, values.to ?? today)}
        today={today}
        onChange={(to) => set({ to })}
      />
      {project && <Findings project={project} to={values.to} />}
    </ReportPage>
  );
}
