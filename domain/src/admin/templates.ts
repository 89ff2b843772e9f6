import { z } from 'zod';
import { doneSchema } from '../accounts';
import { templateKindSchema, templateSchema } from '../forms/templates';
import { idSchema, instantSchema, nameSchema, sha256Schema } from '../primitives';
import { byId, type EndpointTable } from './endpoint';
import { ordinalSchema } from './queries';
import { templateDraftSchema } from './template-rules';

/** `draft` has never been published. */
export const templateStatusSchema = z.enum(['draft', 'published', 'withdrawn']);
export type TemplateStatus = z.infer<typeof templateStatusSchema>;

export const templateSummarySchema = z.object({
  id: idSchema,
  kind: templateKindSchema,
  title: z.string(),
  assetType: z.string().nullable(),
  fieldCount: z.int(),
  status: templateStatusSchema,
  /** The latest that was published. */
  version: z.int().nullable(),
  /** It has changes that are not published. */
  hasDraft: z.boolean(),
  updatedAt: instantSchema,
  updatedByName: z.string().nullable(),
});
export type TemplateSummary = z.infer<typeof templateSummarySchema>;

export const templateDetailSchema = templateSummarySchema.extend({
  /** What the builder edits: the stored draft or, without one, the latest version. */
  draft: templateDraftSchema,
  /** Names `draft`. A change that gives any other is refused with `draft_changed`. */
  revision: sha256Schema,
  /** Newest first. */
  versions: z.array(
    templateSchema.pick({ version: true, title: true, published: true }).extend({
      fieldCount: z.int(),
      publishedAt: instantSchema,
      publishedByName: z.string().nullable(),
    }),
  ),
});
export type TemplateDetail = z.infer<typeof templateDetailSchema>;

export const newTemplateSchema = z.object({ kind: templateKindSchema, title: nameSchema });

const seenSchema = z.object({ revision: sha256Schema });

export const templateEndpoints = {
  listTemplates: {
    summary: 'List every template, by title',
    method: 'GET',
    path: '/admin/templates',
    who: 'admin',
    reply: z.array(templateSummarySchema),
  },
  createTemplate: {
    summary: 'Start a template as an empty draft',
    method: 'POST',
    path: '/admin/templates',
    who: 'admin',
    body: newTemplateSchema,
    reply: templateDetailSchema,
  },
  getTemplate: {
    summary: 'Read a template’s draft and its list of versions',
    method: 'GET',
    path: '/admin/templates/:id',
    who: 'admin',
    params: byId,
    reply: templateDetailSchema,
  },
  getTemplateVersion: {
    summary: 'Read one published version',
    method: 'GET',
    path: '/admin/templates/:id/versions/:version',
    who: 'admin',
    params: byId.extend({ version: ordinalSchema }),
    reply: templateSchema,
  },
  saveDraft: {
    summary: 'Save the draft, in place of the revision that was seen',
    method: 'PUT',
    path: '/admin/templates/:id/draft',
    who: 'admin',
    params: byId,
    body: seenSchema.extend({ draft: templateDraftSchema }),
    reply: templateDetailSchema,
  },
  discardDraft: {
    summary: 'Drop the draft, and with it a template that was never published',
    method: 'POST',
    path: '/admin/templates/:id/discard',
    who: 'admin',
    params: byId,
    body: seenSchema,
    reply: doneSchema,
  },
  publishTemplate: {
    summary: 'Publish the draft, or a withdrawn template, as the next version',
    method: 'POST',
    path: '/admin/templates/:id/publish',
    who: 'admin',
    params: byId,
    body: seenSchema,
    reply: templateDetailSchema,
  },
  withdrawTemplate: {
    summary: 'Stop new records from starting from a template',
    method: 'POST',
    path: '/admin/templates/:id/withdraw',
    who: 'admin',
    params: byId,
    reply: templateDetailSchema,
  },
  duplicateTemplate: {
    summary: 'Start a new template as a copy',
    method: 'POST',
    path: '/admin/templates/:id/duplicate',
    who: 'admin',
    params: byId,
    body: newTemplateSchema.pick({ title: true }),
    reply: templateDetailSchema,
  },
} as const satisfies EndpointTable;
