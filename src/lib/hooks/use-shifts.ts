import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '~/providers/workspace';
import { useOutboxItems } from './use-outbox';

/** The user's shifts on every project, oldest first. They are whole only once `status` is ready. */
export function useShifts() {
  const { cache, clock } = useWorkspace();
  const { items: synced, status } = useStore(cache.ownClockEvents.watch());
  const unsent = useOutboxItems();
  const shifts = useMemo(() => clock.shiftsOf(synced, unsent), [clock, synced, unsent]);
  return { shifts, status };
}
