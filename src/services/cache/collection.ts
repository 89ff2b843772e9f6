import { createStore, type StoreApi } from 'zustand/vanilla';
import { failureCodeOf } from '~/api/failure';
import { nullIfDamaged, type Store } from '../storage/store';
import { mergeInto } from './merge';
import { placeByArrival } from './placement';

export interface Loaded<T> {
  items: readonly T[];
  /** `partial` has the newest items, while older ones are still being read. */
  status: 'loading' | 'partial' | 'ready' | 'failed';
}

export interface CollectionRules<T> {
  /**
   * Worked out from what never changes about an item, so that it never moves between keys. Items
   * with nothing of the kind fill buckets of the given size as they arrive.
   */
  buckets: ((item: T) => string) | number;
  idOf?(item: T): string;
  compare?(this: void, a: T, b: T): number;
}

const FIRST_BUCKETS = 2;
const BUCKETS_PER_READ = 4;

const asTheyCame = () => 0;

/** Many items in few keys. Nothing is read until something asks for it. */
export function openCollection<T extends { id: string }>(
  store: Store,
  prefix: string,
  rules: CollectionRules<T>,
  onDamage: () => void,
) {
  const idOf = (item: T) => rules.idOf?.(item) ?? item.id;
  const state = createStore<Loaded<T>>(() => ({ items: [], status: 'loading' }));
  const inMemory = new Map<string, T[]>();
  // After a failed write iOS reads back the new value, so a retry would find nothing to remove.
  const shrinking = new Set<string>();
  // A write that failed may have landed, or only seem to have, so the next one repeats it.
  const unsettled = new Set<string>();
  let listed: readonly T[] = [];
  let loading: Promise<void> | null = null;
  let place: ((id: string) => string) | null = null;

  /** It sorts only what has changed, since one new row must not cost as much as all of them. */
  function remember(buckets: Iterable<[string, T[]]>) {
    const gone = new Set<T>();
    const added: T[] = [];
    for (const [key, items] of buckets) {
      for (const item of inMemory.get(key) ?? []) gone.add(item);
      for (const item of items) if (!gone.delete(item)) added.push(item);
      inMemory.set(key, items);
    }
    const staying = gone.size > 0 ? listed.filter((item) => !gone.has(item)) : listed;
    listed = mergeInto(staying, added, rules.compare ?? asTheyCame);
  }

  const publish = (status = state.getState().status) => state.setState({ items: listed, status });

  async function readKeys(keys: string[]) {
    try {
      const buckets = await store.getMany<T[]>(keys);
      return new Map(keys.map((key, index) => [key, buckets[index] ?? []]));
    } catch (error) {
      if (failureCodeOf(error) === 'damaged') onDamage();
      throw error;
    }
  }

  async function readAll() {
    const unread = store.keys(prefix);
    remember(await readKeys(unread.splice(-FIRST_BUCKETS)));
    if (unread.length > 0) publish('partial');
    while (unread.length > 0) remember(await readKeys(unread.splice(-BUCKETS_PER_READ)));
    publish('ready');
  }

  const bucketsAt = async (keys: string[]) =>
    state.getState().status === 'ready'
      ? new Map(keys.map((key) => [key, inMemory.get(key) ?? []]))
      : readKeys(keys);

  const load = () =>
    (loading ??= readAll().catch((error: unknown) => {
      loading = null;
      publish('failed');
      throw error;
    }));

  // A failure shows in the state.
  const reload = () => void load().catch(() => undefined);

  const readIds = async () =>
    [...(await readKeys(store.keys(prefix)))].map(([key, items]) => ({
      bucket: key.slice(prefix.length),
      ids: items.map(idOf),
    }));

  async function bucketsOf(items: readonly T[]) {
    if (typeof rules.buckets !== 'number') return items.map(rules.buckets);
    place ??= placeByArrival(await readIds(), rules.buckets);
    return items.map(idOf).map(place);
  }

  function show(buckets: Iterable<[string, T[]]>) {
    if (!loading) return;
    remember(buckets);
    publish();
  }

  async function rewrite(buckets: string[], edit: (items: Map<string, T>, key: string) => void) {
    const keys = [...new Set([...buckets.map((bucket) => prefix + bucket), ...unsettled])];
    if (keys.length === 0) return [];
    const edited = [...(await bucketsAt(keys))].map(([key, items]) => {
      const byId = new Map(items.map((item) => [idOf(item), item]));
      edit(byId, key.slice(prefix.length));
      return [key, [...byId.values()]] as [string, T[]];
    });
    await store.setMany(edited).catch(async (error: unknown) => {
      for (const key of keys) unsettled.add(key);
      show(await readKeys(keys));
      throw error;
    });
    unsettled.clear();
    show(edited);
    return edited.map(([key, items]) => ({ bucket: key.slice(prefix.length), items }));
  }

  async function drop(keys: string[]) {
    place = null;
    await store.remove(keys);
    for (const key of keys) unsettled.delete(key);
    remember(keys.map((key) => [key, []]));
    publish();
    if (state.getState().status === 'failed') reload();
  }

  return {
    /** It stays empty until something calls `watch`. */
    state,
    /** The live list. Asking for it starts reading it. */
    watch(): StoreApi<Loaded<T>> {
      if (state.getState().status === 'loading') reload();
      return state;
    },
    /** Tries again after `failed`. */
    reload,
    async all() {
      await load();
      return state.getState().items;
    },
    async read(buckets: string[]) {
      return [...(await bucketsAt(buckets.map((bucket) => prefix + bucket))).values()].flat();
    },
    async readLast(buckets: number) {
      return [...(await readKeys(store.keys(prefix).slice(-buckets))).values()].flat();
    },
    /** Resolves with the buckets that it rewrote. */
    async put(items: readonly T[]) {
      if (items.length === 0) return [];
      const buckets = await bucketsOf(items);
      return rewrite(buckets, (byId, bucket) =>
        items.forEach((item, index) => buckets[index] === bucket && byId.set(idOf(item), item)),
      );
    },
    async remove(ids: readonly string[]) {
      if (ids.length === 0) return;
      const gone = new Set(ids);
      for (const held of await readIds())
        if (held.ids.some((id) => gone.has(id))) shrinking.add(held.bucket);
      await rewrite([...shrinking], (byId) => ids.forEach((id) => byId.delete(id)));
      shrinking.clear();
    },
    clear: () => drop(store.keys(prefix)),
    async dropDamaged() {
      for (const key of store.keys(prefix)) {
        if (!(await store.get(key).catch(nullIfDamaged))) await drop([key]);
      }
    },
  };
}
