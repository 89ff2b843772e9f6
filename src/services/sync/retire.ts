import { accessOf, mayView, replayRefusal, type PullPage } from '@toeboard/domain';
import { mediaFileName } from '~/models/keys';
import type { QueuedWrite, SentWrite } from '~/models/outbox';
import {
  isDelivered,
  isStored,
  isUnseenConflict,
  mediaOf,
  subjectOf,
  undelivered,
  type QueueEntry,
} from '../outbox/delivery';
import { removeIfUnnamed } from '../outbox/own-files';
import type { Round } from './round';

export async function dropWrites({ outbox }: Round, entries: QueueEntry[]) {
  const hashes = new Set(entries.map(({ write }) => write.hash));
  await outbox.change(
    entries.map(({ item }) => item),
    ({ writes }) => ({ writes: writes.filter(({ hash }) => !hashes.has(hash)) }),
  );
}

const isFinished = (write: QueuedWrite) => isDelivered(write) && !isUnseenConflict(write);

/** No pull brings back a clock event from a project that its owner has since left. */
function unpulledClockEvents({ cache }: Round, finished: QueueEntry[], receivedAt: string) {
  const { id: userId, name: userName } = cache.user();
  const unknown = { outsideFence: false, distanceM: null, clockErrorMs: null };
  return finished.flatMap(({ item, write }) =>
    write.type === 'clockEvent' && !mayView(cache.accessTo(item.projectId), 'clock')
      ? { ...write.body, ...unknown, userId, userName, receivedAt }
      : [],
  );
}

/** Moves finished writes from the outbox to the copies kept against a server restore. */
export async function retireWrites(round: Round, serverTime: string) {
  // A subject's writes leave in their order, since that is the order of any resend.
  const finished = round.outbox
    .queue()
    .filter(({ item, write }) =>
      item.writes.slice(0, item.writes.indexOf(write) + 1).every(isFinished),
    );
  if (finished.length === 0) return;
  await round.cache.ownClockEvents.put(unpulledClockEvents(round, finished, serverTime));
  await round.outbox.sent.keep(
    finished.map(({ item, write }) => ({ subject: subjectOf(item), write })),
    serverTime,
  );
  await dropWrites(round, finished);
}

/** Frees the space of kept copies that are too old or over the budget. */
export async function trimSent(round: Round, serverTime: string) {
  const dropped = await round.outbox.sent.trim(serverTime);
  await removeIfUnnamed(round, dropped.flatMap(({ write }) => mediaOf(write)).map(mediaFileName));
}

/** Queues delivered work again. The server takes what it has lost, and the rest changes nothing. */
export async function resendDelivered(
  { outbox, log }: Round,
  page: Pick<PullPage, 'restored' | 'user' | 'projects'>,
) {
  if (page.restored) await outbox.mark((write) => isStored(write) && undelivered(write));
  // Work that the user may no longer send is refused, so only a known restore is worth that.
  const include = ({ subject, write }: SentWrite) => {
    const project = page.projects.find(({ id }) => id === subject.projectId);
    return page.restored || !replayRefusal(accessOf(page.user, project), subject.kind, write);
  };
  const queue = outbox.queue();
  const queued = new Set(queue.map(({ write }) => write.hash));
  const sent = (await outbox.sent.all()).filter(
    (each) => include(each) && !queued.has(each.write.hash),
  );
  if (sent.length === 0) return;

  const firstOrder = (queue[0]?.write.order ?? 0) - sent.length;
  const earlierWrites = new Map<string, QueuedWrite[]>();
  for (const [index, { subject, write }] of sent.entries()) {
    const again = { ...write, ...undelivered(write), order: firstOrder + index };
    earlierWrites.set(subject.id, [...(earlierWrites.get(subject.id) ?? []), again]);
  }
  await outbox.change(
    sent.map(({ subject }) => outbox.items().get(subject.id) ?? subject),
    ({ id, writes }) => ({ writes: [...(earlierWrites.get(id) ?? []), ...writes] }),
  );
  log.add({ event: 'resending', count: earlierWrites.size });
}
