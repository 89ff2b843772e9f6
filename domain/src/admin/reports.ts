import { z } from 'zod';
import { doneSchema } from '../accounts';
import { correctionSchema, correctionWriteSchema } from '../clock/corrections';
import { clockEventSchema } from '../clock/schemas';
import { hasException, shiftNoteSchema, shiftStateSchema } from '../clock/worked-shifts';
import { fieldKeySchema } from '../forms/templates';
import { mailKindSchema } from '../mail';
import { daySchema, idSchema, instantSchema } from '../primitives';
import { findingSchema } from '../reports/cross-checks';
import { dashboardSchema, questionSchema } from '../reports/dashboard';
import { byId, type EndpointTable } from './endpoint';
import { flagSchema } from './queries';

const clockedEndSchema = z
  .object({
    at: instantSchema,
    /** Null for an Out on another project, of which only the time is told. */
    detail: clockEventSchema
      .pick({ outsideFence: true, distanceM: true, clockErrorMs: true, mocked: true })
      .nullable(),
  })
  .nullable();

export const timesheetShiftSchema = z.object({
  id: idSchema,
  date: daySchema,
  inAt: instantSchema.nullable(),
  outAt: instantSchema.nullable(),
  state: shiftStateSchema,
  minutes: z.int(),
  notes: z.array(shiftNoteSchema),
  clockedIn: clockedEndSchema,
  clockedOut: clockedEndSchema,
  corrections: z.array(correctionSchema),
});
export type TimesheetShift = z.infer<typeof timesheetShiftSchema>;

const timesheetPersonSchema = z.object({
  id: idSchema,
  name: z.string(),
  shifts: z.array(timesheetShiftSchema),
});
export type TimesheetPerson = z.infer<typeof timesheetPersonSchema>;

/** Reports look a few days to either side, which must be dates too. */
export const reportDaySchema = daySchema.refine((day) => day >= '1970' && day < '3000');

export const timesheetQuerySchema = z.object({
  /** Any day of the week. By default, today. */
  week: reportDaySchema.optional(),
  /** Gives yesterday and today instead, which hold every shift that is running. */
  onSite: flagSchema,
});

export const shiftFilterSchema = z.object({
  userId: idSchema.optional(),
  day: reportDaySchema.optional(),
  exceptions: flagSchema,
});

/** The people who have shifts that pass the filter, each with only those. */
export const narrowedCrew = <
  Person extends { id: string; shifts: Pick<TimesheetShift, 'date' | 'notes'>[] },
>(
  people: readonly Person[],
  { userId, day, exceptions }: z.infer<typeof shiftFilterSchema>,
): Person[] =>
  people
    .filter(({ id }) => !userId || id === userId)
    .map((person) => ({
      ...person,
      shifts: person.shifts.filter(
        (shift) => (!day || shift.date === day) && (!exceptions || hasException(shift)),
      ),
    }))
    .filter(({ shifts }) => shifts.length > 0);

export const findingsQuerySchema = z.object({
  /** The last of the seven days. By default, today. */
  to: reportDaySchema.optional(),
});

const mailSettingsSchema = z.object({
  wanted: z.array(mailKindSchema).max(mailKindSchema.options.length),
});

const periodSchema = z.object({ from: daySchema, to: daySchema });

export const reportEndpoints = {
  getDashboard: {
    summary: 'Read a project’s dashboard',
    method: 'GET',
    path: '/admin/projects/:id/dashboard',
    who: 'staff',
    params: byId,
    reply: dashboardSchema,
  },
  getQuestion: {
    summary: 'Read the latest wording of a template’s question',
    method: 'GET',
    path: '/admin/templates/:id/questions/:key',
    who: 'staff',
    params: byId.extend({ key: fieldKeySchema }),
    reply: questionSchema,
  },
  getTimesheet: {
    summary: 'Read a week’s shifts on a project, by person',
    method: 'GET',
    path: '/admin/projects/:id/timesheet',
    who: 'staff',
    params: byId,
    query: timesheetQuerySchema,
    reply: periodSchema.extend({ people: z.array(timesheetPersonSchema) }),
  },
  correctShift: {
    summary: 'Correct, add or strike out a shift',
    method: 'POST',
    path: '/admin/shift-corrections',
    who: 'staff',
    body: correctionWriteSchema,
    reply: doneSchema,
  },
  listFindings: {
    summary: 'Cross-check seven days of a project, newest first',
    method: 'GET',
    path: '/admin/projects/:id/cross-checks',
    who: 'staff',
    params: byId,
    query: findingsQuerySchema,
    reply: periodSchema.extend({ findings: z.array(findingSchema) }),
  },
  getMailSettings: {
    summary: 'Read which kinds of mail you get',
    method: 'GET',
    path: '/admin/mail-settings',
    who: 'staff',
    reply: mailSettingsSchema,
  },
  setMailSettings: {
    summary: 'Choose which kinds of mail you get',
    method: 'PUT',
    path: '/admin/mail-settings',
    who: 'staff',
    body: mailSettingsSchema,
    reply: doneSchema,
  },
} as const satisfies EndpointTable;
