import { z } from 'zod';
import { answersSchema } from '../forms/answers';
import { remarksSchema } from '../forms/remarks';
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

export const recordKindSchema = z.enum([
  'form',
  'inspection',
  'briefing',
  'diary',
  'daywork',
  'assetCheck',
]);
export type RecordKind = z.infer<typeof recordKindSchema>;

export const recordStatusSchema = z.enum(['draft', 'submitted', 'approved', 'returned']);
export type RecordStatus = z.infer<typeof recordStatusSchema>;

const storedStatusSchema = recordStatusSchema.exclude(['draft']);

export const attendeeSchema = z.object({
  /** Absent for a visitor. */
  userId: idSchema.nullish(),
  name: nameSchema,
  company: textSchema(limits.nameCharacters).nullish(),
  signatureMediaId: idSchema,
  signedAt: instantSchema,
});
export type Attendee = z.infer<typeof attendeeSchema>;

export const dayworkLineSchema = z.object({
  type: z.enum(['labour', 'plant', 'material']),
  /** The trade, the plant or the material. */
  label: nameSchema,
  /** Total hours for labour and plant. */
  qty: z.number(),
  unit: nameSchema,
  /** The names of those who did the labour. */
  operatives: textSchema(limits.labelCharacters).nullish(),
  assetId: idSchema.nullish(),
});
export type DayworkLine = z.infer<typeof dayworkLineSchema>;

// No write schema has defaults: its output is hashed, and a replay must hash alike for ever.
export const recordWriteSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  kind: recordKindSchema,
  templateId: idSchema.nullish(),
  templateVersion: z.int32().positive().nullish(),
  /** Drafts stay on the phone, and only a review approves or returns. */
  status: z.literal('submitted').optional(),
  answers: answersSchema,
  /** By question key. */
  remarks: remarksSchema.nullish(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  submittedAt: instantSchema.nullish(),
  ...optionalPositionShape,
  /** The working day. By default, the day of `createdAt` in the project's time zone. */
  date: daySchema.nullish(),
  assetId: idSchema.nullish(),
  attendees: z.array(attendeeSchema).max(limits.attendees).nullish(),
  lines: z.array(dayworkLineSchema).max(limits.dayworkLines).nullish(),
  media: mediaListSchema(limits.recordPhotos + limits.attendees + limits.templateFields).nullish(),
  /** The revision that this edit follows. */
  baseRevision: sha256Schema.nullish(),
});
export type RecordWrite = z.infer<typeof recordWriteSchema>;

/** A Return must say what needs changing. */
export const isExplained = (review: { decision: string; comment?: string | null }) =>
  review.decision === 'approved' || Boolean(review.comment?.trim());

export const reviewWriteSchema = z
  .object({
    id: idSchema,
    recordId: idSchema,
    /** The revision that the reviewer saw. */
    revision: sha256Schema,
    decision: z.enum(['approved', 'returned']),
    comment: textSchema().trim().nullish(),
    at: instantSchema.nullish(),
  })
  .refine(isExplained, {
    path: ['comment'],
    error: 'Returning a record needs a comment',
  });
export type ReviewWrite = z.infer<typeof reviewWriteSchema>;

export const historyEntrySchema = z.object({
  action: storedStatusSchema,
  revision: sha256Schema,
  actorId: idSchema,
  actorName: z.string(),
  at: instantSchema,
  comment: z.string().nullish(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** One submitted version of a record, whether it won or lost. */
export const recordCopySchema = z.object({
  revision: sha256Schema,
  receivedAt: instantSchema,
  content: recordWriteSchema,
});
export type RecordCopy = z.infer<typeof recordCopySchema>;

/** A record as the server holds it: the current revision, and what has happened to it. */
export const siteRecordSchema = recordWriteSchema.extend({
  /** A short number, shared with defects, that never changes within the project. */
  reference: z.int(),
  revision: sha256Schema,
  status: storedStatusSchema,
  date: daySchema,
  authorId: idSchema,
  authorName: z.string(),
  submittedAt: instantSchema,
  receivedAt: instantSchema,
  reviewerId: idSchema.nullish(),
  reviewComment: z.string().nullish(),
  /** Oldest first. */
  history: z.array(historyEntrySchema),
  /** Losing copies. Only the author gets them. */
  conflicts: z.array(recordCopySchema).nullish(),
  /** Ids of later diaries for the same day that became revisions of this one. */
  aliases: z.array(idSchema).nullish(),
  /** An admin took it in after its author lost access. */
  takenIn: z.boolean().nullish(),
  /** Set when anonymising changed the content: the hash that it had before. */
  anonymisedFrom: sha256Schema.optional(),
});
export type SiteRecord = z.infer<typeof siteRecordSchema>;
