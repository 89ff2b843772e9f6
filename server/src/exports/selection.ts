import type { DefectsQuery, RecordsQuery } from '@toeboard/domain/admin';
import type { QueryResultRow } from 'pg';
import sql, { empty } from 'sql-template-tag';
import type { Caller } from '../auth/callers';
import { statement, type Db } from '../database/statements';
import { uncompiled } from '../database/transactions';
import { defectFilters, recordFilters } from '../listings/lists';
import { foundBy, type Filters } from '../listings/search';
import type { Backend } from '../services';
import { readingAhead, type Column } from './table';
import { wallClock } from './wall-clock';

/** One project's share of a filtered list. */
export interface Share {
  id: string;
  code: string;
  name: string;
  timeZone: string;
  onSite: ReturnType<typeof wallClock>;
  references: number[];
  kinds: string[];
  templateIds: string[];
}

/**
 * Fixes what a list holds now, as references alone. Its rows can then be read at the pace of a slow
 * download with no connection held, and none is missed or repeated when it changes meanwhile.
 * A caller that would refuse `most` rows need not wait for more.
 */
async function select({ pool }: Backend, filters: Filters, most?: number): Promise<Share[]> {
  const cut = most ? sql`order by l.date limit ${most}` : empty;
  const query = sql`
    select p.id, p.code, p.name, p.time_zone as "timeZone", listed.*
    from projects p join (
      select l.project_id, json_agg(l.reference order by l.reference) as references,
        array_agg(distinct l.kind) as kinds,
        array_remove(array_agg(distinct l.template_id), null) as "templateIds"
      from (select * from listings l where ${foundBy(filters)} ${cut}) l group by l.project_id
    ) listed on listed.project_id = p.id order by p.code`;
  const { rows } = await uncompiled(pool, (db) => db.query<Omit<Share, 'onSite'>>(query));
  return rows.map((share) => ({ ...share, onSite: wallClock(share.timeZone) }));
}

export const selectRecords = async (
  backend: Backend,
  caller: Caller,
  query: RecordsQuery,
  most?: number,
) => select(backend, await recordFilters(backend, caller, query), most);

export const selectDefects = async (
  backend: Backend,
  caller: Caller,
  query: DefectsQuery,
  most?: number,
) => select(backend, await defectFilters(backend, caller, query), most);

export const countOf = (shares: Share[]) =>
  shares.reduce((count, { references }) => count + references.length, 0);

export interface Selected {
  project: Share;
  id: string;
  reference: number;
}

const PAGE_ROWS = 250;
const PAGE_BYTES = 1024 * 1024;

/** Reads selected records or defects, `e`, in pages that are bounded in rows and in bytes. */
export function pageReader<Row extends QueryResultRow>(
  table: 'records' | 'defects',
  columns: string,
) {
  const selectPage = statement<Row & Selected>(`
    select e.id, e.reference, ${columns} from (
      select one.*, sum(one.bytes) over (rows unbounded preceding) - one.bytes as bytes_before
      from unnest($2::integer[]) as wanted (reference) cross join lateral (
        select * from ${table} where project_id = $1 and reference = wanted.reference offset 0) one
    ) e where e.bytes_before < ${PAGE_BYTES}`);

  async function* pagesOf(db: Db, shares: Share[]) {
    for (const project of shares) {
      for (let start = 0; start < project.references.length;) {
        const wanted = project.references.slice(start, start + PAGE_ROWS);
        // pg's result lingers until a full garbage collection, and would keep its rows until then.
        const rows = (await selectPage(db, project.id, wanted)).splice(0);
        if (rows.length === 0 || rows.at(-1)?.reference !== wanted[rows.length - 1]) {
          throw new Error(`The listings name ${table} that are gone`);
        }
        for (const row of rows) row.project = project;
        start += rows.length;
        yield rows;
      }
    }
  }
  return (db: Db, shares: Share[]) => readingAhead(pagesOf(db, shares));
}

export const referenceColumns: Column<Selected>[] = [
  { title: 'projectCode', value: ({ project }) => project.code },
  { title: 'project', value: ({ project }) => project.name },
  { title: 'reference', value: ({ reference }) => reference },
];

/** SQL for an instant as milliseconds, which costs far less to read than a `Date`. */
export const msSql = (instant: string) => `date_part('epoch', ${instant}) * 1000`;
