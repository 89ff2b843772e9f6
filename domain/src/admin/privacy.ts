import { z } from 'zod';
import { doneSchema } from '../accounts';
import { nameSchema } from '../primitives';
import { siteRecordSchema } from '../records/schemas';
import type { Device } from './devices';
import { byId, type EndpointTable } from './endpoint';
import { personSchema } from './people';
import { commaList } from './queries';

/**
 * An anonymised account can never sign in again. So a phone that is signed out can no longer hand
 * over what it holds, and no draft can be finished.
 */
export const mayStrandWork = ({ signedIn, drafts }: Device) => !signedIn || drafts > 0;

export const visitorSchema = z.object({ name: nameSchema });

const visitSchema = siteRecordSchema
  .pick({ id: true, projectId: true, kind: true, reference: true, date: true })
  .extend({ company: z.string() });
export type Visit = z.infer<typeof visitSchema>;

const visitorRecordsSchema = z.object({
  total: z.int(),
  /** The first of them. */
  records: z.array(visitSchema),
});
export type VisitorRecords = z.infer<typeof visitorRecordsSchema>;

/** Where a signature may be a person's. It counts as theirs only if an admin ticks it. */
const signingsSchema = z.object({
  /** On the forms that they submitted, since a form does not say who drew a signature. */
  questions: z.array(
    z.object({
      id: z.string(),
      template: z.string(),
      section: z.string().nullable(),
      label: z.string(),
      records: z.int(),
    }),
  ),
  /** Where a visitor or a client's representative has their name. */
  visits: z.array(visitSchema),
});
export type Signings = z.infer<typeof signingsSchema>;

const signingIdSchema = z.string().regex(/^[\da-f-]{16,36}$/);

export const privacyEndpoints = {
  listSignings: {
    summary: 'List the signature questions and visits that may be a person’s',
    method: 'GET',
    path: '/admin/people/:id/signings',
    who: 'admin',
    params: byId,
    reply: signingsSchema,
  },
  exportPerson: {
    summary: 'Download everything that is held about a person, as a ZIP',
    method: 'GET',
    path: '/admin/people/:id/export',
    who: 'admin',
    params: byId,
    query: z.object({ signings: commaList(signingIdSchema) }),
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
      /** A later call can add more. */
      signings: z.array(signingIdSchema).default([]),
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
