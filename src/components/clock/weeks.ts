import { mondayOf, shiftDate, shiftDurationMs, type Shift } from '@toeboard/domain';
import type { OwnPunch } from '~/services/clock';

export type OwnShift = Shift<OwnPunch>;

export const punchesOf = (shift: OwnShift) => [shift.in, shift.out].filter((each) => each !== null);

export const isRefused = (shift: OwnShift) =>
  punchesOf(shift).some(({ syncState }) => syncState === 'refused');

/** This week and every week with a shift, oldest first. A shift belongs to the day it began. */
export function weeksOf(shifts: OwnShift[], today: string, zoneOf: (shift: OwnShift) => string) {
  const weeks = new Map<string, OwnShift[]>([[mondayOf(today), []]]);
  for (const shift of shifts) {
    const monday = mondayOf(shiftDate(shift, zoneOf(shift)));
    weeks.set(monday, [shift, ...(weeks.get(monday) ?? [])]);
  }
  return new Map([...weeks].sort(([a], [b]) => a.localeCompare(b)));
}

/** The hours of finished shifts, leaving out any that the server refused. */
export function totalOf(shifts: OwnShift[]) {
  const durations = shifts.flatMap((shift) =>
    isRefused(shift) ? [] : (shiftDurationMs(shift) ?? []),
  );
  return { count: durations.length, durationMs: durations.reduce((sum, each) => sum + each, 0) };
}
