import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { SignOutButton } from '~/components/auth/sign-out-button';
import { ProjectList } from '~/components/projects/project-list';
import { SyncBanner } from '~/components/sync/sync-banner';
import { Button } from '~/components/ui/button';
import { EmptyState, ErrorState } from '~/components/ui/empty-state';
import { Header } from '~/components/ui/header';
import { Mark } from '~/components/ui/mark';
import { Screen, ScreenBody } from '~/components/ui/screen';
import { ListSkeleton } from '~/components/ui/skeleton';
import { wordsForCode } from '~/lib/failure-words';
import { useAction } from '~/lib/hooks/use-action';
import { useOpenSite, useUser, useWorkspace } from '~/providers/workspace';

function Projects() {
  const { t } = useTranslation();
  const { cache, sync } = useWorkspace();
  const projects = useStore(cache.setup, (setup) => setup.projects);
  const trouble = useStore(sync.status, (status) => status.trouble);
  const check = useAction(() => sync.syncNow());

  if (projects?.length) return <ProjectList projects={projects} />;
  return (
    <ScreenBody>
      {projects && (
        <EmptyState drawing="site" title={t('projects.none')} message={t('projects.noneHint')}>
          <Button
            variant="secondary"
            icon="refresh"
            label={t('projects.check')}
            busy={check.busy}
            className="px-8"
            onPress={() => check.run()}
          />
        </EmptyState>
      )}
      {!projects && trouble && (
        <ErrorState
          title={t('projects.notLoaded')}
          message={wordsForCode(trouble)}
          retrying={check.busy}
          onRetry={check.run}
        />
      )}
      {!projects && !trouble && <ListSkeleton rows={3} />}
    </ScreenBody>
  );
}

export default function ProjectPicker() {
  const { t } = useTranslation();
  const { name } = useUser();
  const site = useOpenSite();
  const header = (
    <Header
      title={t('projects.title')}
      subtitle={name}
      left={site ? undefined : <Mark size={44} />}
      // "Change project" sits in this corner, so a double tap on it would sign the person out.
      right={!site && <SignOutButton size="round" />}
    />
  );
  return (
    <Screen scroll={false} header={header}>
      <View className="px-5">
        <SyncBanner />
      </View>
      <Projects />
    </Screen>
  );
}
