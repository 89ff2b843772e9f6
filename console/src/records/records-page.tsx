import { recordKindSchema } from '@toeboard/domain';
import {
  recordRowSchema,
  recordsQuerySchema,
  type ExportName,
  type RecordsQuery,
} from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { usePages } from '../api/queries';
import { ExportButton } from '../exports/export-button';
import { wordedOptions } from '../lib/i18n';
import { useFilters } from '../lib/use-filters';
import { FlagFilter, ManyFilter } from '../ui/filters';
import { EmptySection, Listing } from '../ui/listing';
import { Page } from '../ui/page';
import { Table } from '../ui/table';
import { FieldWorkFilters } from './field-work-filters';
import { QuestionFilter } from './question-filter';
import { RecordRow } from './record-row';

const exportsFor = ({ kind = recordKindSchema.options }: RecordsQuery): ExportName[] => [
  'records',
  ...(kind.includes('daywork') ? (['daywork-lines'] as const) : []),
  ...(kind.includes('briefing') ? (['attendance'] as const) : []),
];

export default function RecordsPage() {
  const { t } = useTranslation();
  const filters = useFilters(recordsQuerySchema);
  const { values, set } = filters;
  const query = usePages('listRecords', { query: values });
  return (
    <Page
      title={t('records.title')}
      description={t('records.lead')}
      actions={<ExportButton lists={exportsFor(values)} filters={values} />}
    >
      <FieldWorkFilters filters={filters}>
        <ManyFilter
          label={t('common.type')}
          value={values.kind}
          options={wordedOptions('terms.kind', recordKindSchema.options)}
          onChange={(kind) => set({ kind })}
        />
        <ManyFilter
          label={t('common.statusLabel')}
          value={values.status}
          options={wordedOptions('terms.status', recordRowSchema.shape.status.options)}
          onChange={(status) => set({ status })}
        />
        <FlagFilter
          label={t('records.failedItems')}
          value={values.failed}
          onChange={(failed) => set({ failed })}
        />
        {values.templateId && !values.question && (
          <FlagFilter
            label={query.data?.items[0]?.title || t('records.oneTemplate')}
            value
            onChange={() => set({ templateId: undefined })}
          />
        )}
        {values.templateId && values.question && (
          <QuestionFilter
            templateId={values.templateId}
            question={values.question}
            onClear={() => set({ templateId: undefined, question: undefined })}
          />
        )}
      </FieldWorkFilters>
      <Listing query={query} filters={filters} empty={<EmptySection section="records" />}>
        {(records) => (
          <Table
            label={t('records.title')}
            columns={[
              t('records.record'),
              t('common.project'),
              t('records.author'),
              t('records.day'),
              t('records.scoreColumn'),
              t('common.statusLabel'),
            ]}
          >
            {records.map((record) => (
              <RecordRow key={record.id} record={record} />
            ))}
          </Table>
        )}
      </Listing>
    </Page>
  );
}
