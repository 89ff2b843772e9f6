import { mdiTrayArrowDown } from '@mdi/js';
import { urlOf, type Person } from '@toeboard/domain/admin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../api/queries';
import { download } from '../exports/downloads';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { SigningTicks } from './signing-ticks';

export function ExportDialog({ person: { id, name } }: { person: Person }) {
  const { t } = useTranslation();
  const query = useRead('listSignings', { params: { id } });
  const [signings, setSignings] = useState<string[]>([]);
  const url = urlOf('exportPerson', { params: { id }, query: { signings } });
  return (
    <ConfirmDialog
      wide
      icon={mdiTrayArrowDown}
      title={t('privacy.export.title', { name })}
      description={t('privacy.export.message')}
      confirmLabel={t('privacy.export.confirm')}
      unready={!query.data}
      action={() => Promise.resolve(void download(url, t('privacy.export.file', { name })))}
      done={t('privacy.export.started')}
    >
      <SigningTicks
        query={query}
        effect={t('privacy.signings.exports')}
        ticked={signings}
        onChange={setSignings}
      />
    </ConfirmDialog>
  );
}
