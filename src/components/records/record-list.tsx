import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, useDeferredValue, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { wordsForCode } from '~/lib/failure-words';
import { useToday } from '~/lib/hooks/use-today';
import type { Summary } from '~/models/cache';
import { useProject, useWorkspace } from '~/providers/workspace';
import type { RecordFilter } from '~/services/records/filters';
import { useAsset } from '../assets/use-assets';
import { isOffline } from '../sync/sync-condition';
import { Button } from '../ui/button';
import { EmptyState, ErrorState } from '../ui/empty-state';
import { List } from '../ui/list';
import { Notice } from '../ui/notice';
import { ScreenBody } from '../ui/screen';
import { SearchField } from '../ui/search-field';
import { ListSkeleton } from '../ui/skeleton';
import { Text } from '../ui/text';
import { BAR_SCALE, MaxScale } from '../ui/text-size';
import { FilterBar } from './filter-bar';
import { describeFilter } from './filter-words';
import { SummaryCard } from './summary-card';
import { useFilter } from './use-filter';
import { useListedRows } from './use-listed-rows';

interface CardsProps {
  rows: Summary[];
  filter: RecordFilter;
  today: string;
}

const Cards = memo(function Cards({ rows, filter, today }: CardsProps) {
  const list = useRef<FlashListRef<Summary>>(null);
  useEffect(() => list.current?.scrollToTop(), [filter]);
  return (
    <List
      ref={list}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SummaryCard row={item} today={today} />}
    />
  );
});

export function RecordList() {
  const { t } = useTranslation();
  const { cache, sync } = useWorkspace();
  const projectId = useProject().id;
  const today = useToday();
  const [filter, setFilter] = useFilter();
  // Each key shows at once, and the list follows when there is time.
  const applied = useDeferredValue(filter);
  const { rows, status } = useListedRows(applied, today);
  const pulled = useStore(cache.position, ({ syncedAt }) => projectId in syncedAt);
  const offline = useStore(sync.status, isOffline);
  const description = describeFilter(applied, today, useAsset(projectId, applied.assetId));
  const narrowed = Boolean(description || applied.search?.trim());
  const loading = status !== 'ready' || (!pulled && !offline);

  function whenEmpty() {
    if (status === 'failed') {
      const { reload } = cache.project(projectId).summaries;
      return (
        <ErrorState
          title={t('records.list.failedTitle')}
          message={wordsForCode('unreadable')}
          onRetry={reload}
        />
      );
    }
    if (loading) return <ListSkeleton />;
    return narrowed ? (
      <EmptyState
        drawing="search"
        title={t('records.list.noMatchTitle')}
        message={t('records.list.noMatchMessage')}
      />
    ) : (
      <EmptyState
        drawing="clipboard"
        title={t('records.list.emptyTitle')}
        message={t('records.list.emptyMessage')}
      >
        <Button
          label={t('records.list.capture')}
          className="px-8"
          onPress={() => router.navigate('/capture')}
        />
      </EmptyState>
    );
  }

  return (
    <ScreenBody scroll={false}>
      <MaxScale value={BAR_SCALE}>
        <View className="gap-2 border-b border-border pb-2.5 pt-1">
          <View className="px-5">
            <SearchField
              label={t('records.list.search')}
              value={filter.search ?? ''}
              onChangeText={(search) => setFilter({ ...filter, search })}
            />
          </View>
          <FilterBar
            filter={filter}
            today={today}
            resultCount={rows.length}
            onChange={(changed) => setFilter({ ...filter, ...changed })}
          />
          {narrowed && (
            <View className="-mb-2.5 -mt-1.5 flex-row items-center gap-2 pl-5 pr-1">
              <Text
                testID="filter-summary"
                aria-live="polite"
                variant="detail"
                numberOfLines={2}
                className="flex-1"
              >
                <Text size={14} className="font-semibold">
                  {t('records.list.results', { count: rows.length })}
                </Text>
                {description && ` · ${description}`}
              </Text>
              <Button
                variant="ghost"
                size="small"
                label={t('records.list.clear')}
                aria-label={t('records.list.clearAll')}
                onPress={() => setFilter({})}
              />
            </View>
          )}
        </View>
      </MaxScale>
      {(!pulled || (status === 'partial' && narrowed)) && (
        <MaxScale value={BAR_SCALE}>
          <Notice
            tone="neutral"
            icon="history"
            message={t(loading ? 'records.list.loadingHistory' : 'records.list.historyPaused')}
            className="mx-5 mt-3 px-3 py-2"
          />
        </MaxScale>
      )}
      {rows.length > 0 && status !== 'failed' ? (
        <Cards rows={rows} filter={applied} today={today} />
      ) : (
        <ScreenBody>{whenEmpty()}</ScreenBody>
      )}
    </ScreenBody>
  );
}
