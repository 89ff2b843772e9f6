import type { Template, User } from '@toeboard/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Digest, Summary } from '~/models/cache';
import type { OutboxItem } from '~/models/outbox';
import type { Loaded } from '../cache/collection';
import { bucketOfRow } from '../cache/project-cache';
import { newestFirst, summariseDefect, summariseRecord } from '../cache/summaries';
import type { Context } from '../context';
import { readViews, type Views } from './lookup';

/** What is known of a project without reading its history. */
export interface Overview {
  overviewStatus: 'loading' | 'ready' | 'failed';
  /** Rows with a draft or unsent work on this phone, newest first. They replace their cached rows. */
  local: readonly Summary[];
  digests: readonly Digest[];
}

/** A project's records and defects. An autosave changes only `local`. */
export interface RecordList extends Overview {
  status: Loaded<Summary>['status'];
  cached: readonly Summary[];
}

interface Surroundings {
  views: Views;
  templates: readonly Template[];
  timeZone: string;
  user: User;
}

interface KeptRow {
  row: Summary;
  replaced: Summary | undefined;
}

const FAILED = { status: 'failed', overviewStatus: 'failed' } as const;

function summariseItem(
  { id, kind, draft, changedAt }: OutboxItem,
  { views, templates, timeZone, user }: Surroundings,
): Summary | null {
  const unsubmitted = { reference: null, status: 'draft', syncState: 'local' } as const;
  if (kind === 'defect') {
    const defect =
      views.defect(id) ??
      (draft?.type === 'defect' && {
        ...draft.value,
        ...unsubmitted,
        createdBy: user.id,
        createdByName: user.name,
      });
    return defect ? summariseDefect(defect, timeZone) : null;
  }
  const record =
    views.record(id) ??
    (draft?.type === 'record' && {
      ...draft.value,
      ...unsubmitted,
      submittedAt: changedAt,
      authorId: user.id,
      authorName: user.name,
    });
  return record ? summariseRecord(record, templates) : null;
}

/** An edit, a review or a step. What it follows may lie anywhere in the history. */
const followsEarlierWork = ({ draft, writes }: OutboxItem) =>
  [draft?.value ?? {}, ...writes.map(({ body }) => body)].some(
    (work) =>
      'recordId' in work || 'defectId' in work || ('baseRevision' in work && work.baseRevision),
  );

function followList(context: Context, projectId: string): StoreApi<RecordList> {
  const { cache, outbox } = context;
  const project = cache.project(projectId);
  const list = createStore<RecordList>(() => ({
    status: 'loading',
    overviewStatus: 'loading',
    local: [],
    cached: [],
    digests: [],
  }));
  let read: { from: unknown[]; keys: Set<string>; views: Views } | null = null;
  // An autosave, an upload or a pull changes few items, so the rows of all the others are kept.
  let kept = { from: [] as unknown[], rows: new WeakMap<OutboxItem, KeptRow>() };
  let working = false;
  let outdated = false;

  function rowOf(item: OutboxItem, surroundings: Surroundings) {
    const replaced = surroundings.views.summaryOf(item.id);
    const earlier = kept.rows.get(item);
    if (earlier && earlier.replaced === replaced) return earlier.row;
    const summary = summariseItem(item, surroundings);
    const row = summary && { ...summary, hasDraft: Boolean(outbox.items().get(summary.id)?.draft) };
    // A diary with aliases is made from several items.
    if (row && !row.aliases) kept.rows.set(item, { row, replaced });
    return row;
  }

  async function viewsOf(items: OutboxItem[]) {
    const { items: cached, status } = project.summaries.state.getState();
    const ids = items.map(({ id }) => id);
    // The server may have changed what it has numbered, so those rows are read even without the rest.
    const numbered = items.flatMap(({ writes }) => writes.filter(({ reference }) => reference));
    const buckets = status === 'ready' ? [] : [...new Set(numbered.map(bucketOfRow))];
    const [from, keys] = [
      [cached, project.digests.state.getState()],
      [...ids, ...buckets],
    ];
    if (!read || !shallow(from, read.from) || !keys.every((key) => read?.keys.has(key))) {
      const more = await project.summaries.read(buckets);
      const known = more.length > 0 ? [...cached, ...more] : cached;
      read = { from, keys: new Set(keys), views: await readViews(context, projectId, ids, known) };
    }
    return read.views;
  }

  async function localRows(items: OutboxItem[]) {
    if (items.length === 0) return [];
    const surroundings = {
      views: await viewsOf(items),
      templates: await cache.templates.all(),
      timeZone: cache.projectOf(projectId)?.timeZone ?? 'UTC',
      user: cache.user(),
    };
    const from = [surroundings.templates, cache.setup.getState()];
    if (!shallow(from, kept.from)) kept = { from, rows: new WeakMap() };
    const rows = items.flatMap((item) => rowOf(item, surroundings) ?? []);
    return [...new Map(rows.map((row) => [row.id, row])).values()].sort(newestFirst);
  }

  async function build(): Promise<RecordList> {
    const items = [...outbox.items().values()].filter(
      (item) => item.projectId === projectId && item.kind !== 'clock',
    );
    const needsHistory = items.some(followsEarlierWork);
    if (needsHistory) project.summaries.watch();
    const { items: cached, status } = project.summaries.state.getState();
    const { items: digests, status: digested } = project.digests.watch().getState();
    const awaited = needsHistory && status !== 'ready' ? status : digested;
    // With part of the history, plant whose old defect was reopened here would look fit for use.
    const overviewStatus = awaited === 'partial' ? 'loading' : awaited;
    return { status, overviewStatus, cached, digests, local: await localRows(items) };
  }

  async function rebuild() {
    outdated = true;
    if (working) return;
    working = true;
    while (outdated) {
      outdated = false;
      const next = await build().catch(() => FAILED);
      // A list built across a change could miss an item on its way from the outbox to the cache.
      if (!outdated) list.setState(next);
    }
    working = false;
  }

  for (const { state } of [project.summaries, project.digests, outbox])
    state.subscribe(() => void rebuild());
  void rebuild();
  return list;
}

/** Each changes whenever any of the project's records or defects does. */
export function createLists(context: Context) {
  const lists = new Map<string, StoreApi<RecordList>>();

  function followed(projectId: string) {
    const list = lists.get(projectId) ?? followList(context, projectId);
    lists.set(projectId, list);
    return list;
  }

  return {
    overviewOf: (projectId: string): Omit<StoreApi<Overview>, 'setState'> => followed(projectId),
    /** Asking for it starts reading the whole history, newest first. */
    listOf: (projectId: string) => {
      context.cache.project(projectId).summaries.watch();
      return followed(projectId);
    },
  };
}
