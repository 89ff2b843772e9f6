import { daySchema, idSchema } from '@toeboard/domain';
import type { PageQuery } from '@toeboard/domain/admin';
import type { Pool } from 'pg';
import sql, { join, type Sql } from 'sql-template-tag';
import { allOf, instantKey, orderOf, pastCursor, readPage, rowsToRead } from '../database/lists';
import { is, LISTING_JSON } from './sql';
import { toQuery } from './words';

const REFERENCE = /#(\d{1,9})\b/;

const RECENT_ROWS = 5_000;
// With fewer among the recent rows, a few months are unlikely to fill a page.
const PROMISING_MATCHES = 3;
const MOST_PROJECTS_MERGED = 20;

const newestFirst = {
  item: LISTING_JSON,
  alias: 'l',
  order: { 'l.date': daySchema, 'l.at': instantKey, 'l.id': idSchema },
  descending: true,
};

export interface Filters {
  orgId: string;
  /** They must be the organisation's. Without them, it is all of its projects. */
  projectIds: string[] | undefined;
  /** On `listings l`. */
  where: Sql;
  search: string | undefined;
}

function partsOf({ orgId, projectIds, where, search = '' }: Filters) {
  const words = toQuery(search.replace(REFERENCE, ''));
  return {
    // Given both, the planner may look for a finished project among everyone's newer work.
    scope: is('project_id', projectIds) ?? is('org_id', orgId),
    where: allOf(where, is('reference', REFERENCE.exec(search)?.[1])),
    matches: words && sql`l.words @@ ${words}::tsquery`,
  };
}

/** Holds for all that the filters find. The word index needs the projects in its own form. */
export function foundBy(filters: Filters) {
  const { scope, where, matches } = partsOf(filters);
  const inProjects = filters.projectIds && sql`array[l.project_id] && ${filters.projectIds}`;
  return allOf(scope, where, matches, matches && inProjects);
}

/**
 * The planner cannot tell how common the start of a word is, and either wrong guess reads the whole
 * table. So a search widens until its page is full: the newest rows, then the word index over the
 * newest months, and only for a rare word all of history.
 */
export async function searchListings<Row>(db: Pool, filters: Filters, query: PageQuery) {
  const { scope, where, matches } = partsOf(filters);
  const read = (from: Sql, where = allOf()) =>
    readPage<Row>(db, { ...newestFirst, from, where }, query);
  const past = pastCursor(newestFirst, query);

  // No index gives several projects in order, but merging their own reads no more than it needs.
  const own = (filters.projectIds ?? []).map((id) => is('project_id', id));
  const scopes = own.length > 1 && own.length <= MOST_PROJECTS_MERGED ? own : [scope];
  function newest(rows: number) {
    const first = sql`order by ${orderOf(newestFirst)} limit ${rows}`;
    const each = scopes.map(
      (one) => sql`(select * from listings l where ${allOf(one, where, past)} ${first})`,
    );
    return sql`(select * from (${join(each, ' union all ')}) l ${first})`;
  }
  if (!matches) return read(newest(rowsToRead(query)));

  const indexed = (period?: Sql) =>
    read(sql`(select * from listings l where ${allOf(foundBy(filters), past, period)} offset 0)`);
  const lately = sql`array[month_number(l.date)] && (
    select array[latest, latest - 1, latest - 2, latest - 3]
    from ${newest(1)} l, month_number(l.date) latest)`;

  let page = await read(newest(RECENT_ROWS), matches);
  if (!page.next && page.items.length >= PROMISING_MATCHES) page = await indexed(lately);
  return page.next ? page : indexed();
}
