import { finished, Readable } from 'node:stream';
import { limits, REQUEST_TIMEOUT_MS } from '@toeboard/domain';
import type { FastifyReply } from 'fastify';
import { uploadOf } from '../admin/uploads';
import { Refusal } from '../refusal';
import { bodyLimitMessage } from './errors';
import type { App } from './routes';

type Chunks = AsyncIterable<Buffer>;

/** A body of this size always gets in, so a clock-in never waits behind someone's backlog. */
const FREE_BYTES = 64 * 1024;

/**
 * Shares memory out among the bodies that are read whole. It counts what has arrived, so that a
 * slow phone reserves nothing, and the part that one person can take leaves room for others.
 */
function memoryBudget(bytesInAll: number, bytesEach: number) {
  const heldBy = new Map<string | undefined, number>();
  let heldInAll = 0;

  return async function* charge({ raw, request }: FastifyReply, chunks: Chunks) {
    const person = request.caller?.user.id;
    let [received, charged] = [0, 0];
    function hold(bytes: number) {
      const own = (heldBy.get(person) ?? 0) + bytes - charged;
      heldInAll += bytes - charged;
      charged = bytes;
      if (own > 0) heldBy.set(person, own);
      else heldBy.delete(person);
      return own <= bytesEach && heldInAll <= bytesInAll;
    }

    let whole = false;
    try {
      for await (const chunk of chunks) {
        if ((received += chunk.length) > FREE_BYTES && !hold(received)) {
          throw new Refusal('unavailable', 'The server is busy. Try again shortly.');
        }
        yield chunk;
      }
      whole = true;
    } finally {
      const release = () => void hold(0);
      if (!whole) release();
      // The work goes on for a while when its sender hangs up.
      else
        finished(raw, (gone) =>
          gone ? setTimeout(release, REQUEST_TIMEOUT_MS).unref() : release(),
        );
    }
  };
}

const chargeJson = memoryBudget(6 * limits.listBytes, 3 * limits.listBytes);
const chargeFile = memoryBudget(4 * limits.importBytes, 2 * limits.importBytes);

/** For an upload that can only be read as a whole. */
export async function readWhole(reply: FastifyReply, upload: Chunks) {
  const chunks = [];
  for await (const chunk of chargeFile(reply, upload)) chunks.push(chunk);
  return Buffer.concat(chunks);
}

const [QUOTE, BACKSLASH, COMMA, BRACKET, BRACE] = Buffer.from('"\\,[{');

/** Parsed, `[{},{},…]` takes thirty times its size, so values are counted before they are made. */
async function* countingValues(chunks: Chunks) {
  let [values, inString, escaped] = [0, false, false];
  for await (const chunk of chunks) {
    for (let index = 0; index < chunk.length; index++) {
      const byte = chunk[index];
      if (escaped) escaped = false;
      else if (byte === QUOTE) inString = !inString;
      else if (inString) escaped = byte === BACKSLASH;
      else if (byte === COMMA || byte === BRACKET || byte === BRACE) values += 1;
    }
    if (values > limits.requestValues) {
      const message = `A request can hold at most ${limits.requestValues} values.`;
      throw new Refusal('request_too_large', message);
    }
    yield chunk;
  }
}

export function limitJsonMemory(app: App) {
  app.addHook('preParsing', (request, reply, _payload, done) => {
    const { raw, headers, routeOptions } = request;
    const isSmall = Number(headers['content-length'] ?? 0) <= FREE_BYTES;
    if (isSmall && !headers['transfer-encoding']) return done();
    // None of this runs for an upload, whose parser reads the request itself.
    const chunks = uploadOf(raw)(
      routeOptions.bodyLimit,
      'request_too_large',
      bodyLimitMessage(request),
    );
    done(null, Readable.from(chargeJson(reply, countingValues(chunks)), { objectMode: false }));
  });
}
