import { joinDetails } from '@toeboard/domain';
import { mdiHistory, mdiPencilOutline, mdiPlus } from '@mdi/js';
import { isAnonymous, type Person } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { usePages, useRead } from '../api/queries';
import { useSession } from '../auth/use-session';
import { DevicesTable } from '../devices/devices-table';
import { useIdParam } from '../lib/use-id-param';
import { PersonalData } from '../privacy/personal-data';
import { MemberRow, MembersTable } from '../projects/members-table';
import { useProjectOptions } from '../projects/project-choices';
import { sectionIcons } from '../shell/sections';
import { Button, ButtonLink } from '../ui/button';
import { Card } from '../ui/card';
import { openDialog } from '../ui/dialog-host';
import { IconBadge } from '../ui/icon';
import { Listing, NothingHere } from '../ui/listing';
import { Loaded } from '../ui/loaded';
import { Page } from '../ui/page';
import { Subject } from '../ui/table';
import { EditPersonDialog } from './edit-person-dialog';
import { JoinProjectsDialog } from './join-projects-dialog';
import { PersonMenu } from './person-menu';
import { PersonStatusPill } from './person-row';

function Projects({ person }: { person: Person }) {
  const { t } = useTranslation();
  const isOn = (id: string) => person.memberships.some(({ projectId }) => projectId === id);
  const joined = useSession().projects.filter(({ id }) => isOn(id));
  const others = useProjectOptions().filter(({ value }) => !isOn(value));
  return (
    <Card
      flush
      title={t('projects.title')}
      action={
        others.length > 0 &&
        !isAnonymous(person) && (
          <Button
            icon={mdiPlus}
            onClick={() => openDialog(<JoinProjectsDialog person={person} projects={others} />)}
          >
            {t('people.join.open')}
          </Button>
        )
      }
    >
      {joined.length === 0 ? (
        <NothingHere>{t('people.noProjects')}</NothingHere>
      ) : (
        <MembersTable firstColumn={t('common.project')}>
          {joined.map((project) => (
            <MemberRow key={project.id} person={person} project={project}>
              <Subject
                to={`/projects/${project.id}`}
                picture={<IconBadge icon={sectionIcons.projects} />}
                title={project.name}
                detail={joinDetails(project.code, project.archived && t('projects.archived'))}
              />
            </MemberRow>
          ))}
        </MembersTable>
      )}
    </Card>
  );
}

export default function PersonPage() {
  const { t } = useTranslation();
  const id = useIdParam();
  const query = useRead('getPerson', { params: { id } });
  const devices = usePages('listDevices', { query: { userId: id } });
  return (
    <Loaded query={query}>
      {(person) => (
        <Page
          parent={{ to: '/people', label: t('people.title') }}
          title={person.name}
          pills={<PersonStatusPill person={person} />}
          description={joinDetails(
            t(`terms.role.${person.role}`),
            person.admin && t('terms.role.admin'),
            !isAnonymous(person) && person.email,
          )}
          actions={
            <>
              <ButtonLink to={`/audit?actorId=${id}`} icon={mdiHistory}>
                {t('people.activity')}
              </ButtonLink>
              {!isAnonymous(person) && (
                <Button
                  icon={mdiPencilOutline}
                  onClick={() => openDialog(<EditPersonDialog person={person} />)}
                >
                  {t('common.edit')}
                </Button>
              )}
              <PersonMenu person={person} />
            </>
          }
        >
          <Projects person={person} />
          <Card flush title={t('devices.title')}>
            <Listing query={devices} empty={<NothingHere>{t('people.noDevices')}</NothingHere>}>
              {(items) => <DevicesTable flush devices={items} />}
            </Listing>
          </Card>
          <PersonalData person={person} devices={devices.data?.items} />
        </Page>
      )}
    </Loaded>
  );
}
