import type { Project } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { startAfresh } from '~/lib/navigation';
import { useOpenSite, useWorkspace } from '~/providers/workspace';
import { matcherFor } from '~/services/records/filters';
import { useLastSynced } from '../sync/use-last-synced';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { ListRow } from '../ui/list-row';
import { Pill } from '../ui/pill';
import { SearchField } from '../ui/search-field';

const MOST_WITHOUT_SEARCH = 6;

function ProjectRow({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { currentProject } = useWorkspace();
  const isOpen = useOpenSite()?.project.id === project.id;
  const lastSynced = useLastSynced()(project.id) ?? t('sync.neverSynced');
  const choose = () => {
    currentProject.choose(project.id);
    startAfresh();
  };
  return (
    <ListRow
      card
      icon="office-building-outline"
      title={project.name}
      detail={`${project.code}\n${lastSynced}`}
      className={isOpen ? 'border-primary' : undefined}
      onPress={choose}
    >
      {isOpen && <Pill icon="check" tone="primary" label={t('projects.current')} />}
    </ListRow>
  );
}

export function ProjectList({ projects }: { projects: readonly Project[] }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = matcherFor(search);
  const shown = projects.filter(({ name, code }) => matches(name, code));

  return (
    <>
      {(projects.length > MOST_WITHOUT_SEARCH || search !== '') && (
        <View className="px-5 pt-3">
          <SearchField label={t('projects.search')} value={search} onChangeText={setSearch} />
        </View>
      )}
      <List
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ProjectRow project={item} />}
        ListEmptyComponent={
          <EmptyState
            drawing="search"
            title={t('projects.noMatch')}
            message={t('projects.noMatchHint')}
          />
        }
      />
    </>
  );
}
