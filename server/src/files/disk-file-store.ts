import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, unlink, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { keysMarkedBy, markOf, MARKS, newKey, type FileStore } from './file-store';

// Takes a photo in a write or two. Reads keep the default, since a slow download holds two buffers.
const WRITE_BUFFER_BYTES = 512 * 1024;

/** Makes the names in a folder durable. Windows cannot flush a folder, and NTFS journals them. */
async function flushFolder(path: string) {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

// `rm` would look at the file twice first.
const removeFile = (path: string) =>
  unlink(path).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
  });

export function diskFileStore(root: string): FileStore {
  const durableFolders = new Set<string>();

  async function prepare(folder: string) {
    if (durableFolders.has(folder)) return;
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await flushFolder(root);
    durableFolders.add(folder);
  }

  const marks = join(root, MARKS);
  const keep = (key: string) => removeFile(join(root, markOf(key)));
  const remove = (key: string) => removeFile(join(root, key)).then(() => keep(key));

  return {
    async put(content) {
      const key = newKey();
      const path = join(root, key);
      await Promise.all([prepare(marks), prepare(dirname(path))]);
      await writeFile(join(root, markOf(key)), '', { flag: 'wx', mode: 0o600 });
      try {
        const fd = await open(path, 'wx', 0o600);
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
    keep,
    remove,
    pendingKeys: () => prepare(marks).then(async () => keysMarkedBy(await readdir(marks))),
  };
}
