import { z } from 'zod';
import type { User } from '../accounts';
import { errorBodySchema, errorCatalogue, type AnyErrorCode } from '../errors';
import { idSchema } from '../primitives';

/** `staff` is an admin or a supervisor. */
export type Audience = 'anyone' | 'staff' | 'admin';

export interface Endpoint {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/admin/${string}`;
  who: Audience;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** A `file` is the whole body, sent as `UPLOAD_TYPE`. */
  body?: z.ZodType | 'file';
  reply: z.ZodType | 'file';
  /** A HEAD would do all of the work for nothing. */
  noHead?: true;
}

export type EndpointTable = Record<string, Endpoint>;

export const UPLOAD_TYPE = 'application/octet-stream';

export const byId = z.object({ id: idSchema });

export const anyErrorBodySchema = errorBodySchema.extend({
  code: z.enum(Object.keys(errorCatalogue) as AnyErrorCode[]),
});
export type AnyErrorBody = z.infer<typeof anyErrorBodySchema>;

/** Why this person may not use that part of the console, or null when they may. */
export function audienceRefusal(user: Pick<User, 'role' | 'admin'>, who: Audience) {
  if (who === 'anyone' || user.admin) return null;
  if (user.role !== 'supervisor') return 'no_console_access';
  return who === 'admin' ? 'admin_only' : null;
}
