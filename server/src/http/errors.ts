import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { kilobytes, limits, megabytes, statusOf } from '@toeboard/domain';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { wordsOf } from '../locales/request';
import { Refusal } from '../refusal';

export function bodyLimitMessage({ routeOptions: { bodyLimit } }: FastifyRequest) {
  const inUnits = bodyLimit < limits.listBytes ? kilobytes : megabytes;
  return `A request can hold at most ${inUnits(bodyLimit)}.`;
}

export function refusalOf(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) {
    if (error.cause) request.log.error({ err: error.cause }, error.message);
    return error;
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new Refusal('request_too_large', bodyLimitMessage(request));
  // The framework's message can repeat a whole address or header.
  if (statusCode < 500) return new Refusal('invalid', message.slice(0, limits.nameCharacters));
  request.log.error({ err: error }, 'request failed');
  return new Refusal('internal');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const body = refusalOf(error, request).bodyIn(wordsOf(request));
  // Fastify hangs up on a body that it refuses, and a client that is still sending never learns why.
  if (reply.hasHeader('connection')) reply.removeHeader('connection');
  void reply.code(statusOf(body.code)).type('application/json').send(body);
}

/** Answers what Node cannot read as HTTP. A request that was only slow or cut off gets no verdict. */
export function sendConnectionError({ code }: ConnectionError, socket: Socket) {
  if (socket.writable && code.startsWith('HPE_') && code !== 'HPE_INVALID_EOF_STATE') {
    const refusal =
      code === 'HPE_HEADER_OVERFLOW'
        ? new Refusal('request_too_large', 'The address and headers are too long.')
        : new Refusal('invalid');
    const status = statusOf(refusal.code);
    const body = JSON.stringify(refusal.bodyIn());
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${Buffer.byteLength(body)}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}
