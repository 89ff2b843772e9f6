import {
  assetTagged,
  bringsAssetHere,
  failedItemsOf,
  findAsset,
  isCheckFor,
  newAsset,
  trustedTime,
  withCheck,
  withDefect,
  withFailures,
  withReturn,
} from '@toeboard/domain';
import { journal, type Tables } from './tables';

export const assetNamed = ({ assets }: Tables, id) => findAsset([...assets.values()], id);

const actOf = ({ user, arrival }, deviceTime: string) => ({
  at: new Date(trustedTime(deviceTime, arrival)).toISOString(),
  byName: user.name,
});

function reassess(tables: Tables, assetId, change) {
  const asset = assetNamed(tables, assetId);
  if (!asset) return;
  const safety = change(asset.safety);
  const lastCheckAt = safety.lastCheck?.at ?? null;
  Object.assign(asset, { safety, lastCheckAt, position: journal(tables) });
}

export function moveAsset(tables: Tables, id: string, to: string, placedAtMs: number) {
  const asset = tables.assets.get(id)!;
  const removal = { type: 'asset', id, projectId: asset.projectId, position: journal(tables) };
  tables.removals.set(asset.projectId + id, removal);
  tables.removals.delete(to + id);
  Object.assign(asset, { projectId: to, placedAtMs, position: journal(tables) });
}

function afterDefect({ tables }, id: string) {
  const { assetId, projectId, title, severity, status, ...defect } = tables.defects.get(id);
  const act = { at: defect.createdAt, byName: defect.createdByName };
  reassess(tables, assetId, (safety) =>
    withDefect(safety, { id, projectId, title, severity, status, ...act }),
  );
}

/** What a write does to plant, once it is stored. */
export const plantEffects = {
  record(caller, body, isEdit: boolean) {
    if (body.kind !== 'assetCheck') return;
    const { id: recordId, templateId, templateVersion } = body;
    const template = caller.tables.templates.get(`${templateId} ${templateVersion}`);
    const counts =
      !isEdit && isCheckFor(template, findAsset([...caller.tables.assets.values()], body.assetId));
    const check = { recordId, templateId, ...actOf(caller, body.submittedAt ?? body.updatedAt) };
    reassess(caller.tables, body.assetId, (safety) =>
      (counts ? withCheck : withFailures)(
        safety,
        check,
        failedItemsOf(template.fields, body.answers),
      ),
    );
  },
  defect: (caller, { id }) => afterDefect(caller, id),
  defectEvent: (caller, { defectId }) => afterDefect(caller, defectId),

  serviceReturn: (caller, { id, assetId, at, note, clears }) =>
    reassess(caller.tables, assetId, (safety) =>
      withReturn(safety, { id, note, ...actOf(caller, at) }, clears),
    ),

  siteAsset({ tables, arrival }, body) {
    const atMs = trustedTime(body.at, arrival);
    const known = assetTagged([...tables.assets.values()], body.tag);
    const asset = known ?? { ...newAsset(body), placedAtMs: atMs };
    tables.assets.set(asset.id, asset);
    if (known) asset.aliases = [...asset.aliases, body.id];
    if (bringsAssetHere(asset, { ...body, atMs }))
      moveAsset(tables, asset.id, body.projectId, atMs);
    asset.placedAtMs = Math.max(asset.placedAtMs, atMs);
    asset.position = journal(tables);
  },
};
