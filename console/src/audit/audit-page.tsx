import { daySchema, localDateOfDay, shiftDay } from '@toeboard/domain';
import { auditQuerySchema, auditTopicSchema } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { usePages } from '../api/queries';
import { wordedOptions } from '../lib/i18n';
import { useFilters } from '../lib/use-filters';
import { useEveryone } from '../people/use-everyone';
import { ProjectFilter } from '../projects/project-choices';
import { DaysFilter } from '../ui/days-filter';
import { FilterBar, ManyFilter, OneFilter } from '../ui/filters';
import { Listing } from '../ui/listing';
import { Page } from '../ui/page';
import { Table } from '../ui/table';
import { AuditRow } from './audit-row';

const filterSchema = auditQuerySchema
  .omit({ since: true, before: true })
  .extend({ from: daySchema, to: daySchema });

const startOf = (day: string) => localDateOfDay(day).toISOString();

export default function AuditPage() {
  const { t } = useTranslation();
  const filters = useFilters(filterSchema);
  const { values, set } = filters;
  const { from, to, ...wanted } = values;
  const query = usePages('listAudit', {
    query: { ...wanted, since: from && startOf(from), before: to && startOf(shiftDay(to, 1)) },
  });
  const people = useEveryone().data ?? [];
  return (
    <Page title={t('audit.title')} description={t('audit.lead')}>
      <FilterBar filters={filters}>
        <ManyFilter
          label={t('audit.about')}
          value={values.topic}
          options={wordedOptions('audit.topic', auditTopicSchema.options)}
          onChange={(topic) => set({ topic })}
        />
        <OneFilter
          label={t('audit.actor')}
          value={values.actorId}
          options={people.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={(actorId) => set({ actorId })}
        />
        <ProjectFilter value={values.projectId} onChange={set} />
        <DaysFilter value={values} onChange={set} />
      </FilterBar>
      <Listing query={query} filters={filters} empty={null}>
        {(entries) => (
          <Table
            label={t('audit.title')}
            columns={[
              t('audit.what'),
              t('common.project'),
              t('audit.when'),
              t('audit.fingerprint'),
            ]}
          >
            {entries.map((entry) => (
              <AuditRow key={entry.hash} entry={entry} />
            ))}
          </Table>
        )}
      </Listing>
    </Page>
  );
}
