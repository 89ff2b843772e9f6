import {
  crewClockRefusal,
  isRunning,
  nameSchema,
  ROLL_CALL_DAYS,
  whoIsClockedIn,
  withClockedIn,
  type Punch,
  type RollCall,
} from '@toeboard/domain';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { Failure } from '~/api/failure';
import { keys } from '~/models/keys';
import type { Context } from './context';
import { newId, nowIso } from './ids';
import { nullIfDamaged } from './storage/store';

// The latest days of clocking may span the end of a month.
const CORRECTION_MONTHS = 2;

/** Each project's latest, by its id. */
type RollCalls = Record<string, RollCall | undefined>;

/** Roll calls stay on this phone. What `state` shows has been saved. */
export async function openRollCalls({ device, store, cache }: Context, unsent: () => Punch[]) {
  const stored = await store.get<RollCalls>(keys.rollCalls).catch(nullIfDamaged);
  const state = createStore<RollCalls>(() => stored ?? {});
  const inTurn = pLimit(1);

  async function save(next: RollCalls) {
    await store.set(keys.rollCalls, next);
    state.setState(next, true);
  }

  /** Only a roll call that is still running can change. */
  const change = (projectId: string, changeOf: (running: RollCall) => Partial<RollCall>) =>
    inTurn(async () => {
      const call = state.getState()[projectId];
      if (!call || call.finishedAt) return;
      await save({ ...state.getState(), [projectId]: { ...call, ...changeOf(call) } });
    });

  async function clockedIn(projectId: string) {
    const asOf = cache.position.getState().syncedAt[projectId] ?? null;
    const { clockEvents, corrections } = cache.project(projectId);
    const synced = await clockEvents.readLast(ROLL_CALL_DAYS);
    const corrected = await corrections.readLast(CORRECTION_MONTHS);
    const own = unsent().filter((punch) => punch.projectId === projectId);
    return { asOf, people: whoIsClockedIn([...own, ...synced], corrected) };
  }

  const forgetLeftProjects = () =>
    inTurn(async () => {
      const held = Object.entries(state.getState());
      const kept = held.filter(([projectId]) => cache.projectOf(projectId));
      if (kept.length < held.length) await save(Object.fromEntries(kept));
    });
  // After a failure, the next change of set-up tries again.
  cache.setup.subscribe(({ projects, blocked }) => {
    if (projects || blocked) void forgetLeftProjects().catch(() => undefined);
  });

  return {
    state,

    /** Does nothing while one is running. */
    start: (projectId: string) =>
      inTurn(async () => {
        const refusal = crewClockRefusal(cache.accessTo(projectId));
        if (refusal) throw new Failure(refusal);
        if (isRunning(state.getState()[projectId], device.time.now())) return;
        const call = {
          startedAt: nowIso(device),
          finishedAt: null,
          ...(await clockedIn(projectId)),
        };
        await save({ ...state.getState(), [projectId]: call });
      }),

    /** Takes in what a later sync has brought. */
    async update(projectId: string) {
      const { asOf, people } = await clockedIn(projectId);
      await change(projectId, (call) => ({ asOf, people: withClockedIn(call.people, people) }));
    },

    mark: (projectId: string, personId: string, here: boolean) =>
      change(projectId, ({ people }) => ({
        people: people.map((person) => (person.id === personId ? { ...person, here } : person)),
      })),

    /** Someone who did not clock in. A visitor has no id. */
    add(projectId: string, person: { id?: string; name: string; here: boolean }) {
      const { id = newId(device), here } = person;
      const added = { id, name: nameSchema.parse(person.name), sinceMs: null, here };
      return change(projectId, ({ people }) => ({
        people: people.some((listed) => listed.id === id) ? people : [...people, added],
      }));
    },

    finish: (projectId: string) => change(projectId, () => ({ finishedAt: nowIso(device) })),
  };
}
