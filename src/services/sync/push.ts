import {
  limits,
  outcomeOf,
  placeOfReceipt,
  writeTypeSchema,
  type WriteResult,
  type WriteType,
} from '@toeboard/domain';
import type { Delivery } from '~/models/outbox';
import type { SyncEvent } from '~/models/sync-log';
import { subjectOf, type QueueEntry } from '../outbox/delivery';
import { asRefusal, blameRequest, FAILURES_IN_A_ROW, type Round } from './round';

// Well under the server's limit, since a list has 20 s in all.
const LIST_BYTES = 512 * 1024;

type Result = Omit<WriteResult, 'id' | 'status'>;

function nextList(waiting: QueueEntry[], maxItems: number): QueueEntry[] {
  let bytes = 0;
  return waiting
    .slice(0, maxItems)
    .filter(({ write }, index) => (bytes += write.bytes) <= LIST_BYTES || index === 0);
}

/** One reply speaks of one history, in which a journal's furthest entry vouches for all before it. */
function furthestReceipts(results: Result[]) {
  const furthest = new Map<number | undefined, { position: number; receipt: string }>();
  for (const { receipt = '' } of results) {
    const { number, position = 0 } = placeOfReceipt(receipt) ?? {};
    if (position > (furthest.get(number)?.position ?? 0))
      furthest.set(number, { position, receipt });
  }
  return (receipt: string) => furthest.get(placeOfReceipt(receipt)?.number)?.receipt ?? receipt;
}

async function noteResults(
  { outbox, setbacks, log }: Round,
  list: QueueEntry[],
  results: Result[],
) {
  const progress = new Map<string, Partial<Delivery>>();
  const events: SyncEvent[] = [];
  const furthestFrom = furthestReceipts(results);
  for (const [index, result] of results.entries()) {
    const entry = list[index];
    if (!entry) continue;
    const { item, write } = entry;
    const {
      code,
      receipt,
      missingMedia,
      reference = write.reference,
      voucher = write.voucher,
    } = result;
    const state = outcomeOf(code);
    if (state === 'retry') {
      setbacks.add(write.hash, code ?? 'unexpected', { blamed: false });
      continue;
    }
    setbacks.clear(write.hash);
    // The server's list stands, since a restore can lose a file that this phone has ticked off.
    const unsentFiles = missingMedia?.map((id) => ({ id })) ?? write.unsentFiles;
    progress.set(write.hash, {
      state,
      code,
      reference,
      voucher,
      unsentFiles,
      receipts: receipt ? [furthestFrom(receipt)] : [],
    });
    events.push({
      event: state === 'accepted' ? 'sent' : state,
      subject: subjectOf(item),
      type: write.type,
      code,
    });
  }
  const itemIds = new Set(list.map(({ item }) => item.id));
  await outbox.mark(({ hash }) => progress.get(hash), itemIds);
  log.add(...events);
}

/** Halves a list that fails, until it fits the link or the one bad item stands alone. */
async function sendAll(round: Round, type: WriteType, waiting: QueueEntry[]) {
  let maxItems: number = limits.listItems;
  let failures = 0;
  // Bad items come in runs, and halving down to each of them would keep the good ones waiting.
  let oneByOne = waiting.every(({ write }) => round.setbacks.has(write.hash));
  while (waiting.length > 0) {
    const list = nextList(waiting, oneByOne ? 1 : maxItems);
    const bodies = list.map(({ write }) => ({ ...write.body, voucher: write.voucher }));
    const reply = await round
      .authorise((token) => round.api.send(token, type, bodies))
      .catch((error: unknown) => blameRequest(round, error));

    if (typeof reply !== 'string') {
      failures = 0;
      oneByOne = false;
      await noteResults(round, waiting.splice(0, list.length), reply);
    } else if (list.length > 1) {
      failures++;
      maxItems = Math.ceil(list.length / 2);
    } else {
      const culprit = waiting.splice(0, 1);
      const refusal = asRefusal(reply);
      const postponed = !refusal && ++failures >= FAILURES_IN_A_ROW ? waiting.splice(0) : [];
      if (refusal) await noteResults(round, culprit, [{ code: refusal }]);
      else for (const { write } of culprit) round.setbacks.add(write.hash, reply, { blamed: true });
      for (const { write } of postponed) round.setbacks.add(write.hash, reply, { blamed: false });
      maxItems = limits.listItems;
      oneByOne = true;
    }
  }
}

/** Sends queued writes. A subject's writes keep their order; no subject waits for another. */
export async function pushWrites(round: Round) {
  const tried = new Set<string>();
  const isNext = ({ item, write }: QueueEntry) =>
    !tried.has(write.hash) &&
    write === item.writes.find((each) => each.state === 'pending' && round.maySend(each));

  for (;;) {
    const ready = round.setbacks.due(
      round.outbox.queue().filter(isNext),
      ({ write }) => write.hash,
    );
    if (ready.length === 0) return;
    for (const { write } of ready) tried.add(write.hash);
    for (const type of writeTypeSchema.options) {
      await sendAll(
        round,
        type,
        ready.filter(({ write }) => write.type === type),
      );
    }
  }
}
