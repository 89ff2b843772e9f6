import { createStore } from 'zustand/vanilla';
import { keys } from '~/models/keys';
import type { Context } from './context';
import { nullIfDamaged } from './storage/store';

/** The project that the user last chose. They may have left it since. */
export async function openCurrentProject({ store }: Context) {
  const stored = await store.get<{ projectId: string }>(keys.currentProject).catch(nullIfDamaged);
  const state = createStore(() => ({ projectId: stored?.projectId ?? null }));

  return {
    state,
    choose(projectId: string) {
      state.setState({ projectId });
      // On a full phone the choice lasts until the next launch, which asks again.
      void store.set(keys.currentProject, { projectId }).catch(() => undefined);
    },
  };
}
