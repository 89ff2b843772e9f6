import { mdiCancel } from '@mdi/js';
import type { ManagedDocument } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { ConfirmDialog } from '../ui/confirm-dialog';

export function WithdrawDocumentDialog({ document: { id, name } }: { document: ManagedDocument }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon={mdiCancel}
      tone="destructive"
      title={t('common.withdrawName', { name })}
      description={t('documents.withdraw.message')}
      confirmLabel={t('common.withdraw')}
      action={() => call('withdrawDocument', { params: { id } })}
      done={t('documents.withdraw.done')}
    />
  );
}
