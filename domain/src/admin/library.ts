import { z } from 'zod';
import { hasRepeats } from '../forms/problems';
import { templateKindSchema } from '../forms/templates';
import { limits } from '../limits';
import { nameSchema } from '../primitives';
import type { EndpointTable } from './endpoint';
import { templateDraftSchema } from './template-rules';
import { templateSummarySchema } from './templates';

export const starterSchema = z.object({
  key: z.string(),
  kind: templateKindSchema,
  summary: z.string(),
  /** When it is commonly used. The library sets no interval. */
  timing: z.string(),
  /** What to look at before using it. */
  review: z.string(),
  /** An inspection with this can be added as a check instead, for assets of some such type. */
  taggedAs: z.string().optional(),
  draft: templateDraftSchema,
  /** The organisation's templates that were made from it, or that have its title. */
  copies: z.array(templateSummarySchema),
});
export type Starter = z.infer<typeof starterSchema>;

export const starterPickSchema = z.object({
  key: nameSchema,
  title: nameSchema.optional(),
  assetType: nameSchema.optional(),
  /** How many copies the admin knows of. If there are more, the answer is `already_added`. */
  copiesSeen: z.int().nonnegative().optional(),
});
export type StarterPick = z.infer<typeof starterPickSchema>;

export const starterOrderSchema = z.object({
  picks: z
    .array(starterPickSchema)
    .min(1)
    .max(limits.listItems)
    .refine((picks) => !hasRepeats(picks.map(({ key }) => key)), 'Pick each one once'),
  publish: z.boolean(),
});
export type StarterOrder = z.infer<typeof starterOrderSchema>;

export const libraryEndpoints = {
  listStarters: {
    summary: 'List the starter library, with the copies that the organisation has',
    method: 'GET',
    path: '/admin/library',
    who: 'admin',
    reply: z.array(starterSchema),
  },
  addStarters: {
    summary: 'Copy templates from the starter library: all of them, or none',
    method: 'POST',
    path: '/admin/library/copies',
    who: 'admin',
    body: starterOrderSchema,
    reply: z.array(templateSummarySchema),
  },
} as const satisfies EndpointTable;
