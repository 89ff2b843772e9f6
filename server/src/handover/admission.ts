import type { ErrorCode } from '@toeboard/domain';
import type { Author } from '../auth/callers';
import type { Standing } from '../projects/sql';

/** Why this caller may send nothing except work that an admin has taken in. */
export function accountRefusal(author: Author, standing: Standing | undefined): ErrorCode | null {
  if (!(standing ?? author.user).active) return 'account_disabled';
  // The account is enabled again, so the phone should go back to its own sign-in.
  return author.handingOver ? 'token_expired' : null;
}
