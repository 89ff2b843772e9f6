import { accessOf, dayInZone, type Module } from '@toeboard/domain';
import type { Caller } from '../auth/callers';
import { statement } from '../database/statements';
import { checkViewAccess } from '../projects/view-access';
import { projectsSeenBy } from '../projects/visible';
import { found, refuseIf } from '../refusal';
import type { Backend } from '../services';

/** A project at the moment of a report. */
export interface Site {
  id: string;
  orgId: string;
  code: string;
  name: string;
  timeZone: string;
  modules: Module[];
  nowMs: number;
  today: string;
}

const selectSite = statement<Omit<Site, 'nowMs' | 'today'>>(`
  select p.id, p.org_id as "orgId", p.code, p.name, p.time_zone as "timeZone", o.modules
  from projects p join organisations o on o.id = p.org_id where p.id = $1`);

export async function readSite({ pool, time }: Backend, projectId: string): Promise<Site> {
  const project = found((await selectSite(pool, projectId))[0]);
  const nowMs = time.now();
  return { ...project, nowMs, today: dayInZone(nowMs, project.timeZone) };
}

/** The project, if the caller may see it. */
export async function openSite(
  backend: Backend,
  caller: Caller,
  projectId: string,
  refusalOf?: Parameters<typeof checkViewAccess>[3],
) {
  await checkViewAccess(backend.pool, caller, projectId, refusalOf);
  return readSite(backend, projectId);
}

/** The one project or, without an id, all that the caller may see. */
export async function openSites(
  backend: Backend,
  caller: Caller,
  projectId: string | undefined,
  refusalOf?: Parameters<typeof checkViewAccess>[3],
) {
  if (projectId) return [await openSite(backend, caller, projectId, refusalOf)];
  const { user, oversees } = caller;
  if (refusalOf && !oversees) refuseIf(refusalOf(accessOf(user, { grants: [] })));
  const sites = [];
  for (const { id } of await projectsSeenBy(backend.pool, caller))
    sites.push(await readSite(backend, id));
  return sites;
}
