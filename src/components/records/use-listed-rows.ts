import { mayView } from '@toeboard/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreInView } from '~/lib/hooks/use-store-in-view';
import type { Summary } from '~/models/cache';
import { useAccess, useProject, useWorkspace } from '~/providers/workspace';
import { filterRows, listedKinds, type RecordFilter } from '~/services/records/filters';
import { useAssets } from '../assets/use-assets';

export function useListedRows(filter: RecordFilter, today: string) {
  const { t } = useTranslation();
  const access = useAccess();
  const projectId = useProject().id;
  const assets = useAssets(projectId).items;
  const list = useStoreInView(useWorkspace().listOf(projectId));
  const rows = useMemo(() => {
    const names = new Map(
      listedKinds
        .filter((kind) => mayView(access, kind))
        .map((kind) => [kind, t(`terms.kind.${kind}`)]),
    );
    const kindName = (kind: Summary['kind']) => names.get(kind) ?? '';
    // Work that only this phone holds stays within reach, even once its module is off.
    return filterRows(list, filter, { userId: access.userId, today, assets, kindName }).filter(
      (row) => names.has(row.kind) || row.reference === null,
    );
  }, [list, filter, today, access, assets, t]);
  return { rows, status: list.status };
}
