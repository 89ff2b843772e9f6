import { z } from 'zod';
import { dayInZone, utcOffsetMinutes } from '../dates';
import { positionOf } from '../geo';
import { isClockWrong } from '../sync/device-time';
import {
  FURTHEST_MOVE_MS,
  type CorrectedTimes,
  type Correction,
  type CorrectionWrite,
} from './corrections';
import { likelyTimeOf, LONG_SHIFT_MS, type Punch, type Shift, type Timed } from './shifts';

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

export const shiftNoteSchema = z.enum([
  'noOut',
  'noIn',
  'overlap',
  'long',
  'wrongClock',
  'outsideFence',
  'noLocation',
  'mockLocation',
  'lateEvent',
  'clocksChanged',
]);
export type ShiftNote = z.infer<typeof shiftNoteSchema>;

/** A change of the clocks explains a shift's hours. Every other note needs looking at. */
export const isException = (note: ShiftNote) => note !== 'clocksChanged';

export const hasException = ({ notes }: Pick<WorkedShift, 'notes'>) => notes.some(isException);

export const shiftStateSchema = z.enum(['counted', 'running', 'unknown', 'struckOut']);

/** A shift as it is paid: what was clocked, overlaid by its latest correction. */
export interface WorkedShift<Event extends Punch = Punch> {
  id: string;
  projectId: string;
  /** The day on which it began, in its project's time zone. All of its hours belong to that day. */
  date: string;
  /** When it began before any correction moved it. */
  datedAtMs: number;
  inAt: string | null;
  outAt: string | null;
  state: z.infer<typeof shiftStateSchema>;
  /** Nought unless it is counted. */
  minutes: number;
  notes: ShiftNote[];
  /** Null for a shift that a supervisor added. */
  clocked: Shift<Event> | null;
  /** Oldest first. */
  corrections: Correction[];
}

// A phone that lost its date may have found it again before sending, so no error was measured.
const lostItsDate = (event: Timed) =>
  Date.parse(event.receivedAt ?? event.at) - likelyTimeOf(event) > YEAR_MS;

/** Which week an event shows in. A wrong phone clock must not hide a shift in 1970. */
export const datedAtOf = (event: Timed) =>
  lostItsDate(event) ? Date.parse(event.receivedAt ?? event.at) : likelyTimeOf(event);

const endsOf = <Event extends Punch>(shift: Shift<Event>) =>
  [shift.in, shift.out].filter((event) => event !== null);

/** Groups corrections by shift. A late event can change which end of a shift comes first. */
function attach<Event extends Punch>(shifts: readonly Shift<Event>[], all: readonly Correction[]) {
  const entries = shifts.map((clocked): Pick<WorkedShift<Event>, 'clocked' | 'corrections'> => ({
    clocked,
    corrections: [],
  }));
  const byId = new Map(
    shifts.flatMap((shift, index) =>
      endsOf(shift).map(({ id }) => [shift.first.projectId + id, entries[index]] as const),
    ),
  );
  for (const correction of [...all].sort((a, b) => a.position - b.position)) {
    const key = correction.projectId + (correction.shiftId ?? correction.id);
    const entry = byId.get(key) ?? { clocked: null, corrections: [] };
    if (!byId.has(key)) entries.push(entry);
    byId.set(key, entry);
    entry.corrections.push(correction);
  }
  return entries;
}

/** Gives each shift its latest correction, which ends it even if it has no Out. */
export const withCorrections = <Event extends Punch>(
  shifts: readonly Shift<Event>[],
  corrections: readonly Correction[],
): Shift<Event>[] =>
  attach(shifts, corrections).flatMap(({ clocked, corrections: own }) =>
    clocked ? { ...clocked, correction: own.at(-1) } : [],
  );

type Reading = Pick<WorkedShift, 'inAt' | 'outAt' | 'state' | 'notes'>;

const clocksChanged = (from: string, to: string, timeZone: string) =>
  utcOffsetMinutes(from, timeZone) !== utcOffsetMinutes(to, timeZone);

function asClocked(shift: Shift, timeZone: string, nowMs: number): Reading {
  const { first, out } = shift;
  const lengthMs = out ? Date.parse(out.at) - Date.parse(first.at) : nowMs - datedAtOf(first);
  const long = lengthMs > LONG_SHIFT_MS;
  const backwards = out !== null && lengthMs < 0;
  const wrongClock =
    backwards || endsOf(shift).some((end) => isClockWrong(end.clockErrorMs) || lostItsDate(end));
  const running = !out && !shift.overlap && !long;
  // A clock that was put right between In and Out would otherwise make up days of work.
  const known = shift.in !== null && out !== null && !backwards && !(long && wrongClock);
  const here = endsOf(shift).filter(({ projectId }) => projectId === first.projectId);
  const raised: Record<ShiftNote, boolean> = {
    noOut: !out && !running,
    noIn: !shift.in,
    overlap: here.length < endsOf(shift).length,
    long: long && known,
    wrongClock,
    outsideFence: here.some((event) => event.outsideFence),
    // Anonymising takes the position away, and leaves the distance.
    noLocation: here.some((event) => !positionOf(event) && event.distanceM === null),
    mockLocation: here.some((event) => event.mocked),
    lateEvent: false,
    clocksChanged: known && clocksChanged(first.at, out.at, timeZone),
  };
  return {
    inAt: shift.in?.at ?? null,
    outAt: out?.at ?? null,
    state: running ? 'running' : known ? 'counted' : 'unknown',
    notes: shiftNoteSchema.options.filter((note) => raised[note]),
  };
}

