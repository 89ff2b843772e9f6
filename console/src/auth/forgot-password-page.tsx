import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { forgotSchema } from '@toeboard/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';
import { askForResetLink } from '../api/client';
import { Button, TextLink } from '../ui/button';
import { Form } from '../ui/field';
import { TextField } from '../ui/form-fields';
import { FailureNotice, Notice } from '../ui/notice';
import { useRewordedErrors } from './use-reworded-errors';
import { Welcome } from './welcome';

export default function ForgotPasswordPage() {
  const { t } = useTranslation();
  const email = String(useLocation().state ?? '');
  const form = useForm({
    resolver: zodResolver(forgotSchema),
    defaultValues: { email },
  });
  const { control, handleSubmit } = form;
  useRewordedErrors(form);
  const ask = useMutation({ mutationFn: askForResetLink });
  return (
    <Welcome title={t('auth.forgot.title')} message={t('auth.forgot.lead')}>
      <div aria-live="polite">
        {ask.isSuccess ? (
          <Notice tone="success" title={t('auth.forgot.sentTitle')}>
            {t('auth.forgot.sent', ask.variables)}
          </Notice>
        ) : (
          <Form className="space-y-4" onSubmit={handleSubmit((values) => ask.mutate(values))}>
            <FailureNotice error={ask.error} />
            <TextField
              control={control}
              name="email"
              type="email"
              autoComplete="username"
              autoFocus
              label={t('common.email')}
            />
            <Button type="submit" variant="primary" busy={ask.isPending} className="!mt-6 w-full">
              {t('auth.forgot.send')}
            </Button>
          </Form>
        )}
      </div>
      <TextLink to="/" className="self-center p-3.5 text-center">
        {t('auth.forgot.back')}
      </TextLink>
    </Welcome>
  );
}
