import type { SiteDocument } from '@toeboard/domain';
import { matcherFor } from '../records/filters';

export interface Folder {
  path: string;
  name: string;
  /** Those in its subfolders too. */
  documents: SiteDocument[];
}

const naturally = new Intl.Collator(undefined, { numeric: true });

export const parentOf = (path: string) => path.split('/').slice(0, -1).join('/');
export const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);

/** What is directly inside a folder: its subfolders, then its files. */
export function contentsOf(documents: readonly SiteDocument[], path: string) {
  const prefix = path && `${path}/`;
  const subfolders = new Map<string, Folder>();
  for (const document of documents) {
    if (document.folder === path || !document.folder.startsWith(prefix)) continue;
    const [name = ''] = document.folder.slice(prefix.length).split('/');
    const folder = subfolders.get(name) ?? { path: prefix + name, name, documents: [] };
    folder.documents.push(document);
    subfolders.set(name, folder);
  }
  return [
    ...[...subfolders.values()].sort((a, b) => naturally.compare(a.name, b.name)),
    ...documents.filter(({ folder }) => folder === path),
  ];
}

export function searchDocuments(documents: readonly SiteDocument[], query: string) {
  const matches = matcherFor(query);
  return documents.filter(({ name, folder }) => matches(name, folder));
}
