import { moduleOfKind, type TemplateKind } from '@toeboard/domain';
import { searchSchema, type Starter } from '@toeboard/domain/admin';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRead } from '../api/queries';
import { matches } from '../lib/lists';
import { useFilters } from '../lib/use-filters';
import { ModuleNotice } from '../organisation/module-notice';
import { Button } from '../ui/button';
import { openDialog } from '../ui/dialog-host';
import { FilterBar, SearchFilter } from '../ui/filters';
import { NoMatch } from '../ui/listing';
import { Loaded } from '../ui/loaded';
import { Page, PageFoot } from '../ui/page';
import { AddDialog } from './add-dialog';
import { setPicked, usePicks } from './picks';
import { ReviewNotice } from './review-notice';
import { StarterCard } from './starter-card';

const filterSchema = z.object({ search: searchSchema });

function Shelf({ kind, starters }: { kind: TemplateKind; starters: Starter[] }) {
  const { t } = useTranslation();
  const id = useId();
  const picks = usePicks();
  const fresh = starters.filter(({ copies }) => copies.length === 0).map(({ key }) => key);
  const allPicked = fresh.every((key) => picks.includes(key));
  return (
    <section aria-labelledby={id} className="space-y-2">
      <div className="flex min-h-control flex-wrap items-center justify-between">
        <h2 id={id} className="text-base font-semibold text-primary">
          {t(`library.shelf.${kind}`)}
        </h2>
        {fresh.length > 1 && (
          <Button variant="ghost" className="px-3" onClick={() => setPicked(fresh, !allPicked)}>
            {t(allPicked ? 'library.pickNone' : 'library.pickAll')}
          </Button>
        )}
      </div>
      <ModuleNotice module={moduleOfKind[kind]} />
      <ul className="grid grid-cols-1 gap-3 md:grid-cols-2 xl:grid-cols-3">
        {starters.map((starter) => (
          <StarterCard key={starter.key} starter={starter} />
        ))}
      </ul>
    </section>
  );
}

export default function LibraryPage() {
  const { t } = useTranslation();
  const filters = useFilters(filterSchema);
  const { search } = filters.values;
  const query = useRead('listStarters', {});
  const picks = usePicks();
  return (
    <Page
      parent={{ to: '/templates', label: t('templates.title') }}
      title={t('library.title')}
      description={t('library.lead')}
    >
      <ReviewNotice />
      <FilterBar filters={filters}>
        <SearchFilter
          label={t('library.search')}
          value={search}
          onChange={(typed) => filters.set({ search: typed })}
        />
      </FilterBar>
      <Loaded query={query}>
        {(starters) => {
          const shown = starters.filter(({ draft, summary }) =>
            matches(search, draft.title, summary),
          );
          return (
            <>
              {shown.length === 0 && <NoMatch filters={filters} />}
              {[...new Set(shown.map(({ kind }) => kind))].map((kind) => (
                <Shelf
                  key={kind}
                  kind={kind}
                  starters={shown.filter((each) => each.kind === kind)}
                />
              ))}
              <PageFoot summary={t('library.picked', { count: picks.length })}>
                {picks.length > 0 && (
                  <Button variant="ghost" onClick={() => setPicked(picks, false)}>
                    {t('library.clearPicks')}
                  </Button>
                )}
                <Button
                  variant="primary"
                  disabled={picks.length === 0}
                  onClick={() =>
                    openDialog(
                      <AddDialog starters={starters.filter(({ key }) => picks.includes(key))} />,
                    )
                  }
                >
                  {t('library.add', { count: picks.length })}
                </Button>
              </PageFoot>
            </>
          );
        }}
      </Loaded>
    </Page>
  );
}
