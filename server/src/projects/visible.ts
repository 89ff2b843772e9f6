import type { User } from '@toeboard/domain';
import type { VisibleProject } from '@toeboard/domain/admin';
import type { Caller } from '../auth/callers';
import { statement, type Db } from '../database/statements';

const selectVisible = statement<VisibleProject>(`
  select p.id, p.code, p.name, p.time_zone as "timeZone", p.archived,
    case when m.user_id is not null then json_build_object('grants', m.grants) end as membership
  from projects p left join current_members m on m.project_id = p.id and m.user_id = $2
  where p.org_id = $1 and ($3 or m.user_id is not null)
  order by searchable(p.name), p.code`);

/** The projects that someone sees in the console. */
export const visibleProjects = (db: Db, { orgId, id, admin }: User) =>
  selectVisible(db, orgId, id, admin);

/** For a route that a phone can call too, where an admin is a member like any other. */
export const projectsSeenBy = (db: Db, { user, oversees = false }: Caller) =>
  visibleProjects(db, { ...user, admin: oversees });
