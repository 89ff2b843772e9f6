import { hash } from 'node:crypto';
import * as expoFiles from '../../../node_modules/expo-file-system/mocks/FileSystem';
import { request } from './network';

const { FileSystemFile, FileSystemDirectory, cacheDirectory } = expoFiles;

export const readFile = (uri: string) => new FileSystemFile(uri).bytesSync();

export function writeTemporary(name: string, bytes: Uint8Array) {
  new FileSystemFile(cacheDirectory + name).write(bytes);
  return cacheDirectory + name;
}

export const temporaryFiles = () => new FileSystemDirectory(cacheDirectory).listAsRecords();

class FileSystemDownloadTask extends expo.SharedObject {
  async start(url, to, { headers }) {
    const response = await request(url, { headers });
    if (!response.ok) throw new Error(`Unable to download a file: HTTP ${response.status}`);
    to.write(new Uint8Array(await response.arrayBuffer()));
    return to.uri;
  }
  release() {}
}

/** Expo's own file system in memory, but with real downloads and hashes. */
export const fileModules = {
  FileSystem: { ...expoFiles, FileSystemDownloadTask },
  ExponentFileSystem: {
    getInfoAsync: async (uri) => ({ exists: true, md5: hash('md5', readFile(uri)) }),
  },
};
