import { idSchema, textSchema } from '@toeboard/domain';
import type { peopleEndpoints, Person, QueryOf } from '@toeboard/domain/admin';
import sql, { raw } from 'sql-template-tag';
import type { Call, Handlers } from '../admin/handlers';
import { allOf, holdsWords, readCountedPage, type List } from '../database/lists';
import { statement, type Db } from '../database/statements';
import type { Actor } from '../journal/set-up-change';
import { found } from '../refusal';
import { invitePerson, issueLink } from './invitations';
import { updatePerson } from './operations';
import { STATUS_SQL } from './sql';

const PERSON_JSON = `json_build_object(
  'id', u.id, 'name', u.name, 'email', u.email, 'role', u.role, 'admin', u.admin,
  'status', ${STATUS_SQL},
  'lastSyncAt', (select iso_instant(max(last_sync_at)) from devices where user_id = u.id),
  'memberships', array(
    select json_build_object('projectId', project_id, 'grants', grants)
    from members where user_id = u.id order by project_id))`;

const selectPerson = statement<{ person: Person }>(
  `select ${PERSON_JSON} as person from users u where u.id = $1 and u.org_id = $2`,
);

export const readPerson = async (db: Db, by: Actor, id: string) =>
  found((await selectPerson(db, id, by.orgId))[0]).person;

const isOn = (projectId: string) =>
  sql`exists (select from members where user_id = u.id and project_id = ${projectId})`;

const peopleList = ({ orgId }: Actor, query: QueryOf<'listPeople'>): List => ({
  item: PERSON_JSON,
  alias: 'u',
  from: sql`users`,
  where: allOf(
    sql`u.org_id = ${orgId}`,
    holdsWords(`u.name || ' ' || u.email`, query.search),
    query.role && sql`u.role = ${query.role}`,
    query.status && sql`${raw(STATUS_SQL)} = ${query.status}`,
    query.admin !== undefined && sql`u.admin = ${query.admin}`,
    query.projectId && isOn(query.projectId),
    query.notOnProjectId && sql`not ${isOn(query.notOnProjectId)}`,
  ),
  order: { 'searchable(u.name)': textSchema(), 'u.id': idSchema },
});

export const peopleHandlers: Handlers<typeof peopleEndpoints> = (services) => {
  const { pool } = services;
  const read = (by: Actor, id: string) => readPerson(pool, by, id);

  const reissue =
    (reset: boolean) =>
    async ({ by, params, body }: Call<'resendLink' | 'resetPassword'>) => {
      const { link } = await issueLink(services, by, params.id, { ...body, reset });
      return { link, person: await read(by, params.id) };
    };

  return {
    listPeople: ({ by, query }) => readCountedPage(pool, peopleList(by, query), query),
    getPerson: ({ by, params }) => read(by, params.id),
    resendLink: reissue(false),
    resetPassword: reissue(true),

    async invitePerson({ by, body }) {
      const { id, link } = await invitePerson(services, by, body);
      return { link, person: await read(by, id) };
    },

    async updatePerson({ by, params, body }) {
      await updatePerson(services, by, params.id, body);
      return read(by, params.id);
    },
  };
};
