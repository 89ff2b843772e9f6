import { randomUUID } from 'node:crypto';
import { newPasswordSchema } from '@toeboard/domain';
import {
  personChangesSchema,
  personDetailsSchema,
  type PersonDetails,
} from '@toeboard/domain/admin';
import { z } from 'zod';
import { revokeApiKeys } from '../api-keys/operations';
import { deleteLinksOf } from '../auth/password-links';
import { hashPassword } from '../auth/passwords';
import { bulkInsert, statement } from '../database/statements';
import { changeSetUp, type Actor, type SetUpScope } from '../journal/set-up-change';
import { changeAccess } from '../organisations/operations';
import { found, parseOrRefuse, Refusal } from '../refusal';
import type { Backend } from '../services';
import { STATUS_SQL } from './sql';

const newPersonSchema = personDetailsSchema.extend({
  admin: z.boolean().default(false),
  active: z.boolean().default(true),
  /** Without one, the person is invited and chooses their own by a link. */
  password: newPasswordSchema.optional(),
});

const insertPeople = bulkInsert('users');

type Effects = Record<'lost_admin' | 'new_email' | 'was_active' | 'anonymised', boolean>;

const applyChanges = statement<Effects>(`
  update users u
  set name = coalesce($3, u.name), email = coalesce($4, u.email), role = coalesce($5, u.role),
    admin = coalesce($6, u.admin), active = coalesce($7, u.active),
    former_names = array_remove(u.former_names || u.name, coalesce($3, u.name))
  from users before where before.id = u.id and u.id = $1 and u.org_id = $2
  returning before.admin and before.active and not (u.admin and u.active) as lost_admin,
    before.email <> u.email as new_email, before.active as was_active,
    exists (select from anonymisations where id = $1) as anonymised`);

// Someone who has yet to choose a password cannot take over from an admin who has one.
const selectSuccessor = statement(`
  select from users u, users leaver
  where leaver.id = $1 and u.org_id = leaver.org_id and u.admin and u.active
    and (${STATUS_SQL} = 'active' or leaver.password_hash is null)
  limit 1`);

const resendRosters = statement(`
  update projects set position = $2
  where id in (select project_id from members where user_id = $1)`);

type NewPerson = PersonDetails & { id: string; active: boolean; password_hash?: string };

export function storePeople({ db, log }: SetUpScope, { orgId }: Actor, people: NewPerson[]) {
  for (const { password_hash, ...person } of people) log(orgId, 'person.added', person.id, person);
  const rows = people.map((person) => ({ ...person, org_id: orgId }));
  return insertPeople(db, rows);
}

export async function addPerson(
  backend: Backend,
  by: Actor,
  input: z.input<typeof newPersonSchema>,
) {
  const { password, ...details } = parseOrRefuse(newPersonSchema, input);
  const person = { id: randomUUID(), orgId: by.orgId, ...details };
  const password_hash = password && (await hashPassword(password));
  await changeSetUp(backend, by, [], (scope) =>
    storePeople(scope, by, [{ ...person, password_hash }]),
  );
  return person;
}

/** Disabling ends no sign-in, so that enabling again lets the person's phones carry on unaided. */
export async function updatePerson(
  backend: Backend,
  by: Actor,
  id: string,
  input: z.input<typeof personChangesSchema>,
) {
  const changes = parseOrRefuse(personChangesSchema, input);
  await changeAccess(backend, by, async (scope) => {
    const { db, log } = scope;
    const { name, email, role, admin, active } = changes;
    const [row] = await applyChanges(db, id, by.orgId, name, email, role, admin, active);
    const { lost_admin, new_email, was_active, anonymised } = found(row);
    if (anonymised) throw new Refusal('person_anonymised');
    if (lost_admin && (await selectSuccessor(db, id)).length === 0) {
      throw new Refusal('last_admin');
    }
    if (new_email) await deleteLinksOf(db, id);
    const switched = active ? 'person.enabled' : 'person.disabled';
    const action = active === !was_active ? switched : 'person.updated';
    await resendRosters(db, id, log(by.orgId, action, id, changes));
    if (lost_admin) await revokeApiKeys(scope, by.orgId, { madeBy: id });
  });
}

export const disablePerson = (backend: Backend, by: Actor, id: string) =>
  updatePerson(backend, by, id, { active: false });
