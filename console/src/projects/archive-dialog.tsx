import { mdiArchiveOutline } from '@mdi/js';
import type { ManagedProject } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { ConfirmDialog } from '../ui/confirm-dialog';

export function ArchiveDialog({ project: { id, name, archived } }: { project: ManagedProject }) {
  const { t } = useTranslation();
  const words = `projects.${archived ? 'reopen' : 'archive'}` as const;
  return (
    <ConfirmDialog
      icon={mdiArchiveOutline}
      tone={archived ? 'primary' : 'destructive'}
      title={t(`${words}.title`, { name })}
      description={t(`${words}.message`)}
      confirmLabel={t(`${words}.confirm`)}
      action={() => call('updateProject', { params: { id }, body: { archived: !archived } })}
      done={t(`${words}.done`)}
    />
  );
}
