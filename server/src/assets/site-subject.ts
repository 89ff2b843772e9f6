import {
  assetTagged,
  bringsAssetHere,
  captureRefusal,
  writeRoutes,
  type SiteAssetWrite,
} from '@toeboard/domain';
import { bulkInsert, lookup, type Db } from '../database/statements';
import type { Journals } from '../journal/journal';
import { forgetRemoval, noteRemoval } from '../projects/removals';
import { inNamedProject, type Admitted, type Subject } from '../writes/subject';
import { assetChanges } from './changes';
import { insertAssets, type AssetRow } from './sql';

type Incoming = Admitted<SiteAssetWrite>;

const selectTagged = lookup<{ project_id: string; tag: string }, AssetRow>(
  'project_id uuid, tag text',
  `select * from assets
   where org_id = (select org_id from projects where id = wanted.project_id)
     and lower(tag) = lower(wanted.tag)
   order by id`,
);

const findTagged = (db: Db, bodies: SiteAssetWrite[]) =>
  selectTagged(
    db,
    bodies.map(({ projectId, tag }) => ({ project_id: projectId, tag })),
  );

const insertAliases = bulkInsert('asset_aliases');

const rowOf = ({ author, body, actedAt }: Incoming): AssetRow => ({
  ...body,
  org_id: author.user.orgId,
  project_id: body.projectId,
  placed_at: actedAt,
  last_check_at: null,
  retired_at: null,
  position: 0,
});

/** A tag names one machine, so a known one is never added twice: it is found, and brought here. */
export const siteAssetSubject: Subject<SiteAssetWrite> = {
  type: 'siteAsset',
  schema: writeRoutes.siteAsset.schema,
  singleUseTable: 'asset_ids',
  deviceTime: ({ at }) => at,

  async locate(db, bodies) {
    const alsoLock = (await findTagged(db, bodies)).map((asset) => asset.project_id);
    return { ...inNamedProject(db, bodies), alsoLock };
  },

  async open(db, items) {
    const bodies = items.map(({ body }) => body);
    const tagged = await findTagged(db, bodies);
    const assets = assetChanges();
    const added: AssetRow[] = [];
    const aliases: object[] = [];
    const restored: { id: string; from: string }[] = [];
    const moves: { id: string; from: string; to: string; position: number }[] = [];

    function place(asset: AssetRow, item: Incoming, journals: Journals) {
      const { id, project_id: from, placed_at, retired_at } = asset;
      const { projectId: to, actedAt } = item;
      if (retired_at) {
        if (actedAt <= retired_at) return;
        // It is on site again, so it must be checked again, and any fault still stands.
        asset.retired_at = null;
        restored.push({ id, from });
        assets.note(asset, 'asset.restored', item, journals);
      }
      const comes = bringsAssetHere(
        { projectId: from, placedAtMs: placed_at.getTime() },
        { projectId: to, atMs: actedAt.getTime() },
      );
      if (actedAt > placed_at) asset.placed_at = actedAt;
      assets.note(asset, comes ? 'asset.movedOut' : 'asset.reassessed', item, journals);
      if (!comes) return;
      moves.push({ id, from, to, position: asset.position });
      asset.project_id = to;
      assets.note(asset, 'asset.movedIn', item, journals);
    }

    return {
      refusal: (_body, access) => captureRefusal(access, 'assetCheck'),

      judge(item) {
        const own = tagged.filter(({ org_id }) => org_id === item.author.user.orgId);
        const known = assetTagged(own, item.body.tag);
        const asset = known ?? rowOf(item);
        return {
          ownerId: asset.id,
          apply(_position, journals) {
            if (known) {
              aliases.push({ id: item.body.id, asset_id: asset.id });
              place(asset, item, journals);
            } else {
              tagged.push(asset);
              added.push(asset);
              assets.note(asset, 'asset.added', item, journals);
            }
            return null;
          },
        };
      },

      save: () =>
        Promise.all([
          insertAssets(db, added),
          insertAliases(db, aliases),
          assets.save(db),
          ...restored.map(({ id, from }) => forgetRemoval(db, from, id)),
          ...moves.flatMap(({ id, from, to, position }) => [
            noteRemoval(db, from, id, 'asset', position),
            forgetRemoval(db, to, id),
          ]),
        ]),
    };
  },
};
