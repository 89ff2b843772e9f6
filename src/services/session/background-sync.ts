import type { Time } from '~/device/types';
import type { SyncEngine } from '../sync/engine';

// Android ends a run at ten minutes, and iOS after a few.
export const BACKGROUND_LIMIT_MS = 3 * 60_000;

/** Resolves with whether the sync finished. Once it does, the system may freeze or end the app. */
export function syncWithinLimit(sync: SyncEngine, time: Time) {
  return new Promise<boolean>((resolve) => {
    const cancel = time.after(BACKGROUND_LIMIT_MS, () => resolve(false));
    void sync.tryAtOnce().then(() => {
      cancel();
      resolve(sync.status.getState().trouble === null);
    });
  });
}
