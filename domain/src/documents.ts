import { z } from 'zod';
import { idSchema, instantSchema, sha256Schema } from './primitives';

/** A document's current revision. Whether it is saved offline belongs to each phone. */
export const siteDocumentSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  /** Folder names joined by "/", or empty at the top. */
  folder: z.string(),
  name: z.string(),
  mime: z.string(),
  remoteKey: z.string(),
  updatedAt: instantSchema,
  revision: z.int(),
  bytes: z.int(),
  sha256: sha256Schema,
  /** For checking a download: it is the only hash that phones can take of a large file natively. */
  md5: z.string(),
});
export type SiteDocument = z.infer<typeof siteDocumentSchema>;
