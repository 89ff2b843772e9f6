import { mdiBookshelf, mdiPlus, mdiTableArrowUp } from '@mdi/js';
import { templateKindSchema } from '@toeboard/domain';
import { searchSchema, templateStatusSchema } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRead } from '../api/queries';
import { wordedOptions } from '../lib/i18n';
import { matches } from '../lib/lists';
import { useFilters } from '../lib/use-filters';
import { Button, ButtonLink } from '../ui/button';
import { openDialog } from '../ui/dialog-host';
import { FilterBar, OneFilter, SearchFilter } from '../ui/filters';
import { EmptySection, NoMatch } from '../ui/listing';
import { Loaded } from '../ui/loaded';
import { Page } from '../ui/page';
import { Table } from '../ui/table';
import { NewTemplateDialog } from './new-template-dialog';
import { TemplateRow } from './template-row';

const filterSchema = z.object({
  search: searchSchema,
  kind: templateKindSchema,
  status: templateStatusSchema,
});

export default function TemplatesPage() {
  const { t } = useTranslation();
  const filters = useFilters(filterSchema);
  const { values, set } = filters;
  const query = useRead('listTemplates', {});
  return (
    <Page
      title={t('templates.title')}
      description={t('templates.lead')}
      actions={
        <>
          <ButtonLink to="import" icon={mdiTableArrowUp}>
            {t('imports.open')}
          </ButtonLink>
          <ButtonLink to="library" icon={mdiBookshelf}>
            {t('library.title')}
          </ButtonLink>
          <Button
            variant="primary"
            icon={mdiPlus}
            onClick={() => openDialog(<NewTemplateDialog />)}
          >
            {t('templates.add')}
          </Button>
        </>
      }
    >
      <FilterBar filters={filters}>
        <SearchFilter
          label={t('templates.search')}
          value={values.search}
          onChange={(search) => set({ search })}
        />
        <OneFilter
          label={t('common.type')}
          value={values.kind}
          options={wordedOptions('terms.kind', templateKindSchema.options)}
          onChange={(kind) => set({ kind })}
        />
        <OneFilter
          label={t('common.statusLabel')}
          value={values.status}
          options={wordedOptions('templates.status', templateStatusSchema.options)}
          onChange={(status) => set({ status })}
        />
      </FilterBar>
      <Loaded query={query}>
        {(templates) => {
          const shown = templates.filter(
            ({ kind, status, title, assetType }) =>
              kind === (values.kind ?? kind) &&
              status === (values.status ?? status) &&
              matches(values.search, title, assetType),
          );
          if (shown.length > 0) {
            return (
              <Table
                actions
                label={t('templates.title')}
                columns={[
                  t('templates.template'),
                  t('common.statusLabel'),
                  t('templates.version'),
                  t('templates.questions'),
                  t('common.updated'),
                ]}
              >
                {shown.map((template) => (
                  <TemplateRow key={template.id} template={template} />
                ))}
              </Table>
            );
          }
          if (filters.active) return <NoMatch filters={filters} />;
          return (
            <EmptySection section="templates">
              <ButtonLink to="library" variant="primary">
                {t('library.open')}
              </ButtonLink>
            </EmptySection>
          );
        }}
      </Loaded>
    </Page>
  );
}
