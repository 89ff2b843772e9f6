import {
  correctedTimesSchema,
  correctionReasonSchema,
  dayInZone,
  idSchema,
  instantInZone,
  LONGEST_CORRECTED_HOURS,
  shiftDay,
  timeInZone,
  type CorrectedTimes,
} from '@toeboard/domain';
import { reportDaySchema, type TimesheetShift } from '@toeboard/domain/admin';
import { z } from 'zod';
import { i18n } from '../lib/i18n';

type Typed = Record<'day' | 'inTime' | 'outTime', string>;
type Ends = Partial<Pick<TimesheetShift, 'inAt' | 'outAt'>>;

const timeSchema = z.iso.time({ precision: -1 });

/** Reads times on the site's clock. An Out that is earlier than its In is on the next day. */
export const typedTimesSchema = (timeZone: string, before: Ends = {}) =>
  z
    .object({ day: reportDaySchema, inTime: timeSchema, outTime: timeSchema })
    .transform(({ day, inTime, outTime }, context): CorrectedTimes => {
      function refuse(field: keyof Typed, message: string) {
        context.addIssue({ code: 'custom', path: [field], message });
        return z.NEVER;
      }
      // An end that was not retyped keeps its instant, which matters in the hour that comes twice.
      const instantOf = (on: string, time: string, kept?: string | null) =>
        kept && dayInZone(kept, timeZone) === on && timeInZone(kept, timeZone) === time
          ? kept
          : instantInZone(on, time, timeZone);
      const inAt = instantOf(day, inTime, before.inAt);
      const outAt = instantOf(outTime < inTime ? shiftDay(day, 1) : day, outTime, before.outAt);
      if (!inAt || !outAt)
        return refuse(inAt ? 'outTime' : 'inTime', i18n.t('timesheets.form.skipped'));
      return (
        correctedTimesSchema.safeParse({ inAt, outAt }).data ??
        refuse('outTime', i18n.t('timesheets.form.length', { hours: LONGEST_CORRECTED_HOURS }))
      );
    });

export const correctionFormSchema = (timesSchema: ReturnType<typeof typedTimesSchema>) =>
  z.object({ userId: idSchema, reason: correctionReasonSchema }).and(
    z.discriminatedUnion('verdict', [
      z.object({ verdict: z.literal('count'), times: timesSchema }),
      z.object({
        verdict: z.literal('strikeOut'),
        times: z.custom<Typed>().transform(() => null),
      }),
    ]),
  );
