import { devicesQuerySchema } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { usePages } from '../api/queries';
import { useFilters } from '../lib/use-filters';
import { FilterBar, FlagFilter, SearchFilter } from '../ui/filters';
import { EmptySection, Listing } from '../ui/listing';
import { Page } from '../ui/page';
import { DevicesTable } from './devices-table';

export default function DevicesPage() {
  const { t } = useTranslation();
  const filters = useFilters(devicesQuerySchema);
  const { values, set } = filters;
  const query = usePages('listDevices', { query: values });
  return (
    <Page title={t('devices.title')} description={t('devices.lead')}>
      <FilterBar filters={filters}>
        <SearchFilter
          label={t('devices.search')}
          value={values.search}
          onChange={(search) => set({ search })}
        />
        <FlagFilter
          label={t('devices.holding')}
          value={values.holding}
          onChange={(holding) => set({ holding })}
        />
      </FilterBar>
      <Listing query={query} filters={filters} empty={<EmptySection section="devices" />}>
        {(devices) => <DevicesTable devices={devices} />}
      </Listing>
    </Page>
  );
}
