import { z } from 'zod';
import { emailSchema, roleSchema } from '../accounts';
import { limits } from '../limits';
import { idSchema, instantSchema, nameSchema } from '../primitives';
import { byId, type EndpointTable } from './endpoint';
import { grantsSchema } from './projects';
import { countedPageOf, flagSchema, pageQuerySchema, searchSchema } from './queries';

export const INVITATION_DAYS = 7;

export const personDetailsSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  role: roleSchema,
  admin: z.boolean(),
});
export type PersonDetails = z.infer<typeof personDetailsSchema>;

export const personChangesSchema = personDetailsSchema.extend({ active: z.boolean() }).partial();

const membershipSchema = z.object({ projectId: idSchema, grants: grantsSchema });

/** `invited` is someone who has not chosen a password yet, and `reset`, not since a reset. */
export const personStatusSchema = z.enum([
  'active',
  'invited',
  'reset',
  'disabled',
  'anonymising',
  'anonymised',
]);
export type PersonStatus = z.infer<typeof personStatusSchema>;

export const isAnonymous = ({ status }: { status: PersonStatus }) =>
  status === 'anonymising' || status === 'anonymised';

export const personSchema = personDetailsSchema.extend({
  id: idSchema,
  status: personStatusSchema,
  memberships: z.array(membershipSchema),
  /** The latest of their phones'. */
  lastSyncAt: instantSchema.nullable(),
});
export type Person = z.infer<typeof personSchema>;

/** A password link is mailed, or given to the admin to hand over. */
export const deliverySchema = z.enum(['mail', 'link']);
export type Delivery = z.infer<typeof deliverySchema>;

export const invitationSchema = personDetailsSchema.extend({
  memberships: z.array(membershipSchema).max(limits.listItems),
  delivery: deliverySchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const issuedLinkSchema = z.object({
  person: personSchema,
  /** It works once, for `INVITATION_DAYS`, and cannot be read again. Null when it goes by mail. */
  link: z.string().nullable(),
});
export type IssuedLink = z.infer<typeof issuedLinkSchema>;

export const peopleQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  role: roleSchema.optional(),
  status: personStatusSchema.optional(),
  admin: flagSchema,
  /** The members of this project. */
  projectId: idSchema.optional(),
  /** Those who could be added to this project. */
  notOnProjectId: idSchema.optional(),
});

export const peopleEndpoints = {
  listPeople: {
    summary: 'List people, by name',
    method: 'GET',
    path: '/admin/people',
    who: 'admin',
    query: peopleQuerySchema,
    reply: countedPageOf(personSchema),
  },
  invitePerson: {
    summary: 'Add a person and invite them',
    method: 'POST',
    path: '/admin/people',
    who: 'admin',
    body: invitationSchema,
    reply: issuedLinkSchema,
  },
  getPerson: {
    summary: 'Read a person',
    method: 'GET',
    path: '/admin/people/:id',
    who: 'admin',
    params: byId,
    reply: personSchema,
  },
  updatePerson: {
    summary: 'Edit, disable or enable a person',
    method: 'PATCH',
    path: '/admin/people/:id',
    who: 'admin',
    params: byId,
    body: personChangesSchema,
    reply: personSchema,
  },
  resendLink: {
    summary: 'Issue a new password link in place of earlier ones',
    method: 'POST',
    path: '/admin/people/:id/link',
    who: 'admin',
    params: byId,
    body: z.object({ delivery: deliverySchema }),
    reply: issuedLinkSchema,
  },
  resetPassword: {
    summary: 'End a person’s password and all of their sign-ins, and issue a link',
    method: 'POST',
    path: '/admin/people/:id/reset',
    who: 'admin',
    params: byId,
    body: z.object({ delivery: deliverySchema }),
    reply: issuedLinkSchema,
  },
} as const satisfies EndpointTable;
