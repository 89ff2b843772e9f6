import { z } from 'zod';
import { daysBetween, daysIn, type DaySpan } from '../dates';
import { daySchema } from '../primitives';

export const coverSchema = z.enum([
  'checked',
  'covered',
  'due',
  'uncovered',
  'outOfUse',
  'notNeeded',
]);
export type Cover = z.infer<typeof coverSchema>;

export const registerDaySchema = z.object({ day: daySchema, cover: coverSchema });
export type RegisterDay = z.infer<typeof registerDaySchema>;

type Spells = readonly { from: string; until: string | null }[];

const isWithin = (spells: Spells, day: string) =>
  spells.some(({ from, until }) => from <= day && (!until || day < until));

export interface AssetPast {
  /** From the last one before the span. */
  checkDays: readonly string[];
  /** From a critical failure to its return to service, if it has had one. */
  stoppages: Spells;
  retirements?: Spells;
  /** Each setting of its type's validity, oldest first. */
  validities: readonly { from: string; validDays: number | null }[];
}

/**
 * Each day is judged by the validity that was in force on it, so that lengthening it hides no gap.
 * Days before the first setting are judged by that setting.
 */
export function registerDays(past: AssetPast, span: DaySpan, today: string): RegisterDay[] {
  const { checkDays, stoppages, retirements = [], validities } = past;

  const checked = new Set(checkDays);
  let lastDay = checkDays
    .filter((day) => day < span.from)
    .sort()
    .at(-1);

  function coverOn(day: string): Cover {
    if (checked.has(day)) lastDay = day;
    if (lastDay !== day && isWithin(retirements, day)) return 'notNeeded';
    if (isWithin(stoppages, day)) return 'outOfUse';
    if (lastDay === day) return 'checked';
    const { validDays } = validities.findLast(({ from }) => from <= day) ?? validities[0] ?? {};
    if (!validDays) return 'notNeeded';
    if (lastDay && daysBetween(lastDay, day) < validDays) return 'covered';
    return day === today ? 'due' : 'uncovered';
  }

  return daysIn(span).map((day) => ({ day, cover: coverOn(day) }));
}

/** The runs of uncovered days. */
export function gapsIn(days: readonly RegisterDay[]): DaySpan[] {
  const gaps: DaySpan[] = [];
  for (const [index, { day, cover }] of days.entries()) {
    if (cover !== 'uncovered') continue;
    const running = days[index - 1]?.cover === cover && gaps.at(-1);
    if (running) running.to = day;
    else gaps.push({ from: day, to: day });
  }
  return gaps;
}
