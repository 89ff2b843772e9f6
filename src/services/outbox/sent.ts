import { limits, shiftDay } from '@toeboard/domain';
import { keys } from '~/models/keys';
import type { SentWrite } from '~/models/outbox';
import { nullIfDamaged, type Store } from '../storage/store';
import { mediaOf } from './delivery';

// Adding to a part rewrites it, so a busy day has several.
const FULL_PART = 32;

// Days come from the server's clock, so a phone set a year ahead does not throw everything away.
const keyOfDay = (serverTime: string) => keys.sent + serverTime.slice(0, 10);

type Sizes = (readonly [name: string, bytes: number])[];

const sizesOf = (part: readonly SentWrite[]): Sizes =>
  part.flatMap(({ write }) => [
    [write.hash, write.bytes] as const,
    ...mediaOf(write).map(({ id, bytes }) => [id, bytes] as const),
  ]);

/** Copies of delivered writes, kept for a time and within a budget in case the server is restored. */
export function openSent(store: Store) {
  const sizes = new Map<string, Sizes>();
  let hasGrown = false;

  const readPart = async (key: string) =>
    (await store.get<SentWrite[]>(key).catch(nullIfDamaged)) ?? [];

  async function writePart(key: string, part: SentWrite[]) {
    await store.set(key, part);
    sizes.set(key, sizesOf(part));
  }

  /** The oldest parts, for which the newer ones leave no room. */
  async function overBudget() {
    const newestFirst = store.keys(keys.sent).reverse();
    const counted = new Set<string>();
    let total = 0;
    for (const [index, key] of newestFirst.entries()) {
      const own = sizes.get(key) ?? sizesOf(await readPart(key));
      sizes.set(key, own);
      for (const [name, bytes] of own) {
        if (!counted.has(name)) total += bytes;
        counted.add(name);
      }
      if (total > limits.keptCopiesBytes) return newestFirst.slice(index);
    }
    return [];
  }

  return {
    /** Oldest first. */
    async all(): Promise<SentWrite[]> {
      const byHash = new Map<string, SentWrite>();
      for (const key of store.keys(keys.sent)) {
        for (const sent of await readPart(key)) byHash.set(sent.write.hash, sent);
      }
      return [...byHash.values()];
    },

    async keep(sent: readonly SentWrite[], serverTime: string) {
      const day = keyOfDay(serverTime);
      const keyOfPart = (part: number) => `${day}/${String(part).padStart(4, '0')}`;
      let number = Number(store.keys(day).at(-1)?.split('/').at(-1) ?? 0);
      const waiting = [...(await readPart(keyOfPart(number))), ...sent];
      hasGrown = true;
      while (waiting.length > 0) await writePart(keyOfPart(number++), waiting.splice(0, FULL_PART));
    },

    async forget(hashes: ReadonlySet<string>) {
      for (const key of store.keys(keys.sent)) {
        const part = await readPart(key);
        const staying = part.filter(({ write }) => !hashes.has(write.hash));
        if (staying.length < part.length) await writePart(key, staying);
      }
    },

    /** Drops what is too old or over the budget, and resolves with it. */
    async trim(serverTime: string): Promise<SentWrite[]> {
      const oldestKept = keyOfDay(shiftDay(serverTime.slice(0, 10), -limits.keptCopiesDays));
      const tooOld = store.keys(keys.sent).filter((key) => key < oldestKept);
      const unwanted = [...new Set([...tooOld, ...(hasGrown ? await overBudget() : [])])];
      const dropped = (await Promise.all(unwanted.map(readPart))).flat();
      await store.remove(unwanted);
      for (const key of unwanted) sizes.delete(key);
      hasGrown = false;
      return dropped;
    },
  };
}
