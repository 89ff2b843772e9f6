import { isWaiting, limits, type HeldReport } from '@toeboard/domain';
import type { QueuedWrite } from '~/models/outbox';
import { countOutbox, isDelivered, refusalOf, subjectOf } from '../outbox/delivery';
import type { Outbox } from '../outbox/outbox';
import { dropWrites } from './retire';
import type { Round } from './round';

/** Puts refused writes and files back in the queue, to be judged afresh. Resolves false if none. */
export async function requeueRefused(
  outbox: Outbox,
  include: (write: QueuedWrite) => boolean = () => true,
) {
  let requeued = false;
  await outbox.mark((write) => {
    if (!refusalOf(write) || !include(write)) return null;
    requeued = true;
    const unsentFiles = write.unsentFiles.map(({ id }) => ({ id }));
    return write.state === 'refused'
      ? { state: 'pending', code: undefined, unsentFiles }
      : { unsentFiles };
  });
  return requeued;
}

function heldReport({ outbox, setbacks }: Round): HeldReport {
  // What it waits for may never come, and only an admin can then clear it.
  const waitOf = ({ hash }: QueuedWrite) => [setbacks.codeOf(hash)].find(isWaiting);
  const held = outbox.queue().filter(({ write }) => !isDelivered(write));
  return {
    drafts: countOutbox(outbox.items()).drafts,
    writes: held.slice(0, limits.heldWrites).map(({ item, write }) => ({
      type: write.type,
      kind: item.kind,
      id: write.body.id,
      hash: write.hash,
      projectId: item.projectId,
      queuedAt: write.queuedAt,
      files: write.unsentFiles.length,
      refusal: refusalOf(write) ?? waitOf(write),
    })),
  };
}

/** Tells the server what this phone holds, and carries out an admin's decisions about it. */
export function createReporter() {
  let lastReported: string | null = null;

  /** Resolves with the hashes of the writes that an admin has taken in. */
  return async function report(round: Round): Promise<Set<string>> {
    const held = heldReport(round);
    if (held.writes.length === 0 && JSON.stringify(held) === lastReported) return new Set();

    const { decisions } = await round.authorise((token) => round.api.reportHeld(token, held));
    lastReported = JSON.stringify(held);
    const hashesTo = (wanted: string) =>
      new Set(decisions.filter(({ decision }) => decision === wanted).map(({ hash }) => hash));

    const toDiscard = hashesTo('discard');
    const discarded = round.outbox.queue().filter(({ write }) => toDiscard.has(write.hash));
    if (discarded.length === 0) return hashesTo('take');
    // A write that was being resent has a kept copy too, which would bring it back.
    await round.outbox.sent.forget(toDiscard);
    await dropWrites(round, discarded);
    for (const { item, write } of discarded)
      round.log.add({ event: 'discarded', subject: subjectOf(item), type: write.type });
    return report(round);
  };
}
