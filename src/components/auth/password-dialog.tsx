import { loginSchema } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { useSession } from '~/providers/session';
import { useUser } from '~/providers/workspace';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { FieldError } from '../ui/field';
import { PasswordField } from './form-field';
import { useAuthForm } from './use-auth-form';

const schema = loginSchema.pick({ password: true });

function PasswordForm({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const session = useSession();
  const { control, submit, busy, refusal } = useAuthForm({
    schema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => session.confirmPassword(password).then(onDone),
    words: { wrong_credentials: t('auth.again.wrong') },
  });
  return (
    <>
      <PasswordField control={control} name="password" onSubmitEditing={submit} />
      <FieldError message={refusal} />
      <Button label={t('auth.again.submit')} busy={busy} onPress={submit} />
    </>
  );
}

export function PasswordDialog({ open, onClose }: { open: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const { email } = useUser();
  return (
    <Dialog
      open={open}
      icon="lock-outline"
      title={t('auth.again.title')}
      message={t('auth.again.message', { email })}
      cancelLabel={t('auth.again.later')}
      onCancel={onClose}
    >
      <PasswordForm onDone={onClose} />
    </Dialog>
  );
}
