import { daySchema, idSchema } from '@toeboard/domain';
import type { PageQuery } from '@toeboard/domain/admin';
import type { Pool } from 'pg';
import sql, { type Sql } from 'sql-template-tag';
import { allOf, instantKey, orderOf, pastCursor, readPage } from '../database/lists';
import { LISTING_JSON } from './sql';
import { toQuery } from './words';

const REFERENCE = /#(\d{1,9})\b/;

const RECENT_ROWS = 5_000;

const newestFirst = {
  item: LISTING_JSON,
  alias: 'l',
  order: { 'l.date': daySchema, 'l.at': instantKey, 'l.id': idSchema },
  descending: true,
};

export function searchFilters(search = '') {
  const reference = REFERENCE.exec(search)?.[1];
  const words = toQuery(search.replace(REFERENCE, ''));
  return {
    byReference: reference ? sql`l.reference = ${reference}` : null,
    byWords: words ? sql`l.words @@ ${words}::tsquery` : null,
  };
}

/**
 * The planner cannot tell how common the start of a word is, and either wrong guess reads the whole
 * table. A common word fills its page from the newest rows; only a rare one needs the word index.
 */
export async function searchListings<Row>(
  db: Pool,
  filters: Sql,
  query: PageQuery & { search?: string },
) {
  const { byReference, byWords: matches } = searchFilters(query.search);
  const where = allOf(filters, byReference);
  const read = (from: Sql, where: Sql) => readPage<Row>(db, { ...newestFirst, from, where }, query);

  if (!matches) return read(sql`listings`, where);

  const remaining = sql`select * from listings l where ${allOf(where, pastCursor(newestFirst, query))}`;
  const recent = sql`(${remaining} order by ${orderOf(newestFirst)} limit ${RECENT_ROWS})`;
  const page = await read(recent, matches);
  return page.next ? page : read(sql`(${remaining} and ${matches} offset 0)`, allOf());
}
