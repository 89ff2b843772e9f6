import { z } from 'zod';
import { doneSchema } from '../accounts';
import { nameSchema } from '../primitives';
import { siteRecordSchema } from '../records/schemas';
import type { Device } from './devices';
import { byId, type EndpointTable } from './endpoint';
import { personSchema } from './people';

/**
 * An anonymised account can never sign in again. So a phone that is signed out can no longer hand
 * over what it holds, and no draft can be finished.
 */
export const mayStrandWork = ({ signedIn, drafts }: Device) => !signedIn || drafts > 0;

export const visitorSchema = z.object({ name: nameSchema });

const visitorRecordsSchema = z.object({
  total: z.int(),
  /** The first of them. */
  records: z.array(
    siteRecordSchema.pick({ id: true, projectId: true, kind: true, reference: true, date: true }),
  ),
});
export type VisitorRecords = z.infer<typeof visitorRecordsSchema>;

export const privacyEndpoints = {
  exportPerson: {
    summary: 'Download everything that is held about a person, as a ZIP',
    method: 'GET',
    path: '/admin/people/:id/export',
    who: 'admin',
    params: byId,
    reply: 'file',
    noHead: true,
  },
  anonymisePerson: {
    summary: 'Remove a disabled person’s details from their account and from all work, for good',
    method: 'POST',
    path: '/admin/people/:id/anonymise',
    who: 'admin',
    params: byId,
    body: z.object({
      /** Needed when any of their phones `mayStrandWork`. */
      abandonPhones: z.boolean().default(false),
    }),
    reply: personSchema,
  },
  findVisitor: {
    summary: 'List the briefings and dayworks that name someone who has no account',
    method: 'GET',
    path: '/admin/visitors',
    who: 'admin',
    query: visitorSchema,
    reply: visitorRecordsSchema,
  },
  anonymiseVisitor: {
    summary: 'Remove a visitor’s name, company and signatures from those records, for good',
    method: 'POST',
    path: '/admin/visitors/anonymise',
    who: 'admin',
    body: visitorSchema,
    reply: doneSchema,
  },
} as const satisfies EndpointTable;
