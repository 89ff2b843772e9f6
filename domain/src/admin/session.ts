import { z } from 'zod';
import { doneSchema, loginSchema, userSchema } from '../accounts';
import { languageSchema } from '../languages';
import { projectSchema } from '../projects';
import type { EndpointTable } from './endpoint';

export const CONSOLE_PATH = '/console/';

/** Carries the session's `csrfToken` on every request that is not a GET. */
export const CSRF_HEADER = 'x-csrf-token';

export const consoleLoginSchema = loginSchema.omit({ device: true });

export const visibleProjectSchema = projectSchema
  .pick({ id: true, code: true, name: true, timeZone: true })
  .extend({
    archived: z.boolean(),
    /** For `accessOf`. Null where an admin is no member, or the project is archived. */
    membership: projectSchema.pick({ grants: true }).nullable(),
  });
export type VisibleProject = z.infer<typeof visibleProjectSchema>;

export const consoleSessionSchema = z.object({
  user: userSchema,
  csrfToken: z.string(),
  /** By name: all of the organisation's for an admin, and their own for a supervisor. */
  projects: z.array(visibleProjectSchema),
});
export type ConsoleSession = z.infer<typeof consoleSessionSchema>;

export const sessionEndpoints = {
  signIn: {
    summary: 'Sign in to the console, which sets its cookie',
    method: 'POST',
    path: '/admin/session',
    who: 'anyone',
    body: consoleLoginSchema,
    reply: consoleSessionSchema,
  },
  getSession: {
    summary: 'Read who is signed in, and the projects that they see',
    method: 'GET',
    path: '/admin/session',
    who: 'staff',
    reply: consoleSessionSchema,
  },
  setLanguage: {
    summary: 'Choose the language of your own mail',
    method: 'PUT',
    path: '/admin/session/language',
    who: 'staff',
    body: z.object({ language: languageSchema }),
    reply: doneSchema,
  },
  signOut: {
    summary: 'Sign out of the console',
    method: 'DELETE',
    path: '/admin/session',
    who: 'staff',
    reply: doneSchema,
  },
} as const satisfies EndpointTable;
