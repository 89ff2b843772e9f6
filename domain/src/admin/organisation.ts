import { z } from 'zod';
import { moduleSchema } from '../accounts';
import { limits } from '../limits';
import { idSchema, nameSchema, sha256Schema, textSchema } from '../primitives';
import type { EndpointTable } from './endpoint';

export const organisationDetailsSchema = z.object({
  name: nameSchema,
  address: textSchema(limits.labelCharacters).trim(),
});
export type OrganisationDetails = z.infer<typeof organisationDetailsSchema>;

export const modulesSchema = z.array(moduleSchema).overwrite((modules) => [...new Set(modules)]);

export const organisationSchema = organisationDetailsSchema.extend({
  id: idSchema,
  modules: modulesSchema,
  /** The logo's hash, or null when there is none. */
  logo: sha256Schema.nullable(),
});
export type Organisation = z.infer<typeof organisationSchema>;

export const organisationEndpoints = {
  getOrganisation: {
    summary: 'Read the organisation',
    method: 'GET',
    path: '/admin/organisation',
    who: 'staff',
    reply: organisationSchema,
  },
  updateOrganisation: {
    summary: 'Change its name and address',
    method: 'PUT',
    path: '/admin/organisation',
    who: 'admin',
    body: organisationDetailsSchema,
    reply: organisationSchema,
  },
  setModules: {
    summary: 'Choose the modules that are on',
    method: 'PUT',
    path: '/admin/organisation/modules',
    who: 'admin',
    body: z.object({ modules: modulesSchema }),
    reply: organisationSchema,
  },
  getLogo: {
    summary: 'Download the logo, as a PNG',
    method: 'GET',
    path: '/admin/organisation/logo',
    who: 'staff',
    /** `version` only gives a new logo a new address, so that a page loads it again. */
    query: z.object({ version: sha256Schema.optional() }),
    reply: 'file',
  },
  setLogo: {
    summary: 'Upload a JPEG, PNG or WebP logo',
    method: 'PUT',
    path: '/admin/organisation/logo',
    who: 'admin',
    body: 'file',
    reply: organisationSchema,
  },
  removeLogo: {
    summary: 'Remove the logo',
    method: 'DELETE',
    path: '/admin/organisation/logo',
    who: 'admin',
    reply: organisationSchema,
  },
} as const satisfies EndpointTable;
