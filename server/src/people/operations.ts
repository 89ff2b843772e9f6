import { randomUUID } from 'node:crypto';
import { emailSchema, nameSchema, newPasswordSchema, roleSchema } from '@toeboard/domain';
import { z } from 'zod';
import { deleteLinksOf } from '../auth/password-links';
import { hashPassword } from '../auth/passwords';
import { statement } from '../database/statements';
import { changeSetUp, type Actor } from '../journal/set-up-change';
import { changeAccess } from '../organisations/operations';
import { found, parseOrRefuse, Refusal } from '../refusal';
import type { Backend } from '../services';

const personSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  role: roleSchema,
  admin: z.boolean(),
  active: z.boolean(),
});

const newPersonSchema = personSchema.extend({
  admin: z.boolean().default(false),
  active: z.boolean().default(true),
  /** Without one, the person is invited and chooses their own by a link. */
  password: newPasswordSchema.optional(),
});

const changesSchema = personSchema.partial();

const insertPerson = statement(`
  insert into users (id, org_id, name, email, role, admin, active, password_hash)
  values ($1, $2, $3, $4, $5, $6, $7, $8)`);

const applyChanges = statement<{ lost_admin: boolean; new_email: boolean; was_active: boolean }>(`
  update users u
  set name = coalesce($3, u.name), email = coalesce($4, u.email), role = coalesce($5, u.role),
    admin = coalesce($6, u.admin), active = coalesce($7, u.active)
  from users before where before.id = u.id and u.id = $1 and u.org_id = $2
  returning before.admin and before.active and not (u.admin and u.active) as lost_admin,
    before.email <> u.email as new_email, before.active as was_active`);

const selectAdmin = statement('select from users where org_id = $1 and admin and active limit 1');

const resendRosters = statement(`
  update projects set position = $2
  where id in (select project_id from members where user_id = $1)`);

export async function addPerson(
  backend: Backend,
  by: Actor,
  input: z.input<typeof newPersonSchema>,
) {
  const { password, ...details } = parseOrRefuse(newPersonSchema, input);
  const person = { id: randomUUID(), orgId: by.orgId, ...details };
  const passwordHash = password ? await hashPassword(password) : null;
  await changeSetUp(backend, by, [], async ({ db, log }) => {
    const { id, name, email, role, admin, active } = person;
    await insertPerson(db, id, by.orgId, name, email, role, admin, active, passwordHash);
    log(by.orgId, 'person.added', id, person);
  });
  return person;
}

/** Disabling ends no sign-in, so that enabling again lets the person's phones carry on unaided. */
export async function updatePerson(
  backend: Backend,
  by: Actor,
  id: string,
  input: z.input<typeof changesSchema>,
) {
  const changes = parseOrRefuse(changesSchema, input);
  await changeAccess(backend, by, async ({ db, log }) => {
    const { name, email, role, admin, active } = changes;
    const [row] = await applyChanges(db, id, by.orgId, name, email, role, admin, active);
    const { lost_admin, new_email, was_active } = found(row);
    if (lost_admin && (await selectAdmin(db, by.orgId)).length === 0) {
      throw new Refusal('invalid', 'An organisation must keep at least one admin.');
    }
    if (new_email) await deleteLinksOf(db, id);
    const switched = active ? 'person.enabled' : 'person.disabled';
    const action = active === !was_active ? switched : 'person.updated';
    await resendRosters(db, id, log(by.orgId, action, id, changes));
  });
}

export const disablePerson = (backend: Backend, by: Actor, id: string) =>
  updatePerson(backend, by, id, { active: false });
