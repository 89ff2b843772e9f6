import { createStore } from 'zustand/vanilla';
import { failureCodeOf, type FailureCode } from '~/api/failure';
import type { Time } from '~/device/types';

const PAUSE_MS = 400;
const LONGEST_GAP_MS = 10_000;

export interface SaveState {
  phase: 'untouched' | 'unsaved' | 'saved';
  /** Why the last try failed. It stands until one works. */
  failure: FailureCode | null;
}

/** Saves at each pause in the changes, and every 10 s while anything is unsaved. */
export function createAutosave(time: Time, write: () => Promise<void>, isStored: boolean) {
  const state = createStore<SaveState>(() => ({
    phase: isStored ? 'saved' : 'untouched',
    failure: null,
  }));
  let changes = 0;
  let stopped = false;
  let cancelPause: (() => void) | undefined;
  let cancelDeadline: (() => void) | undefined;

  function clearTimers() {
    cancelPause?.();
    cancelDeadline?.();
    cancelDeadline = undefined;
  }

  function setDeadline() {
    cancelDeadline ??= time.after(LONGEST_GAP_MS, () => void save());
  }

  /** Resolves with whether it worked. */
  async function save(): Promise<boolean> {
    clearTimers();
    const saving = changes;
    try {
      await write();
      state.setState({ phase: saving === changes ? 'saved' : 'unsaved', failure: null });
      return true;
    } catch (error) {
      state.setState({ phase: 'unsaved', failure: failureCodeOf(error) });
      if (!stopped) setDeadline();
      return false;
    }
  }

  return {
    state,
    save,
    flush: async () => state.getState().phase !== 'unsaved' || save(),

    noteChange() {
      changes++;
      stopped = false;
      if (state.getState().phase !== 'unsaved') state.setState({ phase: 'unsaved' });
      cancelPause?.();
      cancelPause = time.after(PAUSE_MS, () => void save());
      setDeadline();
    },

    /** A retry from a closed form could overwrite what was typed since it was opened again. */
    stop() {
      stopped = true;
      clearTimers();
    },
  };
}
