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

/** A write's outcome before a restore lost it. It is null for a new write. */
export type FirstOutcome = { conflict: ErrorCode | null } | null;

/** `history` keeps a resent Return in the record's past, behind the edit that answered it. */
export function judgeReview(
  record: { status: RecordStatus; revision: string },
  review: Pick<ReviewWrite, 'revision' | 'decision'>,
  first: FirstOutcome,
): 'decides' | 'history' | 'stale' {
  if (first?.conflict) return 'stale';
  if (isReviewCurrent(record, review)) return 'decides';
  const answered = review.decision === 'returned' && record.revision !== review.revision;
  return first && answered ? 'history' : 'stale';
}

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
  first?: FirstOutcome;
}

export type RevisionVerdict =
  | { outcome: 'creates' | 'follows' }
  /** The write wins, and the stored revision becomes a conflict copy. */
  | { outcome: 'displaces' }
  /** The write is kept as a conflict copy. */
  | { outcome: 'loses'; code: ErrorCode }
  /** Nothing is stored, and the phone tries again. */
  | { outcome: 'waits'; code: ErrorCode };

const WAITS = { outcome: 'waits', code: 'predecessor_missing' } as const;

/** `stored` is the record with this id or alias or, for a diary, the author's diary of that day. */
export function judgeRevision(
  stored: StoredRevision | null,
  incoming: IncomingRevision,
): RevisionVerdict {
  const { baseRevision } = incoming;
  if (baseRevision && !incoming.baseKnown) return WAITS;
  // A copy that lost before a restore must not win by being resent first.
  const lostTo = incoming.first?.conflict;
  if (!stored) return lostTo ? WAITS : { outcome: 'creates' };
  if (lostTo) return { outcome: 'loses', code: lostTo };
  if (stored.status === 'approved') return { outcome: 'loses', code: 'record_approved' };
  if (baseRevision === stored.revision) return { outcome: 'follows' };
  if (incoming.updatedAtMs < stored.updatedAtMs)
    return { outcome: 'loses', code: 'record_changed' };
  // A client that knows nothing of revisions mends a returned record by sending it again.
  const mendsReturned = !baseRevision && incoming.id === stored.id && stored.status === 'returned';
  return { outcome: mendsReturned ? 'follows' : 'displaces' };
}
