import { z } from 'zod';
import type { Module } from '../accounts';
import { assetSchema, idsOfAsset, type Asset } from '../assets';
import { LONG_SHIFT_MS } from '../clock/shifts';
import { startOfShift, totalMinutes, type WorkedShift } from '../clock/worked-shifts';
import { dayInZone, shiftDay, timeInZone } from '../dates';
import type { Template } from '../forms/templates';
import { daySchema, idSchema } from '../primitives';
import { searchable } from '../records/gist';
import { dayworkTotals } from '../records/kinds';
import type { SiteRecord } from '../records/schemas';

const HOUR_MS = 3_600_000;
const NIGHT = { from: '18:00', to: '06:00' };

// Dayworks are written to the quarter of an hour.
const ROUNDING_MINUTES = 15;

// A crew can be briefed in the cabin before anyone clocks in.
const BRIEFED_EARLY_MS = HOUR_MS;
const USUAL_SHIFT_MS = 10 * HOUR_MS;

const evidenceSchema = z.object({ id: idSchema, reference: z.int(), title: z.string() });

export const findingSchema = z.discriminatedUnion('check', [
  z.object({
    check: z.literal('dayworkHours'),
    day: daySchema,
    chargedMinutes: z.number(),
    clockedMinutes: z.number(),
    dayworks: z.array(evidenceSchema),
  }),
  z.object({
    check: z.literal('uncheckedPlant'),
    day: daySchema,
    asset: assetSchema.pick({ id: true, tag: true, name: true }),
    chargedMinutes: z.number(),
    dayworks: z.array(evidenceSchema),
  }),
  z.object({
    check: z.literal('missedBriefing'),
    day: daySchema,
    people: z.array(z.object({ id: idSchema, name: z.string() })),
    briefings: z.array(evidenceSchema),
  }),
]);
export type Finding = z.infer<typeof findingSchema>;
export type CrossCheck = Finding['check'];

const modulesOfCheck: Record<CrossCheck, Module[]> = {
  dayworkHours: ['daywork', 'clock'],
  uncheckedPlant: ['daywork', 'assets'],
  missedBriefing: ['briefings', 'clock'],
};

export const crossChecks = Object.keys(modulesOfCheck) as CrossCheck[];

/** A check is made only while both of the things that it compares can be captured. */
export const modulesLackedBy = (check: CrossCheck, modules: readonly Module[]) =>
  modulesOfCheck[check].filter((module) => !modules.includes(module));

export type CheckedRecord = z.infer<typeof evidenceSchema> &
  Pick<SiteRecord, 'kind' | 'status' | 'date' | 'authorId' | 'lines' | 'attendees'> &
  Pick<Template, 'induction'>;

export interface RegisteredPlant extends Pick<Asset, 'id' | 'aliases' | 'tag' | 'name'> {
  /** Its type has a published check. */
  checkable: boolean;
  /** On any project, since plant moves. Each has the time at which it was first submitted. */
  checks: Pick<SiteRecord, 'date' | 'submittedAt'>[];
}

/** What happened on one project, from the day before those checked to the day after. */
export interface SiteDays {
  timeZone: string;
  modules: readonly Module[];
  /** The day on which somebody first clocked in here. */
  clockingSince: string | null;
  crew: { id: string; name: string; shifts: WorkedShift[] }[];
  /** Dayworks and briefings. */
  records: CheckedRecord[];
  plant: RegisteredPlant[];
}

const plainly = (text: string) => searchable(text).trim().replace(/\s+/g, ' ');
const minutesOf = (hours: number) => Math.round(hours * 60);

function endOfShift(shift: WorkedShift) {
  const { state, inAt, outAt } = shift;
  const known = state === 'counted' && inAt && outAt;
  const lengthMs = known ? Date.parse(outAt) - Date.parse(inAt) : USUAL_SHIFT_MS;
  return startOfShift(shift) + Math.min(lengthMs, LONG_SHIFT_MS);
}

/** A returned daywork charges nothing until it comes back. */
const dayworksOn = ({ records }: SiteDays, day: string) =>
  records.filter(
    ({ kind, date, status }) => kind === 'daywork' && date === day && status !== 'returned',
  );

