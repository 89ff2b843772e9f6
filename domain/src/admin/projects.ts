import { z } from 'zod';
import { doneSchema } from '../accounts';
import { positionSchema } from '../geo';
import { idSchema, nameSchema } from '../primitives';
import { grantSchema, rosterEntrySchema } from '../projects';
import { byId, type EndpointTable } from './endpoint';

function isTimeZone(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const projectDetailsSchema = z.object({
  code: nameSchema,
  name: nameSchema,
  siteLat: positionSchema.shape.lat,
  siteLng: positionSchema.shape.lng,
  geofenceM: z.number().positive(),
  timeZone: nameSchema.refine(isTimeZone, 'Unknown time zone'),
});
export type ProjectDetails = z.infer<typeof projectDetailsSchema>;

export const projectChangesSchema = projectDetailsSchema
  .extend({ archived: z.boolean() })
  .partial();

export const managedProjectSchema = projectDetailsSchema.extend({
  id: idSchema,
  timeZone: z.string(),
  archived: z.boolean(),
  /** Those whose accounts are not disabled. */
  memberCount: z.int(),
});
export type ManagedProject = z.infer<typeof managedProjectSchema>;

export const grantsSchema = z.array(grantSchema).overwrite((grants) => [...new Set(grants)]);

export const memberSchema = z.object({ projectId: idSchema, userId: idSchema });

export const projectEndpoints = {
  listProjects: {
    summary: 'List every project, by name',
    method: 'GET',
    path: '/admin/projects',
    who: 'admin',
    reply: z.array(managedProjectSchema),
  },
  createProject: {
    summary: 'Create a project',
    method: 'POST',
    path: '/admin/projects',
    who: 'admin',
    body: projectDetailsSchema,
    reply: managedProjectSchema,
  },
  getProject: {
    summary: 'Read a project',
    method: 'GET',
    path: '/admin/projects/:id',
    who: 'admin',
    params: byId,
    reply: managedProjectSchema,
  },
  updateProject: {
    summary: 'Edit a project, archive it or bring it back',
    method: 'PATCH',
    path: '/admin/projects/:id',
    who: 'admin',
    params: byId,
    body: projectChangesSchema,
    reply: managedProjectSchema,
  },
  getRoster: {
    summary: 'List the names and roles of a project’s active members',
    method: 'GET',
    path: '/admin/projects/:id/roster',
    who: 'staff',
    params: byId,
    reply: z.array(rosterEntrySchema),
  },
  setMember: {
    summary: 'Put a person on a project, or change their grants',
    method: 'PUT',
    path: '/admin/projects/:projectId/members/:userId',
    who: 'admin',
    params: memberSchema,
    body: z.object({ grants: grantsSchema }),
    reply: doneSchema,
  },
  removeMember: {
    summary: 'Take a person off a project',
    method: 'DELETE',
    path: '/admin/projects/:projectId/members/:userId',
    who: 'admin',
    params: memberSchema,
    reply: doneSchema,
  },
} as const satisfies EndpointTable;
