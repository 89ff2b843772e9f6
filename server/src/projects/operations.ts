import { randomUUID } from 'node:crypto';
import {
  DEFAULT_GEOFENCE_M,
  grantSchema,
  idSchema,
  nameSchema,
  positionSchema,
} from '@toeboard/domain';
import { z } from 'zod';
import { statement } from '../database/statements';
import { openJournal } from '../journal/journal';
import { changeSetUp, type Actor, type SetUpScope } from '../journal/set-up-change';
import { parseOrRefuse } from '../refusal';
import type { Backend } from '../services';

function isTimeZone(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const siteSchema = z.object({
  code: nameSchema,
  name: nameSchema,
  siteLat: positionSchema.shape.lat,
  siteLng: positionSchema.shape.lng,
  geofenceM: z.number().positive(),
  timeZone: nameSchema.refine(isTimeZone, 'Unknown time zone'),
});

const newProjectSchema = siteSchema.extend({
  geofenceM: siteSchema.shape.geofenceM.default(DEFAULT_GEOFENCE_M),
});
const changesSchema = siteSchema.extend({ archived: z.boolean() }).partial();

const memberSchema = z.object({ projectId: idSchema, userId: idSchema });
const grantedSchema = memberSchema.extend({ grants: z.array(grantSchema).default([]) });

const insertProject = statement(`
  insert into projects (id, position, code, name, site_lat, site_lng, geofence_m, time_zone, org_id)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9)`);

const applyChanges = statement(`
  update projects set position = $2, code = coalesce($3, code), name = coalesce($4, name),
    site_lat = coalesce($5, site_lat), site_lng = coalesce($6, site_lng),
    geofence_m = coalesce($7, geofence_m), time_zone = coalesce($8, time_zone),
    archived = coalesce($9, archived)
  where id = $1`);

const resendProject = statement('update projects set position = $2 where id = $1');

const upsertMember = statement(`
  insert into members (project_id, user_id, org_id, grants) values ($1, $2, $3, $4)
  on conflict (user_id, project_id) do update set grants = excluded.grants`);

const deleteMember = statement(
  'delete from members where project_id = $1 and user_id = $2 returning true',
);

const siteColumns = (site: Partial<z.infer<typeof siteSchema>>) =>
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
  input: z.input<typeof changesSchema>,
) {
  const changes = parseOrRefuse(changesSchema, input);
  await changeSetUp(backend, by, [id], async ({ db, log }) => {
    const position = log(by.orgId, 'project.updated', id, changes);
    await applyChanges(db, id, position, ...siteColumns(changes), changes.archived);
  });
}

/** The project's journal says who joined or left; the organisation's makes phones pull the roster. */
async function logMembership(
  { db, log }: SetUpScope,
  by: Actor,
  action: string,
  member: z.infer<typeof memberSchema>,
) {
  const { projectId, userId } = member;
  log(projectId, action, userId, member);
  await resendProject(db, projectId, log(by.orgId, 'project.rosterChanged', projectId, member));
}

export async function setMember(backend: Backend, by: Actor, input: z.input<typeof grantedSchema>) {
  const member = parseOrRefuse(grantedSchema, input);
  await changeSetUp(backend, by, [member.projectId], async (scope) => {
    await upsertMember(scope.db, member.projectId, member.userId, by.orgId, member.grants);
    await logMembership(scope, by, 'member.set', member);
  });
}

export async function removeMember(
  backend: Backend,
  by: Actor,
  input: z.input<typeof memberSchema>,
) {
  const member = parseOrRefuse(memberSchema, input);
  await changeSetUp(backend, by, [member.projectId], async (scope) => {
    const removed = await deleteMember(scope.db, member.projectId, member.userId);
    if (removed.length > 0) await logMembership(scope, by, 'member.removed', member);
  });
}
