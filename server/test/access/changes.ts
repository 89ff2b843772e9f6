import { vi } from 'vitest';
import type { TestServer } from '../harness';

// A refusal may still renew a sign-in, count an attempt or bring the search index up to date.
const BOOKKEEPING = [
  'bearer_tokens',
  'console_sessions',
  'throttles',
  'listings',
  'listing_marks',
  'job_runners',
  'pending_files',
];

const JOBS = 'graphile_worker._private_jobs';

/** Notes every row that is committed to any table, every job that is queued and every file that is left. */
export async function watchChanges({ pool, services: { files } }: TestServer) {
  const { rows: tables } = await pool.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> all ($1)`,
    [BOOKKEEPING],
  );
  const watch = (events: string, table: string, when = 'true') =>
    `create trigger watched after ${events} on ${table} for each row when (${when}) execute function note();`;
  await pool.query(`
    create unlogged table noted (change text);
    create function note() returns trigger language plpgsql as $$ begin
      insert into public.noted values (concat_ws(' ', tg_op, tg_table_name, to_json(old), to_json(new)));
      return null;
    end $$;
    ${tables.map(({ tablename }) => watch('insert or update or delete', tablename)).join('')}
    ${watch('insert', JOBS, `new.payload ->> '_cron' is null`)}`);

  const touched = new Set<string>();
  const { put, remove } = files;
  files.put = async (...given) => {
    const key = await put(...given);
    touched.add(key);
    return key;
  };
  files.remove = (key) => remove(key).then(() => void (touched.delete(key) || touched.add(key)));

  /** What has changed since the last call. */
  async function take(): Promise<string[]> {
    const { rows } = await pool.query('delete from noted returning change');
    const keys = [...touched];
    touched.clear();
    return [...rows.map(({ change }) => change), ...keys.map((key) => `FILE ${key}`)];
  }

  const dueJobs = async () =>
    (await pool.query(`select from ${JOBS} where run_at <= now() and last_error is null`)).rowCount;

  return {
    take,
    /** Lets jobs finish, and then starts afresh. */
    forget: () =>
      vi
        .waitUntil(async () => (await dueJobs()) === 0, { timeout: 30_000, interval: 10 })
        .then(take),
  };
}
