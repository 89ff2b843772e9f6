import { createStore } from 'zustand/vanilla';
import { keys } from '~/models/keys';
import type { SyncEvent, SyncLogEntry } from '~/models/sync-log';
import type { Context } from '../context';
import { nowIso } from '../ids';

const KEPT_ENTRIES = 200;

export type SyncLog = Awaited<ReturnType<typeof openSyncLog>>;

/** A run of like events becomes one entry, so a day without signal does not fill the log. */
function merged(latest: SyncLogEntry | undefined, next: SyncLogEntry): SyncLogEntry | null {
  if (latest?.event !== next.event) return null;
  if ('count' in latest && 'count' in next) return { ...next, count: latest.count + next.count };
  return latest.event === 'failed' && next.event === 'failed' && latest.code === next.code
    ? next
    : null;
}

/** Refused work is judged afresh at each launch and change of access, which is no news. */
const isSameRefusal = (earlier: SyncEvent, next: SyncEvent) =>
  earlier.event === 'refused' &&
  next.event === 'refused' &&
  earlier.subject.id === next.subject.id &&
  earlier.type === next.type &&
  earlier.code === next.code;

/** Recent activity, newest first. It is only for reading, so losing it never stops a sync. */
export async function openSyncLog({ device, store }: Context) {
  let saved = (await store.get<SyncLogEntry[]>(keys.syncLog).catch(() => null)) ?? [];
  const state = createStore(() => ({ entries: saved }));

  return {
    state,
    add(...events: SyncEvent[]) {
      if (events.length === 0) return;
      let { entries } = state.getState();
      for (const event of events) {
        entries = entries.filter((earlier) => !isSameRefusal(earlier, event));
        const entry = { ...event, at: nowIso(device) };
        const joined = merged(entries[0], entry);
        entries.splice(0, joined ? 1 : 0, joined ?? entry);
      }
      state.setState({ entries: entries.slice(0, KEPT_ENTRIES) });
    },
    async save() {
      const { entries } = state.getState();
      if (entries === saved) return;
      saved = entries;
      await store.set(keys.syncLog, entries).catch(() => undefined);
    },
  };
}
