import { createHash } from 'node:crypto';
import { Refusal } from '../refusal';
import type { FileStore } from './file-store';

export type Content = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export interface StoredFile {
  remote_key: string;
  bytes: number;
  sha256: string;
}

/** Stores a file, hashing it on the way. `inspect` sees each chunk, and may throw to stop. */
export async function putHashed(
  files: FileStore,
  content: Content,
  inspect: (chunk: Uint8Array, bytesSoFar: number) => void,
): Promise<StoredFile> {
  const hash = createHash('sha256');
  let bytes = 0;
  async function* measured() {
    for await (const chunk of content) {
      bytes += chunk.length;
      inspect(chunk, bytes);
      hash.update(chunk);
      yield chunk;
    }
  }
  const key = await files.put(measured());
  return { remote_key: key, bytes, sha256: hash.digest('hex') };
}

/** After any other failure the commit may have happened, so the file has to stay. */
export async function removeIfRefused(files: FileStore, file: StoredFile, error: unknown) {
  if (error instanceof Refusal) await files.remove(file.remote_key);
}
