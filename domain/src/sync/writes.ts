import { z } from 'zod';
import { captureRefusal, reviewRefusal, type Access, type CaptureKind } from '../access';
import { clockEventWriteSchema } from '../clock/schemas';
import { defectActionRefusal } from '../defects/life-cycle';
import { defectEventWriteSchema, defectWriteSchema } from '../defects/schemas';
import { errorCodeSchema, statusOf, type ErrorCode } from '../errors';
import { idSchema, sha256Schema } from '../primitives';
import {
  serviceReturnRefusal,
  serviceReturnWriteSchema,
  siteAssetWriteSchema,
} from '../readiness/writes';
import { recordWriteSchema, reviewWriteSchema } from '../records/schemas';

/** Everything that a phone can send. Each path takes one item, or a JSON array of them. */
export const writeRoutes = {
  // A phone sends the types in this order, and checks and defects can name plant that it added.
  siteAsset: { path: '/assets', schema: siteAssetWriteSchema },
  record: { path: '/records', schema: recordWriteSchema },
  defect: { path: '/defects', schema: defectWriteSchema },
  clockEvent: { path: '/clock-events', schema: clockEventWriteSchema },
  review: { path: '/reviews', schema: reviewWriteSchema },
  defectEvent: { path: '/defect-events', schema: defectEventWriteSchema },
  serviceReturn: { path: '/service-returns', schema: serviceReturnWriteSchema },
} as const;

export type WriteType = keyof typeof writeRoutes;
export const writeTypeSchema = z.enum(Object.keys(writeRoutes) as WriteType[]);

export type WriteBody<Type extends WriteType = WriteType> = z.infer<
  (typeof writeRoutes)[Type]['schema']
>;
export type Write = { [Type in WriteType]: { type: Type; body: WriteBody<Type> } }[WriteType];

/** Why this person may send no write of this type. A step on a defect can need more. */
export function writeRefusal(access: Access | null, kind: CaptureKind, type: WriteType) {
  if (type === 'serviceReturn') return serviceReturnRefusal(access);
  return (type === 'review' ? reviewRefusal : captureRefusal)(access, kind);
}

/** Why even a replay of this write would be refused. Who has a defect now has no bearing on that. */
export function replayRefusal(access: Access | null, kind: CaptureKind, write: Write) {
  if (write.type === 'defectEvent')
    return defectActionRefusal(access, { assigneeId: access?.userId }, write.body.action);
  return writeRefusal(access, kind, write.type);
}

/** What a resend carries beside the body's own fields. It is no part of the hash. */
export const resendSchema = z.object({ voucher: z.string().max(200).optional() });
export type Resend = z.infer<typeof resendSchema>;

/** The answer to one write. Alone, it is the body of a reply with that status. */
export const writeResultSchema = z.object({
  /** The id that was sent, or null when the item had no valid one. */
  id: idSchema.nullable(),
  /** 200 when accepted; otherwise the status of `code`. */
  status: z.int(),
  code: errorCodeSchema.optional(),
  message: z.string().optional(),
  /** The write's hash. This and what follows come when the server has stored the write. */
  revision: sha256Schema.optional(),
  reference: z.int().optional(),
  /** The write's place in the journal, for a later pull to verify. */
  receipt: z.string().optional(),
  /** Sent back with the write after a restore, it keeps the write's reference, times and outcome. */
  voucher: resendSchema.shape.voucher,
  /** The write's files that the server does not hold yet. */
  missingMedia: z.array(idSchema).optional(),
});
export type WriteResult = z.infer<typeof writeResultSchema>;

/** The answer to a list: a result for each item, in the same order. */
export const writeResultsSchema = z.array(writeResultSchema);

export type WriteOutcome = 'accepted' | 'conflict' | 'refused' | 'retry';

/** The write names something that this phone or another has yet to deliver. */
export const isWaiting = (code: string | undefined) =>
  code === 'predecessor_missing' || code === 'unknown_asset';

/** What one of our own codes means for a queued item. */
export function outcomeOf(code: ErrorCode | undefined): WriteOutcome {
  if (!code) return 'accepted';
  if (isWaiting(code)) return 'retry';
  const status = statusOf(code);
  // After every other 409 the server keeps the losing copy; after this one only the phone has it.
  if (code === 'id_taken') return 'refused';
  if (status === 409) return 'conflict';
  return [400, 403, 413, 415].includes(status) ? 'refused' : 'retry';
}

export const REQUEST_TIMEOUT_MS = 20_000;

const FIRST_BACKOFFS_MS = [5_000, 30_000, 120_000];
const LAST_BACKOFF_MS = 600_000;

export const backoffMs = (failures: number) => FIRST_BACKOFFS_MS[failures - 1] ?? LAST_BACKOFF_MS;

export interface Backoff {
  failures: number;
  retryAtMs: number;
}

export function backoffAfter(earlier: Backoff | undefined, nowMs: number): Backoff {
  const failures = (earlier?.failures ?? 0) + 1;
  return { failures, retryAtMs: nowMs + backoffMs(failures) };
}

/** A wait that has grown longer means that the clock was put back, so it is over too. */
export function isBackingOff(backoff: Backoff | undefined, nowMs: number): boolean {
  if (!backoff) return false;
  const leftMs = backoff.retryAtMs - nowMs;
  return leftMs > 0 && leftMs <= backoffMs(backoff.failures);
}
