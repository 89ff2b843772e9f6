import type { RecordKind, Severity } from '@toeboard/domain';
import { MOST_COUNTED } from '@toeboard/domain/admin';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { allOf, selectItems } from '../database/lists';
import type { Db } from '../database/statements';
import { NEEDS_FIXING } from '../listings/sql';
import type { Site } from './site';

/** Work that waits on someone. Each has an index that holds nothing else. */
export const backlogs = {
  awaitingReview: (kind: RecordKind) => sql`status = 'submitted' and kind = ${kind}`,
  open: (severity: Severity, { from, to }: { from?: string; to?: string } = {}) =>
    allOf(
      sql`${raw(NEEDS_FIXING)} and severity = ${severity}`,
      from && sql`date >= ${from}`,
      to && sql`date <= ${to}`,
    ),
  overdue: (today: string) => sql`${raw(NEEDS_FIXING)} and due_date < ${today}`,
  resolved: () => sql`status = 'resolved'`,
};

/** How many of a project's listings meet each condition, up to `MOST_COUNTED`. */
export async function countListings(db: Db, { id }: Site, conditions: Sql[]): Promise<number[]> {
  if (conditions.length === 0) return [];
  const counts = conditions.map(
    (condition) => sql`(select count(*)::integer from (
      select from listings where project_id = ${id} and ${condition} limit ${MOST_COUNTED}) few)`,
  );
  return (await selectItems<number[]>(db, sql`select array[${join(counts)}] as item`)).flat();
}
