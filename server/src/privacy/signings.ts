import { sectionsOf, type Template } from '@toeboard/domain';
import type { Signings } from '@toeboard/domain/admin';
import type { Caller } from '../auth/callers';
import { statement, type Db } from '../database/statements';
import { found } from '../refusal';
import type { Backend } from '../services';
import { questionId } from './details';
import { seek } from './names';
import { visitsOf } from './visitors';

const selectVersions = statement<Pick<Template, 'id' | 'title' | 'fields'> & { records: number }>(`
  select id, title, fields, records from template_versions join (
    select template_id as id, template_version as version, count(*)::integer as records
    from records where author_id = $1 group by 1, 2) used using (id, version)
  order by title, id, version`);

async function questionsOf(db: Db, authorId: string) {
  const questions = new Map<string, Signings['questions'][number]>();
  for (const version of await selectVersions(db, authorId)) {
    for (const { title: section, fields } of sectionsOf(version.fields)) {
      for (const field of fields.filter(({ type }) => type === 'signature')) {
        const id = questionId(version.id, field);
        const records = version.records + (questions.get(id)?.records ?? 0);
        questions.set(id, { id, template: version.title, section, label: field.label, records });
      }
    }
  }
  return [...questions.values()];
}

const selectPerson = statement<{ names: string[]; ticked: string[] | null }>(`
  select former_names || name as names, (select signings from anonymisations where id = u.id) as ticked
  from users u where id = $1 and org_id = $2`);

/** Of someone who has been anonymised, it lists the questions that were left unticked. */
export async function listSignings(
  backend: Backend,
  caller: Caller,
  id: string,
): Promise<Signings> {
  const { pool, time } = backend;
  const org_id = caller.user.orgId;
  const { names, ticked } = found((await selectPerson(pool, id, org_id))[0]);
  const questions = (await questionsOf(pool, id)).filter((each) => !ticked?.includes(each.id));
  if (ticked) return { questions, visits: [] };

  const person = await seek(pool, { id, org_id, signings: [], begun_at: new Date(time.now()) });
  const visits = new Map<string, Signings['visits'][number]>();
  for (const name of names) {
    for await (const { visit, asGuest } of visitsOf(backend, caller, person, name)) {
      if (asGuest) visits.set(visit.id, visit);
    }
  }
  return { questions, visits: [...visits.values()] };
}
