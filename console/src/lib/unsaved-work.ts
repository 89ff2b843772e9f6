import { useEffect, useId } from 'react';

type Save = () => Promise<unknown>;

const holders = new Map<string, Save | undefined>();

export const hasUnsavedWork = () => holders.size > 0;

/** Saves the work that saves itself, and says whether that was all of it. */
export async function saveUnsavedWork() {
  const saves = [...holders.values()].map(async (save) =>
    save?.().then(
      () => true,
      () => false,
    ),
  );
  return (await Promise.all(saves)).every(Boolean);
}

/** For when the person has agreed to lose it. */
export const abandonUnsavedWork = () => holders.clear();

/** While `unsaved`, leaving the page asks first. Call the result to leave straight after a save. */
export function useUnsavedWork(unsaved: boolean, save?: Save) {
  const id = useId();
  useEffect(() => {
    if (unsaved) holders.set(id, save);
    return () => void holders.delete(id);
  }, [id, unsaved, save]);
  return () => void holders.delete(id);
}
