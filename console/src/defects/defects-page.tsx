import { defectStatusSchema, severitySchema } from '@toeboard/domain';
import { defectsQuerySchema } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { usePages } from '../api/queries';
import { useSession } from '../auth/use-session';
import { ExportButton } from '../exports/export-button';
import { wordedOptions } from '../lib/i18n';
import { useFilters } from '../lib/use-filters';
import { ModuleNotice } from '../organisation/module-notice';
import { FieldWorkFilters } from '../records/field-work-filters';
import { FlagFilter, ManyFilter } from '../ui/filters';
import { EmptySection, Listing } from '../ui/listing';
import { Page } from '../ui/page';
import { Table } from '../ui/table';
import { DefectRow } from './defect-row';

export default function DefectsPage() {
  const { t } = useTranslation();
  const { user } = useSession();
  const filters = useFilters(defectsQuerySchema);
  const { values, set } = filters;
  const query = usePages('listDefects', { query: values });
  return (
    <Page
      title={t('defects.title')}
      description={t('defects.lead')}
      actions={<ExportButton lists={['defects']} filters={values} />}
    >
      <ModuleNotice module="defects" />
      <FieldWorkFilters filters={filters}>
        <ManyFilter
          label={t('defects.severity')}
          value={values.severity}
          options={wordedOptions('terms.severity', severitySchema.options)}
          onChange={(severity) => set({ severity })}
        />
        <ManyFilter
          label={t('common.statusLabel')}
          value={values.status}
          options={wordedOptions('terms.status', defectStatusSchema.options)}
          onChange={(status) => set({ status })}
        />
        <FlagFilter
          label={t('defects.overdue')}
          value={values.overdue}
          onChange={(overdue) => set({ overdue })}
        />
        <FlagFilter
          label={t('defects.mine')}
          value={values.assigneeId === user.id}
          onChange={(mine) => set({ assigneeId: mine ? user.id : undefined })}
        />
      </FieldWorkFilters>
      <Listing query={query} filters={filters} empty={<EmptySection section="defects" />}>
        {(defects) => (
          <Table
            label={t('defects.title')}
            columns={[
              t('terms.kind.defect'),
              t('common.project'),
              t('defects.severity'),
              t('defects.assignee'),
              t('common.statusLabel'),
            ]}
          >
            {defects.map((defect) => (
              <DefectRow key={defect.id} defect={defect} />
            ))}
          </Table>
        )}
      </Listing>
    </Page>
  );
}
