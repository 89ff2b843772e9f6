import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Summary } from '~/models/cache';
import { useWorkspace } from '~/providers/workspace';
import { rowsFrom } from '~/services/records/digests';
import { selectRows } from '~/services/records/filters';

type Test = (row: Summary) => boolean;

/** A project's rows that pass a memoised test. An autosave does not search its history again. */
export function useRows(projectId: string, passes: Test) {
  const { local, cached } = useStore(useWorkspace().listOf(projectId));
  const passing = useMemo(() => cached.filter(passes), [cached, passes]);
  return { rows: selectRows({ local, cached: passing }, passes) };
}

/** Those of a day or later, which spares reading the history before it. */
export function useRowsFrom(projectId: string, day: string, passes: Test) {
  const { cache, overviewOf } = useWorkspace();
  const { local, digests, overviewStatus } = useStore(overviewOf(projectId));
  const [cached, setCached] = useState<Summary[] | null>(null);
  useEffect(() => {
    rowsFrom(cache.project(projectId), day).then(setCached, () => setCached(null));
  }, [cache, projectId, day, digests]);
  return {
    rows: selectRows({ local, cached: cached ?? [] }, (row) => row.date >= day && passes(row)),
    complete: cached !== null && overviewStatus === 'ready',
  };
}
