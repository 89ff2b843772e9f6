import { z } from 'zod';
import { markupSchema } from './forms/markup';
import { limits } from './limits';
import { idSchema, instantSchema, sha256Schema } from './primitives';

export const mediaExtensions = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'image/svg+xml': 'svg',
} as const;
export type MediaMime = keyof typeof mediaExtensions;

/** A file as a write names it. Only these bytes can be uploaded under this id. */
export const mediaSchema = z.object({
  id: idSchema,
  kind: z.enum(['photo', 'signature']),
  mime: z.enum(Object.keys(mediaExtensions) as MediaMime[]),
  bytes: z.int().positive().max(limits.mediaBytes),
  sha256: sha256Schema,
  capturedAt: instantSchema.nullish(),
  /** On a signature: the hash of the content that it was given for. */
  signs: sha256Schema.nullish(),
  /** On a photo: the arrows and circles to show over it. */
  markup: markupSchema.nullish(),
  /** On a signature: the person was anonymised, and the file is gone. */
  erased: z.boolean().nullish(),
});
export type Media = z.infer<typeof mediaSchema>;

export const mediaListSchema = (max: number) =>
  z
    .array(mediaSchema)
    .max(max)
    .refine((list) => new Set(list.map(({ id }) => id)).size === list.length, 'Ids must differ');

export const uploadFieldsSchema = z.object({ id: idSchema, ownerId: idSchema });

export const uploadReplySchema = z.object({ remoteKey: z.string(), receipt: z.string() });
export type UploadReply = z.infer<typeof uploadReplySchema>;
