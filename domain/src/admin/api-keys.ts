import { z } from 'zod';
import { doneSchema } from '../accounts';
import { idSchema, instantSchema, nameSchema } from '../primitives';
import { byId, type EndpointTable } from './endpoint';

export const newApiKeySchema = z.object({ name: nameSchema });

export const apiKeySchema = z.object({
  id: idSchema,
  name: z.string(),
  ending: z.string(),
  /** A key is also revoked when its maker's password changes, or they stop being an admin. */
  status: z.enum(['active', 'revoked']),
  createdByName: z.string(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});
export type ApiKey = z.infer<typeof apiKeySchema>;

export const apiKeyEndpoints = {
  listApiKeys: {
    summary: 'List the API keys',
    method: 'GET',
    path: '/admin/api-keys',
    who: 'admin',
    reply: z.array(apiKeySchema),
  },
  createApiKey: {
    summary: 'Make a key that reads exports and PDFs. Its secret is given only this once',
    method: 'POST',
    path: '/admin/api-keys',
    who: 'admin',
    body: newApiKeySchema,
    reply: z.object({ id: idSchema, secret: z.string() }),
  },
  revokeApiKey: {
    summary: 'End a key for good',
    method: 'DELETE',
    path: '/admin/api-keys/:id',
    who: 'admin',
    params: byId,
    reply: doneSchema,
  },
} as const satisfies EndpointTable;
