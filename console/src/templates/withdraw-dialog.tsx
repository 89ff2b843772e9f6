import { mdiCancel } from '@mdi/js';
import type { TemplateSummary } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { ConfirmDialog } from '../ui/confirm-dialog';

export function WithdrawTemplateDialog({ template: { id, title } }: { template: TemplateSummary }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon={mdiCancel}
      tone="destructive"
      title={t('common.withdrawName', { name: title })}
      description={t('templates.withdraw.message')}
      confirmLabel={t('common.withdraw')}
      action={() => call('withdrawTemplate', { params: { id } })}
      done={t('templates.withdraw.done')}
    />
  );
}
