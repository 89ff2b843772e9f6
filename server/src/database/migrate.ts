import { Logger, runMigrations } from 'graphile-worker';
import { PG_MIGRATE_LOCK_ID, runner } from 'node-pg-migrate';
import type { Pool } from 'pg';
import { MIGRATIONS_DIR } from '../folders';

// A failure is thrown, so their commentary adds nothing.
const quiet = () => undefined;

/** Brings our tables and the job queue's up to date. Other processes wait their turn. */
export async function migrate(pool: Pool) {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID]);
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIR,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: quiet,
    });
    await runMigrations({ pgPool: pool, logger: new Logger(() => quiet) });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
