import { roleSchema } from '@toeboard/domain';
import {
  importFields,
  type ImportOutcome,
  type ImportReport,
  type ImportSubject,
} from '@toeboard/domain/admin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cn } from '../lib/cn';
import { i18n } from '../lib/i18n';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { chipStyle } from '../ui/filters';
import { NothingHere } from '../ui/listing';
import { Cell, Row, Table } from '../ui/table';

/** First and last names are stored as one. */
export const storedFieldsOf = (subject: ImportSubject) =>
  importFields[subject].filter(
    (field) => field !== 'firstName' && field !== 'lastName' && field !== 'secondLastName',
  );

/** One that is not a role stays as it was typed. */
function roleName(typed?: string) {
  const role = roleSchema.safeParse(typed).data;
  return role ? i18n.t(`terms.role.${role}`) : typed;
}

interface RowsCardProps {
  subject: ImportSubject;
  report: ImportReport;
  /** It opens on the first of these that has any rows. */
  outcomes: ImportOutcome[];
}

export function RowsCard({ subject, report: { counts, rows }, outcomes }: RowsCardProps) {
  const { t } = useTranslation();
  const [picked, setPicked] = useState<ImportOutcome>();
  const offered = outcomes.filter((each) => counts[each] > 0);
  const outcome = offered.find((each) => each === picked) ?? offered[0];
  if (!outcome) return <NothingHere>{t('errors.import_empty')}</NothingHere>;

  const shown = rows.filter((row) => row.outcome === outcome);
  const fields = storedFieldsOf(subject);
  return (
    <Card
      flush
      title={t('imports.rows.title')}
      description={t(`imports.rows.${outcome}`)}
      action={
        <div className="flex flex-wrap gap-2">
          {offered.map((each) => (
            <Button
              key={each}
              aria-pressed={each === outcome}
              className={chipStyle(each === outcome)}
              onClick={() => setPicked(each)}
            >
              {t(`imports.outcome.${each}`, { count: counts[each] })}
            </Button>
          ))}
        </div>
      }
    >
      <Table
        flush
        label={t('imports.rows.title')}
        columns={[
          t('imports.rows.row'),
          ...fields.map((field) => t(`imports.field.${field}`)),
          ...(outcome === 'wrong' ? [t('imports.rows.problem')] : []),
        ]}
      >
        {shown.map(({ row, values, problems }) => (
          <Row key={row}>
            <Cell className="w-16 tabular-nums text-muted-foreground">{row}</Cell>
            {fields.map((field) => (
              <Cell
                key={field}
                className={cn(
                  problems.some((problem) => problem.field === field) && 'bg-destructive-tint',
                )}
              >
                {field === 'role' ? roleName(values.role) : values[field]}
              </Cell>
            ))}
            {outcome === 'wrong' && (
              <Cell className="min-w-48 font-medium text-destructive">
                {problems.map(({ code, field, otherRow }, index) => (
                  <p key={index}>
                    {t(`imports.problem.${code}`, {
                      field: field && t(`imports.field.${field}`),
                      otherRow,
                    })}
                  </p>
                ))}
              </Cell>
            )}
          </Row>
        ))}
      </Table>
      {shown.length < counts[outcome] && (
        <p className="border-t p-3 text-center text-muted-foreground">
          {t('common.shownOf', { shown: shown.length, total: counts[outcome] })}
        </p>
      )}
    </Card>
  );
}
