import { setImmediate as nextTurn } from 'node:timers/promises';
import pg, { type ClientBase, type Pool, type QueryConfig, type QueryResultRow } from 'pg';
import { sha256 } from '../hashing';

export type Db = Pool | ClientBase;

/** A connection whose other end has vanished is closed, where the system would wait 15 minutes. */
const ANSWER_IN_TIME = { query_timeout: 30_000 };

const PACKET_BYTES = 16 * 1024;

/**
 * Statements that are started together share a packet, since one each costs more than most of them
 * do. A full packet leaves at once, so that PostgreSQL works while the next is made ready.
 */
export function send<Row extends QueryResultRow>(db: Db, { name, text, values }: QueryConfig) {
  const socket = db instanceof pg.Client ? db.connection.stream : undefined;
  if (socket?.writableCorked === 0) {
    socket.cork();
    process.nextTick(() => socket.uncork());
  }
  const result = db.query<Row>({ name, text, values, ...ANSWER_IN_TIME });
  if (socket && socket.writableLength > PACKET_BYTES) socket.uncork();
  return result;
}

const ALREADY_FAILED = '25P02';

/** Of the queries that failed together, the one at fault must be the first to say so. */
async function failInOrder(error: NodeJS.ErrnoException): Promise<never> {
  if (error.code === ALREADY_FAILED) await nextTurn();
  throw error;
}

/** Connections whose commit has gone ahead. A statement now would run alone, and hold no lock. */
export const committing = new WeakSet<Db>();

/** A query that each connection prepares once. It must take less than 30 seconds. */
export function statement<Row extends QueryResultRow = never>(text: string) {
  const name = sha256(text).slice(0, 16);
  return async (db: Db, ...values: unknown[]): Promise<Row[]> => {
    if (committing.has(db)) throw new Error('A statement was started after its commit');
    return (await send<Row>(db, { name, text, values }).catch(failInOrder)).rows;
  };
}

/**
 * Runs `select` once for each of many keys, as one statement. It sees its key as `wanted`, whose
 * columns are declared by `keyColumns`. `offset 0` keeps each to an index look-up, whatever size
 * the table had when the statement was planned.
 */
export function lookup<Key extends object, Row extends QueryResultRow>(
  keyColumns: string,
  select: string,
) {
  const run = statement<Row>(`
    select found.* from json_to_recordset($1) as wanted (${keyColumns})
    cross join lateral (${select} offset 0) found`);
  return async (db: Db, keys: readonly Key[]): Promise<Row[]> => {
    const distinct = new Set(keys.map((key) => JSON.stringify(key)));
    return distinct.size > 0 ? run(db, `[${[...distinct].join()}]`) : [];
  };
}

export type MaybeIds = readonly (string | null | undefined)[];

/** A `lookup` by `wanted.id` that finds at most one row for each. Absent ids are passed over. */
export function lookupById<Row extends QueryResultRow>(select: string) {
  const run = lookup<{ id: string }, Row & { wanted_id: string }>(
    'id uuid',
    `select wanted.id as wanted_id, one.* from (${select}) one`,
  );
  return async (db: Db, ids: MaybeIds): Promise<Map<string, Row>> => {
    const keys = ids.flatMap((id) => (id ? { id } : []));
    return new Map((await run(db, keys)).map((row) => [row.wanted_id, row]));
  };
}

/** One statement for many rows shaped like `table`, which `sql` reads from `given`. */
export function bulk<Row extends object>(table: string, sql: string) {
  const run = statement(`
    with given as (select * from json_populate_recordset(null::${table}, $1)) ${sql}`);
  return async (db: Db, rows: readonly Row[]) => {
    if (rows.length > 0) await run(db, JSON.stringify(rows));
  };
}

/** Rows must hold every column that cannot be null, since defaults do not apply. */
export const bulkInsert = <Row extends object>(table: string) =>
  bulk<Row>(table, `insert into ${table} select * from given`);

/** The same, passing over rows that are there already. */
export const bulkInsertNew = <Row extends object>(table: string) =>
  bulk<Row>(table, `insert into ${table} select * from given on conflict do nothing`);

function lineOf(value: unknown) {
  if (value instanceof Date) return value.toISOString();
  return Array.isArray(value) ? `{${value.join()}}` : value;
}

/**
 * For the tables that every write fills, where reading JSON would cost as much as storing it. Each
 * column goes as lines of text, with an empty one for null, so none can hold free text but as JSON.
 * A stray line break would make a row without a key, which the table refuses.
 */
export function insertByColumn<Row extends object>(
  table: string,
  types: Partial<Record<keyof Row & string, string>>,
) {
  const names = Object.keys(types) as (keyof Row & string)[];
  const lines = names.map((_, index) => `string_to_table($${index + 1}, E'\\n', '')`);
  const run = statement(`
    insert into ${table} (${names.join()})
    select ${names.map((name) => `given.${name}::${types[name]}`).join()}
    from rows from (${lines.join()}) given (${names.join()})`);
  return async (db: Db, rows: readonly Row[]) => {
    if (rows.length === 0) return;
    await run(db, ...names.map((name) => rows.map((row) => lineOf(row[name])).join('\n')));
  };
}

export function bulkUpdate<Row extends { id: string }>(
  table: string,
  columns: readonly (keyof Row & string)[],
) {
  return bulk<Row>(
    table,
    `update ${table} stored set ${columns.map((name) => `${name} = given.${name}`).join()}
     from given where stored.id = given.id and stored.id = any (array (select id from given))`,
  );
}
