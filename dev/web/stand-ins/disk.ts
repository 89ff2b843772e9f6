import { clear, promisifyRequest, type UseStore } from 'idb-keyval';

const STORE = 'entries';

// idb-keyval's own store lets Chromium report a write before it has reached the disk.
function durableStore(databaseName: string): UseStore {
  const opening = indexedDB.open(databaseName);
  opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
  const database = promisifyRequest(opening);
  return async (mode, work) =>
    work((await database).transaction(STORE, mode, { durability: 'strict' }).objectStore(STORE));
}

export function openDisk(phoneName: string) {
  return {
    storage: durableStore(`${phoneName}/storage`),
    secrets: durableStore(`${phoneName}/secrets`),
    files: durableStore(`${phoneName}/files`),
  };
}

export async function wipeDisk(phoneName: string) {
  await Promise.all(Object.values(openDisk(phoneName)).map((store) => clear(store)));
}
