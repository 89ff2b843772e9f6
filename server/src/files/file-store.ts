import type { Readable } from 'node:stream';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where photos, signatures and documents are kept. A stored file never changes. */
export interface FileStore {
  /** Gives the new file's key once it would survive a power cut. A failure leaves nothing. */
  put(content: AsyncIterable<Uint8Array>): Promise<string>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  remove(key: string): Promise<void>;
}
