import type { ManagedDocument } from '@toeboard/domain/admin';

export const byName = new Intl.Collator(undefined, { numeric: true }).compare;

/** "a/b" gives "a" and "a/b". */
export const pathsTo = (folder: string) =>
  folder ? folder.split('/').map((_, index, names) => names.slice(0, index + 1).join('/')) : [];

export const nameOfFolder = (path: string) => path.slice(path.lastIndexOf('/') + 1);

export const parentOfFolder = (path: string) => pathsTo(path).at(-2) ?? '';

export interface Folder {
  path: string;
  /** The documents in it, at any depth. */
  count: number;
}

export function foldersOf(documents: ManagedDocument[]): Folder[] {
  const counts = new Map<string, number>();
  for (const path of documents.flatMap(({ folder }) => pathsTo(folder))) {
    counts.set(path, (counts.get(path) ?? 0) + 1);
  }
  return [...counts]
    .map(([path, count]) => ({ path, count }))
    .sort((a, b) => byName(a.path, b.path));
}
