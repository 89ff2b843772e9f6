import { visibleTabs } from '@toeboard/domain';
import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sceneLayout } from '~/components/navigation/scene';
import { TabBar } from '~/components/navigation/tab-bar';
import { SyncBanner } from '~/components/sync/sync-banner';
import { IconButton } from '~/components/ui/button';
import { Header } from '~/components/ui/header';
import { Mark } from '~/components/ui/mark';
import { useAccess, useProject } from '~/providers/workspace';

const TABS = ['capture', 'records', 'documents', 'me'] as const;

export default function TabsLayout() {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const project = useProject();
  const shown = { ...visibleTabs(useAccess()), me: true };

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <Header
        title={project.name}
        subtitle={project.code}
        left={<Mark size={44} />}
        right={
          <IconButton
            icon="swap-horizontal"
            label={t('projects.change')}
            onPress={() => router.navigate('/projects')}
          />
        }
      />
      <View className="px-5 pb-2">
        <SyncBanner />
      </View>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={sceneLayout}
        tabBar={(bar) => <TabBar {...bar} />}
      >
        {TABS.map((name) => (
          <Tabs.Protected key={name} guard={shown[name]}>
            <Tabs.Screen name={name} options={{ title: t(`common.tab.${name}`) }} />
          </Tabs.Protected>
        ))}
      </Tabs>
    </View>
  );
}
