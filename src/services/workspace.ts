import { openCache } from './cache/cache';
import { createClock } from './clock';
import type { Context } from './context';
import { openCurrentProject } from './current-project';
import { createDefects } from './defects/defects';
import { openDocuments } from './documents/documents';
import { createDrafts } from './drafts';
import { locate } from './locate';
import { createMediaFiles } from './media/media-files';
import { createPhotos } from './media/photos';
import { openOutbox } from './outbox/outbox';
import { createPdfs } from './pdfs';
import { createPlant } from './plant/plant';
import { createLists } from './records/list';
import { createRecords } from './records/records';
import { openReturnComments } from './records/return-comments';
import { openSeenConflicts } from './records/seen-conflicts';
import { openRollCalls } from './roll-calls';
import { createSyncEngine } from './sync/engine';
import type { Account } from './sync/block';

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;

// Each of these chores runs again later, so failing now must not keep anyone from their work.
const untilNextTime = () => undefined;

// It reads a month of kept copies, which must not hold up the first screens.
const SWEEP_AFTER_MS = 10_000;

/** Everything that one signed-in user has and can do on this phone. */
export async function openWorkspace(base: Omit<Context, 'cache' | 'outbox'>, account: Account) {
  const { device, store, scope } = base;
  const cache = await openCache(device.files, store, scope);
  const outbox = await openOutbox(device, store, scope);
  const context = { ...base, cache, outbox };

  const documents = await openDocuments(context);
  const currentProject = await openCurrentProject(context);
  const sync = await createSyncEngine(context, account, {
    openProjectId: () => currentProject.state.getState().projectId,
    onSynced: () => void documents.refresh().catch(untilNextTime),
    onBlocked: documents.refresh,
  });
  const drafts = createDrafts(context, () => void sync.tryAtOnce());
  const media = createMediaFiles(context);
  const photos = createPhotos(context, drafts, media);
  const clock = createClock(context, drafts);

  await clock.finishLastTap().catch(untilNextTime);
  const cancelSweep = device.time.after(
    SWEEP_AFTER_MS,
    () => void media.sweep().catch(untilNextTime),
  );

  return {
    cache,
    outbox,
    sync,
    drafts,
    media,
    photos,
    clock,
    documents,
    pdfs: createPdfs(context),
    records: createRecords(context, drafts),
    returnComments: await openReturnComments(context),
    seenConflicts: await openSeenConflicts(context, sync),
    defects: createDefects(context, drafts),
    plant: createPlant(context, drafts),
    rollCalls: await openRollCalls(context, () => clock.unsentPunches(outbox.items())),
    ...createLists(context),
    currentProject,
    locate: () => locate(device),

    async close() {
      sync.stop();
      cancelSweep();
      documents.cancelAll();
      await outbox.flush();
      store.close();
    },
  };
}
