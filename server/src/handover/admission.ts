import type { ErrorCode, WriteType } from '@toeboard/domain';
import type { Author } from '../auth/callers';
import type { Standing } from '../projects/sql';

/** Why this caller may send nothing except work that an admin has taken in. */
export function accountRefusal(author: Author, standing: Standing | undefined): ErrorCode | null {
  if (!(standing ?? author.user).active) return 'account_disabled';
  // The account is enabled again, so the phone should go back to its own sign-in.
  return author.handingOver ? 'token_expired' : null;
}

/**
 * An admin sees only what the phone says a write is, and taking it in lifts every access check.
 * So a decision holds only for a write that turns out to fit that description.
 */
export const describeWrite = (type: WriteType, projectId = '', kind = '') =>
  [type, projectId, type === 'record' ? kind : ''].join();

/** The same, for a row of `writes`. */
export const describeWriteSql = (row: string) =>
  `format('%s,%s,%s', ${row}.type, ${row}.project_id, ${row}.body::json ->> 'kind')`;
