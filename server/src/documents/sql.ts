import { statement } from '../database/statements';
import type { Download } from '../files/send-file';
import type { Feed } from '../pull/feeds';

export const selectDownload = statement<Download & { project_id: string }>(`
  select d.project_id, d.name, r.mime, r.remote_key, r.bytes, r.sha256
  from documents d join document_revisions r on r.document_id = d.id and r.revision = d.revision
  where d.id = $1 and not d.withdrawn`);

export const documentFeed: Feed = {
  list: 'documents',
  table: 'documents',
  visible: 'viewer.sees_documents and not e.withdrawn',
  bytes: 'octet_length(e.folder || e.name) + 500',
  json: `(
    select json_build_object(
      'id', e.id, 'projectId', e.project_id, 'folder', e.folder, 'name', e.name, 'mime', r.mime,
      'remoteKey', r.remote_key, 'updatedAt', iso_instant(r.created_at), 'revision', r.revision,
      'bytes', r.bytes, 'sha256', r.sha256, 'md5', r.md5)
    from document_revisions r where r.document_id = e.id and r.revision = e.revision)`,
};
