import { freeze, type Write } from '@toeboard/domain';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { failAs } from '~/api/failure';
import type { Device } from '~/device/types';
import { keys } from '~/models/keys';
import type { Delivery, OutboxItem, QueuedWrite, Subject } from '~/models/outbox';
import { nowIso } from '../ids';
import type { ScopedStore } from '../storage/scoped-store';
import { nullIfDamaged } from '../storage/store';
import { queueOf, subjectOf, undelivered, type OutboxItems } from './delivery';
import { openMirror } from './mirror';
import { openSent } from './sent';

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;

export type ProgressOf = (write: QueuedWrite) => Partial<Delivery> | null | undefined | false;

const keyOf = (id: string) => keys.items + id;
const isEmpty = (item: OutboxItem) => !item.draft && item.writes.length === 0;

/** Drafts and unsent work. What `state` shows has been saved; a change that fails shows nowhere. */
export async function openOutbox(device: Device, store: ScopedStore, scope: string) {
  const mirror = openMirror(device.files, scope);
  const inTurn = pLimit(1);
  // The work is saved by now, and saying otherwise would invite a duplicate.
  const copyToMirror = (item: OutboxItem) => mirror.write(item).catch(() => undefined);

  async function load() {
    const mirrored = new Set(await mirror.ids());
    const storedIds = store.keys(keys.items).map((key) => key.slice(keys.items.length));
    const ids = [...new Set([...storedIds, ...mirrored])];
    const stored = await store.getMany<OutboxItem>(ids.map(keyOf)).catch(nullIfDamaged);
    const items = new Map<string, OutboxItem>();
    for (const [index, id] of ids.entries()) {
      const read = stored ? Promise.resolve(stored[index]) : store.get<OutboxItem>(keyOf(id));
      const item = mirrored.has(id)
        ? ((await read.catch(nullIfDamaged)) ?? (await mirror.read(id)))
        : await read;
      if (item) items.set(id, item);
    }
    return { loaded: items, unmirrored: [...items.keys()].filter((id) => !mirrored.has(id)) };
  }

  const { loaded, unmirrored } = await load().catch(failAs('unreadable'));
  const state = createStore<{ items: OutboxItems }>(() => ({ items: loaded }));
  const items = () => state.getState().items;
  let lastOrder = Math.max(0, queueOf(loaded).at(-1)?.write.order ?? 0);

  /** Each file takes a turn of its own, so neither the launch nor a save waits for them all. */
  async function fillMirror() {
    for (const id of unmirrored) {
      await inTurn(async () => {
        store.assertOpen();
        const item = items().get(id);
        if (item) await copyToMirror(item);
      });
      // A file is written on the app's only thread, which must get back to the screen in between.
      await new Promise<void>((resolve) => device.time.after(0, resolve));
    }
  }

  // Signing out stops it, and the next launch carries on.
  void fillMirror().catch(() => undefined);

  async function commit(changed: OutboxItem[], { mirrored }: { mirrored: boolean }) {
    if (changed.length === 0) return;
    store.assertOpen();
    const kept = changed.filter((item) => !isEmpty(item));
    const emptied = changed.filter(isEmpty).map(({ id }) => id);
    await store.setMany(kept.map((item) => [keyOf(item.id), item]));
    // The mirror goes first, or a kill here would bring a deleted draft back.
    for (const id of emptied) await mirror.remove(id).catch(failAs('not_saved'));
    await store.remove(emptied.map(keyOf));

    const next = new Map(items());
    for (const item of kept) next.set(item.id, item);
    for (const id of emptied) next.delete(id);
    state.setState({ items: next });
    if (mirrored) for (const item of kept) await copyToMirror(item);
  }

  type Change = (item: OutboxItem) => Partial<Pick<OutboxItem, 'draft' | 'writes'>> | null;

  /** Changes what subjects hold. `onSaved` runs before any later change is worked out. */
  const change = (subjects: readonly Subject[], changeOf: Change, onSaved?: () => void) =>
    inTurn(async () => {
      const changedAt = nowIso(device);
      const distinct = new Map(subjects.map((subject) => [subject.id, subjectOf(subject)]));
      const changed = [...distinct.values()].flatMap((subject) => {
        const item = { draft: null, writes: [], ...items().get(subject.id), ...subject, changedAt };
        const difference = changeOf(item);
        return difference ? [{ ...item, ...difference }] : [];
      });
      await commit(changed, { mirrored: true });
      onSaved?.();
    });

  return {
    state,
    items,
    queue: () => queueOf(items()),
    change,
    sent: openSent(store),

    /** Freezes a write at the back of the queue. Its body must be its schema's output. */
    queued(write: Write): QueuedWrite {
      const { hash, bytes } = freeze(write.body);
      return {
        ...write,
        ...undelivered(write),
        hash,
        bytes,
        order: ++lastOrder,
        queuedAt: nowIso(device),
      };
    },

    /**
     * Notes how far writes have got, among these items or all. The mirror can lag in this, since a
     * resend is harmless.
     */
    mark: (progressOf: ProgressOf, itemIds?: ReadonlySet<string>) =>
      inTurn(() => {
        const changed = [...(itemIds ?? items().keys())].flatMap((id) => {
          const item = items().get(id);
          const progress = item?.writes.map(progressOf);
          if (!item || !progress?.some(Boolean)) return [];
          const writes = item.writes.map((write, index) => ({ ...write, ...progress[index] }));
          return [{ ...item, writes }];
        });
        return commit(changed, { mirrored: false });
      }),

    /** Resolves once every change asked for so far has finished. */
    flush: () => inTurn(() => undefined),
  };
}
