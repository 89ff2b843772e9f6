import { randomUUID } from 'node:crypto';
import { mayStrandWork } from '@toeboard/domain/admin';
import { loginThrottle, resetMailThrottle } from '../auth/throttles';
import { bulkInsert, statement, type Db } from '../database/statements';
import { devicesOfPerson } from '../devices/inventory';
import { changeSetUp, type Actor } from '../journal/set-up-change';
import { wordsIn, type Words } from '../locales/words';
import { found, Refusal } from '../refusal';
import type { Backend } from '../services';
import { ANONYMISE_JOB } from './job';
import { seek, type Sought } from './names';

// Enough of the id to tell such people apart on a timesheet.
const CODE_CHARACTERS = 6;

const insertAnonymisations = bulkInsert('anonymisations');

const addJob = statement(
  `select from graphile_worker.add_job($1, json_build_object('id', $2::text), job_key => $1 || $2)`,
);

async function begin(db: Db, by: Actor, person: Sought, { t }: Words) {
  const label = t('privacy.label', { code: person.id.slice(0, CODE_CHARACTERS).toUpperCase() });
  await insertAnonymisations(db, [{ ...person, actor_id: by.id, label, finished: false }]);
  await addJob(db, ANONYMISE_JOB, person.id);
  return label;
}

const selectAccount = statement<{ email: string; active: boolean; anonymised: boolean }>(`
  select email, active, exists (select from anonymisations where id = u.id) as anonymised
  from users u where id = $1 and org_id = $2`);

// Phones keep their sign-ins, by which they learn to lock and can still hand over what they hold.
// A job that failed keeps the mail server's answer, which can quote the address.
const blankAccount = statement(`
  with phones as (update devices set name = null where user_id = $1),
    browsers as (delete from console_sessions where user_id = $1),
    links as (delete from password_links where user_id = $1),
    mail_feet as (delete from mail_links where user_id = $1),
    choices as (delete from mail_settings where user_id = $1),
    account as (
      update users set name = $2, email = id || '@anonymised.invalid', former_names = null,
        password_hash = null, admin = false, locale = default
      where id = $1)
  select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs
    where $3 = any (regexp_split_to_array(lower(last_error), '[\\s<>,;:"()]+'))))`);

const addSignings = statement(`
  update anonymisations set signings = signings || $2::text[], finished = false
  where id = $1 and not signings @> $2 returning true`);

interface Order {
  id: string;
  abandonPhones?: boolean;
  signings?: string[];
}

/** Blanks the account at once, and queues the job that takes the person out of the stored work. */
export async function anonymisePerson(
  backend: Backend,
  by: Actor,
  { id, abandonPhones, signings = [] }: Order,
  words = wordsIn(),
) {
  if (id === by.id) throw new Refusal('own_account');
  const devices = await devicesOfPerson(backend, by.orgId, id);
  await changeSetUp(backend, by, [], async ({ db, log, at }) => {
    const { email, active, anonymised } = found((await selectAccount(db, id, by.orgId))[0]);
    const note = () => log(by.orgId, 'person.anonymised', id, { id, abandonPhones, signings });
    if (anonymised) {
      if ((await addSignings(db, id, signings)).length > 0) note();
      // Even with nothing new, in case the job has used up its tries.
      return void (await addJob(db, ANONYMISE_JOB, id));
    }
    // The last admin cannot be disabled, so this covers them too.
    if (active) throw new Refusal('person_active');
    if (devices.some(({ undecided }) => undecided > 0)) throw new Refusal('work_undecided');
    if (!abandonPhones && devices.some(mayStrandWork)) throw new Refusal('work_at_risk');

    const person = await seek(db, { id, org_id: by.orgId, signings, begun_at: at });
    await blankAccount(db, id, await begin(db, by, person, words), email);
    for (const throttle of [loginThrottle, resetMailThrottle]) await throttle.clear(db, email);
    note();
  });
}

export async function seekVisitor(db: Db, { orgId }: Actor, name: string, at: Date) {
  const visitor = await seek(
    db,
    { id: randomUUID(), org_id: orgId, signings: null, begun_at: at },
    name,
  );
  if (visitor.name_hashes.length === 0) throw new Refusal('visitor_has_account');
  return visitor;
}

export const anonymiseVisitor = (backend: Backend, by: Actor, name: string, words: Words) =>
  changeSetUp(backend, by, [], async ({ db, log, at }) => {
    const visitor = await seekVisitor(db, by, name, at);
    log(by.orgId, 'organisation.visitorAnonymised', by.orgId, { id: visitor.id });
    return begin(db, by, visitor, words);
  });
