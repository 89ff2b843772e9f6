import { dayInZone } from '../dates';
import { isClockWrong, trustedTime } from '../sync/device-time';
import type { Correction } from './corrections';
import type { ClockEvent } from './schemas';

export const LONG_SHIFT_MS = 16 * 3_600_000;

/** A clock event that may not have reached the server yet. */
export type Punch = Omit<ClockEvent, 'receivedAt'> & { receivedAt?: string };

export interface Shift<Event extends Punch = Punch> {
  /** The event that the shift is dated by: its In or, lacking one, its Out. */
  first: Event;
  in: Event | null;
  out: Event | null;
  /** Another In came before any Out. */
  overlap: boolean;
  /** From `withCorrections`. */
  correction?: Correction;
}

export type Timed = Pick<Punch, 'at' | 'receivedAt' | 'clockErrorMs'>;

/** Never for hours. Without it, a phone with a wrong clock could never end another's shift. */
export const likelyTimeOf = ({ at, receivedAt, clockErrorMs }: Timed) =>
  trustedTime(at, {
    receivedAtMs: receivedAt ? Date.parse(receivedAt) : Infinity,
    clockErrorMs: isClockWrong(clockErrorMs) ? clockErrorMs : null,
  });

/** Each phone's events keep that phone's order; phones are interleaved by time. */
function inCaptureOrder<Event extends Punch>(events: readonly Event[]): Event[] {
  const latestByDevice = new Map<string, number>();
  return [...events]
    .sort((a, b) => (b.sequence ?? 0) - (a.sequence ?? 0))
    .map((event) => {
      if (!event.deviceId || event.sequence == null) return { event, time: likelyTimeOf(event) };
      // An event cannot have happened after a later one from the same phone.
      const time = Math.min(likelyTimeOf(event), latestByDevice.get(event.deviceId) ?? Infinity);
      latestByDevice.set(event.deviceId, time);
      return { event, time };
    })
    .sort((a, b) => a.time - b.time || (a.event.sequence ?? 0) - (b.event.sequence ?? 0))
    .map(({ event }) => event);
}

/** Pairs one person's events, oldest first, by their order and never by their date. */
export function pairShifts<Event extends Punch>(events: readonly Event[]): Shift<Event>[] {
  const shifts: Shift<Event>[] = [];
  for (const event of inCaptureOrder(events)) {
    const open = openShift(shifts);
    if (event.type === 'in') {
      if (open) open.overlap = true;
      shifts.push({ first: event, in: event, out: null, overlap: false });
    } else if (open) open.out = event;
    else shifts.push({ first: event, in: null, out: event, overlap: false });
  }
  return shifts;
}

export function openShift<Event extends Punch>(shifts: readonly Shift<Event>[]) {
  const last = shifts.at(-1);
  return last && !last.out && !last.correction ? last : null;
}

export function clockRefusal(shifts: readonly Shift[], type: Punch['type']) {
  const clockedIn = openShift(shifts) !== null;
  if (type === 'in') return clockedIn ? 'already_clocked_in' : null;
  return clockedIn ? null : 'not_clocked_in';
}

/** How many different people clocked in on a day. */
export function headCount(events: readonly Punch[], day: string, timeZone: string): number {
  const arrivals = events.filter(
    ({ type, at }) => type === 'in' && dayInZone(at, timeZone) === day,
  );
  return new Set(arrivals.map(({ userId }) => userId)).size;
}
