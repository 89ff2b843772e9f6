import { freeze, type Project, type PullPage } from '@toeboard/domain';
import { digestOf } from '../records/digests';
import type { Cache } from './cache';
import { summariseDefect, summariseRecord } from './summaries';

async function startAfresh(cache: Cache, page: PullPage) {
  await cache.templates.dropDamaged();
  await cache.ownClockEvents.dropDamaged();
  await cache.ownCorrections.dropDamaged();
  // Drafts still need their versions, but only what the server offers again may be started.
  const resent = new Set(page.templates.map(({ id, version }) => `${id} ${version}`));
  const offered = (await cache.templates.all()).filter(
    ({ id, version, published }) => published && !resent.has(`${id} ${version}`),
  );
  await cache.templates.put(offered.map((template) => ({ ...template, published: false })));
}

async function applySetup(cache: Cache, page: PullPage): Promise<Project[]> {
  const before = cache.setup.getState();
  const byId = new Map(
    [...(before.projects ?? []), ...page.projects].map((each) => [each.id, each]),
  );
  const projects = page.projectIds.flatMap((id) => byId.get(id) ?? []);
  const changed =
    before.blocked ||
    page.projects.length > 0 ||
    before.projects?.length !== projects.length ||
    freeze(before.user).json !== freeze(page.user).json;
  if (changed) {
    projects.sort((a, b) => a.name.localeCompare(b.name));
    await cache.saveSetup({ user: page.user, projects, blocked: false });
  }
  return projects;
}

async function applyProject(cache: Cache, page: PullPage, { id, timeZone }: Project) {
  const own = <T extends { projectId: string }>(items: T[]) =>
    items.filter(({ projectId }) => projectId === id);
  const removed = (type: 'asset' | 'document') =>
    own(page.removals)
      .filter((removal) => removal.type === type)
      .map((removal) => removal.id);
  const project = cache.project(id);
  const [records, defects] = [own(page.records), own(page.defects)];
  const templates = records.length > 0 ? await cache.templates.all() : [];

  await project.assets.remove(removed('asset'));
  await project.assets.put(own(page.assets));
  await project.documents.remove(removed('document'));
  await project.documents.put(own(page.documents));
  await project.clockEvents.put(own(page.clockEvents));
  await project.corrections.put(own(page.shiftCorrections));
  await project.records.put(records);
  const erased = records.flatMap(({ media }) => media?.filter((file) => file.erased) ?? []);
  await cache.removeFetched(id, erased);
  await project.defects.put(defects);
  // Last, so that the list never names something that cannot be opened.
  const rewritten = await project.summaries.put([
    ...records.map((record) =>
      summariseRecord(
        { ...record, syncState: record.conflicts?.length ? 'conflict' : 'synced' },
        templates,
      ),
    ),
    ...defects.map((defect) => summariseDefect({ ...defect, syncState: 'synced' }, timeZone)),
  ]);
  await project.digests.put(
    rewritten.map(({ bucket, items }) => digestOf(bucket, items, cache.accessTo(id), timeZone)),
  );
}

/** A project that starts from nothing sends its corrections again, less any that a restore lost. */
async function applyCorrections({ ownCorrections }: Cache, page: PullPage) {
  const held = page.resetProjectIds.length > 0 ? await ownCorrections.all() : [];
  const outdated = held.filter(({ projectId }) => page.resetProjectIds.includes(projectId));
  await ownCorrections.remove(outdated.map(({ id }) => id));
  await ownCorrections.put(page.shiftCorrections.filter(({ userId }) => userId === page.user.id));
}

/** Stores a page and then its cursor. Every step can be repeated after a kill. */
export async function applyPage(
  cache: Cache,
  page: PullPage,
  pulled: { fromNothing: boolean; at: string },
) {
  const before = cache.position.getState();
  if (page.cursor !== before.cursor) await cache.savePosition({ ...before, furthest: page.cursor });
  const outdated = (id: string) =>
    pulled.fromNothing || page.resetProjectIds.includes(id) || !page.projectIds.includes(id);
  await cache.clearProjects(cache.heldProjectIds().filter(outdated));
  if (pulled.fromNothing) {
    await startAfresh(cache, page);
    cache.damage.found = false;
  }
  await cache.templates.put(page.templates);
  await cache.ownClockEvents.put(page.clockEvents.filter(({ userId }) => userId === page.user.id));
  await applyCorrections(cache, page);
  for (const project of await applySetup(cache, page)) await applyProject(cache, page, project);

  const syncedAt = page.more
    ? cache.position.getState().syncedAt
    : Object.fromEntries(page.projectIds.map((id) => [id, pulled.at]));
  await cache.savePosition({ cursor: page.cursor, syncedAt });
}
