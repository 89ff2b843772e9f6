import { mdiCheck, mdiClose, mdiTrayArrowDown } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { idSchema, joinDetails } from '@toeboard/domain';
import {
  periodSchema,
  type PackPreview,
  type Period,
  type VisibleProject,
} from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useRead } from '../api/queries';
import { useSession } from '../auth/use-session';
import { cn } from '../lib/cn';
import { formatCount, formatDays, formatSize } from '../lib/format';
import { useFilters } from '../lib/use-filters';
import { ReportPage } from '../reports/report-page';
import { useReportProject } from '../reports/use-report-project';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { DaysFilter } from '../ui/days-filter';
import { Icon } from '../ui/icon';
import { Loaded } from '../ui/loaded';
import { FailureNotice, Notice } from '../ui/notice';
import { Columns } from '../ui/page';
import { PackProgressView } from './pack-progress';
import { startPack, usePackProgress, usePackRun } from './use-pack-run';

const filterSchema = periodSchema.extend({ projectId: idSchema.optional() });

function Contents({ preview }: { preview: PackPreview }) {
  const { t } = useTranslation();
  const { records, defects, fileBytes, filesAwaited } = preview;
  return (
    <>
      <dl className="grid grid-cols-1 gap-3 sm:grid-cols-3">
        {(['records', 'defects', 'files'] as const).map((what) => (
          <div
            key={what}
            className="flex flex-col-reverse justify-end rounded-xl bg-primary-tint px-4 py-3"
          >
            <dt className="text-muted-foreground">
              {t(`pack.holds.${what}`, { size: formatSize(fileBytes) })}
            </dt>
            <dd className="text-2xl font-bold text-primary">{formatCount(preview[what])}</dd>
          </div>
        ))}
      </dl>
      <p className="text-muted-foreground">
        {t(records + defects > 0 ? 'pack.inside' : 'pack.nothingInside')}
      </p>
      {filesAwaited > 0 && (
        <Notice tone="warning">{t('pack.awaited', { count: filesAwaited })}</Notice>
      )}
    </>
  );
}

const claims = [
  { side: 'proves', icon: mdiCheck, colour: 'text-success' },
  { side: 'leavesOpen', icon: mdiClose, colour: 'text-destructive' },
] as const;

function Claims() {
  const { t } = useTranslation();
  return claims.map(({ side, icon, colour }) => (
    <Card key={side} title={t(`pack.${side}.title`)}>
      <ul className="space-y-3">
        {t(`pack.${side}.points`, { returnObjects: true }).map((point) => (
          <li key={point} className="flex gap-2.5">
            <Icon icon={icon} className={cn('h-[1lh]', colour)} />
            {point}
          </li>
        ))}
      </ul>
    </Card>
  ));
}

function Pack({ project, period }: { project: VisibleProject; period: Period }) {
  const { t } = useTranslation();
  const userId = useSession().user.id;
  const preview = useRead('previewPack', { params: { id: project.id }, query: period });
  const run = usePackRun(({ run }) => (run?.userId === userId ? run : undefined));
  const { progress, running } = usePackProgress(run);
  const label = joinDetails(project.name, formatDays(period) || t('pack.wholeProject'));
  const start = useMutation({ mutationFn: () => startPack(project.id, period, { userId, label }) });
  return (
    <Columns aside={<Claims />}>
      <Card title={t('pack.holds.title')} description={label}>
        <Loaded query={preview}>
          {(counted) => (
            <>
              <Contents preview={counted} />
              <FailureNotice error={start.error} />
              <Button
                variant="primary"
                icon={mdiTrayArrowDown}
                busy={start.isPending || running}
                onClick={() => start.mutate()}
              >
                {t('pack.download')}
              </Button>
            </>
          )}
        </Loaded>
      </Card>
      {run && (
        <Card title={t('pack.progress.title')} description={run.label}>
          <PackProgressView progress={progress} />
        </Card>
      )}
    </Columns>
  );
}

export default function PackPage() {
  const { t } = useTranslation();
  const { values, set } = useFilters(filterSchema);
  const { projectId, ...period } = values;
  const project = useReportProject(projectId);
  return (
    <ReportPage section="pack" project={project} onProject={(id) => set({ projectId: id })}>
      <div className="flex flex-wrap items-center gap-2">
        <DaysFilter value={period} onChange={set} />
        {(period.from ?? period.to) && (
          <Button variant="ghost" onClick={() => set({ from: undefined, to: undefined })}>
            {t('pack.anyDate')}
          </Button>
        )}
      </div>
      {project && <Pack project={project} period={period} />}
    </ReportPage>
  );
}
