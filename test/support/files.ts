import { hash } from 'node:crypto';
import type { Files } from '~/device/types';
import type { Disk } from './disk';

/** expo-file-system: a write can be cut short, and a move deletes its target first. */
export function openFiles(disk: Disk, fetch: typeof globalThis.fetch): Files {
  const { files } = disk;
  const inside = (folder: string) => [...files.keys()].filter((n) => n.startsWith(`${folder}/`));

  function read(name: string) {
    const bytes = files.get(name);
    if (!bytes) throw new Error(`There is no file named ${name}`);
    return bytes;
  }

  function write(name: string, bytes: Uint8Array) {
    disk.write(0, () => files.set(name, bytes.subarray(0, bytes.length >> 1)));
    disk.write(bytes.length, () => files.set(name, bytes));
  }

  function remove(name: string) {
    if (files.has(name)) disk.write(0, () => files.delete(name));
  }

  async function move(from: string, to: string) {
    const bytes = read(from);
    remove(to);
    disk.write(0, () => files.set(to, bytes).delete(from));
  }

  return {
    size: async (name) => files.get(name)?.length ?? null,
    read: async (name) => read(name),
    write: async (name, bytes) => write(name, bytes),
    move,
    adopt: move,
    remove: async (name) => remove(name),
    removeFolder: async (folder) => inside(folder).forEach(remove),
    list: async (folder) =>
      inside(folder)
        .map((name) => name.slice(folder.length + 1))
        .filter((name) => !name.includes('/')),
    md5: async (name) => hash('md5', read(name)),
    uri: async (name) => name,
    readBase64: async (name, offset, length) =>
      Buffer.from(read(name)).toString('base64', offset, offset + length),
    appendToForm: async (form, field, name, mime) =>
      form.append(field, new Blob([Buffer.from(read(name))], { type: mime }), 'file'),
    async download({ url, headers, name, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      let received = Buffer.alloc(0);
      for await (const chunk of response.body ?? []) {
        received = Buffer.concat([received, chunk]);
        write(name, received);
        onProgress(received.length);
      }
      return response.status;
    },
    freeBytes: async () => disk.freeBytes,
    share: async (name) => void read(name),
  };
}
