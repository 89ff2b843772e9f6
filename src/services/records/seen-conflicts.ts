import { createStore } from 'zustand/vanilla';
import { keys } from '~/models/keys';
import type { Context } from '../context';
import { nullIfDamaged } from '../storage/store';
import type { SyncEngine } from '../sync/engine';
import type { RecordView } from './view';

/** The losing copies that their author has opened. They stay viewable, but need no more attention. */
export async function openSeenConflicts({ store }: Context, sync: SyncEngine) {
  const stored = await store.get<string[]>(keys.seenConflicts).catch(nullIfDamaged);
  const state = createStore<{ revisions: readonly string[] }>(() => ({ revisions: stored ?? [] }));

  return {
    state,
    async add({ id, aliases }: Pick<RecordView, 'id' | 'aliases'>, revision: string) {
      for (const itemId of [id, ...(aliases ?? [])]) await sync.dismissConflict(itemId);
      if (state.getState().revisions.includes(revision)) return;
      const revisions = [...state.getState().revisions, revision];
      await store.set(keys.seenConflicts, revisions);
      state.setState({ revisions });
    },
  };
}
