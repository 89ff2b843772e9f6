import { Readable } from 'node:stream';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { Refusal } from '../refusal';
import type { ByteRange, FileStore } from './file-store';
import type { StoredFile } from './put-hashed';

export interface Download extends StoredFile {
  name: string;
  mime: string;
}

const UNSATISFIABLE = -1;

/** HTTP lets a server ignore a range, which suits a stale, malformed or many-part one. */
function rangeAsked(reply: FastifyReply, bytes: number, etag: string): ByteRange | undefined {
  const { range, 'if-range': ifRange = etag } = reply.request.headers;
  if (!range?.startsWith('bytes=') || ifRange !== etag) return undefined;
  const ranges = parseRange(bytes, range, { combine: true });
  if (ranges === UNSATISFIABLE) {
    reply.header('content-range', `bytes */${bytes}`);
    throw new Refusal('range_outside_file');
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

export async function sendFile(reply: FastifyReply, files: FileStore, file: Download) {
  const etag = `"${file.sha256}"`;
  // A browser may keep the file, but must ask each time, since access can end.
  const caching = { etag, 'cache-control': 'private, no-cache' };
  if (reply.request.headers['if-none-match']?.includes(etag)) {
    return reply.code(304).headers(caching).send();
  }
  const range = rangeAsked(reply, file.bytes, etag);
  const content =
    reply.request.method === 'HEAD' ? Readable.from([]) : await files.read(file.remote_key, range);
  if (range) {
    reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${file.bytes}`);
  }
  return reply
    .headers({
      ...caching,
      'accept-ranges': 'bytes',
      'content-type': file.mime,
      'content-length': range ? range.end - range.start + 1 : file.bytes,
      // Whatever it holds, a browser saves it, or shows it with no scripts and no origin.
      'content-disposition': contentDisposition(file.name),
      'content-security-policy': "default-src 'none'; sandbox",
    })
    .send(content);
}
