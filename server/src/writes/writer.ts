import {
  arrivalOf,
  idSchema,
  instantSchema,
  limits,
  resendSchema,
  type WriteResult,
} from '@toeboard/domain';
import pg from 'pg';
import { z } from 'zod';
import type { Author } from '../auth/callers';
import { batched } from '../database/batched';
import { freezeNatively } from '../hashing';
import { whenUnlocked } from '../journal/held-locks';
import { LockMissed } from '../journal/journal';
import { parseOrRefuse, Refusal } from '../refusal';
import type { Backend } from '../services';
import { createCommitter } from './commit';
import { refusedResult } from './results';
import { journalsOf, type AnyBody, type Item, type Subject } from './subject';

/** Answers each input, in order. `sentAt` is the sender's clock at the time of sending. */
export type Writer = (
  author: Author,
  inputs: readonly unknown[],
  sentAt?: unknown,
) => Promise<WriteResult[]>;

export type ReportFault = (error: unknown) => void;

const withIdSchema = z.object({ id: idSchema });
const sentAtSchema = instantSchema.optional();

// Bad data, a broken constraint, a deadlock or a value too large, as against an outage.
const DATA_FAULT = /^(22|23|40|54)/;

const mayBeOneItemsFault = (error: unknown) =>
  error instanceof pg.DatabaseError
    ? DATA_FAULT.test(error.code ?? '')
    : [LockMissed, RangeError, TypeError].some((kind) => error instanceof kind);

const shareOfCommit = (items: readonly Item[]) =>
  Math.max(
    items.length / limits.listItems,
    items.reduce((bytes, { frozen }) => bytes + frozen.bytes, 0) / limits.listBytes,
  );

export function createWriter<Body extends AnyBody>(
  backend: Backend,
  subject: Subject<Body>,
  reportFault: ReportFault,
): Writer {
  const commit = createCommitter(backend, subject);

  /** Halves a commit that fails, until the item at fault fails alone. */
  async function commitApart(items: Item<Body>[], retried = false): Promise<WriteResult[]> {
    try {
      return await commit(items);
    } catch (error) {
      if (!mayBeOneItemsFault(error)) throw error;
      if (items.length > 1) {
        const half = Math.ceil(items.length / 2);
        const first = await commitApart(items.slice(0, half));
        return first.concat(await commitApart(items.slice(half)));
      }
      // It may have raced a write on another project for an id, which a second look will show.
      if (!retried) return commitApart(items, true);
      reportFault(error);
      return items.map(({ body }) => refusedResult(body.id, new Refusal('internal')));
    }
  }

  const shareCommit = batched(
    { lanes: 2, shareOf: shareOfCommit },
    async (lists: Item<Body>[][]) => {
      const results = await commitApart(lists.flat());
      return lists.map((list) => results.splice(0, list.length));
    },
  );

  /** A list that needs a held journal waits outside the shared commits, and holds up no other. */
  function commitInTurn(items: Item<Body>[]) {
    const bodies = items.map(({ body }) => body);
    const journalIds = async () => journalsOf(await subject.locate(backend.pool, bodies));
    return whenUnlocked(backend.pool, journalIds, () => shareCommit(items));
  }

  return async (author, inputs, sentAt) => {
    if (inputs.length > limits.listItems) throw new Refusal('list_too_long');
    const arrival = arrivalOf(sentAtSchema.safeParse(sentAt).data, backend.time.now());
    const items: Item<Body>[] = [];
    const malformed = inputs.map((input) => {
      try {
        const body = parseOrRefuse(subject.schema, input);
        const frozen = freezeNatively(body);
        if (frozen.bytes > limits.recordBytes) throw new Refusal('record_too_large');
        const voucher = resendSchema.safeParse(input).data?.voucher;
        items.push({ author, body, frozen, arrival, voucher });
        return null;
      } catch (error) {
        return refusedResult(withIdSchema.safeParse(input).data?.id ?? null, error);
      }
    });
    const settled = items.length > 0 ? await commitInTurn(items) : [];
    return malformed.flatMap((result) => result ?? settled.splice(0, 1));
  };
}
