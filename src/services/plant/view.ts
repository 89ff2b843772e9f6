import {
  assetTagged,
  failedItemsOf,
  findAsset,
  idsOfAsset,
  isCheckFor,
  newAsset,
  templateOf,
  withCheck,
  withDefect,
  withFailures,
  withReturn,
  type Asset,
  type RecordDraft,
  type Safety,
  type SiteAssetWrite,
  type Template,
} from '@toeboard/domain';
import type { Summary } from '~/models/cache';
import type { QueuedWrite } from '~/models/outbox';
import { oncePer } from '../once-per';
import { isStored, queueOf, type OutboxItems } from '../outbox/delivery';

const allAddedPlant = oncePer((items: OutboxItems) =>
  queueOf(items).flatMap(({ write }) => (write.type === 'siteAsset' ? write.body : [])),
);

export const addedPlant = (items: OutboxItems, projectId: string): SiteAssetWrite[] =>
  allAddedPlant(items).filter((body) => body.projectId === projectId);

/** The project's assets, with those added on this phone merged by tag as the server will merge them. */
export function withAddedPlant(cached: readonly Asset[], added: readonly SiteAssetWrite[]) {
  return added.reduce((assets, body) => {
    if (findAsset(assets, body.id)) return assets;
    const known = assetTagged(assets, body.tag);
    if (!known) return [...assets, newAsset(body)];
    return assets.map((asset) =>
      asset === known ? { ...asset, aliases: [...asset.aliases, body.id] } : asset,
    );
  }, cached);
}

export interface OwnWork {
  projectId: string;
  items: OutboxItems;
  /** The project's rows that have work on this phone. A defect's row shows its unsent steps. */
  rows: readonly Summary[];
  templates: readonly Template[];
  userName: string;
}

type Change = [
  assetId: string | null | undefined,
  change: (safety: Safety, asset: Asset) => Safety,
];
type Check = Pick<
  RecordDraft,
  'id' | 'kind' | 'assetId' | 'templateId' | 'templateVersion' | 'answers'
>;
type Act = Pick<Safety['defects'][number], 'at' | 'byName' | 'held'>;

function checkChanges(check: Check, act: Act, apply: typeof withCheck, work: OwnWork): Change[] {
  const template = check.kind === 'assetCheck' && templateOf(work.templates, check);
  if (!template) return [];
  const made = { recordId: check.id, templateId: template.id, ...act };
  const failed = failedItemsOf(template.fields, check.answers);
  const change = (safety: Safety, asset: Asset) =>
    (isCheckFor(template, asset) ? apply : withFailures)(safety, made, failed);
  return [[check.assetId, change]];
}

function writeChanges(write: QueuedWrite, work: OwnWork): Change[] {
  const actAt = (at: string): Act => ({
    at,
    byName: work.userName,
    held: isStored(write) ? undefined : 'unsent',
  });
  if (write.type === 'record') {
    const { body } = write;
    return body.baseRevision
      ? checkChanges(body, actAt(body.createdAt), withFailures, work)
      : checkChanges(body, actAt(body.updatedAt), withCheck, work);
  }
  if (write.type === 'serviceReturn' && write.state !== 'refused') {
    const { id, assetId, at, note, clears } = write.body;
    return [[assetId, (safety) => withReturn(safety, { id, note, ...actAt(at) }, clears)]];
  }
  // Raised where the asset stood before. That project's rows are not among this one's.
  if (write.type === 'defect' && write.body.projectId !== work.projectId && !isStored(write)) {
    const defect = { ...write.body, ...actAt(write.body.createdAt), status: 'open' };
    return [[defect.assetId, (safety) => withDefect(safety, defect)]];
  }
  return [];
}

function defectChanges(row: Summary, { projectId }: OwnWork): Change[] {
  const { id, assetId, title, severity, at, authorName: byName } = row;
  if (!severity) return [];
  const isDraft = row.status === 'draft';
  const held: Act['held'] = isDraft ? 'draft' : row.reference === null ? 'unsent' : undefined;
  const defect = { id, projectId, title, severity, at, byName, held };
  const status = isDraft ? 'open' : row.status;
  return [[assetId, (safety) => withDefect(safety, { ...defect, status })]];
}

/** Lays this phone's own work over what the server said. An asset that it leaves alone is not copied. */
export function withOwnWork(assets: readonly Asset[], work: OwnWork): Asset[] {
  const { items, rows, userName: byName } = work;
  const changes = [
    ...queueOf(items).flatMap(({ write }) => writeChanges(write, work)),
    ...rows.flatMap((row) => defectChanges(row, work)),
    ...[...items.values()].flatMap(({ draft }) => {
      if (draft?.type !== 'record') return [];
      const act: Act = { at: draft.value.createdAt, byName, held: 'draft' };
      return checkChanges(draft.value, act, withFailures, work);
    }),
  ];
  const named = new Set(changes.map(([assetId]) => assetId));

  return assets.map((asset) => {
    const ids = idsOfAsset(asset);
    if (!ids.some((id) => named.has(id))) return asset;
    const safety = changes
      .filter(([assetId]) => assetId && ids.includes(assetId))
      .reduce((known, [, change]) => change(known, asset), asset.safety);
    return { ...asset, safety };
  });
}
