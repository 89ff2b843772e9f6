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
  /** Halves a commit that fails, until the item at fault fails alone. */
  async function commitApart(items: Item[], retried = false): Promise<Result[]> {
    try {
      return await commit(items);
    } catch (error) {
      if (!mayBeOneItemsFault(error)) throw error;
      if (items.length > 1) {
        const half = Math.ceil(items.length / 2);
        const first = await commitApart(items.slice(0, half));
        return first.concat(await commitApart(items.slice(half)));
      }
      // It may have raced a write on another project for an id, which a second look will show.
      return retried ? items.map((item) => failed(item, error)) : commitApart(items, true);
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
      () => share(items),
    );
}
