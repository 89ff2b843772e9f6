import { z } from 'zod';
import { optionalPositionShape } from '../geo';
import { idSchema, instantSchema } from '../primitives';

export const clockEventWriteSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  type: z.enum(['in', 'out']),
  /** The device's time at the tap. It is never corrected. */
  at: instantSchema,
  ...optionalPositionShape,
  /** Android reported that the position came from a mock provider. */
  mocked: z.boolean().nullish(),
  /** The phone and its own count, which order its events even when its clock jumps. */
  deviceId: idSchema.nullish(),
  sequence: z.int32().nonnegative().nullish(),
});
export type ClockEventWrite = z.infer<typeof clockEventWriteSchema>;

export const clockEventSchema = clockEventWriteSchema.extend({
  userId: idSchema,
  userName: z.string(),
  /** Worked out from the position, by `readFence`. */
  outsideFence: z.boolean(),
  distanceM: z.number().nullable(),
  receivedAt: instantSchema,
  /** How far ahead the phone's clock was when it sent the event. */
  clockErrorMs: z.number().nullable(),
  takenIn: z.boolean().nullish(),
});
export type ClockEvent = z.infer<typeof clockEventSchema>;
