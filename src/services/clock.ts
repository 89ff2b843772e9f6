import {
  captureRefusal,
  clockEventWriteSchema,
  clockRefusal,
  headCount,
  openShift,
  pairShifts,
  readFence,
  shiftDay,
  withCorrections,
  type ClockEvent,
  type ClockEventWrite,
  type FenceReading,
  type Project,
  type Punch,
  type Shift,
} from '@toeboard/domain';
import pLimit from 'p-limit';
import { Failure } from '~/api/failure';
import type { SyncState } from '~/models/cache';
import { keys } from '~/models/keys';
import type { ClockTap } from '~/models/unfinished';
import type { Context } from './context';
import type { Drafts } from './drafts';
import { newId, nowIso } from './ids';
import { locate, type Located } from './locate';
import { queueOf, syncStateOf, type OutboxItems } from './outbox/delivery';

export type OwnPunch = Punch & { syncState: SyncState };

export interface Clocked {
  event: ClockEventWrite;
  located: Located;
  /** Null when the user has left the project since clocking in. */
  fence: FenceReading | null;
}

export function createClock({ device, deviceId, store, cache, outbox }: Context, drafts: Drafts) {
  const inTurn = pLimit(1);
  const inFlight = new Map<Punch['type'], Promise<Clocked>>();

  function fenceOf(event: ClockEventWrite) {
    const project = cache.projectOf(event.projectId);
    return project ? readFence(project, event) : null;
  }

  function unsentPunches(items: OutboxItems): OwnPunch[] {
    const { id: userId, name: userName } = cache.user();
    return queueOf(items).flatMap(({ write }) => {
      if (write.type !== 'clockEvent') return [];
      const { outsideFence = false, distanceM = null } = fenceOf(write.body) ?? {};
      return {
        ...write.body,
        userId,
        userName,
        outsideFence,
        distanceM,
        clockErrorMs: null,
        syncState: syncStateOf([write]),
      };
    });
  }

  /** The user's shifts on every project, oldest first, from `cache.ownClockEvents` and the outbox. */
  function shiftsOf(synced: readonly ClockEvent[], items: OutboxItems): Shift<OwnPunch>[] {
    const punches = [
      ...unsentPunches(items),
      ...synced.map((event) => ({ ...event, syncState: 'synced' as const })),
    ];
    return pairShifts([...new Map(punches.map((punch) => [punch.id, punch])).values()]);
  }

  async function queue(event: ClockEventWrite) {
    const body = clockEventWriteSchema.parse(event);
    const subject = { id: body.id, projectId: body.projectId, kind: 'clock', title: '' } as const;
    await drafts.queue(subject, { type: 'clockEvent', body }, () => true);
    // The event is safe. If this fails, the next launch finds that it was queued after all.
    await store
      .set(keys.clockTap, { event, queued: true } satisfies ClockTap)
      .catch(() => undefined);
  }

  /** A kill while waiting for GPS must not cost anyone their clock-in. */
  async function finishLastTap() {
    const tap = await store.get<ClockTap>(keys.clockTap);
    if (
      tap &&
      !tap.queued &&
      !(await cache.ownClockEvents.all()).some(({ id }) => id === tap.event.id)
    ) {
      await queue(tap.event);
    }
    return tap?.event.sequence ?? 0;
  }

  async function record(type: Punch['type'], openProjectId: string, at: string): Promise<Clocked> {
    const lastSequence = await finishLastTap();
    const shifts = withCorrections(
      shiftsOf(await cache.ownClockEvents.all(), outbox.items()),
      await cache.ownCorrections.all(),
    );
    const refusal =
      captureRefusal(cache.accessTo(openProjectId), 'clock') ?? clockRefusal(shifts, type);
    if (refusal) throw new Failure(refusal);

    // An Out ends the shift where it began, whichever project is open.
    const projectId = openShift(shifts)?.first.projectId ?? openProjectId;
    const tapped = { id: newId(device), projectId, type, at, deviceId, sequence: lastSequence + 1 };
    await store.set(keys.clockTap, { event: tapped, queued: false } satisfies ClockTap);

    const located = await locate(device);
    const event = located.position
      ? { ...tapped, ...located.position, mocked: located.mocked || undefined }
      : tapped;
    await queue(event);
    return { event, located, fence: fenceOf(event) };
  }

  return {
    shiftsOf,
    unsentPunches,
    finishLastTap: () => inTurn(finishLastTap),

    /** Records the time of the tap. Taps made while it waits for GPS share its result. */
    punch(type: Punch['type'], projectId: string): Promise<Clocked> {
      const at = nowIso(device);
      const result =
        inFlight.get(type) ??
        inTurn(() => record(type, projectId, at)).finally(() => inFlight.delete(type));
      inFlight.set(type, result);
      return result;
    },

    /** How many people clocked in on a day, as far as this phone knows. */
    async headCount(project: Project, day: string) {
      const utcDays = [-1, 0, 1].map((offset) => shiftDay(day, offset));
      const synced = await cache.project(project.id).clockEvents.read(utcDays);
      const unsent = unsentPunches(outbox.items()).filter(
        ({ projectId, syncState }) => projectId === project.id && syncState !== 'refused',
      );
      return headCount([...synced, ...unsent], day, project.timeZone);
    },
  };
}
