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
import { mapPages, yesOrNo, type Column, type ColumnName } from '../exports/table';
import { serveTable, type TableExport } from '../exports/table-routes';
import { wallClock } from '../exports/wall-clock';
import type { Routes } from '../http/routes';
import type { Words } from '../locales/words';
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

const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

const inWords = ({ plain }: Words, notes: ShiftNote[]) =>
  [...new Set(notes)].map((note) => plain.terms.shiftNote[note]).join('; ');

/** Blank, and not nought, where no shift was counted. */
const hoursOf = (shifts: WorkedShift[]) =>
  shifts.some(({ state }) => state === 'counted') ? decimalHours(totalMinutes(shifts)) : null;

const whoAndWhere: Column<WeekRow>[] = [
  { title: 'name', value: ({ person }) => person.name },
  { title: 'email', value: ({ person }) => person.email },
  { title: 'projectCode', value: ({ site }) => site.code },
  { title: 'project', value: ({ site }) => site.name },
  { title: 'weekStarting', type: 'day', value: ({ monday }) => monday },
];

const timeColumn = (
  title: ColumnName,
  instantOf: (shift: WorkedShift) => string | null | undefined,
): Column<ShiftRow> => ({
  title,
  type: 'time',
  value: ({ onSite, shift }) => onSite(instantOf(shift)),
});

const shiftColumns: Column<ShiftRow>[] = [
  ...whoAndWhere,
  { title: 'date', type: 'day', value: ({ shift }) => shift.date },
  timeColumn('in', ({ inAt }) => inAt),
  timeColumn('out', ({ outAt }) => outAt),
  { title: 'hours', value: ({ shift }) => hoursOf([shift]) },
  { title: 'minutes', value: ({ shift }) => (shift.state === 'counted' ? shift.minutes : null) },
  { title: 'status', value: ({ shift }, { plain }) => plain.terms.shiftState[shift.state] },
  { title: 'notes', value: ({ shift }, words) => inWords(words, shift.notes) },
  timeColumn('clockedIn', ({ clocked }) => clocked?.in?.at),
  timeColumn('clockedOut', ({ clocked }) => clocked?.out?.at),
  { title: 'correctedBy', value: ({ shift }) => shift.corrections.at(-1)?.authorName },
  timeColumn('correctedAt', ({ corrections }) => corrections.at(-1)?.madeAt),
  { title: 'reason', value: ({ shift }) => shift.corrections.at(-1)?.reason },
  {
    title: 'selfCorrected',
    value: ({ shift }, words) => yesOrNo(words, shift.corrections.slice(-1).some(isSelfCorrection)),
  },
  { title: 'timeZone', value: ({ site }) => site.timeZone },
  { title: 'shiftId', value: ({ shift }) => shift.id },
];

const countColumn = (
  title: ColumnName,
  counts: (shift: WorkedShift) => boolean,
): Column<WeekRow> => ({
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
  { title: 'totalHours', value: ({ person }) => decimalHours(totalMinutes(person.shifts)) },
  { title: 'totalMinutes', value: ({ person }) => totalMinutes(person.shifts) },
  countColumn('shiftsNotCounted', ({ state }) => state === 'unknown' || state === 'running'),
  countColumn('shiftsCorrected', ({ corrections }) => corrections.length > 0),
  countColumn('shiftsWithExceptions', hasException),
  {
    title: 'exceptions',
    value: ({ person }, words) =>
      inWords(words, person.shifts.flatMap(({ notes }) => notes).filter(isException)),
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
