import {
  likelyTimeOf,
  type Asset,
  type ClockEvent,
  type Correction,
  type Defect,
  type SiteDocument,
  type SiteRecord,
} from '@toeboard/domain';
import type { Digest, Summary } from '~/models/cache';
import { keys } from '~/models/keys';
import type { Store } from '../storage/store';
import { openCollection, type CollectionRules } from './collection';
import { bucketName } from './placement';
import { newestFirst } from './summaries';

const WHOLE_ITEMS_PER_BUCKET = 64;
const ROWS_PER_BUCKET = 400;
const DIGESTS_PER_BUCKET = 32;

// References are dense and never change, so they place an item with no index and no splitting.
const referenceBucket = (reference: number, size: number) =>
  bucketName(Math.floor(reference / size));

export const bucketOfReference = ({ reference }: { reference: number | null }) =>
  referenceBucket(reference ?? 0, WHOLE_ITEMS_PER_BUCKET);
export const bucketOfRow = ({ reference }: { reference?: number | null }) =>
  referenceBucket(reference ?? 0, ROWS_PER_BUCKET);
export const utcDayOf = ({ at }: { at: string | number }) =>
  new Date(at).toISOString().slice(0, 10);
export const monthOfCorrection = ({ madeAt }: Correction) => madeAt.slice(0, 7);

const naturally = new Intl.Collator(undefined, { numeric: true });

export type ProjectCache = ReturnType<typeof openProjectCache>;

export function openProjectCache(store: Store, projectId: string, onDamage: () => void) {
  const open = <T extends { id: string }>(name: string, rules: CollectionRules<T>) =>
    openCollection(store, `${keys.projects}${projectId}/${name}/`, rules, onDamage);

  return {
    records: open<SiteRecord>('records', { buckets: bucketOfReference }),
    defects: open<Defect>('defects', { buckets: bucketOfReference }),
    summaries: open<Summary>('list', {
      buckets: bucketOfRow,
      compare: newestFirst,
    }),
    digests: open<Digest>('digests', {
      buckets: ({ id }) => referenceBucket(Number(id), DIGESTS_PER_BUCKET),
    }),
    assets: open<Asset>('assets', {
      buckets: ROWS_PER_BUCKET,
      compare: (a, b) => naturally.compare(a.tag, b.tag),
    }),
    documents: open<SiteDocument>('documents', {
      buckets: ROWS_PER_BUCKET,
      compare: (a, b) => naturally.compare(a.name, b.name),
    }),
    clockEvents: open<ClockEvent>('clock', {
      buckets: (event) => utcDayOf({ at: likelyTimeOf(event) }),
    }),
    corrections: open<Correction>('corrections', { buckets: monthOfCorrection }),
  };
}
