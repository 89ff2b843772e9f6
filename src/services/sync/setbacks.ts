import { backoffAfter, isBackingOff, type Backoff } from '@toeboard/domain';
import type { FailureCode } from '~/api/failure';
import type { Time } from '~/device/types';
import type { QueuedWrite } from '~/models/outbox';

export interface Setback extends Backoff {
  code: FailureCode;
  /** How often it failed when sent alone. Suspects go to the back of the queue. */
  blame: number;
}

export type Setbacks = ReturnType<typeof createSetbacks>;

/** Why a write, or one of its files, is waiting for another try. */
export const setbackOf = (setbacks: ReadonlyMap<string, Setback>, write: QueuedWrite) =>
  [write.hash, ...write.unsentFiles.map(({ id }) => id)]
    .map((key) => setbacks.get(key))
    .find(Boolean);

/** Backoff for writes (by hash) and files (by id) that fail while the server is otherwise well. */
export function createSetbacks(time: Time) {
  const setbacks = new Map<string, Setback>();
  const blameOf = (key: string) => setbacks.get(key)?.blame ?? 0;

  return {
    snapshot: (): ReadonlyMap<string, Setback> => new Map(setbacks),
    has: (key: string) => setbacks.has(key),
    codeOf: (key: string) => setbacks.get(key)?.code,
    clear: (key: string) => setbacks.delete(key),
    add(key: string, code: FailureCode, { blamed }: { blamed: boolean }) {
      const backoff = backoffAfter(setbacks.get(key), time.now());
      setbacks.set(key, { ...backoff, code, blame: blameOf(key) + (blamed ? 1 : 0) });
    },
    /** Those whose wait is over, in their own order but with suspects last. */
    due: <T>(candidates: T[], keyOf: (candidate: T) => string) =>
      candidates
        .filter((each) => !isBackingOff(setbacks.get(keyOf(each)), time.now()))
        .sort((a, b) => blameOf(keyOf(a)) - blameOf(keyOf(b))),
    endWaits() {
      for (const [key, setback] of setbacks)
        setbacks.set(key, { ...setback, retryAtMs: -Infinity });
    },
    /** The first wait that ends after this time. */
    nextAfter: (sinceMs: number) =>
      [...setbacks.values()].reduce(
        (first, { retryAtMs }) => (retryAtMs > sinceMs ? Math.min(first, retryAtMs) : first),
        Infinity,
      ),
  };
}
