import { readinessOf, type Asset, type Project, type Readiness } from '@toeboard/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useOutboxItems } from '~/lib/hooks/use-outbox';
import { useStoreInView } from '~/lib/hooks/use-store-in-view';
import { useToday } from '~/lib/hooks/use-today';
import { useProject, useUser, useWorkspace } from '~/providers/workspace';
import { withOwnWork } from '~/services/plant/view';
import { useAssets } from '../assets/use-assets';

export type Plant = Asset & { readiness: Readiness };

// Each screen shares what the others have judged, and an autosave changes one asset at most.
const judged = new WeakMap<Asset, { project: Project; today: string; plant: Plant }>();

function judge(asset: Asset, project: Project, today: string) {
  const earlier = judged.get(asset);
  if (earlier?.project === project && earlier.today === today) return earlier.plant;
  const { schedules, timeZone } = project;
  const plant = { ...asset, readiness: readinessOf(asset, { schedules, timeZone, today }) };
  judged.set(asset, { project, today, plant });
  return plant;
}

/** The open project's assets, judged on all that this phone knows. It is empty until that is read. */
export function usePlant() {
  const { cache, overviewOf } = useWorkspace();
  const project = useProject();
  const { name: userName } = useUser();
  const today = useToday();
  const items = useOutboxItems();
  const assets = useAssets(project.id);
  const { items: templates, status: templatesStatus } = useStore(cache.templates.watch());
  const { local: rows, overviewStatus } = useStoreInView(overviewOf(project.id));
  const statuses = [assets.status, templatesStatus, overviewStatus];
  const status = statuses.find((each) => each !== 'ready') ?? ('ready' as const);

  const plant = useMemo(() => {
    if (status !== 'ready') return [];
    const work = { projectId: project.id, items, rows, templates, userName };
    return withOwnWork(assets.items, work).map((asset) => judge(asset, project, today));
  }, [status, assets.items, project, today, items, rows, templates, userName]);

  function reload() {
    cache.project(project.id).assets.reload();
    cache.project(project.id).summaries.reload();
    cache.project(project.id).digests.reload();
    cache.templates.reload();
  }
  return { plant, templates, status, reload };
}
