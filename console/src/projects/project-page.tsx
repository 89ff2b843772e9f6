import { formatPosition, joinDetails } from '@toeboard/domain';
import { mdiArchiveOutline, mdiPencilOutline, mdiPlus } from '@mdi/js';
import type { ManagedProject } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { usePages, useRead } from '../api/queries';
import { useIdParam } from '../lib/use-id-param';
import { InviteDialog } from '../people/invite-dialog';
import { sectionIcons } from '../shell/sections';
import { Avatar } from '../ui/avatar';
import { Button } from '../ui/button';
import { Card, Fact, Facts } from '../ui/card';
import { openDialog } from '../ui/dialog-host';
import { IconBadge } from '../ui/icon';
import { Listing, NothingHere } from '../ui/listing';
import { Loaded } from '../ui/loaded';
import { Notice } from '../ui/notice';
import { Columns, Page } from '../ui/page';
import { LinkRow, Subject } from '../ui/table';
import { AddMembersDialog } from './add-members-dialog';
import { ArchiveDialog } from './archive-dialog';
import { MemberRow, MembersTable } from './members-table';
import { ProjectDialog } from './project-dialog';

const RELATED = ['records', 'defects', 'assets', 'documents', 'audit'] as const;

function Members({ project }: { project: ManagedProject }) {
  const { t } = useTranslation();
  const query = usePages('listPeople', { query: { projectId: project.id } });
  return (
    <Card
      flush
      title={t('projects.members.title')}
      description={t('projects.memberCount', { count: project.memberCount })}
      action={
        !project.archived && (
          <div className="flex flex-wrap gap-2">
            <Button
              variant="ghost"
              onClick={() => openDialog(<InviteDialog projectId={project.id} />)}
            >
              {t('people.add')}
            </Button>
            <Button
              variant="primary"
              icon={mdiPlus}
              onClick={() => openDialog(<AddMembersDialog project={project} />)}
            >
              {t('projects.members.add')}
            </Button>
          </div>
        )
      }
    >
      <Listing query={query} empty={<NothingHere>{t('projects.members.empty')}</NothingHere>}>
        {(people) => (
          <MembersTable firstColumn={t('common.name')}>
            {people.map((person) => (
              <MemberRow key={person.id} person={person} project={project}>
                <Subject
                  to={`/people/${person.id}`}
                  picture={<Avatar name={person.name} />}
                  title={person.name}
                  detail={joinDetails(
                    t(`terms.role.${person.role}`),
                    person.status !== 'active' && t(`people.status.${person.status}`),
                  )}
                />
              </MemberRow>
            ))}
          </MembersTable>
        )}
      </Listing>
    </Card>
  );
}

function Site({ project }: { project: ManagedProject }) {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t('projects.site')}>
        <Facts>
          <Fact label={t('projects.position')}>
            {formatPosition({ lat: project.siteLat, lng: project.siteLng })}
          </Fact>
          <Fact label={t('projects.geofence')}>
            {t('common.metres', { value: project.geofenceM })}
          </Fact>
          <Fact label={t('projects.timeZone')}>{project.timeZone}</Fact>
        </Facts>
      </Card>
      <Card flush title={t('projects.related')}>
        {RELATED.map((section) => (
          <LinkRow
            key={section}
            to={`/${section}?projectId=${project.id}`}
            picture={<IconBadge icon={sectionIcons[section]} />}
            title={t(`${section}.title`)}
          />
        ))}
      </Card>
    </>
  );
}

export default function ProjectPage() {
  const { t } = useTranslation();
  const query = useRead('getProject', { params: { id: useIdParam() } });
  return (
    <Loaded query={query}>
      {(project) => (
        <Page
          parent={{ to: '/projects', label: t('projects.title') }}
          title={project.name}
          description={project.code}
          actions={
            <>
              <Button
                icon={mdiArchiveOutline}
                onClick={() => openDialog(<ArchiveDialog project={project} />)}
              >
                {t(`projects.${project.archived ? 'reopen' : 'archive'}.open`)}
              </Button>
              <Button
                icon={mdiPencilOutline}
                onClick={() => openDialog(<ProjectDialog project={project} />)}
              >
                {t('common.edit')}
              </Button>
            </>
          }
        >
          {project.archived && <Notice tone="warning">{t('projects.archivedNotice')}</Notice>}
          <Columns aside={<Site project={project} />}>
            <Members project={project} />
          </Columns>
        </Page>
      )}
    </Loaded>
  );
}
