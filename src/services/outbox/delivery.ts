import type { Media, Write } from '@toeboard/domain';
import type { SyncState } from '~/models/cache';
import type { Delivery, OutboxItem, QueuedWrite, Subject } from '~/models/outbox';
import { oncePer } from '../once-per';

export type OutboxItems = ReadonlyMap<string, OutboxItem>;

export interface QueueEntry {
  item: OutboxItem;
  write: QueuedWrite;
}

export const subjectOf = ({ id, projectId, kind, title }: Subject): Subject => ({
  id,
  projectId,
  kind,
  title,
});

export const mediaOf = ({ body }: Write): Media[] => ('media' in body && body.media) || [];

export const undelivered = (write: Write): Delivery => ({
  state: 'pending',
  code: undefined,
  unsentFiles: mediaOf(write).map(({ id }) => ({ id })),
  receipts: [],
});

/** The server has the write, as the winner or as a conflict copy. */
export const isStored = ({ state }: Delivery) => state === 'accepted' || state === 'conflict';

/** The server has the write and every file that it names. */
export const isDelivered = (write: Delivery) => isStored(write) && write.unsentFiles.length === 0;

export const refusalOf = (write: Delivery) =>
  write.state === 'refused' ? write.code : write.unsentFiles.find((file) => file.refusal)?.refusal;

export const isUnseenConflict = (write: Delivery) => write.state === 'conflict' && !write.dismissed;

/** Every queued write, in the order in which it was captured. */
export const queueOf = oncePer((items: OutboxItems): readonly QueueEntry[] =>
  [...items.values()]
    .flatMap((item) => item.writes.map((write) => ({ item, write })))
    .sort((a, b) => a.write.order - b.write.order),
);

export function syncStateOf(writes: readonly Delivery[]): SyncState {
  if (writes.some(refusalOf)) return 'refused';
  if (!writes.every(isDelivered)) return 'pending';
  return writes.some(isUnseenConflict) ? 'conflict' : 'synced';
}

/** Only this phone holds some of it. A draft counts. */
export const isUnsynced = ({ draft, writes }: OutboxItem) =>
  draft !== null || !writes.every(isDelivered);

/** Counts subjects, not writes. */
export const countOutbox = oncePer((items: OutboxItems) => {
  const counts = { drafts: 0, pending: 0, refused: 0, conflict: 0, unsynced: 0 };
  for (const item of items.values()) {
    const state = syncStateOf(item.writes);
    if (item.draft) counts.drafts++;
    if (state === 'pending' || state === 'refused' || state === 'conflict') counts[state]++;
    if (isUnsynced(item)) counts.unsynced++;
  }
  return counts;
});

/** For "1 of 3 photos". With no kind, it counts photos and signatures together. */
export function fileProgress(writes: readonly QueuedWrite[], kind?: Media['kind']) {
  const files = writes.flatMap(mediaOf).filter((file) => !kind || file.kind === kind);
  const ids = [...new Set(files.map(({ id }) => id))];
  const unsent = new Set(writes.flatMap((write) => write.unsentFiles).map(({ id }) => id));
  return { uploaded: ids.filter((id) => !unsent.has(id)).length, total: ids.length };
}
