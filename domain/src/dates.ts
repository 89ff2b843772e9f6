import { tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

type Instant = string | number | Date;

/** An old phone lacks newer zones, such as Europe/Kyiv. It is on site, so its own zone stands in. */
export function utcOffsetMinutes(instant: Instant, timeZone: string): number {
  const date = new Date(instant);
  const offset = tzOffset(timeZone, date);
  return Number.isNaN(offset) ? -date.getTimezoneOffset() : offset;
}

function onTheWall(instant: Instant, timeZone: string): string {
  const wallTime = new Date(instant).getTime() + utcOffsetMinutes(instant, timeZone) * 60_000;
  return new Date(wallTime).toISOString();
}

/** The date on the wall at a site, whatever zone this device is in. */
export const dayInZone = (instant: Instant, timeZone: string) =>
  onTheWall(instant, timeZone).slice(0, 10);

/** The time on the wall at a site, as HH:MM. */
export const timeInZone = (instant: Instant, timeZone: string) =>
  onTheWall(instant, timeZone).slice(11, 16);

const DAY_MS = 86_400_000;

/** When a site's clocks first show this HH:MM on this day. Null in the hour that they skip. */
export function instantInZone(day: string, time: string, timeZone: string): string | null {
  const wallMs = Date.parse(`${day}T${time}:00Z`);
  const shown = [-DAY_MS, DAY_MS]
    .map((stepMs) => wallMs - utcOffsetMinutes(wallMs + stepMs, timeZone) * 60_000)
    .find((instant) => onTheWall(instant, timeZone).startsWith(`${day}T${time}`));
  return shown === undefined ? null : new Date(shown).toISOString();
}

/** A day as local midnight, for formatters and pickers. `dayOfLocalDate` is its inverse. */
export const localDateOfDay = (day: string): Date => parseISO(day);
export const dayOfLocalDate = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');

export const shiftDay = (day: string, days: number) =>
  dayOfLocalDate(addDays(localDateOfDay(day), days));

export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const mondayOf = (day: string) => dayOfLocalDate(startOfISOWeek(localDateOfDay(day)));

/** Both days are included. */
export interface DaySpan {
  from: string;
  to: string;
}

export const weekOf = (day: string): DaySpan => ({
  from: mondayOf(day),
  to: shiftDay(mondayOf(day), 6),
});

export function daysIn({ from, to }: DaySpan): string[] {
  const days = [];
  for (let day = from; day <= to; day = shiftDay(day, 1)) days.push(day);
  return days;
}
