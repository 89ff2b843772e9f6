import type { SiteDocument } from '@toeboard/domain';

/** A verified download of one revision. */
export interface DocumentCopy extends Pick<
  SiteDocument,
  'id' | 'projectId' | 'revision' | 'bytes' | 'md5' | 'mime'
> {
  file: string;
}

export interface DocumentShelf {
  /** Oldest download first. */
  copies: DocumentCopy[];
  /** The documents and whole folders that the user wants offline. */
  savedDocuments: { projectId: string; id: string }[];
  savedFolders: { projectId: string; folder: string }[];
}
