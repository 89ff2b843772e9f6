import { z } from 'zod';
import type { Access } from '../access';
import { statusOf } from '../errors';
import { limits } from '../limits';
import { idSchema, instantSchema } from '../primitives';
import { handoverDecisionSchema, heldWriteSchema, type HeldWrite } from '../sync/handover';
import { writeRefusal } from '../sync/writes';
import type { EndpointTable } from './endpoint';
import { countedPageOf, flagSchema, pageQuerySchema, searchSchema } from './queries';

/** Whether only an admin's decision can move this write. `access` is null for a disabled account. */
export function isStranded({ type, kind, refusal }: HeldWrite, access: Access | null): boolean {
  if (writeRefusal(access, kind, type)) return true;
  // A refusal of access is over by now, except that a report does not say which step a defect event is.
  return refusal != null && (statusOf(refusal) !== 403 || type === 'defectEvent');
}

/** One person on one phone. */
export const deviceSchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  userId: idSchema,
  userName: z.string(),
  userActive: z.boolean(),
  signedIn: z.boolean(),
  lastSyncAt: instantSchema.nullable(),
  /** When it last said what it holds. */
  reportedAt: instantSchema.nullable(),
  drafts: z.int(),
  /** Submitted work that it has not delivered. */
  unsent: z.int(),
  /** How much of that is stranded, with no decision yet. */
  undecided: z.int(),
});
export type Device = z.infer<typeof deviceSchema>;

export const heldItemSchema = heldWriteSchema.extend({
  stranded: z.boolean(),
  /** The phone carries it out when it is next online, and the item then leaves this list. */
  decision: handoverDecisionSchema.nullable(),
});
export type HeldItem = z.infer<typeof heldItemSchema>;

export const deviceDetailSchema = deviceSchema.extend({ held: z.array(heldItemSchema) });
export type DeviceDetail = z.infer<typeof deviceDetailSchema>;

export const devicesQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  userId: idSchema.optional(),
  /** Only those with unsent work. */
  holding: flagSchema,
});

/** A held write as the admin saw it, since the phone can describe it anew at any time. */
const shownWriteSchema = heldWriteSchema.pick({
  hash: true,
  type: true,
  kind: true,
  projectId: true,
});
export type ShownWrite = z.infer<typeof shownWriteSchema>;

export const asShown = (write: ShownWrite) => shownWriteSchema.parse(write);

const byDevice = z.object({ userId: idSchema, id: idSchema });

export const deviceEndpoints = {
  listDevices: {
    summary: 'List phones: those with unsent work first, then by their user’s name',
    method: 'GET',
    path: '/admin/devices',
    who: 'admin',
    query: devicesQuerySchema,
    reply: countedPageOf(deviceSchema),
  },
  getDevice: {
    summary: 'Read what a phone still holds',
    method: 'GET',
    path: '/admin/people/:userId/devices/:id',
    who: 'admin',
    params: byDevice,
    reply: deviceDetailSchema,
  },
  signDeviceOut: {
    summary: 'End a person’s sign-in on one phone, which keeps its unsent work',
    method: 'POST',
    path: '/admin/people/:userId/devices/:id/sign-out',
    who: 'admin',
    params: byDevice,
    reply: deviceDetailSchema,
  },
  decideHandover: {
    summary: 'Take in or discard stranded work',
    method: 'POST',
    path: '/admin/people/:userId/devices/:id/decisions',
    who: 'admin',
    params: byDevice,
    body: z.object({
      decision: handoverDecisionSchema,
      writes: z.array(shownWriteSchema).min(1).max(limits.heldWrites),
    }),
    reply: deviceDetailSchema,
  },
} as const satisfies EndpointTable;
