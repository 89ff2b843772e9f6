import type { SyncStatus } from '~/services/sync/engine';

interface Work {
  pending: number;
  /** Refused, or in a conflict that the person has not seen. */
  attention: number;
  /** Whether every project has been pulled to its end at least once. */
  caughtUp: boolean;
}

export type SyncCondition =
  | 'storage'
  | 'password'
  | 'clock'
  | 'portal'
  | 'attention'
  | 'offline'
  | 'failed'
  | 'history'
  | 'syncing'
  | 'waiting'
  | 'synced';

export const isOffline = ({ trouble, connected }: SyncStatus) =>
  trouble === 'unreachable' || !connected;

/** The one thing most worth saying. What the person must mend comes before what mends itself. */
export function syncCondition(
  status: SyncStatus,
  { pending, attention, caughtUp }: Work,
): SyncCondition {
  const { trouble } = status;
  if (trouble === 'not_saved' || trouble === 'no_space') return 'storage';
  if (trouble === 'signed_out' && !isOffline(status)) return 'password';
  if (status.wrongClock) return 'clock';
  if (trouble === 'unexpected_reply' && !isOffline(status)) return 'portal';
  if (attention > 0) return 'attention';
  // A portal that answers HTTPS has the wrong certificate, which a phone reports as no answer.
  if (trouble === 'unreachable' && status.connected && status.onWifi) return 'portal';
  if (isOffline(status)) return 'offline';
  if (trouble) return 'failed';
  if (status.historyProgress !== null) return 'history';
  if (pending > 0 || !caughtUp) return status.running ? 'syncing' : 'waiting';
  return 'synced';
}
