import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, TextLink } from '../ui/button';
import { Form } from '../ui/field';
import { TextField } from '../ui/form-fields';
import { FailureNotice } from '../ui/notice';
import { useSignIn } from './use-sign-in';
import { Welcome } from './welcome';

export default function SignInPage() {
  const { t } = useTranslation();
  const { control, submit, busy, error } = useSignIn();
  const email = useWatch({ control, name: 'email' });
  return (
    <Welcome title={t('auth.signIn')} message={t('auth.signInLead')}>
      <Form className="space-y-4" onSubmit={submit}>
        <FailureNotice error={error} />
        <TextField
          control={control}
          name="email"
          type="email"
          autoComplete="username"
          autoFocus
          label={t('common.email')}
        />
        <TextField
          control={control}
          name="password"
          type="password"
          autoComplete="current-password"
          label={t('auth.password')}
        />
        <Button type="submit" variant="primary" busy={busy} className="!mt-6 w-full">
          {t('auth.signIn')}
        </Button>
      </Form>
      <TextLink to="/forgot-password" state={email} className="self-center p-3.5 text-center">
        {t('auth.forgot.link')}
      </TextLink>
    </Welcome>
  );
}
