import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import axios from 'axios';
import { del, get, promisifyRequest, set, type UseStore } from 'idb-keyval';
import type { Files } from '~/device/types';

const everythingIn = (folder: string) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

function toBase64(blob: Blob) {
  return new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).split(',')[1] ?? '');
    reader.onerror = () => reject(new Error('The file could not be read', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

export function createFiles(store: UseStore): Files {
  async function open(name: string, mime?: string) {
    const blob = await get<Blob>(name, store);
    if (!blob) throw new Error(`There is no file named ${name}`);
    return blob.slice(0, blob.size, mime);
  }
  const read = async (name: string) => new Uint8Array(await (await open(name)).arrayBuffer());
  const uri = async (name: string, mime: string) => URL.createObjectURL(await open(name, mime));

  return {
    read,
    uri,
    size: async (name) => (await get<Blob>(name, store))?.size ?? null,
    write: (name, bytes) => set(name, new Blob([bytes.slice()]), store),
    async move(from, to) {
      await set(to, await open(from), store);
      await del(from, store);
    },
    async adopt(temporaryUri, name) {
      await set(name, await (await fetch(temporaryUri)).blob(), store);
      URL.revokeObjectURL(temporaryUri);
    },
    remove: (name) => del(name, store),
    removeFolder: (folder) =>
      store('readwrite', (entries) => {
        entries.delete(everythingIn(folder));
        return promisifyRequest(entries.transaction);
      }),
    async list(folder) {
      const names = await store('readonly', (entries) =>
        promisifyRequest(entries.getAllKeys(everythingIn(folder))),
      );
      return (names as string[])
        .map((name) => name.slice(folder.length + 1))
        .filter((name) => !name.includes('/'));
    },
    md5: async (name) => bytesToHex(md5(await read(name))),
    readBase64: async (name, offset, length) =>
      toBase64((await open(name)).slice(offset, offset + length)),
    async appendToForm(form, field, name, mime) {
      form.append(field, await open(name, mime), name.slice(name.lastIndexOf('/') + 1));
    },
    async download(download) {
      const response = await axios.get<Blob>(download.url, {
        adapter: 'xhr',
        headers: download.headers,
        signal: download.signal,
        responseType: 'blob',
        validateStatus: null,
        onDownloadProgress: ({ loaded }) => download.onProgress(loaded),
      });
      if (response.status < 300) await set(download.name, response.data, store);
      return response.status;
    },
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async share(name, { mime, title }) {
      const link = document.createElement('a');
      link.href = await uri(name, mime);
      link.download = title;
      link.click();
    },
  };
}
