import { randomUUID } from 'node:crypto';
import { newAsset, type Asset } from '@toeboard/domain';
import { newAssetSchema, type AssetDetails, type NewAsset } from '@toeboard/domain/admin';
import { statement, type Db } from '../database/statements';
import { changeSetUp, type Actor, type SetUpScope } from '../journal/set-up-change';
import { forgetRemoval, noteRemoval } from '../projects/removals';
import { found, parseOrRefuse, Refusal } from '../refusal';
import type { Backend } from '../services';
import { insertAssets, type AssetRow } from './sql';

const updateDetails = statement(`
  update assets set position = $2, tag = $3, name = $4, type = $5,
    certificate_expires_on = case when $6 then $7 else certificate_expires_on end
  where id = $1`);

const updateSite = statement(
  'update assets set project_id = $2, position = $3, placed_at = $4 where id = $1',
);

const updateRetirement = statement(
  'update assets set position = $2, retired_at = $3 where id = $1',
);

const selectRow = statement<AssetRow>('select * from assets where id = $1');

const readRow = async (db: Db, id: string) => found((await selectRow(db, id))[0]);

const siteOf = async (db: Db, id: string) => (await readRow(db, id)).project_id;

/** The journals of their projects must be locked. */
export function storeAssets(
  { db, log, at }: SetUpScope,
  by: Actor,
  assets: (NewAsset & { id: string })[],
) {
  const rows = assets.map((asset) => ({
    ...asset,
    org_id: by.orgId,
    project_id: asset.projectId,
    certificate_expires_on: asset.certificateExpiresOn,
    placed_at: at,
    position: log(asset.projectId, 'asset.added', asset.id, asset),
  }));
  return insertAssets(db, rows);
}

export async function addAsset(backend: Backend, by: Actor, input: NewAsset): Promise<Asset> {
  const asset = { id: randomUUID(), ...parseOrRefuse(newAssetSchema, input) };
  await changeSetUp(backend, by, [asset.projectId], (scope) => storeAssets(scope, by, [asset]));
  return newAsset(asset);
}

export async function updateAsset(backend: Backend, by: Actor, id: string, details: AssetDetails) {
  await changeSetUp(backend, by, [await siteOf(backend.pool, id)], async ({ db, log }) => {
    const position = log(await siteOf(db, id), 'asset.updated', id, details);
    const { tag, name, type, certificateExpiresOn: expiry } = details;
    await updateDetails(db, id, position, tag, name, type, expiry !== undefined, expiry);
  });
}

export async function moveAsset(backend: Backend, by: Actor, id: string, to: string) {
  await changeSetUp(backend, by, [await siteOf(backend.pool, id), to], async ({ db, log, at }) => {
    const { project_id: from, retired_at } = await readRow(db, id);
    if (retired_at) throw new Refusal('asset_retired');
    if (from === to) return;
    const move = { id, from, to };
    await noteRemoval(db, from, id, 'asset', log(from, 'asset.movedOut', id, move));
    await forgetRemoval(db, to, id);
    await updateSite(db, id, to, log(to, 'asset.movedIn', id, move), at);
  });
}

/** A retired asset leaves phones, but work that names it is still accepted. */
export async function setRetired(backend: Backend, by: Actor, id: string, retired: boolean) {
  await changeSetUp(backend, by, [await siteOf(backend.pool, id)], async ({ db, log, at }) => {
    const { project_id: site, retired_at } = await readRow(db, id);
    if (retired === (retired_at !== null)) return;
    const position = log(site, retired ? 'asset.retired' : 'asset.restored', id, { id });
    await (retired ? noteRemoval(db, site, id, 'asset', position) : forgetRemoval(db, site, id));
    await updateRetirement(db, id, position, retired ? at : null);
  });
}
