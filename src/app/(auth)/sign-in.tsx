import { loginSchema } from '@toeboard/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmailField, PasswordField } from '~/components/auth/form-field';
import { useAuthForm } from '~/components/auth/use-auth-form';
import { Welcome } from '~/components/auth/welcome';
import { LanguageButton } from '~/components/preferences/language';
import { Button } from '~/components/ui/button';
import { ListRow } from '~/components/ui/list-row';
import { Notice } from '~/components/ui/notice';
import { Screen } from '~/components/ui/screen';
import { Text } from '~/components/ui/text';
import { useServerUrl, useSession } from '~/providers/session';

export default function SignIn() {
  const { t } = useTranslation();
  const session = useSession();
  const serverUrl = useServerUrl();
  const { control, submit, busy, refusal, setFocus, getValues } = useAuthForm({
    schema: loginSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: ({ email, password }) => session.signIn(email, password),
  });
  const forgot = () =>
    router.navigate({ pathname: '/forgot-password', params: { email: getValues('email') } });

  return (
    <Screen className="w-full max-w-md self-center">
      <LanguageButton />
      <View className="grow justify-center gap-4">
        <Welcome title={t('auth.signIn.title')} intro={t('auth.signIn.intro')} />
        <EmailField
          control={control}
          name="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField control={control} name="password" onSubmitEditing={submit} />
        {refusal ? <Notice tone="destructive" message={refusal} /> : null}
        <View className="gap-2 pt-1">
          <Button label={t('auth.signIn.submit')} busy={busy} onPress={submit} />
          <Button variant="ghost" size="small" label={t('auth.signIn.forgot')} onPress={forgot} />
          <Text variant="detail" className="text-center">
            {t('auth.signIn.noAccount')}
          </Text>
        </View>
        {session.canChangeServer && (
          <ListRow
            card
            icon="server-outline"
            title={t('auth.server.change')}
            detail={serverUrl}
            onPress={() => router.navigate('/server')}
          />
        )}
      </View>
    </Screen>
  );
}
