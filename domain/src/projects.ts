import { z } from 'zod';
import { roleSchema } from './accounts';
import { idSchema } from './primitives';
import { scheduleSchema } from './readiness/schedules';

export const DEFAULT_GEOFENCE_M = 300;

export const grantSchema = z.enum(['approve', 'closeDefect']);
export type Grant = z.infer<typeof grantSchema>;

export const rosterEntrySchema = z.object({ id: idSchema, name: z.string(), role: roleSchema });
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

export const projectSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  code: z.string(),
  name: z.string(),
  siteLat: z.number(),
  siteLng: z.number(),
  geofenceM: z.number(),
  timeZone: z.string(),
  memberIds: z.array(idSchema),
  /** The members whose accounts are active. */
  roster: z.array(rosterEntrySchema),
  /** The grants of the person who asked. */
  grants: z.array(grantSchema),
  /** Those of its own templates, and those of the organisation's asset types. */
  schedules: z.array(scheduleSchema),
});
export type Project = z.infer<typeof projectSchema>;
