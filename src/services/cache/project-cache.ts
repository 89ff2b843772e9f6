import type { Asset, ClockEvent, Defect, SiteDocument, SiteRecord } from '@toeboard/domain';
import type { Summary } from '~/models/cache';
import { keys } from '~/models/keys';
import type { Store } from '../storage/store';
import { openCollection, type CollectionRules } from './collection';
import { newestFirst } from './summaries';

const WHOLE_ITEMS_PER_BUCKET = 64;
const SUMMARIES_PER_BUCKET = 400;

// References are dense and never change, so they place an item with no index and no splitting.
const referenceBucket = (reference: number, size: number) =>
  String(Math.floor(reference / size)).padStart(6, '0');

export const bucketOfReference = ({ reference }: { reference: number | null }) =>
  referenceBucket(reference ?? 0, WHOLE_ITEMS_PER_BUCKET);
export const bucketOfId = ({ id }: { id: string }) => String(parseInt(id.slice(-1), 16) % 8);
export const utcDayOf = ({ at }: { at: string }) => new Date(at).toISOString().slice(0, 10);

const naturally = new Intl.Collator(undefined, { numeric: true });

export type ProjectCache = ReturnType<typeof openProjectCache>;

export function openProjectCache(store: Store, projectId: string, onDamage: () => void) {
  const open = <T extends { id: string }>(name: string, rules: CollectionRules<T>) =>
    openCollection(store, `${keys.projects}${projectId}/${name}/`, rules, onDamage);

  return {
    records: open<SiteRecord>('records', { bucketOf: bucketOfReference }),
    defects: open<Defect>('defects', { bucketOf: bucketOfReference }),
    summaries: open<Summary>('list', {
      bucketOf: ({ reference }) => referenceBucket(reference ?? 0, SUMMARIES_PER_BUCKET),
      compare: newestFirst,
    }),
    assets: open<Asset>('assets', {
      bucketOf: bucketOfId,
      compare: (a, b) => naturally.compare(a.tag, b.tag),
    }),
    documents: open<SiteDocument>('documents', {
      bucketOf: bucketOfId,
      compare: (a, b) => naturally.compare(a.name, b.name),
    }),
    clockEvents: open<ClockEvent>('clock', { bucketOf: utcDayOf }),
  };
}
