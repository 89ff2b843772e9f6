import {
  isOverdue,
  mayReviewRecord,
  mayView,
  needsFixing,
  type Access,
  type Asset,
} from '@toeboard/domain';
import type { Summary } from '~/models/cache';
import type { RecordList } from './list';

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
  { local, cached }: Omit<RecordList, 'status'>,
  passes: (row: Summary) => boolean,
): Summary[] {
  const replaced = new Set(local.map(({ id }) => id));
  return [...local.filter(passes), ...cached.filter((row) => passes(row) && !replaced.has(row.id))];
}

/** Text as a search compares it: without case or accents. */
export const searchable = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** A test for text that holds every word of the query, in any order. */
export function matcherFor(query: string): (...texts: (string | null | undefined)[]) => boolean {
  const words = searchable(query).split(/\s+/).filter(Boolean);
  return (...texts) => {
    const text = searchable(texts.join(' '));
    return words.every((word) => text.includes(word));
  };
}

export function filterRows(
  list: RecordList,
  filter: RecordFilter,
  viewpoint: Viewpoint,
): Summary[] {
  const { search = '', kinds, statuses, from, to } = filter;
  const matches = matcherFor(search);
  const assets = new Map(viewpoint.assets.map((asset) => [asset.id, `${asset.tag} ${asset.name}`]));
  const found = (row: Summary) =>
    matches(
      row.reference === null ? '' : `#${row.reference}`,
      viewpoint.kindName(row.kind),
      row.title,
      row.excerpt,
      row.authorName,
      row.assigneeName,
      assets.get(row.assetId ?? ''),
    );

  return selectRows(
    list,
    (row) =>
      (!kinds?.length || kinds.includes(row.kind)) &&
      (!statuses?.length ||
        statuses.includes(row.status) ||
        (row.hasDraft === true && statuses.includes('draft'))) &&
      (!from || row.date >= from) &&
      (!to || row.date <= to) &&
      (!filter.assetId || row.assetId === filter.assetId) &&
      (!filter.mine || row.authorId === viewpoint.userId) &&
      (!filter.assignedToMe || row.assigneeId === viewpoint.userId) &&
      (!filter.overdue || isOverdue(row, viewpoint.today)) &&
      (!search.trim() || found(row)),
  );
}

const unfinishedRows = new WeakMap<readonly Summary[], Summary[]>();

/** What waits on this person. */
export function forYou({ local, cached }: RecordList, access: Access) {
  const unfinished =
    unfinishedRows.get(cached) ??
    cached.filter(({ status }) => status !== 'approved' && status !== 'closed');
  unfinishedRows.set(cached, unfinished);
  const rows = (passes: (row: Summary) => boolean) =>
    selectRows({ local, cached: unfinished }, (row) => passes(row) && mayView(access, row.kind));

  return {
    drafts: local.filter((row) => row.hasDraft && row.status !== 'returned'),
    returned: rows((row) => row.status === 'returned' && row.authorId === access.userId),
    myDefects: rows((row) => row.assigneeId === access.userId && needsFixing(row.status)),
    toReview: rows(
      ({ kind, status }) =>
        status === 'submitted' && kind !== 'defect' && mayReviewRecord(access, { kind, status }),
    ),
  };
}
