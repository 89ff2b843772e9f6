import { forgotSchema } from '@toeboard/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '~/components/auth/form-field';
import { useAuthForm } from '~/components/auth/use-auth-form';
import { Button } from '~/components/ui/button';
import { EmptyState } from '~/components/ui/empty-state';
import { Header } from '~/components/ui/header';
import { Notice } from '~/components/ui/notice';
import { Screen } from '~/components/ui/screen';
import { Text } from '~/components/ui/text';
import { goBack } from '~/lib/navigation';
import { useSession } from '~/providers/session';

export default function ForgotPassword() {
  const { t } = useTranslation();
  const session = useSession();
  const typed = useLocalSearchParams<{ email?: string }>();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { control, submit, busy, refusal } = useAuthForm({
    schema: forgotSchema,
    defaultValues: { email: typed.email ?? '' },
    async onSubmit({ email }) {
      await session.forgotPassword(email);
      setSentTo(email);
    },
  });
  const header = <Header title={t('auth.forgot.title')} />;

  if (sentTo) {
    return (
      <Screen header={header} footer={<Button label={t('auth.forgot.done')} onPress={goBack} />}>
        <EmptyState
          drawing="mail"
          title={t('auth.forgot.sentTitle')}
          message={t('auth.forgot.sent', { email: sentTo })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button label={t('auth.forgot.submit')} busy={busy} onPress={submit} />}
      className="gap-5"
    >
      <Text tone="neutral">{t('auth.forgot.intro')}</Text>
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submit} />
      {refusal ? <Notice tone="destructive" message={refusal} /> : null}
    </Screen>
  );
}
