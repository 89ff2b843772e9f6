import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { wordsForCode } from '~/lib/failure-words';
import { EmptyState, ErrorState } from '../ui/empty-state';
import { Header } from '../ui/header';
import { Screen } from '../ui/screen';
import { ListSkeleton } from '../ui/skeleton';
import { useLive, type Getter } from './use-live';

interface LiveItemProps<Item> {
  get: Getter<Item>;
  children: (item: Item) => ReactNode;
}

function Loader<Item>({ id, get, children }: LiveItemProps<Item> & { id: string }) {
  const { t } = useTranslation();
  const { value, failure, retry } = useLive(get, id);
  if (value) return children(value);
  return (
    <Screen header={<Header title={t('common.tab.records')} />}>
      {failure ? (
        <ErrorState
          title={t('records.detail.failedTitle')}
          message={wordsForCode(failure)}
          onRetry={retry}
        />
      ) : value === undefined ? (
        <ListSkeleton />
      ) : (
        <EmptyState
          drawing="search"
          title={t('records.detail.missingTitle')}
          message={t('records.detail.missingMessage')}
        />
      )}
    </Screen>
  );
}

/** The record or defect that the route names or, in its place, why it is not here. */
export function LiveItem<Item>(props: LiveItemProps<Item>) {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Loader key={id} id={id} {...props} />;
}
