import { create } from 'zustand';
import { fetchFile } from '../api/client';
import { i18n } from '../lib/i18n';
import { toast, toastFailure } from '../ui/toast';

export interface Download {
  url: string;
  label: string;
  bytes: number;
  cancel: () => void;
}

/** Those under way. They outlast the page that started them. */
export const useDownloads = create<Download[]>(() => []);

const change = (next: (downloads: Download[]) => Download[]) => useDownloads.setState(next, true);

// The browser reads a file's address some time after the click.
const ADDRESS_LIFE_MS = 60_000;

/** Hands an address to the browser's own downloads. Without a name, it takes the server's. */
export const saveFrom = (href: string, name = '') =>
  Object.assign(document.createElement('a'), { href, download: name }).click();

/** Fetches the whole file first, so that a refusal or a broken link is told and never saved. */
export async function download(url: string, label: string) {
  if (useDownloads.getState().some((each) => each.url === url)) return;
  const cancelling = new AbortController();
  change((all) => [...all, { url, label, bytes: 0, cancel: () => cancelling.abort() }]);
  try {
    const file = await fetchFile(url, {
      signal: cancelling.signal,
      onDownloadProgress: ({ loaded }) =>
        change((all) => all.map((each) => (each.url === url ? { ...each, bytes: loaded } : each))),
    });
    const address = URL.createObjectURL(file);
    saveFrom(address, file.name);
    setTimeout(() => URL.revokeObjectURL(address), ADDRESS_LIFE_MS);
    toast(i18n.t('exports.saved', { name: file.name }));
  } catch (error) {
    if (!cancelling.signal.aborted) toastFailure(error);
  } finally {
    change((all) => all.filter((each) => each.url !== url));
  }
}
