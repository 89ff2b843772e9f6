import { z } from 'zod';
import { mondayOf, shiftDay } from '../dates';
import { severitySchema } from '../defects/schemas';
import { daySchema, idSchema, instantSchema } from '../primitives';
import { recordKindSchema } from '../records/schemas';

/** A backlog is counted only this far, so that one which nobody clears never slows the page. */
export const MOST_COUNTED = 1_000;

export const FAILURE_DAYS = 30;
export const FINDING_DAYS = 7;
export const ACTIVITY_WEEKS = 12;

export const defectAgeSchema = z.enum(['week', 'month', 'older']);
export type DefectAge = z.infer<typeof defectAgeSchema>;

export const lastDays = (count: number, today: string) => ({
  from: shiftDay(today, 1 - count),
  to: today,
});

/** The days on which a defect of each age was raised. The chart and its lists both use them. */
export const daysOfAges = (today: string): Record<DefectAge, { from?: string; to?: string }> => ({
  week: { from: shiftDay(today, -6) },
  month: { from: shiftDay(today, -29), to: shiftDay(today, -7) },
  older: { to: shiftDay(today, -30) },
});

export const activityMondays = (today: string) =>
  Array.from({ length: ACTIVITY_WEEKS }, (_, index) =>
    shiftDay(mondayOf(today), 7 * (index + 1 - ACTIVITY_WEEKS)),
  );

export const questionSchema = z.object({ label: z.string(), templateTitle: z.string() });

/** A part is null while its module is off. */
export const dashboardSchema = z.object({
  today: daySchema,
  onSite: z.array(z.object({ id: idSchema, name: z.string(), since: instantSchema })).nullable(),
  awaitingReview: z.array(z.object({ kind: recordKindSchema, count: z.int() })),
  defects: z
    .object({
      open: z.array(z.object({ severity: severitySchema, age: defectAgeSchema, count: z.int() })),
      overdue: z.int(),
    })
    .nullable(),
  failingQuestions: z.array(
    questionSchema.extend({
      templateId: idSchema,
      key: z.string(),
      count: z.int(),
      /** How often its template was filled in. */
      outOf: z.int(),
    }),
  ),
  activity: z.array(z.object({ monday: daySchema, records: z.int(), defects: z.int() })),
  findings: z.int(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
