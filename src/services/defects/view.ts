import { defectAfter, type Defect, type RosterEntry, type User } from '@toeboard/domain';
import type { SyncState } from '~/models/cache';
import type { QueuedWrite } from '~/models/outbox';
import { syncStateOf } from '../outbox/delivery';

/** A raised defect as this phone knows it: the server's copy, with unsent work laid over it. */
export interface DefectView extends Omit<Defect, 'reference' | 'receivedAt'> {
  reference: number | null;
  receivedAt: string | null;
  syncState: SyncState;
}

export function viewDefect(
  cached: Defect | undefined,
  writes: readonly QueuedWrite[],
  user: User,
  roster: readonly RosterEntry[],
): DefectView | null {
  const nameOf = (id: string | null | undefined) => roster.find((person) => person.id === id)?.name;
  let defect: Omit<DefectView, 'syncState'> | null = cached ?? null;

  for (const write of writes) {
    if (write.type === 'defect') {
      defect ??= {
        ...write.body,
        status: 'open',
        reference: write.reference ?? null,
        receivedAt: null,
        reopenCount: 0,
        createdBy: user.id,
        createdByName: user.name,
        assigneeName: nameOf(write.body.assigneeId),
        events: [],
      };
    } else if (
      write.type === 'defectEvent' &&
      defect?.events.every(({ id }) => id !== write.body.id)
    ) {
      const stands = write.state === 'pending' || write.state === 'accepted';
      const after = stands ? defectAfter(defect, write.body) : null;
      const event = {
        ...write.body,
        actorId: user.id,
        actorName: user.name,
        assigneeName: nameOf(write.body.assigneeId),
        applied: after !== null,
      };
      const reassigned: boolean = after !== null && after.assigneeId !== defect.assigneeId;
      defect = {
        ...defect,
        ...after,
        assigneeName: reassigned ? event.assigneeName : defect.assigneeName,
        events: [...defect.events, event],
      };
    }
  }
  return defect && { ...defect, syncState: syncStateOf(writes) };
}
