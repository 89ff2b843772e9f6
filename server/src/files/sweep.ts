import { statement, type Db } from '../database/statements';
import { days } from '../durations';
import type { FileBackend } from '../services';

// Far longer than a request may take.
const ABANDONED_AFTER_MS = days(1);

/** Takes the keys that are pending now, and gives those that an earlier sweep saw too. */
const notePending = statement<{ name: string; first_seen_at: Date }>(`
  with settled as (delete from pending_files where name <> all ($1)),
    fresh as (insert into pending_files select unnest($1::text[]), $2 on conflict do nothing)
  select name, first_seen_at from pending_files where name = any ($1)`);

// Read from the catalogue, so that a new table that names files is safe without being listed here.
const selectSearches = statement<{ search: string }>(`
  select format('select %1$s as key from %2$I where %1$s = any ($1)', key, table_name) as search
  from information_schema.columns, format(
    case data_type when 'jsonb' then '%I ->> ''remote_key''' else '%I' end, column_name) key
  where table_schema = current_schema and (column_name like '%remote_key' or data_type = 'jsonb')`);

async function namedAmong(db: Db, keys: string[]) {
  const searches = (await selectSearches(db)).map(({ search }) => search);
  const { rows } = await db.query<{ key: string }>(searches.join(' union '), [keys]);
  return new Set(rows.map(({ key }) => key));
}

/**
 * Settles the files that a crash left pending. A file is never removed just because the database
 * does not name it: a restored database lacks many that people were told were safe.
 */
export async function sweepFiles({ pool, files, time }: FileBackend) {
  const lingering = await notePending(pool, await files.pendingKeys(), new Date(time.now()));
  const keys = lingering.map(({ name }) => name);
  if (keys.length === 0) return;
  const named = await namedAmong(pool, keys);
  for (const { name, first_seen_at } of lingering) {
    if (named.has(name)) await files.keep(name);
    else if (time.now() - first_seen_at.getTime() >= ABANDONED_AFTER_MS) await files.remove(name);
  }
}

/** After a restore, a pending file may be one whose commit was lost, and a later backup may name it. */
export async function keepPendingFiles({ files }: Pick<FileBackend, 'files'>) {
  for (const key of await files.pendingKeys()) await files.keep(key);
}
