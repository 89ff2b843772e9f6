import { z } from 'zod';
import { doneSchema } from '../accounts';
import { siteDocumentSchema } from '../documents';
import { limits } from '../limits';
import { idSchema, nameSchema, textSchema } from '../primitives';
import { byId, UPLOAD_TYPE, type EndpointTable } from './endpoint';
import { ordinalSchema } from './queries';

const tidyFolder = (path: string) =>
  path
    .split('/')
    .map((name) => name.trim())
    .filter(Boolean)
    .join('/');

/** A folder exists for as long as a document is in it. */
export const folderSchema = textSchema(limits.labelCharacters).overwrite(tidyFolder);

export const mimeSchema = z.string().regex(/^[\w.+-]{1,127}\/[\w.+-]{1,127}$/, 'Not a media type');

export const documentPlaceSchema = z.object({ folder: folderSchema, name: nameSchema });
export type DocumentPlace = z.infer<typeof documentPlaceSchema>;

export const folderMoveSchema = z.object({ from: folderSchema.min(1), to: folderSchema });
export type FolderMove = z.infer<typeof folderMoveSchema>;

export const managedDocumentSchema = siteDocumentSchema.extend({ withdrawn: z.boolean() });
export type ManagedDocument = z.infer<typeof managedDocumentSchema>;

export const documentRevisionSchema = siteDocumentSchema
  .pick({ revision: true, mime: true, bytes: true, sha256: true, updatedAt: true })
  .extend({ uploadedByName: z.string().nullable() });
export type DocumentRevision = z.infer<typeof documentRevisionSchema>;

const inProject = z.object({ projectId: idSchema });

// A browser gives no type for a file that it does not know, such as a DWG.
const fileQuerySchema = z.object({ mime: mimeSchema.default(UPLOAD_TYPE) });

export const documentEndpoints = {
  listDocuments: {
    summary: 'List all of a project’s documents, withdrawn ones too',
    method: 'GET',
    path: '/admin/projects/:projectId/documents',
    who: 'admin',
    params: inProject,
    reply: z.array(managedDocumentSchema),
  },
  addDocument: {
    summary: 'Upload a document',
    method: 'POST',
    path: '/admin/projects/:projectId/documents',
    who: 'admin',
    params: inProject,
    query: fileQuerySchema.extend({ folder: folderSchema.optional(), name: nameSchema }),
    body: 'file',
    reply: managedDocumentSchema,
  },
  moveFolder: {
    summary: 'Rename or move a folder, with all that is in it',
    method: 'POST',
    path: '/admin/projects/:projectId/folders/move',
    who: 'admin',
    params: inProject,
    body: folderMoveSchema,
    reply: doneSchema,
  },
  moveDocument: {
    summary: 'Rename a document, or move it to another folder',
    method: 'PUT',
    path: '/admin/documents/:id',
    who: 'admin',
    params: byId,
    body: documentPlaceSchema,
    reply: managedDocumentSchema,
  },
  withdrawDocument: {
    summary: 'Take a document off phones, keeping its revisions',
    method: 'POST',
    path: '/admin/documents/:id/withdraw',
    who: 'admin',
    params: byId,
    reply: managedDocumentSchema,
  },
  listRevisions: {
    summary: 'List a document’s revisions, newest first',
    method: 'GET',
    path: '/admin/documents/:id/revisions',
    who: 'admin',
    params: byId,
    reply: z.array(documentRevisionSchema),
  },
  reviseDocument: {
    summary: 'Upload a document’s next revision',
    method: 'POST',
    path: '/admin/documents/:id/revisions',
    who: 'admin',
    params: byId,
    query: fileQuerySchema,
    body: 'file',
    reply: managedDocumentSchema,
  },
  getRevisionFile: {
    summary: 'Download any revision of a document',
    method: 'GET',
    path: '/admin/documents/:id/revisions/:revision/file',
    who: 'admin',
    params: byId.extend({ revision: ordinalSchema }),
    reply: 'file',
  },
} as const satisfies EndpointTable;
