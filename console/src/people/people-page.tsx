import { mdiPlus, mdiTableArrowUp } from '@mdi/js';
import { roleSchema } from '@toeboard/domain';
import { peopleQuerySchema, personStatusSchema } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { usePages } from '../api/queries';
import { wordedOptions } from '../lib/i18n';
import { useFilters } from '../lib/use-filters';
import { AnonymiseVisitorButton } from '../privacy/visitor-dialogs';
import { ProjectFilter } from '../projects/project-choices';
import { Button, ButtonLink } from '../ui/button';
import { openDialog } from '../ui/dialog-host';
import { FilterBar, FlagFilter, OneFilter, SearchFilter } from '../ui/filters';
import { Listing } from '../ui/listing';
import { Page } from '../ui/page';
import { Table } from '../ui/table';
import { InviteDialog } from './invite-dialog';
import { PersonRow } from './person-row';

export default function PeoplePage() {
  const { t } = useTranslation();
  const filters = useFilters(peopleQuerySchema);
  const { values, set } = filters;
  const query = usePages('listPeople', { query: values });
  return (
    <Page
      title={t('people.title')}
      description={t('people.lead')}
      actions={
        <>
          <AnonymiseVisitorButton />
          <ButtonLink to="import" icon={mdiTableArrowUp}>
            {t('imports.open')}
          </ButtonLink>
          <Button variant="primary" icon={mdiPlus} onClick={() => openDialog(<InviteDialog />)}>
            {t('people.add')}
          </Button>
        </>
      }
    >
      <FilterBar filters={filters}>
        <SearchFilter
          label={t('people.search')}
          value={values.search}
          onChange={(search) => set({ search })}
        />
        <ProjectFilter value={values.projectId} onChange={set} />
        <OneFilter
          label={t('people.role')}
          value={values.role}
          options={wordedOptions('terms.role', roleSchema.options)}
          onChange={(role) => set({ role })}
        />
        <OneFilter
          label={t('common.statusLabel')}
          value={values.status}
          options={wordedOptions('people.status', personStatusSchema.options)}
          onChange={(status) => set({ status })}
        />
        <FlagFilter
          label={t('people.admins')}
          value={values.admin}
          onChange={(admin) => set({ admin })}
        />
      </FilterBar>
      <Listing query={query} filters={filters} empty={null}>
        {(people) => (
          <Table
            actions
            label={t('people.title')}
            columns={[
              t('common.name'),
              t('people.role'),
              t('projects.title'),
              t('common.statusLabel'),
              t('devices.lastSync'),
            ]}
          >
            {people.map((person) => (
              <PersonRow key={person.id} person={person} />
            ))}
          </Table>
        )}
      </Listing>
    </Page>
  );
}
