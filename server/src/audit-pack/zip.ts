import { createHash } from 'node:crypto';
import { addAbortSignal, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { ZipFile } from 'yazl';

export const MANIFEST = 'manifest.sha256';

export interface Entry {
  path: string;
  content: Buffer | AsyncIterable<Buffer>;
}

const ALREADY_COMPRESSED = /\.(pdf|jpg|png|webp)$/;
// A pack holds thousands of tiny files, and each would wait on a thread to save a few bytes.
const LEAST_COMPRESSED_BYTES = 2_048;
const QUICK_COMPRESSION = 2;

const isWorthCompressing = ({ path, content }: Entry) =>
  !ALREADY_COMPRESSED.test(path) &&
  !(Buffer.isBuffer(content) && content.length < LEAST_COMPRESSED_BYTES);

// Checksums are worked out on the event loop, so a large file takes several turns.
const BYTES_PER_TURN = 256 * 1024;

async function* inPieces(whole: Buffer) {
  for (let start = 0; start < whole.length; start += BYTES_PER_TURN) {
    await setImmediate();
    yield whole.subarray(start, start + BYTES_PER_TURN);
  }
}

/**
 * Streams a ZIP that ends with a manifest of its entries. An entry is asked for only once the
 * reader has taken the one before.
 */
export function zipWithManifest(entries: AsyncIterable<Entry>, mtime: Date, signal: AbortSignal) {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;

  async function add({ path, content }: Entry) {
    const hash = createHash('sha256');
    async function* hashed() {
      for await (const chunk of Buffer.isBuffer(content) ? inPieces(content) : content) {
        hash.update(chunk);
        yield chunk;
      }
    }
    const source = addAbortSignal(signal, Readable.from(hashed(), { objectMode: false }));
    const compressionLevel = isWorthCompressing({ path, content }) ? QUICK_COMPRESSION : 0;
    zip.addReadStream(source, path, { mtime, compressionLevel });
    await finished(source);
    return hash.digest('hex');
  }

  async function fill() {
    let manifest = '';
    for await (const entry of entries) manifest += `${await add(entry)}  ${entry.path}\n`;
    const manifestHash = await add({ path: MANIFEST, content: Buffer.from(manifest) });
    zip.end();
    return manifestHash;
  }

  const manifestHash = fill();
  manifestHash.catch((error: Error) => output.destroy(error));
  return { chunks: output as AsyncIterable<Buffer>, manifestHash };
}
