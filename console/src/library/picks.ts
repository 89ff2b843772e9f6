import { create } from 'zustand';

/** The keys that are ticked. They outlast the page, so that previewing a template loses none. */
export const usePicks = create<string[]>(() => []);

export const setPicked = (keys: readonly string[], picked: boolean) =>
  usePicks.setState(
    (picks) => [...picks.filter((key) => !keys.includes(key)), ...(picked ? keys : [])],
    true,
  );
