import type { PackProgress } from '@toeboard/domain/admin';
import { statement } from '../database/statements';
import { days, minutes } from '../durations';
import type { Backend } from '../services';

const REPORT_EVERY_MS = 500;

// The server drops a silent connection sooner than this, so the process itself has gone.
const SILENCE_MS = minutes(3);

const upsertProgress = statement(`
  insert into pack_progress (user_id, id, progress, updated_at, expires_at) values ($1, $2, $3, $4, $5)
  on conflict (user_id, id) do update set progress = $3, updated_at = $4, expires_at = $5`);

const selectProgress = statement<{ progress: PackProgress; updated_at: Date }>(
  'select progress, updated_at from pack_progress where user_id = $1 and id = $2',
);

/** Without an id, nobody is watching. */
export function progressReporter({ pool, time }: Backend, userId: string, id: string | undefined) {
  let reportedAt = -Infinity;
  return async (progress: PackProgress) => {
    const now = time.now();
    if (!id || (progress.stage === 'packing' && now - reportedAt < REPORT_EVERY_MS)) return;
    reportedAt = now;
    await upsertProgress(pool, userId, id, progress, new Date(now), new Date(now + days(1)));
  };
}

export async function readProgress(
  { pool, time }: Backend,
  userId: string,
  id: string,
): Promise<PackProgress> {
  const [row] = await selectProgress(pool, userId, id);
  if (!row) return { stage: 'unstarted' };
  const silent = time.now() - row.updated_at.getTime() > SILENCE_MS;
  return row.progress.stage === 'packing' && silent ? { stage: 'stopped' } : row.progress;
}
