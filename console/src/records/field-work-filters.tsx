import type { RecordsQuery } from '@toeboard/domain/admin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Filtering } from '../lib/use-filters';
import { ProjectFilter } from '../projects/project-choices';
import { DaysFilter } from '../ui/days-filter';
import { FilterBar, SearchFilter } from '../ui/filters';

type Shared = Pick<RecordsQuery, 'search' | 'projectId' | 'from' | 'to'>;

interface FieldWorkFiltersProps {
  filters: Filtering & { values: Shared; set: (changes: Shared) => void };
  children: ReactNode;
}

/** The filters that records and defects have in common, followed by each list's own. */
export function FieldWorkFilters({ filters, children }: FieldWorkFiltersProps) {
  const { t } = useTranslation();
  const { values, set } = filters;
  return (
    <FilterBar filters={filters}>
      <SearchFilter
        label={t('records.search')}
        value={values.search}
        onChange={(search) => set({ search })}
      />
      <ProjectFilter value={values.projectId} onChange={set} />
      <DaysFilter value={values} onChange={set} />
      {children}
    </FilterBar>
  );
}
