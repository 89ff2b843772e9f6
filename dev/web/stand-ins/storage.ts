import { del, delMany, get, getMany, keys, set, setMany, type UseStore } from 'idb-keyval';
import type { Secrets, Storage } from '~/device/types';

export function createStorage(store: UseStore): Storage {
  return {
    getAllKeys: () => keys<string>(store),
    async multiGet(wanted) {
      const values = await getMany<string | undefined>([...wanted], store);
      return wanted.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (unwanted) => delMany([...unwanted], store),
  };
}

export function createSecrets(store: UseStore): Secrets {
  return {
    get: async (key) => (await get<string>(key, store)) ?? null,
    set: (key, value) => set(key, value, store),
    remove: (key) => del(key, store),
  };
}
