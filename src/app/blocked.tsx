import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignOutButton } from '~/components/auth/sign-out-button';
import { OutboxCard } from '~/components/sync/outbox-card';
import { SyncNowButton } from '~/components/sync/sync-now-button';
import { EmptyState } from '~/components/ui/empty-state';
import { Header } from '~/components/ui/header';
import { List } from '~/components/ui/list';
import { Notice } from '~/components/ui/notice';
import { Screen } from '~/components/ui/screen';
import { useOutboxItems } from '~/lib/hooks/use-outbox';
import { useUser } from '~/providers/workspace';
import { isUnsynced } from '~/services/outbox/delivery';

function Explanation({ held }: { held: number }) {
  const { t } = useTranslation();
  const { email } = useUser();
  return (
    <View className="-mt-6 pb-3">
      <EmptyState
        drawing="barrier"
        title={t('auth.blocked.title')}
        message={t('auth.blocked.message', { email })}
      />
      {held > 0 ? (
        <Notice
          tone="accent"
          icon="cellphone-lock"
          title={t('auth.blocked.held', { count: held })}
          message={t('auth.blocked.heldDetail')}
        />
      ) : (
        <Notice tone="success" message={t('auth.blocked.nothingHeld')} />
      )}
    </View>
  );
}

export default function Blocked() {
  const { t } = useTranslation();
  const held = [...useOutboxItems().values()].filter(isUnsynced);
  return (
    <Screen
      scroll={false}
      header={
        <Header title={t('common.appName')} left={null} right={<SignOutButton size="round" />} />
      }
      footer={<SyncNowButton label={t('auth.blocked.check')} />}
    >
      <List
        data={held}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<Explanation held={held.length} />}
        renderItem={({ item }) => <OutboxCard item={item} />}
      />
    </Screen>
  );
}
