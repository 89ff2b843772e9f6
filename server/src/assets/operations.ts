import { randomUUID } from 'node:crypto';
import { idSchema, nameSchema, type Asset } from '@toeboard/domain';
import { z } from 'zod';
import { statement, type Db } from '../database/statements';
import { changeSetUp, type Actor } from '../journal/set-up-change';
import { forgetRemoval, noteRemoval } from '../projects/removals';
import { found, parseOrRefuse } from '../refusal';
import type { Backend } from '../services';
import { findAssets } from './sql';

const newAssetSchema = z.object({
  projectId: idSchema,
  tag: nameSchema,
  name: nameSchema,
  type: nameSchema,
});

const insertAsset = statement(`
  insert into assets (id, org_id, project_id, tag, name, type, position)
  values ($1, $2, $3, $4, $5, $6, $7)`);

const updateSite = statement('update assets set project_id = $2, position = $3 where id = $1');

export async function addAsset(
  backend: Backend,
  by: Actor,
  input: z.input<typeof newAssetSchema>,
): Promise<Asset> {
  const asset = { id: randomUUID(), ...parseOrRefuse(newAssetSchema, input), lastCheckAt: null };
  const { id, projectId, tag, name, type } = asset;
  await changeSetUp(backend, by, [projectId], async ({ db, log }) => {
    const position = log(projectId, 'asset.added', id, asset);
    await insertAsset(db, id, by.orgId, projectId, tag, name, type, position);
  });
  return asset;
}

export async function moveAsset(backend: Backend, by: Actor, id: string, to: string) {
  const currentSite = async (db: Db) => found((await findAssets(db, [id])).get(id)).project_id;
  await changeSetUp(backend, by, [await currentSite(backend.pool), to], async ({ db, log }) => {
    const from = await currentSite(db);
    if (from === to) return;
    const move = { id, from, to };
    await noteRemoval(db, from, id, 'asset', log(from, 'asset.movedOut', id, move));
    await forgetRemoval(db, to, id);
    await updateSite(db, id, to, log(to, 'asset.movedIn', id, move));
  });
}
