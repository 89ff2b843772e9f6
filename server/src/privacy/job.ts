import { byId } from '@toeboard/domain/admin';
import { statement } from '../database/statements';
import { sha256 } from '../hashing';
import { lockingTransaction } from '../journal/held-locks';
import { readHead } from '../journal/read';
import { updateListings } from '../listings/follow';
import { SAFETY_JSON } from '../readiness/safety-sql';
import type { FileBackend } from '../services';
import { redact, redacting, type Anonymisation, type Redacting } from './redact';
import { removeUnwantedFiles } from './unwanted-files';
import { findWork, inPages, stretchesTo } from './work';

export const ANONYMISE_JOB = 'anonymise';

const selectAnonymisation = statement<Anonymisation>('select * from anonymisations where id = $1');
const selectProjects = statement<{ id: string }>('select id from projects where org_id = $1');

// Signatures that were ticked meanwhile wait for the next run.
const markFinished = statement(
  'update anonymisations set finished = true where id = $1 and signings is not distinct from $2',
);

const selectAssetsNaming = statement<{ id: string }>(`
  select id from assets e where project_id = $1 and position > $2 and position <= $3
    and strpos(${SAFETY_JSON}::text, $4) > 0`);

const selectAssetsHere = statement<{ id: string }>(
  'select id from assets where project_id = $1 and id = any ($2)',
);

const moveAssetOn = statement('update assets set position = $2 where id = $1');

/** An asset says who last checked it. One that has just left the project is pulled again anyway. */
async function resendAssets({ db, log, projectId }: Redacting, ids: string[]) {
  for (const { id } of await selectAssetsHere(db, projectId, ids)) {
    await moveAssetOn(db, id, log('asset.anonymised', id, sha256(id)));
  }
}

async function anonymiseProject(
  { pool, time }: FileBackend,
  person: Anonymisation,
  projectId: string,
  stop?: AbortSignal,
) {
  const locked = (work: (scope: Redacting) => Promise<unknown>) =>
    lockingTransaction(pool, [projectId], (db) =>
      redacting({ db, person, projectId }, time.now(), work),
    );
  // This waits for any write that missed the anonymising. Later ones are anonymised as they arrive.
  await locked(() => Promise.resolve());
  const { position: end } = await readHead(pool, projectId);

  for await (const page of findWork(pool, person, projectId, end)) {
    stop?.throwIfAborted();
    const positions = page.map(({ position }) => position);
    if (positions.length > 0) await locked((scope) => redact(scope, positions));
  }
  for (const stretch of stretchesTo(end)) {
    const assets = await selectAssetsNaming(pool, projectId, ...stretch, person.label);
    for (const ids of inPages(assets.map(({ id }) => id))) {
      await locked((scope) => resendAssets(scope, ids));
    }
  }
}

/** Takes a person out of all stored work, in short transactions. It can be cut off and run again. */
export async function anonymiseWork(backend: FileBackend, payload: unknown, stop?: AbortSignal) {
  const { pool } = backend;
  const [person] = await selectAnonymisation(pool, byId.parse(payload).id);
  if (!person) return;
  for (const { id } of await selectProjects(pool, person.org_id)) {
    await anonymiseProject(backend, person, id, stop);
  }
  await removeUnwantedFiles(backend);
  await updateListings(pool, person.org_id);
  await markFinished(pool, person.id, person.signings);
}
