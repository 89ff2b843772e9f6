import { randomUUID } from 'node:crypto';
import { DEFAULT_GEOFENCE_M } from '@toeboard/domain';
import {
  grantsSchema,
  memberSchema,
  projectChangesSchema,
  projectDetailsSchema,
  type JournalAction,
  type ProjectDetails,
} from '@toeboard/domain/admin';
import type { z } from 'zod';
import { bulk, statement } from '../database/statements';
import { openJournal } from '../journal/journal';
import { changeSetUp, type Actor, type SetUpScope } from '../journal/set-up-change';
import { parseOrRefuse } from '../refusal';
import type { Backend } from '../services';

const newProjectSchema = projectDetailsSchema.extend({
  geofenceM: projectDetailsSchema.shape.geofenceM.default(DEFAULT_GEOFENCE_M),
});

const grantedSchema = memberSchema.extend({ grants: grantsSchema.default([]) });

const insertProject = statement(`
  insert into projects (id, position, code, name, site_lat, site_lng, geofence_m, time_zone, org_id)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9)`);

const applyChanges = statement(`
  update projects set position = $2, code = coalesce($3, code), name = coalesce($4, name),
    site_lat = coalesce($5, site_lat), site_lng = coalesce($6, site_lng),
    geofence_m = coalesce($7, geofence_m), time_zone = coalesce($8, time_zone),
    archived = coalesce($9, archived)
  where id = $1`);

const selectArchived = statement<{ archived: boolean }>(
  'select archived from projects where id = $1',
);

const resendProject = statement('update projects set position = $2 where id = $1');

const upsertMembers = bulk(
  'members',
  `insert into members select distinct on (user_id, project_id) * from given
   on conflict (user_id, project_id) do update set grants = excluded.grants`,
);

const deleteMember = statement(
  'delete from members where project_id = $1 and user_id = $2 returning true',
);

const siteColumns = (site: Partial<ProjectDetails>) =>
  [site.code, site.name, site.siteLat, site.siteLng, site.geofenceM, site.timeZone] as const;

export async function createProject(
  backend: Backend,
  by: Actor,
  input: z.input<typeof newProjectSchema>,
) {
  const project = { id: randomUUID(), orgId: by.orgId, ...parseOrRefuse(newProjectSchema, input) };
  await changeSetUp(backend, by, [], async ({ db, log }) => {
    await openJournal(db, project.id, by.orgId);
    const position = log(by.orgId, 'project.created', project.id, project);
    await insertProject(db, project.id, position, ...siteColumns(project), by.orgId);
  });
  return project;
}

export async function updateProject(
  backend: Backend,
  by: Actor,
  id: string,
  input: z.input<typeof projectChangesSchema>,
) {
  const changes = parseOrRefuse(projectChangesSchema, input);
  await changeSetUp(backend, by, [id], async ({ db, log }) => {
    const [before] = await selectArchived(db, id);
    const switched = changes.archived ? 'project.archived' : 'project.reopened';
    const action = changes.archived === !before?.archived ? switched : 'project.updated';
    const position = log(by.orgId, action, id, changes);
    await applyChanges(db, id, position, ...siteColumns(changes), changes.archived);
  });
}

/** The project's journal says who joined or left; the organisation's makes phones pull the roster. */
async function logMembership(
  { db, log }: SetUpScope,
  by: Actor,
  action: JournalAction,
  members: z.infer<typeof memberSchema>[],
) {
  for (const projectId of new Set(members.map((member) => member.projectId))) {
    const own = members.filter((member) => member.projectId === projectId);
    for (const member of own) log(projectId, action, member.userId, member);
    await resendProject(db, projectId, log(by.orgId, 'project.rosterChanged', projectId, own));
  }
}

export async function storeMembers(
  scope: SetUpScope,
  by: Actor,
  members: z.infer<typeof grantedSchema>[],
) {
  const rows = members.map(({ projectId, userId, grants }) => ({
    project_id: projectId,
    user_id: userId,
    org_id: by.orgId,
    grants,
  }));
  await upsertMembers(scope.db, rows);
  await logMembership(scope, by, 'member.set', members);
}

export async function setMember(backend: Backend, by: Actor, input: z.input<typeof grantedSchema>) {
  const member = parseOrRefuse(grantedSchema, input);
  await changeSetUp(backend, by, [member.projectId], (scope) => storeMembers(scope, by, [member]));
}

export async function removeMember(
  backend: Backend,
  by: Actor,
  input: z.input<typeof memberSchema>,
) {
  const member = parseOrRefuse(memberSchema, input);
  await changeSetUp(backend, by, [member.projectId], async (scope) => {
    const removed = await deleteMember(scope.db, member.projectId, member.userId);
    if (removed.length > 0) await logMembership(scope, by, 'member.removed', [member]);
  });
}
