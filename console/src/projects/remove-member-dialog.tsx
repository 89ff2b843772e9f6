import { mdiAccountMinusOutline } from '@mdi/js';
import type { Person } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { ConfirmDialog } from '../ui/confirm-dialog';

export interface Member {
  person: Person;
  project: { id: string; name: string };
}

export function RemoveMemberDialog({ person, project }: Member) {
  const { t } = useTranslation();
  const names = { name: person.name, project: project.name };
  return (
    <ConfirmDialog
      icon={mdiAccountMinusOutline}
      tone="destructive"
      title={t('projects.remove.title', names)}
      description={t('projects.remove.message')}
      confirmLabel={t('projects.remove.confirm')}
      action={() => call('removeMember', { params: { projectId: project.id, userId: person.id } })}
      done={t('projects.remove.done', names)}
    />
  );
}
