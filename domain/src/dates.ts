import { tzOffset } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

type Instant = string | number | Date;

const DAY_MS = 86_400_000;
const MOST_DAYS_KEPT = 5_000;

// Asking a zone is slow, so each zone keeps its offsets at the starts of UTC days.
const offsetsByZone = new Map<string, Map<number, number>>();

function offsetAtStartOf(day: number, timeZone: string) {
  let offsets = offsetsByZone.get(timeZone);
  if (!offsets || offsets.size > MOST_DAYS_KEPT)
    offsetsByZone.set(timeZone, (offsets = new Map<number, number>()));
  let offset = offsets.get(day);
  if (offset === undefined) offsets.set(day, (offset = tzOffset(timeZone, new Date(day * DAY_MS))));
  return offset;
}

/** An old phone lacks newer zones, such as Europe/Kyiv. It is on site, so its own zone stands in. */
export function utcOffsetMinutes(instant: Instant, timeZone: string): number {
  const date = new Date(instant);
  const day = Math.floor(date.getTime() / DAY_MS);
  const atStart = offsetAtStartOf(day, timeZone);
  const clocksChange = atStart !== offsetAtStartOf(day + 1, timeZone);
  const offset = clocksChange ? tzOffset(timeZone, date) : atStart;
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
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, -'T00:00:00.000Z'.length);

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

export const daysIn = ({ from, to }: DaySpan): string[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, days) => shiftDay(from, days));
