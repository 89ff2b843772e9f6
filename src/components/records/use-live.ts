import { useEffect, useState } from 'react';
import { failureCodeOf, type FailureCode } from '~/api/failure';
import { useProject, useWorkspace } from '~/providers/workspace';

export type Getter<Value> = (projectId: string, id: string) => Promise<Value | null>;

interface Live<Value> {
  /** Undefined until it has been read, and null when this phone does not have it. */
  value?: Value | null;
  failure?: FailureCode;
  retry(): void;
}

/** A record or a defect of the open project, read again whenever the project's list changes. */
export function useLive<Value>(get: Getter<Value>, id: string): Live<Value> {
  const { listOf } = useWorkspace();
  const projectId = useProject().id;
  const [found, setFound] = useState<Omit<Live<Value>, 'retry'>>({});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let latest = 0;
    let shownJson: string | undefined;
    async function read() {
      const turn = ++latest;
      const next = await get(projectId, id).then(
        (value) => ({ value }),
        (error) => ({ failure: failureCodeOf(error) }),
      );
      // Most changes are to other items, and a long record is slow to draw.
      const json = JSON.stringify(next);
      if (turn !== latest || json === shownJson) return;
      shownJson = json;
      setFound(({ value }) => ({ value, ...next }));
    }
    void read();
    const unsubscribe = listOf(projectId).subscribe(() => void read());
    return () => {
      latest++;
      unsubscribe();
    };
  }, [get, listOf, projectId, id, tries]);

  return { ...found, retry: () => setTries(tries + 1) };
}
