import { folderSchema, type DocumentPlace, type FolderMove } from '@toeboard/domain/admin';
import { statement } from '../database/statements';
import { changeSetUp, type Actor, type SetUpScope } from '../journal/set-up-change';
import { parseOrRefuse, Refusal } from '../refusal';
import type { Backend } from '../services';
import { currentOf } from './operations';

type Placed = DocumentPlace & { id: string };

const updatePlace = statement(
  'update documents set folder = $2, name = $3, position = $4 where id = $1',
);

const selectWithin = statement<Placed>(`
  select id, folder, name from documents
  where project_id = $1 and not withdrawn and starts_with(folder || '/', $2 || '/')
  order by length(folder)`);

function place({ db, log }: SetUpScope, projectId: string, document: Placed) {
  const { id, folder, name } = document;
  return updatePlace(db, id, folder, name, log(projectId, 'document.moved', id, document));
}

export async function moveDocument(backend: Backend, by: Actor, id: string, to: DocumentPlace) {
  const projectId = (await currentOf(backend.pool, id)).project_id;
  await changeSetUp(backend, by, [projectId], (scope) => place(scope, projectId, { ...to, id }));
}

export const moveFolder = (backend: Backend, by: Actor, projectId: string, move: FolderMove) =>
  changeSetUp(backend, by, [projectId], async (scope) => {
    const { from, to } = move;
    const documents = await selectWithin(scope.db, projectId, from);
    if (documents.length === 0) throw new Refusal('not_found');
    // When a folder moves into or out of itself, each place is left before it is taken.
    if (to.length > from.length) documents.reverse();
    for (const document of documents) {
      const folder = parseOrRefuse(folderSchema, to + document.folder.slice(from.length));
      await place(scope, projectId, { ...document, folder });
    }
  });
