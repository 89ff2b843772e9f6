import {
  arrivalOf,
  idSchema,
  instantSchema,
  limits,
  resendSchema,
  type WriteResult,
} from '@toeboard/domain';
import { z } from 'zod';
import type { Author } from '../auth/callers';
import { freezeNatively } from '../hashing';
import { sharingCommits } from '../journal/shared-commits';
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
  const schema = z.compile(subject.schema);
  const commit = sharingCommits<Item<Body>, WriteResult>(backend.pool, {
    async journalIds(items) {
      const bodies = items.map(({ body }) => body);
      return journalsOf(await subject.locate(backend.pool, bodies));
    },
    shareOf: shareOfCommit,
    commit: createCommitter(backend, subject),
    failed({ body }, error) {
      reportFault(error);
      return refusedResult(body.id, new Refusal('internal'));
    },
  });

  return async (author, inputs, sentAt) => {
    if (inputs.length > limits.listItems) throw new Refusal('list_too_long');
    const arrival = arrivalOf(sentAtSchema.safeParse(sentAt).data, backend.time.now());
    const items: Item<Body>[] = [];
    const malformed = inputs.map((input) => {
      try {
        const body = parseOrRefuse(schema, input);
        const frozen = freezeNatively(body);
        if (frozen.bytes > limits.recordBytes) throw new Refusal('record_too_large');
        const voucher = resendSchema.safeParse(input).data?.voucher;
        items.push({ author, body, frozen, arrival, voucher });
        return null;
      } catch (error) {
        return refusedResult(withIdSchema.safeParse(input).data?.id ?? null, error);
      }
    });
    const settled = items.length > 0 ? await commit(items) : [];
    return malformed.flatMap((result) => result ?? settled.splice(0, 1));
  };
}
