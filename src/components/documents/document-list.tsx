import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { useToday } from '~/lib/hooks/use-today';
import { contentsOf, nameOf, parentOf, searchDocuments } from '~/services/documents/folders';
import { NothingYet } from '../form/nothing-yet';
import { NoMatch } from '../form/pick-sheet';
import { IconButton } from '../ui/button';
import { List } from '../ui/list';
import { ScreenBody } from '../ui/screen';
import { SearchField } from '../ui/search-field';
import { Text } from '../ui/text';
import { BAR_SCALE, MaxScale } from '../ui/text-size';
import { DocumentRow, FolderRow } from './rows';
import { useDocuments } from './use-documents';

function FolderHeading({ path, onOpen }: { path: string; onOpen: (path: string) => void }) {
  const { t } = useTranslation();
  const parent = parentOf(path);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onOpen(parent);
        return true;
      });
      return () => subscription.remove();
    }, [parent, onOpen]),
  );

  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="arrow-left"
        label={t('documents.up', { folder: nameOf(parent) || t('documents.top') })}
        onPress={() => onOpen(parent)}
      />
      <View className="flex-1">
        <Text variant="detail" numberOfLines={1} ellipsizeMode="head">
          {parent.replaceAll('/', ' / ') || t('documents.top')}
        </Text>
        <Text variant="title" numberOfLines={2}>
          {nameOf(path)}
        </Text>
      </View>
    </View>
  );
}

export function DocumentList() {
  const { t } = useTranslation();
  const today = useToday();
  const { items, status, reload } = useDocuments();
  const [path, setPath] = useState('');
  const [query, setQuery] = useState('');
  const searching = query.trim() !== '';
  const rows = useMemo(
    () => (searching ? searchDocuments(items, query) : contentsOf(items, path)),
    [items, searching, query, path],
  );

  return (
    <ScreenBody scroll={false}>
      <MaxScale value={BAR_SCALE}>
        <View className="gap-2.5 border-b border-border px-5 pb-2.5 pt-1">
          <SearchField label={t('documents.search')} value={query} onChangeText={setQuery} />
          {path !== '' && !searching && <FolderHeading path={path} onOpen={setPath} />}
        </View>
      </MaxScale>
      {status === 'ready' && rows.length > 0 ? (
        <List
          key={searching ? 'search' : `/${path}`}
          data={rows}
          keyExtractor={(row) => ('path' in row ? row.path : row.id)}
          getItemType={(row) => ('path' in row ? 'folder' : 'document')}
          renderItem={({ item }) =>
            'path' in item ? (
              <FolderRow folder={item} onOpen={() => setPath(item.path)} />
            ) : (
              <DocumentRow document={item} today={today} showFolder={searching} />
            )
          }
        />
      ) : (
        <ScreenBody>
          {searching && items.length > 0 ? (
            <NoMatch />
          ) : (
            <NothingYet
              status={status}
              title={t('documents.emptyTitle')}
              message={t('documents.emptyMessage')}
              onReload={reload}
            />
          )}
        </ScreenBody>
      )}
    </ScreenBody>
  );
}
