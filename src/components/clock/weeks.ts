import { mondayOf, type Shift, type WorkedShift } from '@toeboard/domain';
import type { OwnPunch } from '~/services/clock';

export type OwnShift = Shift<OwnPunch>;
export type OwnWorkedShift = WorkedShift<OwnPunch>;

export const punchesOf = (shift: OwnShift | null) =>
  [shift?.in, shift?.out].filter((each) => each != null);

export const isRefused = (shift: OwnShift | null) =>
  punchesOf(shift).some(({ syncState }) => syncState === 'refused');

/** This week and every week with a shift, oldest first. A shift belongs to the day it began. */
export function weeksOf(shifts: OwnWorkedShift[], today: string) {
  const weeks = new Map<string, OwnWorkedShift[]>([[mondayOf(today), []]]);
  for (const shift of shifts) {
    const monday = mondayOf(shift.date);
    weeks.set(monday, [shift, ...(weeks.get(monday) ?? [])]);
  }
  return new Map([...weeks].sort(([a], [b]) => a.localeCompare(b)));
}
