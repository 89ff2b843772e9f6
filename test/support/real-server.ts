import { randomUUID } from 'node:crypto';
import { createHttpClient } from '~/api/http-client';
import { startServer } from '../../server/test/harness';
import { manualClock } from './manual-clock';
import type { TestServer } from './server';

/** Copies every table. A restore puts the rows back with triggers and foreign keys out of the way. */
async function backUp(pool) {
  const backup = `"${randomUUID()}"`;
  const { rows: tables } = await pool.query(
    `select quote_ident(tablename) as name from pg_tables where schemaname = 'public'`,
  );
  const { rows: foreignKeys } = await pool.query(`
    select conrelid::regclass as owner, quote_ident(conname) as name, pg_get_constraintdef(oid) as rule
    from pg_constraint where contype = 'f'`);
  const run = (statements: string[]) => pool.query(statements.join(';'));

  await run([
    `create schema ${backup}`,
    ...tables.map(({ name }) => `create table ${backup}.${name} as table ${name}`),
  ]);
  return () =>
    run([
      ...foreignKeys.map(({ owner, name }) => `alter table ${owner} drop constraint ${name}`),
      ...tables.flatMap(({ name }) => [
        `alter table ${name} disable trigger user`,
        `delete from ${name}`,
        `insert into ${name} overriding system value table ${backup}.${name}`,
        `alter table ${name} enable trigger user`,
      ]),
      ...foreignKeys.map(
        (key) => `alter table ${key.owner} add constraint ${key.name} ${key.rule}`,
      ),
    ]);
}

/** The real server on PostgreSQL, reached by the app's own HTTP client over loopback. */
export async function startRealServer() {
  const clock = manualClock();
  const { url, setUp, pool, close } = await startServer({ listen: true, time: clock });

  async function addOrganisation(): Promise<TestServer> {
    const by = { id: null, orgId: (await setUp.createOrganisation({ name: 'Harbourline' })).id };
    const operations = Object.entries(setUp).map(([name, run]) => [name, run.bind(null, by)]);
    return {
      url,
      clock,
      admin: Object.fromEntries(operations),
      connect: (device) => createHttpClient(url, device),
      backUp: () => backUp(pool),
    };
  }

  return { clock, addOrganisation, close };
}
