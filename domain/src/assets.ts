import { z } from 'zod';
import { startableTemplates, type Template } from './forms/templates';
import { idSchema, instantSchema } from './primitives';

export const assetSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  tag: z.string(),
  name: z.string(),
  type: z.string(),
  lastCheckAt: instantSchema.nullable(),
});
export type Asset = z.infer<typeof assetSchema>;

export type TagMatch =
  | { kind: 'exact'; asset: Asset }
  /** Same but for case, spaces, punctuation or leading zeros. The person must confirm one. */
  | { kind: 'near'; assets: Asset[] }
  | { kind: 'unknown' };

const looseTag = (tag: string) =>
  tag
    .toLowerCase()
    .replace(/[\s._/-]+/g, '')
    .replace(/(^|\D)0+(?=\d)/g, '$1');

export function matchTag(assets: readonly Asset[], scanned: string): TagMatch {
  const tag = scanned.trim();
  const exact = assets.find((asset) => asset.tag === tag);
  if (exact) return { kind: 'exact', asset: exact };
  const loose = looseTag(tag);
  const near = assets.filter((asset) => looseTag(asset.tag) === loose);
  return near.length > 0 ? { kind: 'near', assets: near } : { kind: 'unknown' };
}

export const assetTypeKey = (type: string) => type.trim().toLowerCase();

export const checkTemplatesFor = (templates: readonly Template[], asset: Pick<Asset, 'type'>) =>
  startableTemplates(templates, ['assetCheck']).filter(
    ({ assetType }) => assetType !== null && assetTypeKey(assetType) === assetTypeKey(asset.type),
  );
