import { statement, type Db } from '../database/statements';
import { hours, minutes } from '../durations';
import { sha256 } from '../hashing';
import type { Backend } from '../services';

const countAttempt = statement<{ attempts: number }>(`
  insert into throttles as t (key, attempts, expires_at) values ($1, 1, $3)
  on conflict (key) do update set
    attempts = case when t.expires_at <= $2 then 1 else t.attempts + 1 end,
    expires_at = case when t.expires_at <= $2 then $3 else t.expires_at end
  returning attempts`);

const deleteAttempts = statement('delete from throttles where key = $1');

/** Counts by email, known or not, and never by network address: a whole crew can share one. */
function throttle(name: string, limit: number, windowMs: number) {
  const keyOf = (email: string) => sha256(`${name} ${email}`);
  return {
    /** Counts the attempt before it is made, so that concurrent ones cannot slip past together. */
    async allows({ pool, time }: Backend, email: string) {
      const now = time.now();
      const [row] = await countAttempt(pool, keyOf(email), new Date(now), new Date(now + windowMs));
      return row !== undefined && row.attempts <= limit;
    },
    clear: (db: Db, email: string) => deleteAttempts(db, keyOf(email)),
  };
}

export const loginThrottle = throttle('login', 10, minutes(10));
export const resetMailThrottle = throttle('reset mail', 5, hours(1));
