import { readinessOf, type Asset, type Outlook, type Readiness } from '@toeboard/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useOutboxItems } from '~/lib/hooks/use-outbox';
import { useToday } from '~/lib/hooks/use-today';
import { useProject, useUser, useWorkspace } from '~/providers/workspace';
import { withOwnWork } from '~/services/plant/view';
import { useAssets } from '../assets/use-assets';

export type Plant = Asset & { readiness: Readiness };

/** An autosave changes one asset at most, so no other is judged again. */
function judgeFor(outlook: Outlook) {
  const judged = new WeakMap<Asset, Plant>();
  return (asset: Asset) => {
    const plant = judged.get(asset) ?? { ...asset, readiness: readinessOf(asset, outlook) };
    judged.set(asset, plant);
    return plant;
  };
}

/** The open project's assets, judged on all that this phone knows. It is empty until that is read. */
export function usePlant() {
  const { cache, listOf } = useWorkspace();
  const project = useProject();
  const { name: userName } = useUser();
  const today = useToday();
  const items = useOutboxItems();
  const assets = useAssets(project.id);
  const { items: templates, status: templatesStatus } = useStore(cache.templates.watch());
  const { local: rows, status: rowsStatus } = useStore(listOf(project.id));
  // This phone's unsent defects are among its own rows, which are whole before the history is.
  const statuses = [
    assets.status,
    templatesStatus,
    rowsStatus === 'partial' ? 'ready' : rowsStatus,
  ] as const;
  const status = statuses.find((each) => each !== 'ready') ?? ('ready' as const);

  const judge = useMemo(() => judgeFor({ ...project, today }), [project, today]);
  const plant = useMemo(() => {
    const work = { projectId: project.id, items, rows, templates, userName };
    return status === 'ready' ? withOwnWork(assets.items, work).map(judge) : [];
  }, [status, assets.items, project.id, items, rows, templates, userName, judge]);

  function reload() {
    cache.project(project.id).assets.reload();
    cache.project(project.id).summaries.reload();
    cache.templates.reload();
  }
  return { plant, templates, status, reload };
}
