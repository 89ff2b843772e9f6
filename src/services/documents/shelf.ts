import type { SiteDocument } from '@toeboard/domain';
import type { DocumentShelf } from '~/models/documents';

export const EMPTY_SHELF: DocumentShelf = { copies: [], savedDocuments: [], savedFolders: [] };

type Place = Pick<SiteDocument, 'projectId' | 'folder'>;

const isWithin = (place: Place, { projectId, folder }: Place) =>
  place.projectId === projectId && (folder === '' || `${place.folder}/`.startsWith(`${folder}/`));

export const isFolderSaved = (shelf: DocumentShelf, place: Place) =>
  shelf.savedFolders.some((saved) => isWithin(place, saved));

/** The user wants it offline, by itself or through its folder. */
export const isWanted = (shelf: DocumentShelf, document: SiteDocument) =>
  isFolderSaved(shelf, document) || shelf.savedDocuments.some(({ id }) => id === document.id);

export const copyOf = (shelf: DocumentShelf, document: Pick<SiteDocument, 'id'>) =>
  shelf.copies.find(({ id }) => id === document.id);

/** `saved` only once the current revision is on the phone and verified. */
export function offlineStateOf(
  shelf: DocumentShelf,
  document: SiteDocument,
): 'none' | 'waiting' | 'superseded' | 'saved' {
  if (!isWanted(shelf, document)) return 'none';
  const copy = copyOf(shelf, document);
  if (!copy) return 'waiting';
  return copy.md5 === document.md5 ? 'saved' : 'superseded';
}

/**
 * The wishes without a file or folder. Where a saved folder above it held it, that folder's
 * other files stay saved one by one.
 */
export function withoutSaved(
  shelf: DocumentShelf,
  target: Place & { id?: string },
  documents: readonly SiteDocument[],
): Omit<DocumentShelf, 'copies'> {
  const isTarget = (document: SiteDocument) =>
    target.id ? document.id === target.id : isWithin(document, target);
  const savedFolders = shelf.savedFolders.filter(
    (saved) => !isWithin(target, saved) && (target.id !== undefined || !isWithin(saved, target)),
  );
  const staying = documents.filter(
    (each) =>
      isWanted(shelf, each) && !isTarget(each) && !isFolderSaved({ ...shelf, savedFolders }, each),
  );
  return {
    savedFolders,
    savedDocuments: [
      ...shelf.savedDocuments.filter(({ projectId }) => projectId !== target.projectId),
      ...staying.map(({ id, projectId }) => ({ id, projectId })),
    ],
  };
}
