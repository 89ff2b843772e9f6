import { fromByteArray } from 'base64-js';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';
import { downloadTo } from './download';
import { shareCopy } from './share';
import type { Files } from './types';

const fileAt = (name: string) => new File(Paths.document, name);
const folderAt = (name: string) => new Directory(Paths.document, name);

function destination(name: string) {
  const file = fileAt(name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function removeIfThere(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const files: Files = {
  async size(name) {
    const file = fileAt(name);
    return file.exists ? file.size : null;
  },
  read: async (name) => fileAt(name).bytes(),
  write: async (name, bytes) => destination(name).write(bytes),
  move: async (from, to) => fileAt(from).move(destination(to), { overwrite: true }),
  adopt: async (uri, name) => new File(uri).move(destination(name), { overwrite: true }),
  remove: async (name) => removeIfThere(fileAt(name)),
  removeFolder: async (name) => removeIfThere(folderAt(name)),
  async list(name) {
    const folder = folderAt(name);
    const entries = folder.exists ? folder.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },
  // `File.md5` is synchronous, and would freeze the screen for the whole of a large document.
  async md5(name) {
    const info = await getInfoAsync(fileAt(name).uri, { md5: true });
    if (!info.exists || !info.md5) throw new Error(`${name} could not be read`);
    return info.md5;
  },
  uri: async (name) => fileAt(name).uri,
  // `File.slice` would read the whole file first.
  async readBase64(name, offset, length) {
    const handle = fileAt(name).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return fromByteArray(handle.readBytes(length));
    } finally {
      handle.close();
    }
  },
  async appendToForm(form, field, name, mime) {
    const file = fileAt(name);
    // Android would report a missing file as a network failure.
    if (!file.exists) throw new Error(`There is no file named ${name}`);
    // React Native streams a part of this shape from disk. The DOM's types know only blobs.
    form.append(field, { uri: file.uri, name: file.name, type: mime } as unknown as Blob);
  },
  download: async (download) => downloadTo(destination(download.name), download),
  freeBytes: async () => Paths.availableDiskSpace,
  share: async (name, details) => shareCopy(fileAt(name), details),
};
