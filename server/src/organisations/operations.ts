import { randomUUID } from 'node:crypto';
import { moduleSchema, type Module } from '@toeboard/domain';
import {
  modulesSchema,
  organisationDetailsSchema,
  type OrganisationDetails,
} from '@toeboard/domain/admin';
import type { z } from 'zod';
import { statement } from '../database/statements';
import { transaction } from '../database/transactions';
import { freezeNatively } from '../hashing';
import { lockedJournal, lockJournals, openJournal, saveJournals } from '../journal/journal';
import { changeSetUp, type Actor, type SetUpScope } from '../journal/set-up-change';
import { parseOrRefuse } from '../refusal';
import type { Backend } from '../services';

const organisationSchema = organisationDetailsSchema.extend({
  address: organisationDetailsSchema.shape.address.default(''),
  modules: modulesSchema.default(moduleSchema.options),
});

const insertOrganisation = statement(
  'insert into organisations (id, name, address, modules) values ($1, $2, $3, $4)',
);
const updateDetails = statement('update organisations set name = $2, address = $3 where id = $1');
const updateModules = statement('update organisations set modules = $2 where id = $1');
const selectProjectIds = statement<{ id: string }>('select id from projects where org_id = $1');

export async function createOrganisation(
  { pool, time }: Backend,
  input: z.input<typeof organisationSchema>,
) {
  const organisation = { id: randomUUID(), ...parseOrRefuse(organisationSchema, input) };
  const { id, name, address, modules } = organisation;
  await transaction(pool, async (db) => {
    await insertOrganisation(db, id, name, address, modules);
    await openJournal(db, id, id);
    const journals = await lockJournals(db, [id], [id], time.now());
    lockedJournal(journals, id).append({
      actorId: null,
      action: 'organisation.created',
      subjectId: id,
      contentHash: freezeNatively(organisation).hash,
    });
    await saveJournals(db, journals);
  });
  return organisation;
}

export const updateOrganisation = (backend: Backend, by: Actor, details: OrganisationDetails) =>
  changeSetUp(backend, by, [], async ({ db, log }) => {
    await updateDetails(db, by.orgId, details.name, details.address);
    log(by.orgId, 'organisation.updated', by.orgId, details);
  });

/** For a change to who may do what: no write on any project can straddle it. */
export async function changeAccess(
  backend: Backend,
  by: Actor,
  work: (scope: SetUpScope) => Promise<void>,
) {
  const projectIds = (await selectProjectIds(backend.pool, by.orgId)).map(({ id }) => id);
  await changeSetUp(backend, by, projectIds, work);
}

export async function setModules(backend: Backend, by: Actor, input: readonly Module[]) {
  const modules = parseOrRefuse(modulesSchema, input);
  await changeAccess(backend, by, async ({ db, log }) => {
    await updateModules(db, by.orgId, modules);
    log(by.orgId, 'organisation.modulesSet', by.orgId, modules);
  });
}
