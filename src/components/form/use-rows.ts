import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Summary } from '~/models/cache';
import { useWorkspace } from '~/providers/workspace';
import { selectRows } from '~/services/records/filters';

/** A project's rows that pass a memoised test. An autosave does not search its history again. */
export function useRows(projectId: string, passes: (row: Summary) => boolean) {
  const { local, cached, status } = useStore(useWorkspace().listOf(projectId));
  const passing = useMemo(() => cached.filter(passes), [cached, passes]);
  return { rows: selectRows({ local, cached: passing }, passes), status };
}
