import { z } from 'zod';
import { assetSchema } from '../assets';
import { defectSchema, defectStatusSchema, severitySchema } from '../defects/schemas';
import { fieldKeySchema, templateSchema } from '../forms/templates';
import { daySchema, idSchema, instantSchema } from '../primitives';
import { recordKindSchema, siteRecordSchema } from '../records/schemas';
import { byId, type EndpointTable } from './endpoint';
import { commaList, flagSchema, pageOf, pageQuerySchema, searchSchema } from './queries';

const namedAssetSchema = assetSchema.pick({ id: true, tag: true, name: true }).nullable();

const rowSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  reference: z.int(),
  /** A diary has none. */
  title: z.string(),
  /** The start of its notes, or a defect's location. */
  excerpt: z.string(),
  /** The working day, or the day on which a defect was raised, in the project's time zone. */
  date: daySchema,
  /** When it was submitted or raised. */
  at: instantSchema,
  authorId: idSchema,
  authorName: z.string(),
  asset: namedAssetSchema,
  takenIn: z.boolean(),
});

export const recordRowSchema = rowSchema.extend({
  kind: recordKindSchema,
  status: siteRecordSchema.shape.status,
  failedItems: z.int(),
  /** A percentage, where anything in it is scored. */
  score: z.int().nullable(),
});
export type RecordRow = z.infer<typeof recordRowSchema>;

export const defectRowSchema = rowSchema.extend({
  status: defectStatusSchema,
  severity: severitySchema,
  assigneeId: idSchema.nullable(),
  assigneeName: z.string().nullable(),
  dueDate: daySchema.nullable(),
});
export type DefectRow = z.infer<typeof defectRowSchema>;

const filterSchema = pageQuerySchema.extend({
  /** Each word must start a word of the title, the text, a name or a tag. `#12` is a reference. */
  search: searchSchema,
  projectId: idSchema.optional(),
  authorId: idSchema.optional(),
  assetId: idSchema.optional(),
  /** Both days are included. */
  from: daySchema.optional(),
  to: daySchema.optional(),
});

export const recordsQuerySchema = filterSchema.extend({
  kind: commaList(recordKindSchema),
  status: commaList(recordRowSchema.shape.status),
  templateId: idSchema.optional(),
  /** Only those with a failed item. */
  failed: flagSchema,
  /** Only those that failed the question with this key. Keys are a template's own, so name it too. */
  question: fieldKeySchema.optional(),
});
export type RecordsQuery = z.infer<typeof recordsQuerySchema>;

export const defectsQuerySchema = filterSchema.extend({
  status: commaList(defectStatusSchema),
  severity: commaList(severitySchema),
  assigneeId: idSchema.optional(),
  overdue: flagSchema,
});
export type DefectsQuery = z.infer<typeof defectsQuerySchema>;

const detailSchema = z.object({
  asset: namedAssetSchema,
  /** Its files that the phone has not uploaded yet. */
  missingMedia: z.array(idSchema),
  /** Those that anonymising erased. */
  erasedMedia: z.array(idSchema),
});

export const recordDetailSchema = detailSchema.extend({
  record: siteRecordSchema,
  /** The version that it was filled in on. A diary and a daywork have none. */
  template: templateSchema.nullable(),
  /** Those raised from it. */
  defects: z.array(defectRowSchema),
});
export type RecordDetail = z.infer<typeof recordDetailSchema>;

export const defectDetailSchema = detailSchema.extend({
  defect: defectSchema,
  /** The check that raised it, once that has arrived. */
  source: recordRowSchema.nullable(),
});
export type DefectDetail = z.infer<typeof defectDetailSchema>;

export const fieldWorkEndpoints = {
  listRecords: {
    summary: 'Search records, newest first',
    method: 'GET',
    path: '/admin/records',
    who: 'staff',
    query: recordsQuerySchema,
    reply: pageOf(recordRowSchema),
  },
  getRecord: {
    summary: 'Read a record',
    method: 'GET',
    path: '/admin/records/:id',
    who: 'staff',
    params: byId,
    reply: recordDetailSchema,
  },
  listDefects: {
    summary: 'Search defects, newest first',
    method: 'GET',
    path: '/admin/defects',
    who: 'staff',
    query: defectsQuerySchema,
    reply: pageOf(defectRowSchema),
  },
  getDefect: {
    summary: 'Read a defect',
    method: 'GET',
    path: '/admin/defects/:id',
    who: 'staff',
    params: byId,
    reply: defectDetailSchema,
  },
} as const satisfies EndpointTable;
