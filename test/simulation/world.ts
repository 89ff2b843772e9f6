import type { ManualClock } from '../support/manual-clock';
import { chanceOf } from './chance';
import { phoneUsers } from './company';
import { addCount, type Counts } from './counts';
import { createHandset, type Handset, type Tampering } from './handset';
import { createLedger } from './ledger';
import type { Stage } from './stage';

export interface Violation {
  /** The number of the promise in docs/sync.md, or a crash. */
  promise: number | 'crash';
  detail: string;
}

export type World = ReturnType<typeof createWorld>;

/** All that one seed's run shares. */
export function createWorld(stage: Stage, clock: ManualClock, seed: number, tampering: Tampering) {
  const { company } = stage;
  const report = { violations: [] as Violation[], counts: {} as Counts, trace: [] as string[] };
  const world = {
    seed,
    stage,
    clock,
    company,
    report,
    chance: chanceOf(`${seed}`),
    ledger: createLedger(company.rights),
    handsets: [] as Handset[],
    /** Puts the latest backup back. */
    restore: null as (() => Promise<void>) | null,

    count: (heading: string, name: string, times?: number) =>
      addCount(report.counts, heading, name, times),
    trace: (line: string) => void report.trace.push(`${clock.iso()} ${line}`),
    violate(promise: Violation['promise'], detail: string) {
      if (report.violations.some((known) => known.detail === detail)) return;
      report.violations.push({ promise, detail });
      world.trace(`BROKEN ${promise}: ${detail}`);
    },
  };
  world.handsets = phoneUsers.map((names, index) => {
    const users = names.map((name) => company.people.find((person) => person.name === name));
    return createHandset(world, `phone ${index}`, users, tampering);
  });
  return world;
}
