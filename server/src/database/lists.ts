import { instantSchema } from '@toeboard/domain';
import { DEFAULT_PAGE_ITEMS, type Page, type PageQuery } from '@toeboard/domain/admin';
import type { Pool } from 'pg';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { Refusal } from '../refusal';
import type { Db } from './statements';
import { uncompiled } from './transactions';

// A list's best plan depends on its filters, so these queries are planned at each call.

/** The `item` column of each row. */
export const selectItems = async <Item>(db: Db, query: Sql) =>
  (await db.query<{ item: Item }>(query)).rows.map(({ item }) => item);

export type Condition = Sql | false | '' | null | undefined;

export const allOf = (...conditions: Condition[]) =>
  join([sql`true`, ...conditions.filter(Boolean)], ') and (', '(', ')');

/** Holds where the SQL `text` has every word of the search, in any order. */
export const holdsWords = (text: string, search = '') =>
  allOf(
    ...search
      .split(/\s+/)
      .map((word) => word && sql`strpos(searchable(${raw(text)}), searchable(${word})) > 0`),
  );

export interface List {
  /** SQL for the JSON of one item. It is built only for the rows of the page. */
  item: string;
  /** What `item`, `where` and `order` call a row of `from`. */
  alias: string;
  from: Sql;
  where: Sql;
  /** The SQL of each sort key, with the schema of its JSON. Together they must be unique. */
  order: Record<string, z.ZodType>;
  descending?: boolean;
}

/** For `order`. PostgreSQL reads fewer offsets than a cursor could hold. */
export const instantKey = instantSchema.transform((text) => new Date(text));

type Ordering = Pick<List, 'order' | 'descending'>;

const keysOf = ({ order }: Ordering) => raw(Object.keys(order).join());

export const orderOf = ({ order, descending }: Ordering) =>
  join(Object.keys(order).map((key) => raw(descending ? `${key} desc` : key)));

/** Holds for the rows that come after a cursor. */
export function pastCursor(list: Ordering, { after }: PageQuery): Condition {
  if (!after) return null;
  try {
    const given = z
      .array(z.unknown())
      .parse(JSON.parse(Buffer.from(after, 'base64url').toString()));
    const place = Object.values(list.order).map((schema, index) => schema.parse(given[index]));
    return sql`(${keysOf(list)}) ${raw(list.descending ? '<' : '>')} (${join(place)})`;
  } catch {
    throw new Refusal('invalid', 'after: not a cursor of this list');
  }
}

/** One more than a page, which shows whether another follows. */
export const rowsToRead = ({ limit = DEFAULT_PAGE_ITEMS }: PageQuery) => limit + 1;

export async function readPage<Item>(db: Pool, list: List, query: PageQuery): Promise<Page<Item>> {
  const alias = raw(list.alias);
  const select = sql`
    select ${raw(list.item)} as item, json_build_array(${keysOf(list)})::text as place
    from (
      select * from ${list.from} ${alias} where ${allOf(list.where, pastCursor(list, query))}
      order by ${orderOf(list)} limit ${rowsToRead(query)}) ${alias}
    order by ${orderOf(list)}`;
  const { rows } = await uncompiled(db, (one) => one.query<{ item: Item; place: string }>(select));
  const page = rows.slice(0, rowsToRead(query) - 1);
  const last = page.length < rows.length && page.at(-1);
  return {
    items: page.map(({ item }) => item),
    next: last ? Buffer.from(last.place).toString('base64url') : null,
  };
}

export async function readCountedPage<Item>(db: Pool, list: List, query: PageQuery) {
  const count = sql`
    select count(*)::integer as item from ${list.from} ${raw(list.alias)} where ${list.where}`;
  const [page, [total = 0]] = await Promise.all([
    readPage<Item>(db, list, query),
    selectItems<number>(db, count),
  ]);
  return { ...page, total };
}
