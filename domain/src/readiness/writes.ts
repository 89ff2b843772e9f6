import { z } from 'zod';
import { accessRefusal, type Access } from '../access';
import { assetNamingSchema } from '../assets';
import { limits } from '../limits';
import { idSchema, instantSchema, textSchema } from '../primitives';
import { failureRefSchema, type Safety } from './safety';

/** Plant that someone found on site. If its tag is known, its id becomes an alias of that asset. */
export const siteAssetWriteSchema = assetNamingSchema.extend({
  id: idSchema,
  projectId: idSchema,
  at: instantSchema,
});
export type SiteAssetWrite = z.infer<typeof siteAssetWriteSchema>;

/** The latest word on where a machine stands wins, in whatever order the words arrive. */
export const bringsAssetHere = (
  asset: { projectId: string; placedAtMs: number },
  sighting: { projectId: string; atMs: number },
) => asset.projectId !== sighting.projectId && sighting.atMs >= asset.placedAtMs;

export const serviceReturnWriteSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  assetId: idSchema,
  at: instantSchema,
  note: textSchema(limits.labelCharacters).trim().min(1),
  /** Only these are cleared, whether they reach the server before this or after it. */
  clears: z.array(failureRefSchema).min(1).max(limits.listItems),
});
export type ServiceReturnWrite = z.infer<typeof serviceReturnWriteSchema>;

export const serviceReturnRefusal = (access: Access | null) =>
  accessRefusal(access, { module: 'assets', supervisor: true });

/** What a return to service would clear now. It comes after the fix, so nothing before that. */
export const clearableFailures = ({ failures, defects }: Safety) =>
  defects.length > 0
    ? []
    : failures
        .filter(({ critical, held }) => critical && held !== 'draft')
        .slice(0, limits.listItems);

/** What must happen to the faults that stop an asset. Null when it has none. */
export function wayBackToService({ failures, defects }: Safety) {
  const failed = failures.some(({ critical }) => critical);
  if (defects.length > 0) return failed ? 'fixThenReturn' : 'fix';
  return failed ? 'return' : null;
}

export const mayReturnToService = (access: Access | null, safety: Safety) =>
  !serviceReturnRefusal(access) && clearableFailures(safety).length > 0;
