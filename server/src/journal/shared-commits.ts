import pg from 'pg';
import { batched } from '../database/batched';
import { whenUnlocked } from './held-locks';
import { LockMissed } from './journal';

interface Committer<Item, Result> {
  /** The journals that these items need. It is asked only while some journal is held. */
  journalIds(items: Item[]): Promise<string[]>;
  /** The share of a full commit that these items take. */
  shareOf(items: Item[]): number;
  /** One `tryLocking` transaction, which answers each item in order. */
  commit(items: Item[]): Promise<Result[]>;
  /** The answer to an item that cannot be committed even alone. */
  failed(item: Item, error: unknown): Result;
}

type Settled<Result> = { result: Result } | { error: unknown };

function resultOf<Result>(settled: Settled<Result>) {
  if ('error' in settled) throw settled.error;
  return settled.result;
}

// Bad data, a broken constraint, a deadlock or a value too large, as against an outage.
const DATA_FAULT = /^(22|23|40|54)/;

const mayBeOneItemsFault = (error: unknown) =>
  error instanceof pg.DatabaseError
    ? DATA_FAULT.test(error.code ?? '')
    : [LockMissed, RangeError, TypeError].some((kind) => error instanceof kind);

/** Lets lists that arrive together share a commit, without sharing one another's faults or waits. */
export function sharingCommits<Item, Result>(
  pool: pg.Pool,
  { journalIds, shareOf, commit, failed }: Committer<Item, Result>,
) {
  /** Halves a commit that fails, until the item at fault fails alone. Each half has its own fate. */
  async function commitApart(items: Item[], retried = false): Promise<Settled<Result>[]> {
    try {
      return (await commit(items)).map((result) => ({ result }));
    } catch (error) {
      if (!mayBeOneItemsFault(error)) return items.map(() => ({ error }));
      if (items.length > 1) {
        const half = Math.ceil(items.length / 2);
        const first = await commitApart(items.slice(0, half));
        return first.concat(await commitApart(items.slice(half)));
      }
      // It may have raced a write on another project for an id, which a second look will show.
      if (!retried) return commitApart(items, true);
      return items.map((item) => ({ result: failed(item, error) }));
    }
  }

  const share = batched(shareOf, async (lists: Item[][]) => {
    const results = await commitApart(lists.flat());
    return lists.map((list) => results.splice(0, list.length));
  });

  // A list that needs a held journal waits outside the shared commits, and holds up no other.
  return (items: Item[]) =>
    whenUnlocked(
      pool,
      () => journalIds(items),
      async () => (await share(items)).map(resultOf),
    );
}
