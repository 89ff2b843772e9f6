import { mdiPlus, mdiQrcode, mdiTableArrowUp } from '@mdi/js';
import { limits } from '@toeboard/domain';
import { assetsQuerySchema, queryString } from '@toeboard/domain/admin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../api/queries';
import { useLiveProjects } from '../auth/use-session';
import { toggled } from '../lib/lists';
import { useFilters } from '../lib/use-filters';
import { ModuleNotice } from '../organisation/module-notice';
import { NeedsProject } from '../projects/needs-project';
import { ProjectFilter } from '../projects/project-choices';
import { Button, ButtonLink } from '../ui/button';
import { openDialog } from '../ui/dialog-host';
import { FilterBar, FlagFilter, OneFilter, SearchFilter } from '../ui/filters';
import { EmptySection, Listing } from '../ui/listing';
import { Page } from '../ui/page';
import { Table } from '../ui/table';
import { AssetDialog } from './asset-dialog';
import { AssetRow } from './asset-row';
import { useAssetTypeNames } from './use-asset-types';

export default function AssetsPage() {
  const { t } = useTranslation();
  const filters = useFilters(assetsQuerySchema);
  const { values, set } = filters;
  const query = usePages('listAssets', { query: values });
  const types = useAssetTypeNames();
  const hasProject = useLiveProjects().length > 0;
  const [ids, setIds] = useState<string[]>([]);
  return (
    <Page
      title={t('assets.title')}
      description={t('assets.lead')}
      actions={
        hasProject && (
          <>
            <ButtonLink
              to={`labels?${queryString(ids.length > 0 ? { ids } : values)}`}
              icon={mdiQrcode}
            >
              {t('assets.labels.open', { count: ids.length })}
            </ButtonLink>
            <ButtonLink to="import" icon={mdiTableArrowUp}>
              {t('imports.open')}
            </ButtonLink>
            <Button
              variant="primary"
              icon={mdiPlus}
              onClick={() => openDialog(<AssetDialog projectId={values.projectId} />)}
            >
              {t('assets.add')}
            </Button>
          </>
        )
      }
    >
      <ModuleNotice module="assets" />
      <FilterBar filters={filters}>
        <SearchFilter
          label={t('assets.search')}
          value={values.search}
          onChange={(search) => set({ search })}
        />
        <ProjectFilter value={values.projectId} onChange={set} />
        <OneFilter
          label={t('common.type')}
          value={values.type}
          options={types.map((value) => ({ value, label: value }))}
          onChange={(type) => set({ type })}
        />
        <FlagFilter
          label={t('assets.retired')}
          value={values.retired}
          onChange={(retired) => set({ retired })}
        />
      </FilterBar>
      <Listing
        query={query}
        filters={filters}
        empty={hasProject ? <EmptySection section="assets" /> : <NeedsProject />}
      >
        {(assets) => (
          <Table
            actions
            label={t('assets.title')}
            columns={[
              <span key="select" className="sr-only">
                {t('common.selected')}
              </span>,
              t('common.asset'),
              t('assets.tag'),
              t('common.project'),
              t('common.statusLabel'),
              t('assets.lastCheck'),
              t('defects.title'),
            ]}
          >
            {assets.map((asset) => (
              <AssetRow
                key={asset.id}
                asset={asset}
                selected={ids.includes(asset.id)}
                selectable={ids.length < limits.listItems}
                onSelect={(selected) => setIds(toggled(ids, asset.id, selected))}
              />
            ))}
          </Table>
        )}
      </Listing>
    </Page>
  );
}
