import { isReviewCurrent, type SiteRecord, type User } from '@toeboard/domain';
import type { SyncState } from '~/models/cache';
import type { QueuedWrite } from '~/models/outbox';
import { syncStateOf } from '../outbox/delivery';

/** A submitted record as this phone knows it: the server's copy, with unsent work laid over it. */
export interface RecordView extends Omit<SiteRecord, 'reference' | 'receivedAt'> {
  reference: number | null;
  receivedAt: string | null;
  syncState: SyncState;
}

type Overlaid = Omit<RecordView, 'syncState'>;
type Queued<Type> = Extract<QueuedWrite, { type: Type }>;

function withRevision(record: Overlaid | null, write: Queued<'record'>, user: User): Overlaid {
  const { body, hash: revision, queuedAt } = write;
  const conflicts = record?.conflicts ?? [];
  if (record && [...record.history, ...conflicts].some((each) => each.revision === revision))
    return record;
  if (record && (write.state === 'conflict' || record.status === 'approved')) {
    return {
      ...record,
      conflicts: [...conflicts, { revision, receivedAt: queuedAt, content: body }],
    };
  }
  return {
    ...body,
    id: record?.id ?? body.id,
    revision,
    conflicts,
    aliases: record?.aliases,
    status: 'submitted',
    reference: record?.reference ?? write.reference ?? null,
    receivedAt: null,
    date: body.date ?? body.createdAt.slice(0, 10),
    submittedAt: body.updatedAt,
    authorId: user.id,
    authorName: user.name,
    history: [
      ...(record?.history ?? []),
      { action: 'submitted', revision, actorId: user.id, actorName: user.name, at: body.updatedAt },
    ],
  };
}

function withReview(
  record: Overlaid,
  { body, state, queuedAt }: Queued<'review'>,
  user: User,
): Overlaid {
  if (state === 'refused' || state === 'conflict' || !isReviewCurrent(record, body)) return record;
  const { decision, revision, comment } = body;
  return {
    ...record,
    status: decision,
    reviewerId: user.id,
    reviewComment: comment,
    history: [
      ...record.history,
      { action: decision, revision, comment, actorId: user.id, actorName: user.name, at: queuedAt },
    ],
  };
}

export function viewRecord(
  cached: SiteRecord | undefined,
  writes: readonly QueuedWrite[],
  user: User,
): RecordView | null {
  let record: Overlaid | null = cached ?? null;
  for (const write of writes) {
    if (write.type === 'record') record = withRevision(record, write, user);
    else if (write.type === 'review' && record) record = withReview(record, write, user);
  }
  if (!record) return null;
  const syncState = syncStateOf(writes);
  return {
    ...record,
    syncState: syncState === 'synced' && record.conflicts?.length ? 'conflict' : syncState,
  };
}
