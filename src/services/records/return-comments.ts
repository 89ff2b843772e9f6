import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { keys } from '~/models/keys';
import type { Context } from '../context';
import { nullIfDamaged } from '../storage/store';

type ByRecord = Record<string, string | undefined>;

/** What a reviewer has typed for a Return and not yet sent. */
export async function openReturnComments({ store }: Context) {
  const stored = await store.get<ByRecord>(keys.returnComments).catch(nullIfDamaged);
  const state = createStore<ByRecord>(() => stored ?? {});
  const inTurn = pLimit(1);

  return {
    state,
    /** It shows at once. Keys pressed during one save share the next. */
    async set(recordId: string, text: string) {
      state.setState({ [recordId]: text || undefined });
      if (inTurn.pendingCount === 0)
        await inTurn(() => store.set(keys.returnComments, state.getState()));
    },
  };
}
