import {
  accessOf,
  type ClockEvent,
  type Correction,
  type Media,
  type Template,
} from '@toeboard/domain';
import { createStore } from 'zustand/vanilla';
import { Failure } from '~/api/failure';
import type { Files } from '~/device/types';
import type { PullPosition, Setup } from '~/models/cache';
import { folders, keys, mediaFileName } from '~/models/keys';
import { nullIfDamaged, type Store } from '../storage/store';
import { openCollection } from './collection';
import { monthOfCorrection, openProjectCache, utcDayOf, type ProjectCache } from './project-cache';

export type Cache = Awaited<ReturnType<typeof openCache>>;

const TEMPLATES_PER_BUCKET = 32;
const NEVER_PULLED: PullPosition = { cursor: null, syncedAt: {} };

/** What the server has told this user. All of it can be pulled again. */
export async function openCache(files: Files, store: Store, scope: string) {
  const storedSetup = await store.get<Setup>(keys.setup).catch(nullIfDamaged);
  if (!storedSetup) throw new Failure('signed_out');
  const storedPosition = await store.get<PullPosition>(keys.cursor).catch(nullIfDamaged);
  const setup = createStore<Setup>(() => storedSetup);
  const position = createStore<PullPosition>(() => storedPosition ?? NEVER_PULLED);
  const projects = new Map<string, ProjectCache>();

  /** A bucket could not be parsed, so the next pull starts from nothing. */
  const damage = { found: false };
  const onDamage = () => {
    damage.found = true;
  };

  function project(projectId: string): ProjectCache {
    const cache = projects.get(projectId) ?? openProjectCache(store, projectId, onDamage);
    projects.set(projectId, cache);
    return cache;
  }

  async function saveSetup(next: Setup) {
    await store.set(keys.setup, next);
    setup.setState(next);
  }

  async function savePosition(next: PullPosition) {
    await store.set(keys.cursor, next);
    position.setState(next, true);
  }

  /** Has the next pull start from nothing. */
  function clearCursor(syncedAt: PullPosition['syncedAt'] = {}) {
    const { cursor, furthest } = position.getState();
    return savePosition({ cursor: null, furthest: furthest ?? cursor, syncedAt });
  }

  /** Every project of which anything is held, even after a kill halfway through a page. */
  function heldProjectIds(): string[] {
    const stored = store.keys(keys.projects).flatMap((key) => key.split('/')[1] ?? []);
    return [...new Set([...stored, ...(setup.getState().projects ?? []).map(({ id }) => id)])];
  }

  async function clearProjects(projectIds: string[]) {
    if (projectIds.length === 0) return;
    // After a kill from here on, the old cursor would vouch for data that has gone.
    const stillSynced = Object.entries(position.getState().syncedAt).filter(
      ([id]) => !projectIds.includes(id),
    );
    await clearCursor(Object.fromEntries(stillSynced));
    for (const id of projectIds) {
      await files.removeFolder(folders.fetchedMedia(scope, id));
      for (const collection of Object.values(project(id))) await collection.clear();
    }
  }

  async function removeFetched(projectId: string, media: Media[]) {
    const folder = folders.fetchedMedia(scope, projectId);
    for (const file of media) await files.remove(`${folder}/${mediaFileName(file)}`);
  }

  const projectOf = (projectId: string) =>
    setup.getState().projects?.find(({ id }) => id === projectId);

  return {
    setup,
    position,
    damage,
    templates: openCollection<Template>(
      store,
      keys.templates,
      { buckets: TEMPLATES_PER_BUCKET, idOf: ({ id, version }) => `${id} ${version}` },
      onDamage,
    ),
    /** Kept apart from projects, so that reloading one never forgets who is clocked in. */
    ownClockEvents: openCollection<ClockEvent>(
      store,
      keys.ownClockEvents,
      { buckets: (event) => utcDayOf(event).slice(0, 7) },
      onDamage,
    ),
    /** Like the events that they correct, they outlast leaving a project. */
    ownCorrections: openCollection<Correction>(
      store,
      keys.ownCorrections,
      { buckets: monthOfCorrection },
      onDamage,
    ),
    project,
    projectOf,
    user: () => setup.getState().user,
    accessTo: (projectId: string) => accessOf(setup.getState().user, projectOf(projectId)),
    heldProjectIds,
    clearProjects,
    removeFetched,
    saveSetup,
    savePosition,
    clearCursor,
  };
}
