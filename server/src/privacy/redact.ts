import { withoutHidden, type DefectWrite, type RecordWrite } from '@toeboard/domain';
import type { JournalAction } from '@toeboard/domain/admin';
import { bulk, bulkInsert, statement, type Db } from '../database/statements';
import { defectContentOf } from '../defects/subject';
import { freezeNatively, sha256 } from '../hashing';
import { lockedJournal, lockJournals, saveJournals } from '../journal/journal';
import { recordContentOf } from '../records/columns';
import { anonymisedBody, concerns, partsOf } from './details';
import type { Sought } from './names';
import { VOUCHED_HASH } from './sql';
import { readWork, type Work } from './work';

export interface Anonymisation extends Sought {
  actor_id: string | null;
  label: string;
}

/** Appends an entry, and returns its position. */
type Log = (action: JournalAction, subjectId: string, contentHash: string) => number;

export interface Redacting {
  db: Db;
  log: Log;
  person: Anonymisation;
  projectId: string;
}

const liftGuards = statement(`select set_config('toeboard.anonymising', 'on', true)`);

/** Locks the project's journal, and lets the rest of the transaction change stored work. */
export async function redacting(
  { db, person, projectId }: Omit<Redacting, 'log'>,
  nowMs: number,
  work: (scope: Redacting) => Promise<unknown>,
) {
  const journals = await lockJournals(db, [projectId], [person.org_id], nowMs);
  const journal = lockedJournal(journals, projectId);
  const log: Log = (action, subjectId, contentHash) =>
    journal.append({ actorId: person.actor_id, action, subjectId, contentHash }).position;
  await liftGuards(db);
  await work({ db, log, person, projectId });
  await saveJournals(db, journals);
}

// The other types hold no details, and phones get only their effect on an asset.
const actions: Partial<Record<Work['type'], JournalAction>> = {
  record: 'record.anonymised',
  review: 'record.anonymised',
  defect: 'defect.anonymised',
  defectEvent: 'defect.anonymised',
  clockEvent: 'clockEvent.anonymised',
  correction: 'shift.anonymised',
};

interface Past {
  position: number;
  vouched: string;
  /** The person has been taken out of it before. */
  done: boolean;
}

const selectPasts = statement<Past>(`
  select position, ${VOUCHED_HASH} as vouched, exists (
    select from redactions where project_id = $1 and original = e.position and anonymisation_id = $3) as done
  from journal_entries e where journal_id = $1 and position = any ($2)`);

const insertRedactions = bulkInsert('redactions');

const updateBody = statement('update writes set body = $3 where project_id = $1 and position = $2');

const updateRecord = statement(`
  update records set position = $2, bytes = bytes + $3,
    content = case revision when $4 then $5 else content end
  where id = $1`);

const updateDefect = statement(
  'update defects set position = $2, bytes = bytes + $3, content = coalesce($4, content) where id = $1',
);

// Whether they clocked outside the fence bears on pay. Exactly how far away they were does not.
const blurDistance = statement(
  'update clock_events set distance_m = ceil(distance_m / 100) * 100 where id = $1',
);

// An answer can hold any id, so only the record's own signatures are touched. One that no write
// listed gets a row that no upload can match.
const eraseSignatures = bulk(
  'media',
  `, erased as (
     insert into media select * from given on conflict (id) do update set erased_by = excluded.erased_by
     where media.record_id = excluded.record_id returning remote_key)
   insert into unwanted_files select remote_key from erased where remote_key is not null
   on conflict do nothing`,
);

type Erasable = Record<'id' | 'sha256', string>;

const selectErasable = statement<Erasable>(`
  select id, coalesce(sha256, repeat('0', 64)) as sha256
  from (select distinct unnest($2::uuid[]) as id) wanted left join media using (id)
  where media.kind is null or (record_id = $1 and kind = 'signature' and erased_by is null)`);

async function erase({ db, log, person, projectId }: Redacting, work: Work, files: Erasable[]) {
  const rows = files.map((file) => ({
    ...file,
    org_id: person.org_id,
    project_id: projectId,
    record_id: work.owner_id,
    author_id: work.author_id,
    kind: 'signature',
    declared: true,
    shared: true,
    erased_by: log('media.anonymised', file.id, file.sha256),
  }));
  await eraseSignatures(db, rows);
}

/** A changed body names the hash that it first had, so that it cannot be passed off as another. */
function rewrite(person: Anonymisation, work: Work) {
  const { anonymisedFrom = sha256(work.json) } = work.body as { anonymisedFrom?: string };
  const body = anonymisedBody(person, person.label, work);
  if (freezeNatively(body).json === work.json) return null;
  const marked = { ...body, anonymisedFrom };
  return { body: marked, json: freezeNatively(marked).json };
}

/** The entry has phones pull it again, even where only a name that is looked up has changed. */
async function redactOne(
  scope: Redacting,
  work: Work,
  action: JournalAction,
  { vouched, done }: Past,
) {
  const { db, log, person, projectId: project_id } = scope;
  const { type, owner_id, position: original } = work;
  const { body, json = work.json } = rewrite(person, work) ?? {};
  const signatureIds = work.type === 'record' ? partsOf(person, work).signatureIds : [];
  const files = signatureIds.length > 0 ? await selectErasable(db, owner_id, signatureIds) : [];
  if (done && !body && files.length === 0) return;
  // Anonymising must not make good a body that was tampered with.
  const position = log(action, owner_id, sha256(work.json) === vouched ? sha256(json) : vouched);
  const moved = [owner_id, position, Math.max(0, json.length - work.json.length)];

  await insertRedactions(db, [
    { project_id, position, original, type, anonymisation_id: person.id },
  ]);
  if (body) await updateBody(db, project_id, original, json);
  switch (work.type) {
    case 'record': {
      const content = body && recordContentOf(withoutHidden(body as RecordWrite, work.fields));
      await updateRecord(db, ...moved, body?.anonymisedFrom, content);
      return erase(scope, work, files);
    }
    case 'review':
      return updateRecord(db, ...moved, null, null);
    case 'defect':
      return updateDefect(db, ...moved, body && defectContentOf(body as DefectWrite));
    case 'defectEvent':
      return updateDefect(db, ...moved, null);
    case 'clockEvent':
      return blurDistance(db, owner_id);
  }
}

/** Takes a person out of the work at these positions, unless that has been done. */
export async function redact(scope: Redacting, positions: number[]) {
  const { db, person, projectId } = scope;
  const rows = await selectPasts(db, projectId, positions, person.id);
  const pasts = new Map(rows.map((past) => [past.position, past]));
  for (const work of await readWork(db, person.org_id, projectId, positions)) {
    const [action, past] = [actions[work.type], pasts.get(work.position)];
    if (action && past && concerns(person, work)) await redactOne(scope, work, action, past);
  }
}
