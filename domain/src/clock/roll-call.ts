import type { Correction } from './corrections';
import { likelyTimeOf, LONG_SHIFT_MS, openShift, pairShifts, type Punch } from './shifts';
import { withCorrections } from './worked-shifts';

/** It looks at this many of the latest days on which anyone clocked, whatever the phone's date. */
export const ROLL_CALL_DAYS = 2;

export interface Mustered {
  id: string;
  name: string;
  /** When they clocked in. Null for someone who was added at the muster point. */
  sinceMs: number | null;
  here: boolean;
  /** A later sync showed that they had clocked out. They stay on the list to be accounted for. */
  clockedOut?: boolean;
}

export interface RollCall {
  startedAt: string;
  /** The sync that the list comes from. Null if the project has never synced to its end. */
  asOf: string | null;
  people: Mustered[];
  finishedAt: string | null;
}

/** Those whose last event is an In that no correction has ended, by name. */
export function whoIsClockedIn(
  events: readonly Punch[],
  corrections: readonly Correction[],
): Mustered[] {
  const byPerson = new Map<string, Map<string, Punch>>();
  for (const event of events) {
    const own = byPerson.get(event.userId) ?? new Map<string, Punch>();
    byPerson.set(event.userId, own.set(event.id, event));
  }
  return [...byPerson]
    .flatMap(([id, own]) => {
      const theirs = corrections.filter(({ userId }) => userId === id);
      return openShift(withCorrections(pairShifts([...own.values()]), theirs))?.first ?? [];
    })
    .map((event) => ({
      id: event.userId,
      name: event.userName,
      sinceMs: likelyTimeOf(event),
      here: false,
    }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

/** Newer knowledge adds people at the end. It removes nobody and moves no row under a thumb. */
export function withClockedIn(listed: readonly Mustered[], clockedIn: readonly Mustered[]) {
  const newcomers = new Map(clockedIn.map((person) => [person.id, person]));
  const kept = listed.map((person): Mustered => {
    const stillIn = newcomers.delete(person.id);
    return { ...person, clockedOut: person.sinceMs !== null && !stillIn };
  });
  return [...kept, ...newcomers.values()];
}

const LONGEST_ROLL_CALL_MS = 4 * 3_600_000;

/** One that nobody finished lapses, so that its ticks never count at the next alarm. */
export const isRunning = (call: RollCall | undefined, nowMs: number) =>
  call?.finishedAt === null && nowMs - Date.parse(call.startedAt) < LONGEST_ROLL_CALL_MS;

export const missingFrom = ({ people }: RollCall) => people.filter(({ here }) => !here);

export const mayHaveLeft = ({ sinceMs }: Mustered, { startedAt }: RollCall) =>
  sinceMs !== null && Date.parse(startedAt) - sinceMs > LONG_SHIFT_MS;
