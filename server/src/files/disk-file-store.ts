import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FileStore } from './file-store';

// Large enough to take a photo in a few writes.
const WRITE_BUFFER_BYTES = 512 * 1024;

/** Makes the names in a folder durable. Windows cannot flush a folder, and NTFS journals them. */
async function flushFolder(path: string) {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

export function diskFileStore(root: string): FileStore {
  const durableFolders = new Set<string>();

  async function prepare(folder: string) {
    if (durableFolders.has(folder)) return;
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await flushFolder(root);
    durableFolders.add(folder);
  }

  const remove = (key: string) => rm(join(root, key), { force: true });

  return {
    async put(content) {
      const name = randomUUID();
      const key = `${name.slice(0, 2)}/${name}`;
      const path = join(root, key);
      await prepare(dirname(path));
      const fd = await open(path, 'wx', 0o600);
      try {
        const options = { fd, flush: true, highWaterMark: WRITE_BUFFER_BYTES };
        await pipeline(content, createWriteStream(path, options));
        await flushFolder(dirname(path));
        return key;
      } catch (error) {
        await remove(key);
        throw error;
      }
    },
    read: async (key, range) => (await open(join(root, key))).createReadStream(range),
    remove,
  };
}
