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
  const key = await files.put(measured()).catch((cause: unknown) => {
    if (cause instanceof Refusal) throw cause;
    const message = 'The server cannot store files just now. Try again later.';
    throw Object.assign(new Refusal('unavailable', message), { cause });
  });
  return { remote_key: key, bytes, sha256: hash.digest('hex') };
}

/**
 * Runs the commit that names a new file, and then keeps the file or, if it was refused or is not
 * `needed`, removes it. Whatever a failure leaves pending, the sweep settles.
 */
export async function commitFile<Result>(
  files: FileStore,
  { remote_key: key }: StoredFile,
  commit: () => Promise<Result>,
  needed: (result: Result) => boolean = () => true,
): Promise<Result> {
  try {
    const result = await commit();
    await Promise.allSettled([needed(result) ? files.keep(key) : files.remove(key)]);
    return result;
  } catch (error) {
    // After any other failure the commit may have happened.
    if (error instanceof Refusal) await Promise.allSettled([files.remove(key)]);
    throw error;
  }
}