function dayworkHours(site: SiteDays, day: string): Finding[] {
  if (!site.clockingSince || day < site.clockingSince) return [];
  const labourOf = ({ lines }: CheckedRecord) => minutesOf(dayworkTotals(lines ?? []).labourHours);
  const dayworks = dayworksOn(site, day).filter((daywork) => labourOf(daywork) > 0);
  const chargedMinutes = dayworks.reduce((sum, daywork) => sum + labourOf(daywork), 0);
  if (chargedMinutes === 0) return [];
  // A night's daywork may bear either of its two dates.
  const shifts = site.crew
    .flatMap((person) => person.shifts)
    .filter(({ state }) => state !== 'struckOut')
    .filter((shift) => [shift.date, dayInZone(endOfShift(shift), site.timeZone)].includes(day));
  const clockedMinutes = totalMinutes(shifts);
  const doubtMinutes = shifts.reduce(
    (sum, { state }) => sum + (state === 'counted' ? ROUNDING_MINUTES : LONG_SHIFT_MS / 60_000),
    0,
  );
  if (chargedMinutes <= clockedMinutes + doubtMinutes) return [];
  return [{ check: 'dayworkHours', day, chargedMinutes, clockedMinutes, dayworks }];
}

function uncheckedPlant(site: SiteDays, day: string): Finding[] {
  const { timeZone, plant } = site;
  const covers = ({ date, submittedAt }: RegisteredPlant['checks'][number]) => {
    const made = `${dayInZone(submittedAt, timeZone)} ${timeInZone(submittedAt, timeZone)}`;
    const [from, to] = [`${shiftDay(day, -1)} ${NIGHT.from}`, `${shiftDay(day, 1)} ${NIGHT.to}`];
    return date === day || (made >= from && made < to);
  };
  // A typed name could be a hired machine of the same kind, so only a tag stands for an asset.
  const linesOf = ({ lines }: CheckedRecord, asset: RegisteredPlant) =>
    (lines ?? []).filter(({ assetId, label }) =>
      assetId ? idsOfAsset(asset).includes(assetId) : label === asset.tag,
    );
  const charged = dayworksOn(site, day);

  return plant.flatMap((asset): Finding[] => {
    if (!asset.checkable || asset.checks.some(covers)) return [];
    const hoursOn = (daywork: CheckedRecord) => dayworkTotals(linesOf(daywork, asset)).plantHours;
    const dayworks = charged.filter((daywork) => hoursOn(daywork) > 0);
    if (dayworks.length === 0) return [];
    const chargedMinutes = minutesOf(dayworks.reduce((sum, each) => sum + hoursOn(each), 0));
    return [{ check: 'uncheckedPlant', day, asset, chargedMinutes, dayworks }];
  });
}

/** Held during the shift or, for a day shift, earlier that day: a latecomer needs briefing too. */
function wasMeantFor(briefing: CheckedRecord, shift: WorkedShift, timeZone: string) {
  const heldMs = Math.min(
    ...(briefing.attendees ?? []).map(({ signedAt }) => Date.parse(signedAt)),
  );
  const startMs = startOfShift(shift);
  const byDay = (instant: number) => {
    const time = timeInZone(instant, timeZone);
    return time >= NIGHT.to && time < NIGHT.from;
  };
  const sameDayShift =
    briefing.date === shift.date &&
    byDay(startMs) &&
    dayInZone(endOfShift(shift), timeZone) === shift.date;
  // One that was signed on another day says nothing about the hour at which it was held.
  if (byDay(heldMs) && dayInZone(heldMs, timeZone) !== briefing.date) return sameDayShift;
  if (heldMs > endOfShift(shift)) return false;
  return heldMs >= startMs - BRIEFED_EARLY_MS || (sameDayShift && byDay(heldMs));
}

function missedBriefing({ records, crew, timeZone }: SiteDays, day: string): Finding[] {
  const held = records.filter(({ kind }) => kind === 'briefing');
  const forCrew = held.filter(({ induction }) => !induction);
  const absences = crew.flatMap(({ id, name, shifts }) => {
    const worked = shifts.filter(({ date, inAt }) => date === day && inAt);
    const meant = forCrew.filter((each) =>
      worked.some((shift) => wasMeantFor(each, shift, timeZone)),
    );
    const attended = ({ authorId, attendees }: CheckedRecord) =>
      authorId === id ||
      attendees?.some((each) =>
        each.userId ? each.userId === id : plainly(each.name) === plainly(name),
      );
    if (meant.length === 0) return [];
    const briefed = [...meant, ...held.filter(({ date }) => date === day)].some(attended);
    return briefed ? [] : { person: { id, name }, meant };
  });
  if (absences.length === 0) return [];
  const briefings = [...new Set(absences.flatMap(({ meant }) => meant))];
  return [
    { check: 'missedBriefing', day, people: absences.map(({ person }) => person), briefings },
  ];
}

const finders = { dayworkHours, uncheckedPlant, missedBriefing };

/** Where one day's paperwork disagrees with itself. */
export const findingsOn = (site: SiteDays, day: string): Finding[] =>
  crossChecks
    .filter((check) => modulesLackedBy(check, site.modules).length === 0)
    .flatMap((check) => finders[check](site, day));
