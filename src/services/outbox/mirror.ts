import type { Files } from '~/device/types';
import { folders } from '~/models/keys';
import type { OutboxItem } from '~/models/outbox';
import { readText, writeText } from '../storage/text-files';

const EXTENSION = '.json';

/** A second copy of unsent work, because one failed open makes Android delete its whole database. */
export function openMirror(files: Files, scope: string) {
  const folder = folders.mirror(scope);
  const pathOf = (id: string) => `${folder}/${id}${EXTENSION}`;

  return {
    async ids() {
      const names = await files.list(folder);
      return names
        .filter((name) => name.endsWith(EXTENSION))
        .map((name) => name.slice(0, -EXTENSION.length));
    },
    read: async (id: string) => JSON.parse(await readText(files, pathOf(id))) as OutboxItem,
    async write(item: OutboxItem) {
      const unfinished = `${folder}/next.part`;
      await writeText(files, unfinished, JSON.stringify(item));
      await files.move(unfinished, pathOf(item.id));
    },
    remove: (id: string) => files.remove(pathOf(id)),
  };
}
