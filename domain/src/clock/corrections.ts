import { z } from 'zod';
import { idSchema, instantSchema, textSchema } from '../primitives';
import { limits } from '../limits';

const HOUR_MS = 3_600_000;

export const LONGEST_CORRECTED_HOURS = 24;

/** How far a correction may move a shift's start. Beyond that, it is another shift. */
export const FURTHEST_MOVE_MS = 48 * HOUR_MS;

export const correctionReasonSchema = textSchema(limits.labelCharacters).trim().min(1);

export const correctedTimesSchema = z
  .object({ inAt: instantSchema, outAt: instantSchema })
  .refine(({ inAt, outAt }) => {
    const durationMs = Date.parse(outAt) - Date.parse(inAt);
    return durationMs > 0 && durationMs <= LONGEST_CORRECTED_HOURS * HOUR_MS;
  }, `A shift must end after it starts, and within ${LONGEST_CORRECTED_HOURS} hours`);
export type CorrectedTimes = z.infer<typeof correctedTimesSchema>;

export const correctionWriteSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  /** Whose shift it is. */
  userId: idSchema,
  /** The id of the shift as it was seen. Null adds a shift that was never clocked. */
  shiftId: idSchema.nullable(),
  /** The shift's latest correction as it was seen, which this one supersedes. */
  followsId: idSchema.nullable(),
  /** Null when the shift should not count. */
  times: correctedTimesSchema.nullable(),
  reason: correctionReasonSchema,
});
export type CorrectionWrite = z.infer<typeof correctionWriteSchema>;

export const correctionSchema = correctionWriteSchema.extend({
  authorId: idSchema,
  authorName: z.string(),
  madeAt: instantSchema,
  /** Its place in the project's journal. The highest stands. */
  position: z.int(),
});
export type Correction = z.infer<typeof correctionSchema>;

export const isSelfCorrection = ({ authorId, userId }: Correction) => authorId === userId;
