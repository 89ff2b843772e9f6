import type { FileUpload } from '~/api/client';
import { ownMediaPath } from '~/models/keys';
import { isStored, mediaOf } from '../outbox/delivery';
import type { ProgressOf } from '../outbox/outbox';
import { asRefusal, blameRequest, FAILURES_IN_A_ROW, type Round } from './round';

// Enough to keep a link full while one upload waits for its reply.
const LANES = 3;
// Photos of one size that set off together also arrive together, and then leave the link idle.
const LANE_GAP_MS = 200;

interface WaitingFile extends FileUpload {
  /** An edit of a diary that was folded into another names its files under both ids. */
  itemIds: ReadonlySet<string>;
}

function waitingFiles(round: Round): WaitingFile[] {
  const files = new Map<string, WaitingFile>();
  for (const { item, write } of round.outbox.queue()) {
    if (!isStored(write) || !round.maySend(write)) continue;
    const unsent = new Set(write.unsentFiles.filter(({ refusal }) => !refusal).map(({ id }) => id));
    for (const media of mediaOf(write).filter(({ id }) => unsent.has(id))) {
      const name = ownMediaPath(round.scope, media);
      const itemIds = new Set(files.get(media.id)?.itemIds).add(item.id);
      files.set(media.id, { media, ownerId: item.id, name, itemIds });
    }
  }
  return round.setbacks.due([...files.values()], ({ media }) => media.id);
}

/** Resolves with the reason if the file must be tried again. */
async function uploadOne(round: Round, { itemIds, ...file }: WaitingFile) {
  const { outbox, setbacks } = round;
  const mark = (progressOf: ProgressOf) => outbox.mark(progressOf, itemIds);
  const isThis = ({ id }: { id: string }) => id === file.media.id;
  const reply = await round
    .authorise((token) => round.api.upload(token, file))
    .catch((error: unknown) => blameRequest(round, error));

  if (reply === 'file_missing') {
    // The author's other phone may upload it. Sending the write again asks whether it has.
    await mark((write) => write.unsentFiles.some(isThis) && { state: 'pending' });
  }
  if (typeof reply === 'string') {
    const refusal = asRefusal(reply);
    if (!refusal) return reply;
    await mark(
      ({ unsentFiles }) =>
        unsentFiles.some(isThis) && {
          unsentFiles: unsentFiles.map((each) => (isThis(each) ? { ...each, refusal } : each)),
        },
    );
  } else {
    await mark(
      ({ unsentFiles, receipts }) =>
        unsentFiles.some(isThis) && {
          unsentFiles: unsentFiles.filter((each) => !isThis(each)),
          receipts: [...receipts, reply.receipt],
        },
    );
    round.log.add({ event: 'uploaded', count: 1 });
  }
  setbacks.clear(file.media.id);
  return null;
}

/** Uploads the files of writes that the server holds. Resolves false if it stopped to let others by. */
export async function uploadFiles(round: Round): Promise<boolean> {
  const waiting = waitingFiles(round);
  // Sharing a weak link may be what made a file fail, so after any failure they go one by one.
  let singleFile = waiting.every(({ media }) => round.setbacks.has(media.id));
  let failures = 0;

  async function runLane(lane: number) {
    while (lane === 0 || !singleFile) {
      const file = waiting.shift();
      if (!file) return;
      const failure = await uploadOne(round, file).catch((error: unknown) => {
        waiting.length = 0;
        throw error;
      });
      failures = failure ? failures + 1 : 0;
      if (failure) {
        singleFile = true;
        round.setbacks.add(file.media.id, failure, { blamed: true });
        const postponed = failures >= FAILURES_IN_A_ROW ? waiting.splice(0) : [];
        for (const { media } of postponed) round.setbacks.add(media.id, failure, { blamed: false });
      }
      if (round.shouldYield()) return;
    }
  }

  const first = runLane(0);
  const lanes = Array.from({ length: LANES }, async (_, lane) => {
    if (lane === 0) return first;
    const gap = new Promise<void>((resolve) =>
      round.device.time.after(lane * LANE_GAP_MS, resolve),
    );
    await Promise.race([gap, first]);
    if (!round.shouldYield()) await runLane(lane);
  });
  // Every lane ends before a failure is passed on, so that two rounds never overlap.
  await Promise.allSettled(lanes);
  await Promise.all(lanes);
  return waiting.length === 0;
}
