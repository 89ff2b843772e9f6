import type { Backend } from '../services';

const EXPIRING_TABLES = [
  'bearer_tokens',
  'sessions',
  'console_sessions',
  'password_links',
  'mail_links',
  'throttles',
  'pack_progress',
];

export async function deleteExpired({ pool, time }: Backend) {
  for (const table of EXPIRING_TABLES) {
    await pool.query(`delete from ${table} where expires_at <= $1`, [new Date(time.now())]);
  }
}
