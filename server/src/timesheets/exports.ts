import {
  crewClockRefusal,
  dayInZone,
  decimalHours,
  hasException,
  idSchema,
  isException,
  isSelfCorrection,
  shiftDay,
  totalMinutes,
  weekOf,
  type ShiftNote,
  type WorkedShift,
} from '@toeboard/domain';
import { narrowedCrew, reportDaySchema, shiftFilterSchema } from '@toeboard/domain/admin';
import type { z } from 'zod';
import type { Caller } from '../auth/callers';
import { uncompiled } from '../database/transactions';
import { mapPages, yesOrNo, type Column } from '../exports/table';
import { serveTable, type TableExport } from '../exports/table-routes';
import { wallClock } from '../exports/wall-clock';
import type { Routes } from '../http/routes';
import { openSites, type Site } from '../reports/site';
import type { Backend } from '../services';
import { firstChanceOfWork, readWorkedShifts, type CrewMember } from './read';

const filters = shiftFilterSchema.extend({
  projectId: idSchema.optional(),
  /** Working days, both included. */
  from: reportDaySchema.optional(),
  to: reportDaySchema.optional(),
});
type Filters = z.infer<typeof filters>;

interface WeekRow {
  site: Site;
  onSite: ReturnType<typeof wallClock>;
  monday: string;
  person: CrewMember;
}

type ShiftRow = WeekRow & { shift: WorkedShift };

/** A page for each week in which somebody worked, so memory does not grow with the period. */
async function* readWeeks({ pool }: Backend, sites: Site[], given: Filters) {
  const { from = '1970-01-01', to } = given;
  for (const site of sites) {
    const onSite = wallClock(site.timeZone);
    for (let day = from; ;) {
      const nextMs = await firstChanceOfWork(pool, site, day);
      if (nextMs === null) break;
      if (dayInZone(nextMs, site.timeZone) > day) day = dayInZone(nextMs, site.timeZone);
      if (to && day > to) break;
      const week = weekOf(day);
      const span = { from: day, to: to && to < week.to ? to : week.to };
      const crew = await uncompiled(pool, (db) => readWorkedShifts(db, site, span));
      yield narrowedCrew(crew, given).map((person): WeekRow => ({
        site,
        onSite,
        monday: week.from,
        person,
      }));
      day = shiftDay(week.to, 1);
    }
  }
}

const openWeeks = async (backend: Backend, caller: Caller, given: Filters) =>
  readWeeks(backend, await openSites(backend, caller, given.projectId, crewClockRefusal), given);

const NOTE_WORDS: Record<ShiftNote, string> = {
  noOut: 'No Out',
  noIn: 'No In',
  overlap: 'Overlap',
  long: 'Long shift',
  wrongClock: 'Wrong phone clock',
  outsideFence: 'Outside the fence',
  noLocation: 'No location',
  mockLocation: 'Mock location',
  lateEvent: 'Synced after the correction',
  clocksChanged: 'Clocks changed',
};

const STATE_WORDS: Record<WorkedShift['state'], string> = {
  counted: 'Counted',
  running: 'Still on shift',
  unknown: 'Not counted',
  struckOut: 'Struck out',
};

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

const inWords = (notes: ShiftNote[]) =>
  [...new Set(notes)].map((note) => NOTE_WORDS[note]).join('; ');

/** Blank, and not nought, where no shift was counted. */
const hoursOf = (shifts: WorkedShift[]) =>
  shifts.some(({ state }) => state === 'counted') ? decimalHours(totalMinutes(shifts)) : null;

const whoAndWhere: Column<WeekRow>[] = [
  { title: 'Name', value: ({ person }) => person.name },
  { title: 'Email', value: ({ person }) => person.email },
  { title: 'Project code', value: ({ site }) => site.code },
  { title: 'Project', value: ({ site }) => site.name },
  { title: 'Week starting', type: 'day', value: ({ monday }) => monday },
];

const timeColumn = (
  title: string,
  instantOf: (shift: WorkedShift) => string | null | undefined,
): Column<ShiftRow> => ({
  title,
  type: 'time',
  value: ({ onSite, shift }) => onSite(instantOf(shift)),
});

const shiftColumns: Column<ShiftRow>[] = [
  ...whoAndWhere,
  { title: 'Date', type: 'day', value: ({ shift }) => shift.date },
  timeColumn('In', ({ inAt }) => inAt),
  timeColumn('Out', ({ outAt }) => outAt),
  { title: 'Hours', value: ({ shift }) => hoursOf([shift]) },
  { title: 'Minutes', value: ({ shift }) => (shift.state === 'counted' ? shift.minutes : null) },
  { title: 'Status', value: ({ shift }) => STATE_WORDS[shift.state] },
  { title: 'Notes', value: ({ shift }) => inWords(shift.notes) },
  timeColumn('Clocked in', ({ clocked }) => clocked?.in?.at),
  timeColumn('Clocked out', ({ clocked }) => clocked?.out?.at),
  { title: 'Corrected by', value: ({ shift }) => shift.corrections.at(-1)?.authorName },
  timeColumn('Corrected at', ({ corrections }) => corrections.at(-1)?.madeAt),
  { title: 'Reason', value: ({ shift }) => shift.corrections.at(-1)?.reason },
  {
    title: 'Self-corrected',
    value: ({ shift }) => yesOrNo(shift.corrections.slice(-1).some(isSelfCorrection)),
  },
  { title: 'Time zone', value: ({ site }) => site.timeZone },
  { title: 'Shift ID', value: ({ shift }) => shift.id },
];

const countColumn = (title: string, counts: (shift: WorkedShift) => boolean): Column<WeekRow> => ({
  title,
  value: ({ person }) => person.shifts.filter(counts).length,
});

const weekColumns: Column<WeekRow>[] = [
  ...whoAndWhere,
  ...WEEKDAYS.map((title, index) => ({
    title,
    value: ({ person, monday }: WeekRow) =>
      hoursOf(person.shifts.filter(({ date }) => date === shiftDay(monday, index))),
  })),
  { title: 'Total hours', value: ({ person }) => decimalHours(totalMinutes(person.shifts)) },
  { title: 'Total minutes', value: ({ person }) => totalMinutes(person.shifts) },
  countColumn('Shifts not counted', ({ state }) => state === 'unknown' || state === 'running'),
  countColumn('Shifts corrected', ({ corrections }) => corrections.length > 0),
  countColumn('Shifts with exceptions', hasException),
  {
    title: 'Exceptions',
    value: ({ person }) => inWords(person.shifts.flatMap(({ notes }) => notes).filter(isException)),
  },
];

export const shiftsExport: TableExport<typeof filters> = {
  name: 'timesheets',
  summary: 'Export timesheets, with a row for each shift',
  filters,
  open: async (...request) => ({
    columns: shiftColumns,
    pages: mapPages(await openWeeks(...request), (row) =>
      row.person.shifts.map((shift) => ({ ...row, shift })),
    ),
  }),
};

// A week's total of only some shifts could be paid as if it were the whole.
const weekFilters = filters.omit({ day: true, exceptions: true });

const weeklyHoursExport: TableExport<typeof weekFilters> = {
  name: 'weekly-hours',
  summary: 'Export timesheets, with a row for each person and week',
  filters: weekFilters,
  open: async (...request) => ({ columns: weekColumns, pages: await openWeeks(...request) }),
};

export const timesheetExportRoutes: Routes = (app, services, guards) => {
  for (const table of [shiftsExport, weeklyHoursExport]) serveTable(app, services, guards, table);
};
