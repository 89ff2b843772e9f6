import { z } from 'zod';
import { idSchema, sha256Schema } from '../primitives';
import { byId, type EndpointTable } from './endpoint';
import { queryString } from './queries';
import { reportDaySchema } from './reports';

/** Both days are included. Without either, the period is open at that end. */
export const periodSchema = z.object({
  from: reportDaySchema.optional(),
  to: reportDaySchema.optional(),
});
export type Period = z.infer<typeof periodSchema>;

export const packQuerySchema = periodSchema.extend({
  /** A new id, under which `getPackProgress` then reports to the same person. */
  progressId: idSchema.optional(),
  /** A BCP 47 tag in place of Accept-Language, which a link cannot set. */
  locale: z.string().optional(),
});

export const auditPackUrl = (projectId: string, query: z.infer<typeof packQuerySchema>) =>
  `/projects/${projectId}/audit-pack.zip?${queryString(query)}`;

export const packPreviewSchema = z.object({
  records: z.int(),
  defects: z.int(),
  /** Photos and signatures. */
  files: z.int(),
  fileBytes: z.number(),
  /** Those that are still only on a phone. */
  filesAwaited: z.int(),
});
export type PackPreview = z.infer<typeof packPreviewSchema>;

export const packProgressSchema = z.discriminatedUnion('stage', [
  z.object({ stage: z.literal('unstarted') }),
  z.object({ stage: z.literal('packing'), done: z.int(), total: z.int() }),
  z.object({ stage: z.literal('stopped') }),
  z.object({ stage: z.literal('sent'), manifestHash: sha256Schema, filesMissing: z.int() }),
]);
export type PackProgress = z.infer<typeof packProgressSchema>;

export const auditPackEndpoints = {
  previewPack: {
    summary: 'Count what a project’s audit pack would hold',
    method: 'GET',
    path: '/admin/projects/:id/audit-pack',
    who: 'staff',
    params: byId,
    query: periodSchema,
    reply: packPreviewSchema,
  },
  getPackProgress: {
    summary: 'Read how far your own download of an audit pack has got',
    method: 'GET',
    path: '/admin/audit-packs/:id',
    who: 'staff',
    params: byId,
    reply: packProgressSchema,
  },
} as const satisfies EndpointTable;
