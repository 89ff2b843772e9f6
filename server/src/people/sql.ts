import { lookupById } from '../database/statements';

/** SQL for the domain's `User`, from `users u` and `organisations o`. */
export const USER_JSON = `json_build_object(
  'id', u.id, 'orgId', o.id, 'orgName', o.name, 'name', u.name, 'email', u.email, 'role', u.role,
  'active', u.active, 'admin', u.admin, 'modules', o.modules)`;

/** SQL for the `PersonStatus` of `users u`. */
export const STATUS_SQL = `case
  when not u.active then coalesce((
    select case when finished then 'anonymised' else 'anonymising' end
    from anonymisations where id = u.id), 'disabled')
  when u.password_hash is null then 'invited'
  when 'person.passwordReset' = (
    select action from journal_entries
    where subject_id = u.id and changes_set_up(action)
      and action in ('person.passwordReset', 'person.passwordSet')
    order by position desc limit 1) then 'reset'
  else 'active' end`;

/** Names are looked up as they are sent, so that each is stored in one place. */
export const nameSql = (userId: string) => `(select name from users where id = ${userId})`;

export const findPeople = lookupById<{ org_id: string; project_ids: string[] }>(`
  select org_id, array (select project_id from members where user_id = u.id) as project_ids
  from users u where u.id = wanted.id`);

export type People = Awaited<ReturnType<typeof findPeople>>;
