import type { PullPage } from '@toeboard/domain';
import type { QueuedWrite, SentWrite } from '~/models/outbox';
import { isStored, subjectOf, undelivered, type QueueEntry } from '../outbox/delivery';
import { keepSent, readSent } from '../outbox/sent';
import type { Round } from './round';

export async function dropWrites({ outbox }: Round, entries: QueueEntry[]) {
  const hashes = new Set(entries.map(({ write }) => write.hash));
  await outbox.change(
    entries.map(({ item }) => item),
    ({ writes }) => ({ writes: writes.filter(({ hash }) => !hashes.has(hash)) }),
  );
}

/** Moves finished writes from the outbox to the copies kept against a server restore. */
export async function retireWrites(
  round: Round,
  isFinished: (write: QueuedWrite) => boolean,
  serverTime: string,
) {
  const finished = round.outbox.queue().filter(({ write }) => isFinished(write));
  if (finished.length === 0) return;
  await keepSent(
    round.store,
    finished.map(({ item, write }) => ({ subject: subjectOf(item), write })),
    serverTime,
  );
  await dropWrites(round, finished);
}

/** Queues delivered work again. The server takes what it has lost, and the rest changes nothing. */
export async function resendDelivered(
  { outbox, store, log }: Round,
  page: Pick<PullPage, 'restored' | 'projectIds'>,
) {
  if (page.restored) await outbox.mark((write) => isStored(write) && undelivered(write));
  // Work for a project that the user has left is refused, so only a known restore is worth that.
  const include = ({ subject }: SentWrite) =>
    page.restored || page.projectIds.includes(subject.projectId);
  const queued = new Set(outbox.queue().map(({ write }) => write.hash));
  const sent = (await readSent(store)).filter(
    (each) => include(each) && !queued.has(each.write.hash),
  );
  if (sent.length === 0) return;

  const earlierWrites = new Map<string, QueuedWrite[]>();
  for (const [index, { subject, write }] of sent.entries()) {
    const again = { ...write, ...undelivered(write), order: index - sent.length };
    earlierWrites.set(subject.id, [...(earlierWrites.get(subject.id) ?? []), again]);
  }
  await outbox.change(
    sent.map(({ subject }) => outbox.items().get(subject.id) ?? subject),
    ({ id, writes }) => ({ writes: [...(earlierWrites.get(id) ?? []), ...writes] }),
  );
  log.add({ event: 'resending', count: earlierWrites.size });
}
