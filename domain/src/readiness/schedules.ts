import { z } from 'zod';
import { assetTypeKey } from '../assets';
import { dayInZone, daysBetween, shiftDay } from '../dates';
import { startableTemplates, type Template } from '../forms/templates';
import { limits } from '../limits';
import { daySchema, idSchema } from '../primitives';

/** A check covers its own day and, after it, one day less than this. */
export const validDaysSchema = z.int().min(1).max(limits.validDays);

/** It names an asset type or a template, never both. */
export const scheduleSchema = z.object({
  assetType: z.string().nullable(),
  templateId: idSchema.nullable(),
  validDays: validDaysSchema,
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const validDaysOf = (schedules: readonly Schedule[], asset: { type: string }) =>
  schedules.find(({ assetType }) => assetType === assetTypeKey(asset.type))?.validDays ?? null;

export const schedulableKinds = ['inspection', 'form', 'briefing'] as const;

/** A withdrawn template cannot be filled in, so it is never due. */
export const scheduledTemplates = (
  schedules: readonly Schedule[],
  templates: readonly Template[],
) =>
  startableTemplates(templates, schedulableKinds).flatMap((template) => {
    const schedule = schedules.find(({ templateId }) => templateId === template.id);
    return schedule ? { template, validDays: schedule.validDays } : [];
  });

export const dueStateSchema = z.enum(['overdue', 'due', 'inDate']);
export type DueState = z.infer<typeof dueStateSchema>;

export const duenessSchema = z.object({
  state: dueStateSchema,
  validDays: validDaysSchema,
  /** Null when it has never been done, which makes it due. */
  lastDay: daySchema.nullable(),
  dueOn: daySchema,
  daysLate: z.int(),
});
export type Dueness = z.infer<typeof duenessSchema>;

export function duenessOf(lastDay: string | null, validDays: number, today: string): Dueness {
  // A check from the future means that this device's date is wrong, so it vouches for nothing.
  const dueOn = lastDay && lastDay <= today ? shiftDay(lastDay, validDays) : today;
  const daysLate = Math.max(0, daysBetween(dueOn, today));
  const state = daysLate > 0 ? 'overdue' : dueOn === today ? 'due' : 'inDate';
  return { state, validDays, lastDay, dueOn, daysLate };
}

/** The latest working day of these records. None counts for a day after it was submitted. */
export function lastDayDone(records: readonly { date: string; at: string }[], timeZone: string) {
  let last = '';
  for (const { date, at } of records) {
    if (date <= last) continue;
    const submittedOn = dayInZone(at, timeZone);
    if (submittedOn > last) last = date < submittedOn ? date : submittedOn;
  }
  return last || null;
}

export const isOwed = ({ state }: Dueness) => state !== 'inDate';

type Owing = { dueness: Dueness | null };

export const mostOverdueFirst = (a: Owing, b: Owing) =>
  (b.dueness?.daysLate ?? 0) - (a.dueness?.daysLate ?? 0);
