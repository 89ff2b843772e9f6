import { zodResolver } from '@hookform/resolvers/zod';
import { mdiKeyRemove } from '@mdi/js';
import { newApiKeySchema, type ApiKey } from '@toeboard/domain/admin';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { sectionIcons } from '../shell/sections';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { openDialog } from '../ui/dialog-host';
import { FormDialog } from '../ui/form-dialog';
import { TextField } from '../ui/form-fields';
import { SecretDialog } from '../ui/secret-dialog';

export function NewKeyDialog() {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(newApiKeySchema), defaultValues: { name: '' } });
  return (
    <FormDialog
      form={form}
      icon={sectionIcons.keys}
      title={t('keys.create.title')}
      description={t('keys.create.lead')}
      submitLabel={t('keys.create.confirm')}
      action={(body) => call('createApiKey', { body })}
      onDone={({ secret }, { name }) =>
        openDialog(
          <SecretDialog
            icon={sectionIcons.keys}
            title={t('keys.secret.title', { name })}
            description={t('keys.secret.lead')}
            label={t('keys.secret.label')}
            secret={secret}
            warning={t('keys.secret.warning')}
          />,
        )
      }
    >
      <TextField control={form.control} name="name" label={t('keys.create.name')} />
    </FormDialog>
  );
}

export function RevokeKeyDialog({ id, name }: Pick<ApiKey, 'id' | 'name'>) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon={mdiKeyRemove}
      tone="destructive"
      title={t('keys.revoke.title', { name })}
      description={t('keys.revoke.message')}
      confirmLabel={t('keys.revoke.confirm')}
      action={() => call('revokeApiKey', { params: { id } })}
      done={t('keys.revoke.done')}
    />
  );
}
