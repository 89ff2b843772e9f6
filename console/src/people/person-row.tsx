import { mdiCancel, mdiCheck, mdiEmailOutline, mdiIncognito, mdiLockReset } from '@mdi/js';
import { isAnonymous, type Person, type PersonStatus } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useLiveProjects } from '../auth/use-session';
import { Ago } from '../ui/ago';
import { Avatar } from '../ui/avatar';
import { Pill } from '../ui/pill';
import { ActionsCell, Cell, Detail, Row, Subject } from '../ui/table';
import type { Look } from '../ui/tones';
import { PersonMenu } from './person-menu';

const looks: Record<PersonStatus, Look> = {
  active: { icon: mdiCheck, tone: 'success' },
  invited: { icon: mdiEmailOutline, tone: 'accent' },
  reset: { icon: mdiLockReset, tone: 'warning' },
  disabled: { icon: mdiCancel, tone: 'neutral' },
  anonymising: { icon: mdiIncognito, tone: 'accent' },
  anonymised: { icon: mdiIncognito, tone: 'neutral' },
};

export function PersonStatusPill({ person: { status } }: { person: Person }) {
  const { t } = useTranslation();
  return <Pill {...looks[status]}>{t(`people.status.${status}`)}</Pill>;
}

export function PersonRow({ person }: { person: Person }) {
  const { t } = useTranslation();
  const [first, ...others] = useLiveProjects().filter(({ id }) =>
    person.memberships.some(({ projectId }) => projectId === id),
  );
  return (
    <Row>
      <Cell className="max-w-80">
        <Subject
          to={`/people/${person.id}`}
          picture={<Avatar name={person.name} />}
          title={person.name}
          detail={!isAnonymous(person) && <span className="line-clamp-1">{person.email}</span>}
        />
      </Cell>
      <Cell>
        {t(`terms.role.${person.role}`)}
        {person.admin && <Detail>{t('terms.role.admin')}</Detail>}
      </Cell>
      <Cell>
        {first?.name ?? <span className="text-muted-foreground">{t('common.none')}</span>}
        {others.length > 0 && <Detail>{t('common.andMore', { count: others.length })}</Detail>}
      </Cell>
      <Cell>
        <PersonStatusPill person={person} />
      </Cell>
      <Cell>
        <Ago instant={person.lastSyncAt} />
      </Cell>
      <ActionsCell>
        <PersonMenu person={person} />
      </ActionsCell>
    </Row>
  );
}
