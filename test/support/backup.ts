import type { Pool } from 'pg';

const DEADLOCK = '40P01';

/** Foreign keys are checked at a statement's end, so in one statement the tables need no order. */
const asOne = (statements: string[]) =>
  `with ${statements.map((sql, index) => `step${index} as (${sql})`).join()} select`;

/** Copies every table, and resolves with a function that puts the rows back. It needs no pg_dump. */
export async function backUp(pool: Pool) {
  const { rows: tables } = await pool.query(
    `select quote_ident(tablename) as name from pg_tables where schemaname = 'public'`,
  );
  const forEach = (sql: (table: string, index: number) => string) =>
    tables.map(({ name }, index) => sql(name, index));
  const { rows } = await pool.query({
    text: `select ${forEach((table) => `(select array_agg(t)::text from ${table} t)`).join()}`,
    rowMode: 'array',
  });
  const setTriggers = (to: string) => forEach((table) => `alter table ${table} ${to} trigger user`);
  const refill = forEach(
    (table, index) => `insert into ${table} select * from unnest($${index + 1}::${table}[])`,
  );

  return async function restore(): Promise<void> {
    const db = await pool.connect();
    try {
      const empty = asOne(forEach((table) => `delete from ${table}`));
      const begin = 'begin; set local jit = off; set constraints all immediate';
      await db.query([begin, ...setTriggers('disable'), empty].join(';'));
      await db.query(asOne(refill), rows[0]);
      await db.query([...setTriggers('enable'), 'commit'].join(';'));
      db.release();
    } catch (error) {
      db.release(true);
      // The server keeps running, and one of its jobs may hold a table.
      if (error.code !== DEADLOCK) throw error;
      await restore();
    }
  };
}
