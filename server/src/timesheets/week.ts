import type { ClockEvent, DaySpan, WorkedShift } from '@toeboard/domain';
import type { TimesheetShift } from '@toeboard/domain/admin';
import type { Db } from '../database/statements';
import type { Site } from '../reports/site';
import { readWorkedShifts } from './read';

function timesheetShiftOf({ clocked, ...shift }: WorkedShift<ClockEvent>): TimesheetShift {
  const endOf = (event: ClockEvent | null = null) =>
    event && { at: event.at, detail: event.projectId === shift.projectId ? event : null };
  return { ...shift, clockedIn: endOf(clocked?.in), clockedOut: endOf(clocked?.out) };
}

export async function readTimesheet(db: Db, site: Site, week: DaySpan) {
  const crew = await readWorkedShifts(db, site, week);
  const people = crew.map(({ id, name, shifts }) => ({
    id,
    name,
    shifts: shifts.map(timesheetShiftOf),
  }));
  return { ...week, people };
}
