import { isSignatureSvg, limits, type MediaMime } from '@toeboard/domain';
import type { FileStore } from '../files/file-store';
import { putHashed, type Content, type StoredFile } from '../files/put-hashed';
import { Refusal } from '../refusal';

export interface ReceivedMedia extends StoredFile {
  /** What the bytes are, whatever they were called. Null when they are nothing that we take. */
  mime: MediaMime | null;
}

const HEAD_BYTES = 16;

// How each format starts, in hexadecimal.
const photoFormats: [MediaMime, RegExp][] = [
  ['image/jpeg', /^ffd8ff/],
  ['image/png', /^89504e470d0a1a0a/],
  ['image/webp', /^52494646.{8}57454250/],
];

const opensAsMarkup = ([first]: Uint8Array[]) => first?.[0] === '<'.charCodeAt(0);

export function photoMimeOf(start: Buffer) {
  const head = start.toString('hex', 0, HEAD_BYTES);
  return photoFormats.find(([, opening]) => opening.test(head))?.[0];
}

const mimeOf = (start: Buffer): MediaMime | null =>
  photoMimeOf(start) ?? (isSignatureSvg(start.toString()) ? 'image/svg+xml' : null);

/** Streams an upload into the store. It belongs to nothing until it is attached. */
export async function receiveMedia(files: FileStore, content: Content): Promise<ReceivedMedia> {
  // A photo is known by its first bytes, but a signature has to be read whole.
  const start: Uint8Array[] = [];
  const stored = await putHashed(files, content, (chunk, bytes) => {
    if (bytes > limits.mediaBytes) throw new Refusal('file_too_large');
    const wanted = bytes - chunk.length < HEAD_BYTES || opensAsMarkup(start);
    if (wanted && chunk.length > 0) start.push(chunk);
  });
  return { ...stored, mime: mimeOf(Buffer.concat(start)) };
}
