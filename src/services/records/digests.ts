import { lastDayDone, mayReviewRecord, mayView, needsFixing, type Access } from '@toeboard/domain';
import type { Digest, Summary } from '~/models/cache';
import type { ProjectCache } from '../cache/project-cache';
import { newestFirst } from '../cache/summaries';
import { oncePer } from '../once-per';
import { selectRows } from './filters';
import type { Overview } from './list';

/** How many rows of a group "For you" names. */
export const NAMED_ROWS = 3;

const isOpenOnPlant = (row: Summary) => Boolean(row.assetId) && needsFixing(row.status);

function waitingOn(access: Access | null, rows: readonly Summary[]) {
  const visible = rows.filter(({ kind }) => mayView(access, kind));
  return {
    returned: visible.filter((row) => row.status === 'returned' && row.authorId === access?.userId),
    myDefects: visible.filter(
      (row) => row.assigneeId === access?.userId && needsFixing(row.status),
    ),
    toReview: visible.filter(
      ({ kind, status }) =>
        status === 'submitted' && kind !== 'defect' && mayReviewRecord(access, { kind, status }),
    ),
  };
}

function lastDaysOf(rows: readonly Summary[], timeZone: string): Digest['lastDays'] {
  const done: Record<string, Summary[]> = {};
  for (const row of rows)
    if (row.templateId && row.status !== 'draft') (done[row.templateId] ??= []).push(row);
  return Object.fromEntries(
    Object.entries(done).map(([id, own]) => [id, lastDayDone(own, timeZone)]),
  );
}

/** A change of access has the project pulled again, so no digest outlives the access that made it. */
export function digestOf(bucket: string, rows: Summary[], access: Access | null, timeZone: string) {
  const sorted = [...rows].sort(newestFirst);
  const { returned, myDefects, toReview } = waitingOn(access, sorted);
  const defects = new Set([...myDefects, ...sorted.filter(isOpenOnPlant)]);
  return {
    id: bucket,
    lastDate: sorted[0]?.date ?? '',
    waiting: [...returned, ...defects, ...toReview.slice(0, NAMED_ROWS)],
    moreToReview: toReview.slice(NAMED_ROWS).map(({ reference }) => reference),
    lastDays: lastDaysOf(sorted, timeZone),
  } satisfies Digest;
}

const waitingIn = oncePer((digests: readonly Digest[]) =>
  digests.flatMap(({ waiting }) => waiting).sort(newestFirst),
);

/** What waits on this person. Of the records to review, `rows` has only the newest. */
export function forYou({ local, digests }: Overview, access: Access) {
  const rows = selectRows({ local, cached: waitingIn(digests) }, () => true);
  const { returned, myDefects, toReview } = waitingOn(access, rows);
  const replaced = new Set(local.map(({ reference }) => reference));
  const unnamed = digests.reduce(
    (count, { moreToReview }) => count + moreToReview.filter((each) => !replaced.has(each)).length,
    0,
  );
  const group = (own: Summary[], more = 0) => ({ rows: own, count: own.length + more });
  return {
    drafts: group(local.filter((row) => row.hasDraft && row.status !== 'returned')),
    returned: group(returned),
    myDefects: group(myDefects),
    toReview: group(toReview, unnamed),
  };
}

export const openOnPlant = ({ local, digests }: Overview) =>
  selectRows({ local, cached: waitingIn(digests) }, isOpenOnPlant);

/** Reads the buckets of the list that hold any row of this day or later. */
export async function rowsFrom({ digests, summaries }: ProjectCache, day: string) {
  const recent = (await digests.all()).filter(({ lastDate }) => lastDate >= day);
  return summaries.read(recent.map(({ id }) => id));
}

/** Gives the last day on which a template was done. A draft does not count. */
export function lastDayFinder({ local, digests }: Overview, timeZone: string) {
  const known = [lastDaysOf(local, timeZone), ...digests.map(({ lastDays }) => lastDays)];
  return (templateId: string) =>
    known
      .flatMap((lastDays) => lastDays[templateId] ?? [])
      .sort()
      .at(-1) ?? null;
}
