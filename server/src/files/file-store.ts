import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

/**
 * Where photos, signatures and documents are kept. A stored file never changes. From before its
 * first byte until it is kept or removed, the store itself marks it as pending.
 */
export interface FileStore {
  /** Gives the new file's key once it would survive a power cut. A failure leaves nothing. */
  put(content: AsyncIterable<Uint8Array>): Promise<string>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** From now on no sweep can remove it, whatever becomes of the database. */
  keep(key: string): Promise<void>;
  remove(key: string): Promise<void>;
  pendingKeys(): Promise<string[]>;
}

/** The folder that holds an empty file for each pending one. */
export const MARKS = 'pending';

const keyOf = (name: string) => `${name.slice(0, 2)}/${name}`;

export const newKey = () => keyOf(randomUUID());

export const markOf = (key: string) => key.replace(/^[^/]*/, MARKS);

/** Takes the names in `MARKS`, and passes over any that we did not put there. */
export const keysMarkedBy = (names: string[]) =>
  names.filter((name) => /^[0-9a-f-]{36}$/.test(name)).map(keyOf);
