import { mdiLogout } from '@mdi/js';
import type { Device } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { ConfirmDialog } from '../ui/confirm-dialog';

export function SignOutDeviceDialog({ device: { id, userId, userName } }: { device: Device }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon={mdiLogout}
      tone="destructive"
      title={t('devices.signOut.title', { name: userName })}
      description={t('devices.signOut.message')}
      confirmLabel={t('devices.signOut.confirm')}
      action={() => call('signDeviceOut', { params: { userId, id } })}
      done={t('devices.signOut.done')}
    />
  );
}
