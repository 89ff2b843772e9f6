import { idSchema } from '@toeboard/domain';
import type { VisibleProject } from '@toeboard/domain/admin';
import { z } from 'zod';
import { useRead } from '../api/queries';
import { useFilters } from '../lib/use-filters';
import { DueCard } from '../readiness/due-card';
import { listsOf } from '../reports/list-links';
import { ReportPage } from '../reports/report-page';
import { useReportProject } from '../reports/use-report-project';
import { Loaded } from '../ui/loaded';
import { ActivityCard, DefectsCard, QuestionsCard, ReviewCard } from './chart-cards';
import { OnSiteCard } from './on-site-card';
import { Tiles } from './tiles';

const filtersSchema = z.object({ projectId: idSchema.optional() });

function ProjectDashboard({ project: { id, timeZone } }: { project: VisibleProject }) {
  const query = useRead('getDashboard', { params: { id } });
  return (
    <Loaded query={query}>
      {(dashboard) => {
        const part = { dashboard, list: listsOf(id) };
        return (
          <>
            <Tiles {...part} />
            <DueCard projectId={id} />
            <div className="grid grid-cols-1 gap-5 lg:grid-cols-[2fr_1fr] lg:[&>:last-child:nth-child(odd)]:col-span-2">
              <DefectsCard {...part} />
              <ReviewCard {...part} />
              <QuestionsCard {...part} />
              <OnSiteCard {...part} timeZone={timeZone} />
            </div>
            <ActivityCard {...part} />
          </>
        );
      }}
    </Loaded>
  );
}

export default function DashboardPage() {
  const { values, set } = useFilters(filtersSchema);
  const project = useReportProject(values.projectId);
  return (
    <ReportPage section="dashboard" project={project} onProject={(projectId) => set({ projectId })}>
      {project && <ProjectDashboard project={project} />}
    </ReportPage>
  );
}
