import type { ImportReport } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { cn } from '../lib/cn';
import { Card } from '../ui/card';
import { Select } from '../ui/inputs';
import { Scroller } from '../ui/scroller';

interface ColumnMatcherProps<Use> {
  columns: (Omit<ImportReport['columns'][number], 'use'> & { use: Use })[];
  offered: readonly Use[];
  nameOf: (use: Use) => string;
  /** What the person has chosen, once they have changed what was suggested. */
  uses: Use[] | undefined;
  onChange: (uses: Use[]) => void;
}

export function ColumnMatcher<Use extends string>({
  columns,
  offered,
  nameOf,
  uses = columns.map(({ use }) => use),
  onChange,
}: ColumnMatcherProps<Use | 'skip'>) {
  const { t } = useTranslation();
  const options = offered.map((value) => ({ value, label: nameOf(value) }));
  // A field comes from one column, so giving it to this one takes it from any other.
  const assign = (index: number, use: Use | 'skip') =>
    onChange(uses.map((other) => (other === use ? 'skip' : other)).with(index, use));
  return (
    <Card
      flush
      title={t('imports.columns.title')}
      description={t('imports.columns.lead', { count: uses.length })}
    >
      <Scroller label={t('imports.columns.title')}>
        <ul className="flex w-max min-w-full divide-x">
          {columns.map(({ header, samples }, index) => {
            const name = header || t('imports.columns.unnamed', { number: index + 1 });
            return (
              <li
                key={index}
                className={cn(
                  'w-[12em] grow p-4 sm:w-[13em] sm:px-5',
                  uses[index] === 'skip' && 'bg-muted/50 text-muted-foreground',
                )}
              >
                <Select
                  aria-label={t('imports.columns.use', { name })}
                  className="mb-3"
                  value={uses[index]}
                  options={options}
                  onChange={({ target }) => assign(index, offered[target.selectedIndex] ?? 'skip')}
                />
                <p title={name} className="line-clamp-1 break-all font-semibold">
                  {name}
                </p>
                {samples.map((sample, row) => (
                  <p key={row} className="line-clamp-1 break-all text-detail text-muted-foreground">
                    {sample}
                  </p>
                ))}
              </li>
            );
          })}
        </ul>
      </Scroller>
    </Card>
  );
}
