import { accessOf, type Access, type Geofence, type Grant, type User } from '@toeboard/domain';
import { lookup, statement, type Db } from '../database/statements';

/** Where one person stands with one of their organisation's projects, member or not. */
export interface Standing extends Geofence {
  timeZone: string;
  active: boolean;
  access: Access | null;
}

interface Pair {
  user_id: string;
  project_id: string;
}

type StandingRow = Pair &
  Omit<Standing, 'access'> &
  Pick<User, 'role' | 'modules'> & { grants: Grant[] | null };

const selectStandings = lookup<Pair, StandingRow>(
  'user_id uuid, project_id uuid',
  `select wanted.*, u.active, u.role,
     (select to_json(modules) from organisations where id = u.org_id) as modules,
     (select to_json(grants) from current_members where user_id = u.id and project_id = p.id) as grants,
     p.site_lat as "siteLat", p.site_lng as "siteLng", p.geofence_m as "geofenceM",
     p.time_zone as "timeZone"
   from users u join projects p on p.org_id = u.org_id
   where u.id = wanted.user_id and p.id = wanted.project_id`,
);

/** The function that it returns gives nothing for a project outside the person's organisation. */
export async function findStandings(db: Db, pairs: readonly Pair[]) {
  const standings = new Map<string, Standing>();
  for (const row of await selectStandings(db, pairs)) {
    const { user_id: id, project_id, role, modules, grants, ...rest } = row;
    const access = accessOf({ id, role, modules }, grants && { grants });
    standings.set(id + project_id, { ...rest, access });
  }
  return (userId: string, projectId: string) => standings.get(userId + projectId);
}

export async function findStanding(db: Db, userId: string, projectId: string) {
  const standingOf = await findStandings(db, [{ user_id: userId, project_id: projectId }]);
  return standingOf(userId, projectId);
}

/** Takes project ids and the id of the person who asks. */
export const selectProjectsJson = statement<{ json: string }>(`
  select json_build_object(
    'id', p.id, 'orgId', p.org_id, 'code', p.code, 'name', p.name, 'siteLat', p.site_lat,
    'siteLng', p.site_lng, 'geofenceM', p.geofence_m, 'timeZone', p.time_zone,
    'memberIds', crew.ids, 'roster', crew.roster, 'grants', own.grants,
    'schedules', array (
      select json_build_object(
        'assetType', asset_type, 'templateId', template_id, 'validDays', valid_days)
      from schedules where org_id = p.org_id and coalesce(project_id, p.id) = p.id
      order by position))::text as json
  from projects p
  join members own on own.project_id = p.id and own.user_id = $2
  cross join lateral (
    select json_agg(u.id order by u.id) as ids,
      json_agg(json_build_object('id', u.id, 'name', u.name, 'role', u.role) order by u.name, u.id)
        filter (where u.active) as roster
    from members m join users u on u.id = m.user_id where m.project_id = p.id) crew
  where p.id = any ($1) order by p.code`);
