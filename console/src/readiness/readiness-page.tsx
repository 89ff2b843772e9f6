import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { assetStatusSchema, idSchema } from '@toeboard/domain';
import { plantQuerySchema, type PlantQuery, type SiteReadiness } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { readOf } from '../api/queries';
import { useSession } from '../auth/use-session';
import { ExportButton } from '../exports/export-button';
import { formatCount } from '../lib/format';
import { wordedOptions } from '../lib/i18n';
import { useFilters } from '../lib/use-filters';
import { ReportPage } from '../reports/report-page';
import { useReportProject } from '../reports/use-report-project';
import { sectionIcons } from '../shell/sections';
import { EmptyState } from '../ui/empty-state';
import { FilterBar, OneFilter, SearchFilter } from '../ui/filters';
import { IconBadge } from '../ui/icon';
import { NoMatch } from '../ui/listing';
import { Loaded } from '../ui/loaded';
import { InspectionsCard } from './inspections-card';
import { readinessLooks } from './looks';
import { PlantTable } from './plant-table';

const filtersSchema = plantQuerySchema.extend({ projectId: idSchema.optional() });

function Counts({ counts }: Pick<SiteReadiness, 'counts'>) {
  const { t } = useTranslation();
  return (
    <ul className="grid grid-cols-1 gap-5 sm:grid-cols-2 lg:grid-cols-4">
      {(['doNotUse', 'overdue', 'due', 'ready'] as const).map((name) => {
        const { icon, tone } = readinessLooks[name];
        return (
          <li key={name} className="flex items-center gap-3 rounded-2xl border bg-card px-5 py-4">
            <IconBadge icon={icon} tone={counts[name] > 0 ? tone : 'neutral'} className="size-11" />
            <p className="font-semibold">
              <span className="block text-2xl font-bold leading-7 text-primary">
                {formatCount(counts[name])}
              </span>{' '}
              {t(`readiness.count.${name}`)}
            </p>
          </li>
        );
      })}
    </ul>
  );
}

interface SiteProps {
  projectId: string;
  wanted: PlantQuery;
  onWanted: (wanted: PlantQuery) => void;
}

function Plant({ projectId, wanted, onWanted, plant, matching }: SiteProps & SiteReadiness) {
  const { t } = useTranslation();
  const filters = {
    active: Boolean(wanted.search || wanted.status),
    clear: () => onWanted({ search: undefined, status: undefined }),
  };
  const nothing = filters.active ? (
    <NoMatch filters={filters} />
  ) : (
    <EmptyState
      icon={sectionIcons.assets}
      title={t('readiness.plant.none')}
      message={t('readiness.plant.noneMessage')}
    />
  );
  return (
    <>
      <div className="flex flex-wrap items-start gap-2">
        <FilterBar filters={filters}>
          <SearchFilter
            label={t('assets.search')}
            value={wanted.search}
            onChange={(search) => onWanted({ search })}
          />
          <OneFilter
            label={t('common.statusLabel')}
            value={wanted.status}
            options={wordedOptions('terms.assetStatus', assetStatusSchema.options)}
            onChange={(status) => onWanted({ status })}
          />
        </FilterBar>
        <ExportButton
          lists={['plant-status', 'due-work', 'check-register']}
          filters={{ ...wanted, projectId }}
        />
      </div>
      {plant.length > 0 ? <PlantTable plant={plant} total={matching} /> : nothing}
    </>
  );
}

function SiteStatus(props: SiteProps) {
  const { projectId: id, wanted } = props;
  const hasPlant = useSession().user.modules.includes('assets');
  const query = useQuery({
    ...readOf('getReadiness', { params: { id }, query: wanted }),
    placeholderData: keepPreviousData,
  });
  return (
    <Loaded query={query}>
      {(readiness) => (
        <>
          <Counts counts={readiness.counts} />
          <InspectionsCard work={readiness.inspections} projectId={id} />
          {hasPlant && <Plant {...props} {...readiness} />}
        </>
      )}
    </Loaded>
  );
}

export default function ReadinessPage() {
  const {
    values: { projectId, ...wanted },
    set,
  } = useFilters(filtersSchema);
  const project = useReportProject(projectId);
  return (
    <ReportPage section="readiness" project={project} onProject={(id) => set({ projectId: id })}>
      {project && (
        <SiteStatus key={project.id} projectId={project.id} wanted={wanted} onWanted={set} />
      )}
    </ReportPage>
  );
}
