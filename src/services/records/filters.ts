import {
  findAsset,
  idsOfAsset,
  isOverdue,
  searchable,
  recordKindSchema,
  type Asset,
} from '@toeboard/domain';
import type { Summary } from '~/models/cache';
import type { RecordList } from './list';

export const listedKinds = [...recordKindSchema.options, 'defect'] as const;

export interface RecordFilter {
  search?: string;
  kinds?: readonly Summary['kind'][];
  statuses?: readonly Summary['status'][];
  /** Days, both inclusive. */
  from?: string;
  to?: string;
  assetId?: string;
  mine?: boolean;
  assignedToMe?: boolean;
  overdue?: boolean;
}

export interface Viewpoint {
  userId: string;
  /** In the project's time zone. */
  today: string;
  assets: readonly Asset[];
  /** The words that the screen shows for a kind, so that "diary" finds diaries. */
  kindName(kind: Summary['kind']): string;
}

/** The rows that pass a test: this phone's unfinished work first, then the rest, newest first. */
export function selectRows(
  { local, cached }: Pick<RecordList, 'local' | 'cached'>,
  passes: (row: Summary) => boolean,
): Summary[] {
  const replaced = new Set(local.map(({ id }) => id));
  return [...local.filter(passes), ...cached.filter((row) => passes(row) && !replaced.has(row.id))];
}

const wordsOf = (query: string) => searchable(query).split(/\s+/).filter(Boolean);

/** A test for text that holds every word of the query, in any order. */
export function matcherFor(query: string): (...texts: (string | null | undefined)[]) => boolean {
  const words = wordsOf(query);
  return (...texts) => {
    const text = searchable(texts.join(' '));
    return words.every((word) => text.includes(word));
  };
}

function rowMatcherFor(query: string, { assets, kindName }: Viewpoint) {
  const tests = wordsOf(query).map((word) => {
    // "#12" is one item, and must not be buried under #120 and #1200.
    if (/^#\d+$/.test(word)) return (row: Summary) => row.reference === Number(word.slice(1));
    const holdsWord = matcherFor(word);
    const kinds = listedKinds.filter((kind) => holdsWord(kindName(kind)));
    const assetIds = new Set(
      assets.filter(({ tag, name }) => holdsWord(tag, name)).flatMap(idsOfAsset),
    );
    return (row: Summary) =>
      kinds.includes(row.kind) || assetIds.has(row.assetId ?? '') || row.keywords.includes(word);
  });
  return (row: Summary) => tests.every((passes) => passes(row));
}

export function filterRows(
  list: RecordList,
  filter: RecordFilter,
  viewpoint: Viewpoint,
): Summary[] {
  const { search = '', kinds, statuses, from, to } = filter;
  const found = rowMatcherFor(search, viewpoint);
  const asset = findAsset(viewpoint.assets, filter.assetId);
  const assetIds = asset ? idsOfAsset(asset) : [filter.assetId];

  return selectRows(
    list,
    (row) =>
      (!kinds?.length || kinds.includes(row.kind)) &&
      (!statuses?.length ||
        statuses.includes(row.status) ||
        (row.hasDraft === true && statuses.includes('draft'))) &&
      (!from || row.date >= from) &&
      (!to || row.date <= to) &&
      (!filter.assetId || assetIds.some((id) => id === row.assetId)) &&
      (!filter.mine || row.authorId === viewpoint.userId) &&
      (!filter.assignedToMe || row.assigneeId === viewpoint.userId) &&
      (!filter.overdue || isOverdue(row, viewpoint.today)) &&
      found(row),
  );
}
