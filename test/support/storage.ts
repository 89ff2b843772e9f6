import type { Storage } from '~/device/types';
import { Killed, type Disk } from './disk';

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;
const IOS_INLINE_CHARACTERS = 1024;

const sizeOf = (entries: Iterable<readonly [string, string | null]>) =>
  [...entries].reduce((sum, [key, value]) => sum + key.length + Buffer.byteLength(value ?? ''), 0);

/** Each call is a transaction. A large row can be written, but never read back. */
function androidStorage(disk: Disk): Storage {
  return {
    getAllKeys: async () => [...disk.rows.keys()],
    async multiGet(keys) {
      const rows = keys.map((key) => [key, disk.rows.get(key) ?? null] as const);
      if (rows.some((row) => sizeOf([row]) > ANDROID_ROW_BYTES)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return rows;
    },
    multiSet: async (entries) =>
      disk.write(sizeOf(entries), () => entries.map(([key, value]) => disk.rows.set(key, value))),
    multiRemove: async (keys) => disk.write(0, () => keys.map((key) => disk.rows.delete(key))),
  };
}

/** Follows RNCAsyncStorage.mm: a file for each long value, then the manifest, with both kept in memory. */
function iosStorage(disk: Disk): Storage {
  const manifest = new Map(disk.manifest);
  const remembered = new Map<string, string>();

  function dropFile(key: string) {
    if (manifest.get(key) === null) disk.write(0, () => disk.rows.delete(key));
    remembered.delete(key);
  }

  /** A failed step stops no other. Each says whether it changed the manifest. */
  async function runAll(steps: (() => boolean)[]) {
    const errors: unknown[] = [];
    const changed = steps.filter((step) => {
      try {
        return step();
      } catch (error) {
        if (error instanceof Killed) throw error;
        errors.push(error);
        return false;
      }
    });
    if (changed.length > 0) disk.write(sizeOf(manifest), () => (disk.manifest = new Map(manifest)));
    if (errors.length > 0) throw errors[0];
  }

  function set(key: string, value: string) {
    if (value.length <= IOS_INLINE_CHARACTERS) {
      dropFile(key);
      manifest.set(key, value);
      return true;
    }
    remembered.set(key, value);
    disk.write(Buffer.byteLength(value), () => disk.rows.set(key, value));
    const isNew = manifest.get(key) !== null;
    manifest.set(key, null);
    return isNew;
  }

  function remove(key: string) {
    dropFile(key);
    return manifest.delete(key);
  }

  const get = (key: string) =>
    manifest.get(key) === null ? (remembered.get(key) ?? disk.rows.get(key)) : manifest.get(key);

  return {
    getAllKeys: async () => [...manifest.keys()],
    multiGet: async (keys) => keys.map((key) => [key, get(key) ?? null]),
    multiSet: (entries) => runAll(entries.map(([key, value]) => set.bind(null, key, value))),
    multiRemove: (keys) => runAll(keys.map((key) => remove.bind(null, key))),
  };
}

export const platforms = ['ios', 'android'] as const;
export type Platform = (typeof platforms)[number];

/** AsyncStorage for one run of the app. */
export function openStorage(disk: Disk, platform: Platform): Storage {
  const storage = platform === 'ios' ? iosStorage(disk) : androidStorage(disk);

  async function counted<T>(call: () => Promise<T>) {
    disk.usage.calls++;
    if (disk.unreadable) throw new Error('The store could not be opened');
    return call();
  }

  return {
    getAllKeys: () => counted(storage.getAllKeys),
    async multiGet(keys) {
      const rows = await counted(() => storage.multiGet(keys));
      disk.usage.bytesRead += sizeOf(rows);
      return rows;
    },
    multiSet: (entries) => counted(() => storage.multiSet(entries)),
    multiRemove: (keys) => counted(() => storage.multiRemove(keys)),
  };
}
