import { mdiMagnify } from '@mdi/js';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pages } from '../api/queries';
import type { Filtering } from '../lib/use-filters';
import { sectionIcons } from '../shell/sections';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Loaded, Skeleton } from './loaded';

export function NoMatch({ filters }: { filters: Filtering }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={mdiMagnify}
      title={t('common.noMatch.title')}
      message={t('common.noMatch.message')}
    >
      <Button onClick={filters.clear}>{t('common.noMatch.clear')}</Button>
    </EmptyState>
  );
}

interface ListingProps<Item> {
  query: UseInfiniteQueryResult<Pages<Item>>;
  filters?: Filtering;
  empty: ReactNode;
  children: (items: Item[]) => ReactNode;
}

/** A list that the server gives in pages. */
export function Listing<Item>({ query, filters, empty, children }: ListingProps<Item>) {
  const { t } = useTranslation();
  return (
    <Loaded query={query}>
      {({ items, total }) => {
        if (items.length === 0 && query.isPlaceholderData) return <Skeleton />;
        if (items.length === 0) return filters?.active ? <NoMatch filters={filters} /> : empty;
        return (
          <div
            aria-busy={query.isPlaceholderData}
            className="transition-opacity aria-busy:opacity-60 aria-busy:delay-300"
          >
            {children(items)}
            {query.hasNextPage && (
              <div className="flex items-center justify-center gap-4 p-4 text-muted-foreground">
                {total !== undefined && t('common.shownOf', { shown: items.length, total })}
                <Button busy={query.isFetchingNextPage} onClick={() => void query.fetchNextPage()}>
                  {t('common.showMore')}
                </Button>
              </div>
            )}
          </div>
        );
      }}
    </Loaded>
  );
}

/** What an empty list says inside a card. */
export const NothingHere = ({ children }: { children: ReactNode }) => (
  <p className="px-5 py-8 text-center text-muted-foreground">{children}</p>
);

type WithEmptyWords<Key> = Key extends `${infer Section}.empty.title` ? Section : never;

export function EmptySection({
  section,
  children,
}: {
  section: WithEmptyWords<ParseKeys> & keyof typeof sectionIcons;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={sectionIcons[section]}
      title={t(`${section}.empty.title`)}
      message={t(`${section}.empty.message`)}
    >
      {children}
    </EmptyState>
  );
}
