import { z } from 'zod';
import { assetNamingSchema } from '../assets';
import { daySchema, idSchema, instantSchema, nameSchema } from '../primitives';
import { byId, type EndpointTable } from './endpoint';
import { defectRowSchema, recordRowSchema } from './field-work';
import {
  commaList,
  countedPageOf,
  flagSchema,
  pageOf,
  pageQuerySchema,
  searchSchema,
} from './queries';
import { judgedAssetSchema } from './readiness';

export const assetDetailsSchema = assetNamingSchema.extend({
  /** In a change, leaving it out keeps it and null clears it. */
  certificateExpiresOn: daySchema.nullish(),
});
export type AssetDetails = z.infer<typeof assetDetailsSchema>;

export const newAssetSchema = assetDetailsSchema.extend({ projectId: idSchema });
export type NewAsset = z.infer<typeof newAssetSchema>;

export const registeredAssetSchema = judgedAssetSchema.extend({
  /** Those that are open or in progress. */
  openDefects: z.int(),
});
export type RegisteredAsset = z.infer<typeof registeredAssetSchema>;

export const assetTypeSchema = z.object({
  type: z.string(),
  assets: z.int(),
  /** A published check template is for this type. */
  hasCheck: z.boolean(),
});
export type AssetType = z.infer<typeof assetTypeSchema>;

const happening = z.object({
  /** Distinct within one asset's history. */
  key: z.string(),
  at: instantSchema,
  /** Where it happened. For a move, where the asset went. */
  projectId: idSchema,
  actorName: z.string().nullable(),
});

export const assetEventSchema = z.discriminatedUnion('type', [
  happening.extend({ type: z.enum(['added', 'edited', 'retired', 'restored']) }),
  happening.extend({ type: z.literal('moved'), fromProjectId: idSchema }),
  happening.extend({ type: z.literal('check'), record: recordRowSchema }),
  happening.extend({ type: z.literal('defect'), defect: defectRowSchema }),
]);
export type AssetEvent = z.infer<typeof assetEventSchema>;

export const assetsQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  projectId: idSchema.optional(),
  type: nameSchema.optional(),
  ids: commaList(idSchema),
  /** Without it, retired assets are left out, unless a search or `ids` finds them. */
  retired: flagSchema,
});

export const assetEndpoints = {
  listAssets: {
    summary: 'List assets, by tag',
    method: 'GET',
    path: '/admin/assets',
    who: 'admin',
    query: assetsQuerySchema,
    reply: countedPageOf(registeredAssetSchema),
  },
  listAssetTypes: {
    summary: 'List the types that assets and published checks name',
    method: 'GET',
    path: '/admin/asset-types',
    who: 'admin',
    reply: z.array(assetTypeSchema),
  },
  addAsset: {
    summary: 'Add an asset',
    method: 'POST',
    path: '/admin/assets',
    who: 'admin',
    body: newAssetSchema,
    reply: registeredAssetSchema,
  },
  getAsset: {
    summary: 'Read an asset',
    method: 'GET',
    path: '/admin/assets/:id',
    who: 'admin',
    params: byId,
    reply: registeredAssetSchema,
  },
  updateAsset: {
    summary: 'Change an asset’s tag, name, type and certificate',
    method: 'PUT',
    path: '/admin/assets/:id',
    who: 'admin',
    params: byId,
    body: assetDetailsSchema,
    reply: registeredAssetSchema,
  },
  moveAsset: {
    summary: 'Move an asset to another project',
    method: 'POST',
    path: '/admin/assets/:id/move',
    who: 'admin',
    params: byId,
    body: newAssetSchema.pick({ projectId: true }),
    reply: registeredAssetSchema,
  },
  retireAsset: {
    summary: 'Take an asset off phones and due lists, and keep its history',
    method: 'POST',
    path: '/admin/assets/:id/retire',
    who: 'admin',
    params: byId,
    reply: registeredAssetSchema,
  },
  restoreAsset: {
    summary: 'Bring a retired asset back to its project',
    method: 'POST',
    path: '/admin/assets/:id/restore',
    who: 'admin',
    params: byId,
    reply: registeredAssetSchema,
  },
  getAssetHistory: {
    summary: 'List an asset’s checks, defects and moves, newest first',
    method: 'GET',
    path: '/admin/assets/:id/history',
    who: 'admin',
    params: byId,
    query: pageQuerySchema,
    reply: pageOf(assetEventSchema),
  },
} as const satisfies EndpointTable;
