import { createHash, randomUUID } from 'node:crypto';
import { idSchema, limits } from '@toeboard/domain';
import { documentPlaceSchema, folderSchema, mimeSchema } from '@toeboard/domain/admin';
import type { z } from 'zod';
import { bulkInsert, statement, type Db } from '../database/statements';
import { commitFile, putHashed, type Content } from '../files/put-hashed';
import { changeSetUp, type Actor, type SetUpScope } from '../journal/set-up-change';
import { noteRemoval } from '../projects/removals';
import { found, parseOrRefuse, Refusal } from '../refusal';
import type { Backend, FileBackend } from '../services';

interface DocumentFile {
  mime: string;
  content: Content;
}

const newDocumentSchema = documentPlaceSchema.extend({
  projectId: idSchema,
  folder: folderSchema.default(''),
});

const insertDocument = statement(`
  insert into documents (id, project_id, folder, name, position, revision)
  values ($1, $2, $3, $4, $5, 1)`);
const insertRevisions = bulkInsert('document_revisions');
const updateRevision = statement('update documents set revision = $2, position = $3 where id = $1');
const markWithdrawn = statement(
  'update documents set withdrawn = true, position = $2 where id = $1',
);
const selectCurrent = statement<{ project_id: string; revision: number }>(
  'select project_id, revision from documents where id = $1 and not withdrawn',
);

export const currentOf = async (db: Db, id: string) => found((await selectCurrent(db, id))[0]);

/** Streams the file before any lock is taken. `attach` makes it current and gives its number. */
async function storeRevision(
  backend: FileBackend,
  by: Actor,
  { id, projectId, ...file }: DocumentFile & { id: string; projectId: string },
  attach: (scope: SetUpScope, sha256: string) => Promise<number>,
) {
  const mime = parseOrRefuse(mimeSchema, file.mime);
  const md5 = createHash('md5');
  const stored = await putHashed(backend.files, file.content, (chunk, bytes) => {
    if (bytes > limits.documentBytes) throw new Refusal('document_too_large');
    md5.update(chunk);
  });
  const row = { ...stored, document_id: id, mime, md5: md5.digest('hex') };
  return commitFile(backend.files, stored, () =>
    changeSetUp(backend, by, [projectId], async (scope) => {
      const revision = await attach(scope, stored.sha256);
      const created_at = new Date(backend.time.now());
      await insertRevisions(scope.db, [{ ...row, revision, created_at }]);
      return { id, revision };
    }),
  );
}

export async function addDocument(
  backend: FileBackend,
  by: Actor,
  input: z.input<typeof newDocumentSchema> & DocumentFile,
) {
  const document = { id: randomUUID(), ...parseOrRefuse(newDocumentSchema, input) };
  const { id, projectId, folder, name } = document;
  return storeRevision(backend, by, { ...input, ...document }, async ({ db, log }, sha256) => {
    const position = log(projectId, 'document.added', id, { id, revision: 1, sha256 });
    await insertDocument(db, id, projectId, folder, name, position);
    return 1;
  });
}

export async function reviseDocument(
  backend: FileBackend,
  by: Actor,
  id: string,
  file: DocumentFile,
) {
  const projectId = (await currentOf(backend.pool, id)).project_id;
  return storeRevision(backend, by, { ...file, id, projectId }, async ({ db, log }, sha256) => {
    const revision = (await currentOf(db, id)).revision + 1;
    const position = log(projectId, 'document.revised', id, { id, revision, sha256 });
    await updateRevision(db, id, revision, position);
    return revision;
  });
}

/** Phones drop it. Its revisions stay on the server. */
export async function withdrawDocument(backend: Backend, by: Actor, id: string) {
  const projectId = (await currentOf(backend.pool, id)).project_id;
  await changeSetUp(backend, by, [projectId], async ({ db, log }) => {
    const { revision } = await currentOf(db, id);
    const position = log(projectId, 'document.withdrawn', id, { id, revision });
    await markWithdrawn(db, id, position);
    await noteRemoval(db, projectId, id, 'document', position);
  });
}