/** A supervisor has vouched for the events that they saw. One that came later may show more work. */
function asCorrected(
  { times, madeAt }: Correction,
  shift: Shift | null,
  timeZone: string,
): Reading {
  const cameLater = ({ receivedAt = madeAt }: Punch) => Date.parse(receivedAt) > Date.parse(madeAt);
  const notes: ShiftNote[] = shift && endsOf(shift).some(cameLater) ? ['lateEvent'] : [];
  if (!times) return { inAt: null, outAt: null, state: 'struckOut', notes };
  if (clocksChanged(times.inAt, times.outAt, timeZone)) notes.push('clocksChanged');
  return { ...times, state: 'counted', notes };
}

function noteOverlap(...shifts: WorkedShift[]) {
  for (const { notes } of shifts) if (!notes.includes('overlap')) notes.push('overlap');
}

/** An In that comes while another shift could still be running, as against a day later. */
function noteSecondIns(shifts: readonly WorkedShift[]) {
  shifts.forEach((shift, index) => {
    const next = shifts[index + 1];
    if (!shift.clocked?.overlap || !next) return;
    const untouched = shift.corrections.length + next.corrections.length === 0;
    if (untouched && next.datedAtMs - shift.datedAtMs < LONG_SHIFT_MS) noteOverlap(shift, next);
  });
}

// Seconds are dropped at each end, so that the hours are always those between the times shown.
const minuteOf = (instant: string | null) => Math.floor(Date.parse(instant ?? '') / MINUTE_MS);

export const minutesBetween = ({ inAt, outAt }: CorrectedTimes) => minuteOf(outAt) - minuteOf(inAt);

/** Notes shifts that share time. On one project, a shared minute counts only in the first. */
function countMinutes(shifts: readonly WorkedShift[]) {
  const spans = shifts
    .filter(({ state }) => state === 'counted')
    .map((shift) => ({ shift, from: minuteOf(shift.inAt), to: minuteOf(shift.outAt) }))
    .sort((a, b) => a.from - b.from);
  let unfinished: typeof spans = [];
  for (const span of spans) {
    unfinished = unfinished.filter(({ to }) => to > span.from);
    for (const other of unfinished) noteOverlap(other.shift, span.shift);
    const here = unfinished.filter(({ shift }) => shift.projectId === span.shift.projectId);
    span.shift.minutes = Math.max(0, span.to - Math.max(span.from, ...here.map(({ to }) => to)));
    unfinished.push(span);
  }
}

/** When it most likely began, whatever the phone's clock said. */
export const startOfShift = (shift: Pick<WorkedShift, 'corrections' | 'datedAtMs'>) => {
  const times = shift.corrections.at(-1)?.times;
  return times ? Date.parse(times.inAt) : shift.datedAtMs;
};

/** One person's hours on every project, oldest first. The phone and the timesheet both show these. */
export function workedShifts<Event extends Punch>(
  paired: readonly Shift<Event>[],
  allCorrections: readonly Correction[],
  zoneOf: (projectId: string) => string,
  nowMs: number,
): WorkedShift<Event>[] {
  const shifts = attach(paired, allCorrections).flatMap(({ clocked, corrections }) => {
    const added = corrections.find(({ times }) => times);
    const origin = clocked
      ? { ...clocked.first, datedAtMs: datedAtOf(clocked.first) }
      : added?.times && {
          ...added,
          id: added.shiftId ?? added.id,
          datedAtMs: Date.parse(added.times.inAt),
        };
    if (!origin) return [];
    const { id, projectId, datedAtMs } = origin;
    const [latest, timeZone] = [corrections.at(-1), zoneOf(projectId)];
    const reading = latest
      ? asCorrected(latest, clocked, timeZone)
      : clocked && asClocked(clocked, timeZone, nowMs);
    if (!reading) return [];
    const date = dayInZone(startOfShift({ corrections, datedAtMs }), timeZone);
    return { id, projectId, date, datedAtMs, ...reading, minutes: 0, clocked, corrections };
  });
  noteSecondIns(shifts);
  countMinutes(shifts);
  return shifts.sort((a, b) => startOfShift(a) - startOfShift(b));
}

export const totalMinutes = (shifts: readonly Pick<WorkedShift, 'minutes'>[]) =>
  shifts.reduce((sum, { minutes }) => sum + minutes, 0);

/** Hours as payroll takes them: 7 h 45 min is 7.75. */
export const decimalHours = (minutes: number) => Math.round((minutes * 100) / 60) / 100;

/** Why a correction cannot be added to these, its person's shifts around that time. */
export function correctionProblem(
  { projectId, shiftId, followsId, times }: CorrectionWrite,
  shifts: readonly WorkedShift[],
  nowMs: number,
) {
  const here = shifts.filter((shift) => shift.projectId === projectId);
  const target = here.find(({ id }) => id === shiftId);
  if (shiftId && !target) return 'shift_changed';
  if (followsId !== (target?.corrections.at(-1)?.id ?? null)) return 'shift_changed';
  if (!times) return null;
  if (Date.parse(times.outAt) > nowMs) return 'shift_in_future';
  if (target && Math.abs(Date.parse(times.inAt) - target.datedAtMs) > FURTHEST_MOVE_MS) {
    return 'shift_moved_too_far';
  }
  const clashes = (other: WorkedShift) =>
    other !== target &&
    other.state === 'counted' &&
    minuteOf(other.inAt) < minuteOf(times.outAt) &&
    minuteOf(other.outAt) > minuteOf(times.inAt);
  return here.some(clashes) ? 'shift_overlaps' : null;
}
