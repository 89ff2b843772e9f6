import {
  isOwed,
  mostOverdueFirst,
  needsCheck,
  type Dueness,
  type Template,
} from '@toeboard/domain';
import { usePlant, type Plant } from './use-plant';
import { useScheduled } from './use-scheduled';

export type DueWork = { id: string; title: string; dueness: Dueness | null } & (
  { asset: Plant; template?: undefined } | { asset?: undefined; template: Template }
);

const workOn = (asset: Plant): DueWork => ({
  id: asset.id,
  title: asset.name,
  dueness: asset.readiness.dueness,
  asset,
});

/** Plant that is out of use, and the checks and inspections that are owed, most overdue first. */
export function useDueWork() {
  const { plant, status, reload } = usePlant();
  const inspections = useScheduled()
    .filter(({ dueness }) => isOwed(dueness))
    .map((work): DueWork => ({ id: work.template.id, title: work.template.title, ...work }));
  const checks = plant.filter(({ readiness }) => needsCheck(readiness)).map(workOn);
  return {
    status,
    reload,
    stopped: plant.filter(({ readiness }) => readiness.status === 'doNotUse').map(workOn),
    owed: [...inspections, ...checks].sort(mostOverdueFirst),
  };
}
