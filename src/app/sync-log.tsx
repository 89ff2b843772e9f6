import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ActivityRow } from '~/components/sync/activity-row';
import { logRows, type LogRow } from '~/components/sync/log-rows';
import { QueuedItem } from '~/components/sync/queued-item';
import { StrandedDraft } from '~/components/sync/stranded-draft';
import { SyncBanner } from '~/components/sync/sync-banner';
import { SyncNowButton } from '~/components/sync/sync-now-button';
import { EmptyState } from '~/components/ui/empty-state';
import { Header } from '~/components/ui/header';
import { List } from '~/components/ui/list';
import { Screen } from '~/components/ui/screen';
import { Text } from '~/components/ui/text';
import { useOutboxItems } from '~/lib/hooks/use-outbox';
import { useWorkspace } from '~/providers/workspace';

function Row({ row }: { row: LogRow }) {
  const { t } = useTranslation();
  // The key stops a recycled row from carrying one item's busy button over to another.
  if (row.type === 'item') return <QueuedItem key={row.key} item={row.item} />;
  if (row.type === 'draft')
    return <StrandedDraft key={row.key} item={row.item} draft={row.draft} />;
  if (row.type === 'entry') return <ActivityRow entry={row.entry} />;
  return (
    <Text variant="heading" className="pt-1">
      {t(`sync.log.${row.heading}`)}
    </Text>
  );
}

export default function SyncLog() {
  const { t } = useTranslation();
  const items = useOutboxItems();
  const { sync, cache } = useWorkspace();
  const { entries } = useStore(sync.log);
  const { projects } = useStore(cache.setup);
  const rows = useMemo(() => logRows(items, entries, projects), [items, entries, projects]);

  return (
    <Screen
      scroll={false}
      header={<Header title={t('sync.log.title')} />}
      footer={<SyncNowButton />}
    >
      <View className="px-5 pb-2">
        <SyncBanner opensLog={false} />
      </View>
      {rows.length === 0 ? (
        <EmptyState
          drawing="clipboard"
          title={t('sync.log.empty')}
          message={t('sync.log.emptyHint')}
        />
      ) : (
        <List
          data={rows}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={({ item }) => <Row row={item} />}
        />
      )}
    </Screen>
  );
}
