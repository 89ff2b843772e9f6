import { mdiTrayArrowDown } from '@mdi/js';
import { urlOf, type Person } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { download } from '../exports/downloads';
import { ConfirmDialog } from '../ui/confirm-dialog';

export function ExportDialog({ person: { id, name } }: { person: Person }) {
  const { t } = useTranslation();
  const url = urlOf('exportPerson', { params: { id } });
  return (
    <ConfirmDialog
      icon={mdiTrayArrowDown}
      title={t('privacy.export.title', { name })}
      description={t('privacy.export.message')}
      confirmLabel={t('privacy.export.confirm')}
      action={() => Promise.resolve(void download(url, t('privacy.export.file', { name })))}
      done={t('privacy.export.started')}
    />
  );
}
