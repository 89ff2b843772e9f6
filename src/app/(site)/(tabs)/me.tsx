import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignOutButton } from '~/components/auth/sign-out-button';
import { ProfileCard } from '~/components/me/profile-card';
import { PreferenceRows } from '~/components/preferences/preference-rows';
import { SyncNowButton } from '~/components/sync/sync-now-button';
import { RowGroup } from '~/components/ui/card';
import { ListRow } from '~/components/ui/list-row';
import { ScreenBody } from '~/components/ui/screen';
import { useProject } from '~/providers/workspace';

export default function Me() {
  const { t } = useTranslation();
  const project = useProject();
  return (
    <ScreenBody className="pt-1">
      <ProfileCard />
      <RowGroup>
        <ListRow
          icon="office-building-outline"
          title={t('projects.change')}
          detail={project.name}
          onPress={() => router.navigate('/projects')}
        />
        <ListRow
          icon="history"
          title={t('sync.log.title')}
          detail={t('me.logHint')}
          onPress={() => router.navigate('/sync-log')}
        />
      </RowGroup>
      <SyncNowButton />
      <View className="py-2">
        <PreferenceRows />
      </View>
      <SignOutButton />
    </ScreenBody>
  );
}
