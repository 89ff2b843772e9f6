import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { ExactField } from '~/components/auth/form-field';
import { useAuthForm } from '~/components/auth/use-auth-form';
import { Welcome } from '~/components/auth/welcome';
import { LanguageButton } from '~/components/preferences/language';
import { Button } from '~/components/ui/button';
import { Header } from '~/components/ui/header';
import { Notice } from '~/components/ui/notice';
import { Screen } from '~/components/ui/screen';
import { useServerUrl, useSession } from '~/providers/session';

const schema = z.object({ address: z.string().trim().min(1) });

export default function ServerAddress() {
  const { t } = useTranslation();
  const session = useSession();
  const current = useServerUrl();
  const { control, submit, busy, refusal } = useAuthForm({
    schema,
    defaultValues: { address: current },
    async onSubmit({ address }) {
      await session.setServer(address);
      router.dismissTo('/sign-in');
    },
    words: {
      unreachable: t('auth.server.unreachable'),
      unexpected_reply: t('auth.server.notToeboard'),
      not_found: t('auth.server.notToeboard'),
    },
  });

  return (
    <Screen
      header={current !== '' && <Header title={t('auth.server.change')} />}
      footer={<Button label={t('auth.server.submit')} busy={busy} onPress={submit} />}
      className="w-full max-w-md self-center"
    >
      {current === '' && <LanguageButton />}
      <View className="grow justify-center gap-4">
        <Welcome title={t('auth.server.title')} intro={t('auth.server.intro')} />
        <ExactField
          control={control}
          name="address"
          label={t('auth.server.address')}
          placeholder={t('auth.server.example')}
          error={t('errors.bad_address')}
          inputMode="url"
          onSubmitEditing={submit}
        />
        {refusal ? <Notice tone="destructive" message={refusal} /> : null}
      </View>
    </Screen>
  );
}
