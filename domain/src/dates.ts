import { tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

type Instant = string | number | Date;

export const utcOffsetMinutes = (instant: Instant, timeZone: string) =>
  tzOffset(timeZone, new Date(instant));

/** The date on the wall at a site, whatever zone this device is in. */
export function dayInZone(instant: Instant, timeZone: string): string {
  const wallTime = new Date(instant).getTime() + utcOffsetMinutes(instant, timeZone) * 60_000;
  return new Date(wallTime).toISOString().slice(0, 10);
}

/** A day as local midnight, for formatters and pickers. `dayOfLocalDate` is its inverse. */
export const localDateOfDay = (day: string): Date => parseISO(day);
export const dayOfLocalDate = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');

export const shiftDay = (day: string, days: number) =>
  dayOfLocalDate(addDays(localDateOfDay(day), days));

export const mondayOf = (day: string) => dayOfLocalDate(startOfISOWeek(localDateOfDay(day)));
