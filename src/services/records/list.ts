import type { Template, User } from '@toeboard/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Summary } from '~/models/cache';
import type { OutboxItem } from '~/models/outbox';
import type { Loaded } from '../cache/collection';
import { newestFirst, summariseDefect, summariseRecord } from '../cache/summaries';
import type { Context } from '../context';
import { readViews, type Views } from './lookup';

/** A project's records and defects. The two parts are apart so that an autosave touches only one. */
export interface RecordList {
  status: Loaded<Summary>['status'];
  /** Rows with a draft or unsent work on this phone, newest first. They replace their cached rows. */
  local: readonly Summary[];
  cached: readonly Summary[];
}

interface Surroundings {
  views: Views;
  templates: readonly Template[];
  timeZone: string;
  user: User;
}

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

function followList(context: Context, projectId: string): StoreApi<RecordList> {
  const { cache, outbox } = context;
  const list = createStore<RecordList>(() => ({ status: 'loading', local: [], cached: [] }));
  const summaries = cache.project(projectId).summaries.watch();
  let read: { cached: readonly Summary[]; ids: Set<string>; views: Views } | null = null;
  // An autosave or an upload changes one item, so the rows of all the others are kept.
  let kept = { madeFrom: [] as unknown[], rows: new WeakMap<OutboxItem, Summary>() };
  let working = false;
  let outdated = false;

  function makeRow(item: OutboxItem, surroundings: Surroundings) {
    const summary = summariseItem(item, surroundings);
    const row = summary && { ...summary, hasDraft: Boolean(outbox.items().get(summary.id)?.draft) };
    // A diary with aliases is made from several items.
    if (row && !row.aliases) kept.rows.set(item, row);
    return row;
  }

  async function build(): Promise<RecordList> {
    const { items: cached, status } = summaries.getState();
    const items = [...outbox.items().values()].filter(
      (item) => item.projectId === projectId && item.kind !== 'clock',
    );
    if (items.length === 0) return { status, cached, local: [] };
    const ids = items.map(({ id }) => id);
    if (read?.cached !== cached || !ids.every((id) => read?.ids.has(id))) {
      read = { cached, ids: new Set(ids), views: await readViews(context, projectId, ids, cached) };
    }
    const surroundings = {
      views: read.views,
      templates: await cache.templates.all(),
      timeZone: cache.projectOf(projectId)?.timeZone ?? 'UTC',
      user: cache.user(),
    };
    const madeFrom = [cached, surroundings.templates, cache.setup.getState()];
    if (!shallow(madeFrom, kept.madeFrom)) kept = { madeFrom, rows: new WeakMap() };
    const local = new Map<string, Summary>();
    for (const item of items) {
      const row = kept.rows.get(item) ?? makeRow(item, surroundings);
      if (row) local.set(row.id, row);
    }
    return { status, cached, local: [...local.values()].sort(newestFirst) };
  }

  async function rebuild() {
    outdated = true;
    if (working) return;
    working = true;
    while (outdated) {
      outdated = false;
      const next = await build().catch(() => ({ status: 'failed' as const }));
      // A list built across a change could miss an item on its way from the outbox to the cache.
      if (!outdated) list.setState(next);
    }
    working = false;
  }

  summaries.subscribe(() => void rebuild());
  outbox.state.subscribe(() => void rebuild());
  void rebuild();
  return list;
}

/** The live list of a project. It changes whenever any of its records or defects does. */
export function createLists(context: Context) {
  const lists = new Map<string, StoreApi<RecordList>>();
  return (projectId: string) => {
    const list = lists.get(projectId) ?? followList(context, projectId);
    lists.set(projectId, list);
    return list;
  };
}
