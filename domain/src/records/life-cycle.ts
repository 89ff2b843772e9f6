import { mayCapture, reviewRefusal, type Access } from '../access';
import type { ErrorCode } from '../errors';
import type { RecordKind, RecordStatus, RecordWrite, ReviewWrite } from './schemas';

interface Standing {
  kind: RecordKind;
  status: RecordStatus;
  authorId: string;
}

export const mayEditRecord = (access: Access | null, record: Standing) =>
  mayCapture(access, record.kind) &&
  record.authorId === access?.userId &&
  (record.status === 'draft' || record.status === 'returned');

export const mayReviewRecord = (access: Access | null, record: Omit<Standing, 'authorId'>) =>
  record.status === 'submitted' && !reviewRefusal(access, record.kind);

/** A review counts only for the revision that was seen, and only once. */
export const isReviewCurrent = (
  record: { status: RecordStatus; revision: string },
  review: Pick<ReviewWrite, 'revision'>,
) => record.status === 'submitted' && record.revision === review.revision;

export interface StoredRevision {
  id: string;
  status: RecordStatus;
  revision: string;
  /** The trusted time of its last edit or review, in milliseconds. */
  updatedAtMs: number;
}

export interface IncomingRevision extends Pick<RecordWrite, 'id' | 'baseRevision'> {
  /** From `trustedTime`. */
  updatedAtMs: number;
  /** Whether the server holds `baseRevision`, as a winner or a loser. */
  baseKnown: boolean;
}

export type RevisionVerdict =
  | { outcome: 'creates' | 'follows' }
  /** The write wins, and the stored revision becomes a conflict copy. */
  | { outcome: 'displaces' }
  /** The write is kept as a conflict copy. */
  | { outcome: 'loses'; code: ErrorCode }
  /** Nothing is stored, and the phone tries again. */
  | { outcome: 'waits'; code: ErrorCode };

/** `stored` is the record with this id or alias or, for a diary, the author's diary of that day. */
export function judgeRevision(
  stored: StoredRevision | null,
  incoming: IncomingRevision,
): RevisionVerdict {
  const { baseRevision } = incoming;
  if (baseRevision && !incoming.baseKnown) return { outcome: 'waits', code: 'predecessor_missing' };
  if (!stored) return { outcome: 'creates' };
  if (stored.status === 'approved') return { outcome: 'loses', code: 'record_approved' };
  if (baseRevision === stored.revision) return { outcome: 'follows' };
  if (incoming.updatedAtMs < stored.updatedAtMs)
    return { outcome: 'loses', code: 'record_changed' };
  // A client that knows nothing of revisions mends a returned record by sending it again.
  const mendsReturned = !baseRevision && incoming.id === stored.id && stored.status === 'returned';
  return { outcome: mendsReturned ? 'follows' : 'displaces' };
}
