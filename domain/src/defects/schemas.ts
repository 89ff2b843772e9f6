import { z } from 'zod';
import { fieldKeySchema } from '../forms/templates';
import { optionalPositionShape } from '../geo';
import { limits } from '../limits';
import { mediaListSchema } from '../media';
import {
  daySchema,
  idSchema,
  instantSchema,
  nameSchema,
  sha256Schema,
  textSchema,
} from '../primitives';

export const severitySchema = z.enum(['low', 'medium', 'high', 'critical']);
export type Severity = z.infer<typeof severitySchema>;

export const defectStatusSchema = z.enum(['open', 'inProgress', 'resolved', 'closed']);
export type DefectStatus = z.infer<typeof defectStatusSchema>;

/** A defect as it was raised. It never changes; events tell the rest. */
export const defectWriteSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  assetId: idSchema.nullish(),
  /** The check that raised it, which may still be a draft on the phone. */
  sourceRecordId: idSchema.nullish(),
  sourceFieldKey: fieldKeySchema.nullish(),
  title: nameSchema,
  /** It starts as the note on the item that failed. */
  description: textSchema(limits.noteCharacters).nullish(),
  severity: severitySchema,
  status: z.literal('open').optional(),
  locationNote: textSchema(limits.labelCharacters).nullish(),
  assigneeId: idSchema.nullish(),
  dueDate: daySchema.nullish(),
  ...optionalPositionShape,
  createdAt: instantSchema,
  media: mediaListSchema(limits.defectPhotos).nullish(),
});
export type DefectWrite = z.infer<typeof defectWriteSchema>;

export const defectActionSchema = z.enum([
  'start',
  'resolve',
  'close',
  'reopen',
  'assign',
  'comment',
]);
export type DefectAction = z.infer<typeof defectActionSchema>;

const eventShape = {
  id: idSchema,
  defectId: idSchema,
  action: defectActionSchema,
  at: instantSchema,
  note: textSchema().trim().nullish(),
  /** With `assign`: who has it now, and by when. Leaving one out keeps it; null clears it. */
  assigneeId: idSchema.nullish(),
  dueDate: daySchema.nullish(),
  media: mediaListSchema(limits.defectPhotos).nullish(),
  /** The defect's `reopenCount` as the person saw it, so a stale step cannot undo a reopen. */
  reopenCount: z.int32().nonnegative().nullish(),
  /** The last step by someone else that the person saw, which a resend after a restore waits for. */
  followsEventId: idSchema.nullish(),
};

export const defectEventWriteSchema = z
  .object(eventShape)
  .refine((event) => event.action !== 'comment' || Boolean(event.note || event.media?.length), {
    path: ['note'],
    error: 'A comment needs a note or a photo',
  });
export type DefectEventWrite = z.infer<typeof defectEventWriteSchema>;

export const defectEventSchema = z.object({
  ...eventShape,
  actorId: idSchema,
  actorName: z.string(),
  assigneeName: z.string().nullish(),
  /** False when it came too late to change the defect. Its note and photos are still shown. */
  applied: z.boolean(),
});
export type DefectEvent = z.infer<typeof defectEventSchema>;

export const defectSchema = defectWriteSchema.extend({
  reference: z.int(),
  status: defectStatusSchema,
  reopenCount: z.int(),
  createdBy: idSchema,
  createdByName: z.string(),
  assigneeName: z.string().nullish(),
  receivedAt: instantSchema,
  /** In the order in which the server took them. */
  events: z.array(defectEventSchema),
  takenIn: z.boolean().nullish(),
  anonymisedFrom: sha256Schema.optional(),
});
export type Defect = z.infer<typeof defectSchema>;
