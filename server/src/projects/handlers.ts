import type { RosterEntry } from '@toeboard/domain';
import type { ManagedProject, projectEndpoints } from '@toeboard/domain/admin';
import type { Handlers } from '../admin/handlers';
import { statement } from '../database/statements';
import { DONE } from '../http/routes';
import type { Actor } from '../journal/set-up-change';
import { found } from '../refusal';
import { createProject, removeMember, setMember, updateProject } from './operations';
import { checkViewAccess } from './view-access';

const PROJECTS = `
  select p.id, p.code, p.name, p.site_lat as "siteLat", p.site_lng as "siteLng",
    p.geofence_m as "geofenceM", p.time_zone as "timeZone", p.archived,
    (select count(*)::integer from members m join users u on u.id = m.user_id
     where m.project_id = p.id and u.active) as "memberCount"
  from projects p where p.org_id = $1`;

const selectProjects = statement<ManagedProject>(`${PROJECTS} order by searchable(p.name), p.code`);
const selectProject = statement<ManagedProject>(`${PROJECTS} and p.id = $2`);

const selectRoster = statement<RosterEntry>(`
  select u.id, u.name, u.role from members m join users u on u.id = m.user_id
  where m.project_id = $1 and u.active order by searchable(u.name), u.id`);

export const projectHandlers: Handlers<typeof projectEndpoints> = (services) => {
  const { pool } = services;
  const read = async (by: Actor, id: string) => found((await selectProject(pool, by.orgId, id))[0]);

  return {
    listProjects: ({ by }) => selectProjects(pool, by.orgId),
    getProject: ({ by, params }) => read(by, params.id),
    createProject: async ({ by, body }) => read(by, (await createProject(services, by, body)).id),

    async updateProject({ by, params, body }) {
      await updateProject(services, by, params.id, body);
      return read(by, params.id);
    },

    async getRoster({ caller, params }) {
      await checkViewAccess(pool, caller, params.id);
      return selectRoster(pool, params.id);
    },

    async setMember({ by, params, body }) {
      await setMember(services, by, { ...params, ...body });
      return DONE;
    },

    async removeMember({ by, params }) {
      await removeMember(services, by, params);
      return DONE;
    },
  };
};
