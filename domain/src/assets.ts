import { z } from 'zod';
import { startableTemplates, type Template } from './forms/templates';
import { daySchema, idSchema, instantSchema, nameSchema } from './primitives';
import { NO_HISTORY, safetySchema } from './readiness/safety';

export const assetNamingSchema = z.object({ tag: nameSchema, name: nameSchema, type: nameSchema });
export type AssetNaming = z.infer<typeof assetNamingSchema>;

export const assetSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  tag: z.string(),
  name: z.string(),
  type: z.string(),
  lastCheckAt: instantSchema.nullable(),
  /** The last day of its thorough examination or test certificate. */
  certificateExpiresOn: daySchema.nullable(),
  /** The ids that it was given on phones which added it without knowing that it existed. */
  aliases: z.array(idSchema),
  safety: safetySchema,
});
export type Asset = z.infer<typeof assetSchema>;

export function newAsset(
  given: AssetNaming & { id: string; projectId: string; certificateExpiresOn?: string | null },
): Asset {
  const { id, projectId, tag, name, type, certificateExpiresOn = null } = given;
  const unused = { lastCheckAt: null, aliases: [], safety: NO_HISTORY };
  return { id, projectId, tag, name, type, certificateExpiresOn, ...unused };
}

/** A record or a defect may name an asset by any of these. */
export const idsOfAsset = ({ id, aliases }: Pick<Asset, 'id' | 'aliases'>) => [id, ...aliases];

export const findAsset = <Found extends Asset>(
  assets: readonly Found[],
  wanted: string | null | undefined,
) =>
  wanted ? assets.find(({ id, aliases }) => id === wanted || aliases.includes(wanted)) : undefined;

export type TagMatch<Found> =
  | { kind: 'exact'; asset: Found }
  /** Same but for case, spaces, punctuation or leading zeros. The person must confirm one. */
  | { kind: 'near'; assets: Found[] }
  | { kind: 'unknown' };

const looseTag = (tag: string) =>
  tag
    .toLowerCase()
    .replace(/[\s._/-]+/g, '')
    .replace(/(^|\D)0+(?=\d)/g, '$1');

export function matchTag<Found extends Asset>(
  assets: readonly Found[],
  scanned: string,
): TagMatch<Found> {
  const tag = scanned.trim();
  const exact = assets.find((asset) => asset.tag === tag);
  if (exact) return { kind: 'exact', asset: exact };
  const loose = looseTag(tag);
  const near = assets.filter((asset) => looseTag(asset.tag) === loose);
  return near.length > 0 ? { kind: 'near', assets: near } : { kind: 'unknown' };
}

/** The machine that a tag added on site stands for. Retyping it in capitals gives no clean history. */
export const assetTagged = <Found extends Pick<Asset, 'tag'>>(
  assets: readonly Found[],
  tag: string,
) =>
  assets.find((asset) => asset.tag === tag) ??
  assets.find((asset) => asset.tag.toLowerCase() === tag.toLowerCase());

export const assetTypeKey = (type: string) => type.trim().toLowerCase();

/** A check made for another type can report failures, but does not count as the asset's check. */
export const isCheckFor = (
  { assetType }: Pick<Template, 'assetType'>,
  asset: Pick<Asset, 'type'>,
) => assetType !== null && assetTypeKey(assetType) === assetTypeKey(asset.type);

export const checkTemplatesFor = (templates: readonly Template[], asset: Pick<Asset, 'type'>) =>
  startableTemplates(templates, ['assetCheck']).filter((template) => isCheckFor(template, asset));
