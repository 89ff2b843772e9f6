import { mdiLockOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { TextField } from '../ui/form-fields';
import { FailureNotice } from '../ui/notice';
import { askToSignOut } from './sign-out';
import { useSignIn } from './use-sign-in';

export function LapsedDialog({ email }: { email: string }) {
  const { t } = useTranslation();
  const { control, submit, busy, error } = useSignIn(email);
  return (
    <Dialog
      icon={mdiLockOutline}
      title={t('auth.lapsed.title')}
      description={t('auth.lapsed.message', { email })}
      onSubmit={submit}
      buttons={
        <>
          <Button onClick={askToSignOut}>{t('auth.signOut')}</Button>
          <Button type="submit" variant="primary" busy={busy}>
            {t('auth.lapsed.confirm')}
          </Button>
        </>
      }
    >
      <FailureNotice error={error} />
      <input hidden readOnly autoComplete="username" value={email} />
      <TextField
        control={control}
        name="password"
        type="password"
        autoComplete="current-password"
        label={t('auth.password')}
      />
    </Dialog>
  );
}
