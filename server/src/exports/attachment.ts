import { Readable } from 'node:stream';
import type { Period } from '@toeboard/domain/admin';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { Guards } from '../auth/guards';
import { Refusal } from '../refusal';

const mimes = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pdf: 'application/pdf',
  zip: 'application/zip',
};

/** For a route that makes a file. A HEAD would do all of the work for nothing. */
export const exportOptions = (guards: Guards) => ({
  onRequest: guards.exporting,
  exposeHeadRoute: false,
});

/** For a file's name. */
export const periodWords = ({ from, to }: Period) => [from && `from ${from}`, to && `to ${to}`];

/** Aborts when the caller stops waiting. */
export function whileAwaited({ raw }: FastifyReply) {
  const waiting = new AbortController();
  const leave = () => waiting.abort(new Refusal('invalid', 'The request was cut off.'));
  if (raw.destroyed) leave();
  else raw.once('close', leave);
  return waiting.signal;
}

/** A stream that fails part of the way breaks the connection, so a short file never looks whole. */
export const sendAttachment = (
  reply: FastifyReply,
  name: string,
  format: keyof typeof mimes,
  content: Buffer | AsyncIterable<Buffer>,
) =>
  reply
    .type(mimes[format])
    .header('content-disposition', contentDisposition(`${name}.${format}`))
    .send(Buffer.isBuffer(content) ? content : Readable.from(content, { objectMode: false }));
