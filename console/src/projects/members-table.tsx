import { mdiAccountMinusOutline } from '@mdi/js';
import { grantSchema, type Grant } from '@toeboard/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { useSavedChoices } from '../lib/use-saved-choices';
import { IconButton } from '../ui/button';
import { openDialog } from '../ui/dialog-host';
import { Tick } from '../ui/inputs';
import { ActionsCell, Cell, Row, Table } from '../ui/table';
import { RemoveMemberDialog, type Member } from './remove-member-dialog';

export function MembersTable({
  firstColumn,
  children,
}: {
  firstColumn: string;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Table
      flush
      actions
      label={t('projects.members.title')}
      columns={[firstColumn, ...grantSchema.options.map((grant) => t(`projects.grant.${grant}`))]}
    >
      {children}
    </Table>
  );
}

export function MemberRow({ person, project, children }: Member & { children: ReactNode }) {
  const { t } = useTranslation();
  const names = { name: person.name, project: project.name };
  const saved = person.memberships.find(({ projectId }) => projectId === project.id)?.grants ?? [];
  const [grants, toggle] = useSavedChoices(saved, (next: Grant[]) =>
    call('setMember', {
      params: { projectId: project.id, userId: person.id },
      body: { grants: next },
    }),
  );
  return (
    <Row>
      <Cell>{children}</Cell>
      {person.role === 'supervisor' ? (
        grantSchema.options.map((grant) => (
          <Cell key={grant} className="w-36 py-0">
            <Tick
              bare
              label={t('projects.members.grantFor', {
                ...names,
                grant: t(`projects.grant.${grant}`),
              })}
              checked={grants.includes(grant)}
              onChange={({ target }) => toggle(grant, target.checked)}
            />
          </Cell>
        ))
      ) : (
        <Cell
          colSpan={grantSchema.options.length}
          className="w-72 text-detail text-muted-foreground"
        >
          {t('projects.members.supervisorsOnly')}
        </Cell>
      )}
      <ActionsCell>
        <IconButton
          icon={mdiAccountMinusOutline}
          label={t('projects.remove.open', names)}
          onClick={() => openDialog(<RemoveMemberDialog person={person} project={project} />)}
        />
      </ActionsCell>
    </Row>
  );
}
