import { backoffAfter, isBackingOff, type Backoff, type SiteDocument } from '@toeboard/domain';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { failureCodeOf, type FailureCode } from '~/api/failure';
import type { DocumentCopy, DocumentShelf } from '~/models/documents';
import { folders, keys } from '~/models/keys';
import type { Context } from '../context';
import { downloadVerified } from '../download';
import { nullIfDamaged } from '../storage/store';
import { copyOf, EMPTY_SHELF, isWanted, withoutSaved } from './shelf';

// Documents that were only opened stay for a while, so that opening one again costs nothing.
const RECENT_COPIES = 10;

export interface DocumentsState {
  shelf: DocumentShelf;
  /** Running downloads by document id, from 0 to 1. */
  progress: Readonly<Record<string, number | undefined>>;
  /** Why a document's last download failed. */
  failures: Readonly<Record<string, FailureCode | undefined>>;
}

type Target = Pick<SiteDocument, 'projectId' | 'folder'> & { id?: string };

export async function openDocuments(context: Context) {
  const { device, store, scope, cache } = context;
  const { files, time } = device;
  const folder = folders.documents(scope);
  const stored = await store.get<DocumentShelf>(keys.documentShelf).catch(nullIfDamaged);
  const state = createStore<DocumentsState>(() => ({
    shelf: stored ?? EMPTY_SHELF,
    progress: {},
    failures: {},
  }));
  const shelf = () => state.getState().shelf;
  const editInTurn = pLimit(1);
  const refreshInTurn = pLimit(1);
  const running = new Map<string, { copy: Promise<DocumentCopy>; controller: AbortController }>();
  const waits = new Map<string, Backoff>();

  async function removeUnnamed() {
    const named = new Set(shelf().copies.map(({ file }) => file));
    for (const name of await files.list(folder)) {
      const [id = ''] = name.split('.');
      if (!named.has(`${folder}/${name}`) && !running.has(id))
        await files.remove(`${folder}/${name}`);
    }
  }

  // A kill can leave half a download or a replaced copy. If this fails, the next edit tries again.
  void editInTurn(removeUnnamed).catch(() => undefined);

  const editShelf = (edit: (current: DocumentShelf) => Partial<DocumentShelf>) =>
    editInTurn(async () => {
      const next = { ...shelf(), ...edit(shelf()) };
      await store.set(keys.documentShelf, next);
      state.setState({ shelf: next });
      // Files go only after the shelf has stopped naming them.
      await removeUnnamed();
    });

  const note = (id: string, progress: number | undefined, failure?: FailureCode) =>
    state.setState((now) => ({
      progress: { ...now.progress, [id]: progress },
      failures: { ...now.failures, [id]: failure },
    }));

  async function download(document: SiteDocument, signal: AbortSignal): Promise<DocumentCopy> {
    const { id, projectId, revision, bytes, md5, mime } = document;
    const copy = { id, projectId, revision, bytes, md5, mime, file: `${folder}/${id}.${md5}` };
    const onProgress = (written: number) => {
      const percent = Math.min(100, Math.floor((100 * written) / Math.max(bytes, 1))) / 100;
      if (running.has(id) && percent !== state.getState().progress[id]) note(id, percent);
    };
    note(id, 0);
    try {
      const replaced = copyOf(shelf(), document);
      await downloadVerified(
        context,
        { of: 'document', id, name: copy.file, signal, onProgress },
        { bytes, matches: async (name) => (await files.md5(name)) === md5 },
      );
      await editShelf(({ copies }) => ({
        copies: [...copies.filter((each) => each.id !== id), copy],
      }));
      if (replaced && replaced.file !== copy.file) await files.remove(replaced.file);
      waits.delete(id);
      note(id, undefined);
      return copy;
    } catch (error) {
      // Only a try that spent data is worth a wait.
      if (state.getState().progress[id]) waits.set(id, backoffAfter(waits.get(id), time.now()));
      note(id, undefined, signal.aborted ? undefined : failureCodeOf(error));
      throw error;
    } finally {
      running.delete(id);
    }
  }

  /** The current revision, downloaded if need be. On failure, `copyOf` may still give an older one. */
  async function fetch(document: SiteDocument): Promise<DocumentCopy> {
    const held = copyOf(shelf(), document);
    if (held?.md5 === document.md5 && (await files.size(held.file)) === held.bytes) return held;
    const controller = new AbortController();
    const job = running.get(document.id) ?? {
      controller,
      copy: download(document, controller.signal),
    };
    running.set(document.id, job);
    return job.copy;
  }

  async function currentDocuments() {
    const { copies, savedDocuments, savedFolders } = shelf();
    const projectIds = new Set(
      [...copies, ...savedDocuments, ...savedFolders].map(({ projectId }) => projectId),
    );
    return (
      await Promise.all([...projectIds].map((id) => cache.project(id).documents.all()))
    ).flat();
  }

  /** Drops what was withdrawn, what belongs to a project that the user has left, and old unsaved copies. */
  async function prune() {
    const position = cache.position.getState();
    const current = new Map((await currentDocuments()).map((document) => [document.id, document]));
    if (cache.position.getState() !== position) return;
    // A project that is still loading may only be missing its documents for now.
    const isGone = ({ id, projectId }: { id: string; projectId: string }) =>
      !cache.projectOf(projectId) || (!current.has(id) && projectId in position.syncedAt);
    const unsaved = shelf().copies.filter(({ id }) => {
      const document = current.get(id);
      return document && !isWanted(shelf(), document);
    });
    const dropped = new Set([
      ...shelf().copies.filter(isGone),
      ...unsaved.slice(0, -RECENT_COPIES),
    ]);
    if (dropped.size > 0)
      await editShelf(({ copies }) => ({ copies: copies.filter((copy) => !dropped.has(copy)) }));
  }

  async function fetchWanted() {
    for (const document of await currentDocuments()) {
      const outdated =
        isWanted(shelf(), document) && copyOf(shelf(), document)?.md5 !== document.md5;
      const waiting = isBackingOff(waits.get(document.id), time.now());
      // A failure shows in the state, and the next sync tries again.
      if (outdated && !waiting) await fetch(document).catch(() => undefined);
    }
  }

  /** Brings saved documents up to date. It runs after every sync. */
  async function refresh() {
    await prune();
    if (refreshInTurn.pendingCount === 0) await refreshInTurn(fetchWanted);
  }

  const cancel = (id: string) => running.get(id)?.controller.abort();

  return {
    state,
    fetch,
    /** For a screen, which reads the outcome from the state. */
    request: (document: SiteDocument) => void fetch(document).catch(() => undefined),
    cancel,
    refresh,

    /** Marks a document, or a folder and all that is later added to it. Downloads follow by themselves. */
    async saveOffline({ id, projectId, folder: path }: Target) {
      await editShelf(({ savedDocuments, savedFolders }) =>
        id
          ? { savedDocuments: [...savedDocuments, { id, projectId }] }
          : { savedFolders: [...savedFolders, { projectId, folder: path }] },
      );
      waits.clear();
      void refresh().catch(() => undefined);
    },

    /** Unmarks a document or a folder, and frees its space. */
    async removeOffline(target: Target) {
      const documents = await cache.project(target.projectId).documents.all();
      await editShelf((before) => {
        const after = { ...before, ...withoutSaved(before, target, documents) };
        const freed = new Set(
          documents
            .filter((each) => isWanted(before, each) && !isWanted(after, each))
            .map(({ id }) => id),
        );
        freed.forEach(cancel);
        return { ...after, copies: before.copies.filter(({ id }) => !freed.has(id)) };
      });
    },

    cancelAll: () => [...running.keys()].forEach(cancel),
  };
}
