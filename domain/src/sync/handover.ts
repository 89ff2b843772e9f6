import { z } from 'zod';
import { captureKinds } from '../access';
import { errorCodeSchema } from '../errors';
import { limits } from '../limits';
import { idSchema, instantSchema, sha256Schema } from '../primitives';
import { writeTypeSchema } from './writes';

/** A write, or the files of one, that a phone has not been able to deliver. It holds no content. */
export const heldWriteSchema = z.object({
  type: writeTypeSchema,
  kind: z.enum(captureKinds),
  id: idSchema,
  hash: sha256Schema,
  projectId: idSchema,
  queuedAt: instantSchema,
  /** How many of its files are not uploaded. */
  files: z.int32().nonnegative(),
  refusal: errorCodeSchema.nullish(),
});
export type HeldWrite = z.infer<typeof heldWriteSchema>;

/** Everything that this phone holds for this user. It replaces the phone's last report. */
export const heldReportSchema = z.object({
  drafts: z.int32().nonnegative(),
  writes: z.array(heldWriteSchema).max(limits.heldWrites),
});
export type HeldReport = z.infer<typeof heldReportSchema>;

export const handoverDecisionSchema = z.enum(['take', 'discard']);
export type HandoverDecision = z.infer<typeof handoverDecisionSchema>;

/** An admin's decisions on the reported writes. One that is taken in is then sent as usual. */
export const heldReplySchema = z.object({
  decisions: z.array(z.object({ hash: sha256Schema, decision: handoverDecisionSchema })),
});
export type HeldReply = z.infer<typeof heldReplySchema>;
