import {
  columnUseSchema,
  importFields,
  type ColumnUse,
  type ImportReport,
  type ImportSubject,
} from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { cn } from '../lib/cn';
import { Card } from '../ui/card';
import { Select } from '../ui/inputs';

interface ColumnMatcherProps {
  subject: ImportSubject;
  report: ImportReport;
  /** What the person has chosen, once they have changed what was suggested. */
  uses: ColumnUse[] | undefined;
  onChange: (uses: ColumnUse[]) => void;
}

export function ColumnMatcher({
  subject,
  report,
  uses = report.columns.map(({ use }) => use),
  onChange,
}: ColumnMatcherProps) {
  const { t } = useTranslation();
  const options = (['skip', ...importFields[subject]] as const).map((value) => ({
    value,
    label: t(`imports.field.${value}`),
  }));
  // A field comes from one column, so giving it to this one takes it from any other.
  const assign = (index: number, use: ColumnUse) =>
    onChange(uses.map((other) => (other === use ? 'skip' : other)).with(index, use));
  return (
    <Card
      flush
      title={t('imports.columns.title')}
      description={t('imports.columns.lead', { count: uses.length })}
    >
      <ul className="flex divide-x overflow-x-auto">
        {report.columns.map(({ header, samples }, index) => {
          const name = header || t('imports.columns.unnamed', { number: index + 1 });
          return (
            <li
              key={index}
              className={cn(
                'w-44 shrink-0 grow px-5 py-4',
                uses[index] === 'skip' && 'bg-muted/50 text-muted-foreground',
              )}
            >
              <Select
                aria-label={t('imports.columns.use', { name })}
                className="mb-3"
                value={uses[index]}
                options={options}
                onChange={({ target }) => assign(index, columnUseSchema.parse(target.value))}
              />
              <p title={name} className="truncate font-semibold">
                {name}
              </p>
              {samples.map((sample, row) => (
                <p key={row} className="truncate text-[13px] text-muted-foreground">
                  {sample}
                </p>
              ))}
            </li>
          );
        })}
      </ul>
    </Card>
  );
}
