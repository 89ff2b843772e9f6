import { errorCodeSchema, outcomeOf, type ErrorCode } from '@toeboard/domain';
import { failureCodeOf, type FailureCode } from '~/api/failure';
import type { QueuedWrite } from '~/models/outbox';
import type { Context } from '../context';
import type { SyncLog } from './log';
import type { Setbacks } from './setbacks';

/** What the steps of one sync share. */
export interface Round extends Context {
  log: SyncLog;
  setbacks: Setbacks;
  openProjectId(this: void): string | null;
  /** Which writes this round may send. */
  maySend(write: QueuedWrite): boolean;
  /** True when a long step should stop early, because newer work is waiting. */
  shouldYield(): boolean;
}

/** A server that fails this many calls in a row is left alone until the next try. */
export const FAILURES_IN_A_ROW = 12;

// These come from getting a token, whatever the request was.
const accountFailures: readonly FailureCode[] = [
  'account_disabled',
  'signed_out',
  'token_expired',
  'too_many_attempts',
  'unreadable',
  'not_saved',
];

/** Rethrows if the link, the server or the account is at fault. Otherwise it was this request. */
export async function blameRequest({ api }: Round, error: unknown): Promise<FailureCode> {
  const code = failureCodeOf(error);
  if (accountFailures.includes(code)) throw error;
  if (code !== 'file_missing' && !asRefusal(code)) await api.ping();
  return code;
}

/** Only one of the server's own codes can refuse an item. */
export function asRefusal(code: FailureCode): ErrorCode | null {
  const own = errorCodeSchema.safeParse(code).data;
  return own && outcomeOf(own) === 'refused' ? own : null;
}
