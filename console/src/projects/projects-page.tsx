import { formatPosition } from '@toeboard/domain';
import { mdiPlus } from '@mdi/js';
import { flagSchema, searchSchema, type ManagedProject } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRead } from '../api/queries';
import { matches } from '../lib/lists';
import { useFilters } from '../lib/use-filters';
import { sectionIcons } from '../shell/sections';
import { Button } from '../ui/button';
import { openDialog } from '../ui/dialog-host';
import { FilterBar, FlagFilter, SearchFilter } from '../ui/filters';
import { IconBadge } from '../ui/icon';
import { EmptySection, NoMatch } from '../ui/listing';
import { Loaded } from '../ui/loaded';
import { Page } from '../ui/page';
import { Cell, Row, Subject, Table } from '../ui/table';
import { ProjectDialog } from './project-dialog';

const filterSchema = z.object({ search: searchSchema, archived: flagSchema });

function ProjectRow({ project }: { project: ManagedProject }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Cell>
        <Subject
          to={project.id}
          picture={<IconBadge icon={sectionIcons.projects} />}
          title={project.name}
          detail={project.code}
        />
      </Cell>
      <Cell>{t('projects.memberCount', { count: project.memberCount })}</Cell>
      <Cell className="tabular-nums">
        {formatPosition({ lat: project.siteLat, lng: project.siteLng })}
      </Cell>
      <Cell>{t('common.metres', { value: project.geofenceM })}</Cell>
      <Cell>{project.timeZone}</Cell>
    </Row>
  );
}

export default function ProjectsPage() {
  const { t } = useTranslation();
  const filters = useFilters(filterSchema);
  const { search, archived = false } = filters.values;
  const query = useRead('listProjects', {});
  return (
    <Page
      title={t('projects.title')}
      description={t('projects.lead')}
      actions={
        <Button variant="primary" icon={mdiPlus} onClick={() => openDialog(<ProjectDialog />)}>
          {t('projects.add')}
        </Button>
      }
    >
      <FilterBar filters={filters}>
        <SearchFilter
          label={t('projects.search')}
          value={search}
          onChange={(next) => filters.set({ search: next })}
        />
        <FlagFilter
          label={t('projects.archived')}
          value={archived}
          onChange={(next) => filters.set({ archived: next })}
        />
      </FilterBar>
      <Loaded query={query}>
        {(projects) => {
          const shown = projects.filter(
            (project) =>
              project.archived === archived && matches(search, project.name, project.code),
          );
          if (shown.length > 0) {
            return (
              <Table
                label={t('projects.title')}
                columns={[
                  t('common.project'),
                  t('projects.members.title'),
                  t('projects.position'),
                  t('projects.geofence'),
                  t('projects.timeZone'),
                ]}
              >
                {shown.map((project) => (
                  <ProjectRow key={project.id} project={project} />
                ))}
              </Table>
            );
          }
          if (filters.active) return <NoMatch filters={filters} />;
          return <EmptySection section="projects" />;
        }}
      </Loaded>
    </Page>
  );
}
