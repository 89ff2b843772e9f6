import { limits } from '@toeboard/domain';
import type { documentEndpoints, DocumentRevision, ManagedDocument } from '@toeboard/domain/admin';
import type { Call, Handlers } from '../admin/handlers';
import { statement } from '../database/statements';
import { sendFile, type Download } from '../files/send-file';
import { DONE } from '../http/routes';
import type { Actor } from '../journal/set-up-change';
import { turnsSql } from '../journal/sql';
import { checkViewAccess } from '../projects/view-access';
import { found } from '../refusal';
import { moveDocument, moveFolder } from './moves';
import { addDocument, reviseDocument, withdrawDocument } from './operations';
import { documentFeed } from './sql';

const documentsWhere = (condition: string) =>
  statement<{ document: ManagedDocument }>(`
    select join_objects(
      ${documentFeed.json}::text, json_build_object('withdrawn', e.withdrawn))::json as document
    from documents e join projects p on p.id = e.project_id
    where p.org_id = $1 and ${condition} order by searchable(e.folder), searchable(e.name), e.id`);

const selectDocument = documentsWhere('e.id = $2');
const selectDocuments = documentsWhere('p.id = $2');

const selectRevisions = statement<DocumentRevision>(`
  select r.revision, r.mime, r.bytes, r.sha256, iso_instant(r.created_at) as "updatedAt",
    upload.actor_name as "uploadedByName"
  from document_revisions r
  join ${turnsSql('$1', 'document.added', 'document.revised')} upload on upload.turn = r.revision
  where r.document_id = $1 order by r.revision desc`);

const selectFile = statement<Omit<Download, 'name'>>(`
  select mime, remote_key, bytes, sha256 from document_revisions
  where document_id = $1 and revision = $2`);

const fileOf = ({ query, body: upload }: Pick<Call<'reviseDocument'>, 'query' | 'body'>) => ({
  mime: query.mime,
  content: upload(limits.documentBytes, 'document_too_large'),
});

export const documentHandlers: Handlers<typeof documentEndpoints> = (services) => {
  const { pool, files } = services;
  const read = async (by: Actor, id: string) =>
    found((await selectDocument(pool, by.orgId, id))[0]).document;

  return {
    async listDocuments({ caller, by, params: { projectId } }) {
      await checkViewAccess(pool, caller, projectId);
      return (await selectDocuments(pool, by.orgId, projectId)).map(({ document }) => document);
    },

    async addDocument({ caller, by, params, ...call }) {
      await checkViewAccess(pool, caller, params.projectId);
      const { id } = await addDocument(services, by, { ...params, ...call.query, ...fileOf(call) });
      return read(by, id);
    },

    async reviseDocument({ by, params, ...call }) {
      const { id } = await read(by, params.id);
      await reviseDocument(services, by, id, fileOf(call));
      return read(by, id);
    },

    async moveDocument({ by, params, body }) {
      await moveDocument(services, by, params.id, body);
      return read(by, params.id);
    },

    async moveFolder({ by, params, body }) {
      await moveFolder(services, by, params.projectId, body);
      return DONE;
    },

    async withdrawDocument({ by, params }) {
      const { id, withdrawn } = await read(by, params.id);
      if (!withdrawn) await withdrawDocument(services, by, id);
      return read(by, id);
    },

    listRevisions: async ({ by, params }) => selectRevisions(pool, (await read(by, params.id)).id),

    async getRevisionFile({ by, params, reply }) {
      const { id, name } = await read(by, params.id);
      const file = found((await selectFile(pool, id, params.revision))[0]);
      return sendFile(reply, files, { ...file, name });
    },
  };
};
