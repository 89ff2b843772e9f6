import { withCorrections } from '@toeboard/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '~/providers/workspace';

/** The user's shifts on every project, oldest first. They are whole only once `status` is ready. */
export function useShifts() {
  const { cache, clock, outbox } = useWorkspace();
  const synced = useStore(cache.ownClockEvents.watch());
  const { items: corrections, status } = useStore(cache.ownCorrections.watch());
  const unsent = useStore(
    outbox.state,
    useShallow(({ items }) => new Map([...items].filter(([, { kind }]) => kind === 'clock'))),
  );
  const shifts = useMemo(
    () => withCorrections(clock.shiftsOf(synced.items, unsent), corrections),
    [clock, synced.items, unsent, corrections],
  );
  function reload() {
    cache.ownClockEvents.reload();
    cache.ownCorrections.reload();
  }
  return {
    shifts,
    corrections,
    reload,
    status: synced.status === 'ready' ? status : synced.status,
  };
}
