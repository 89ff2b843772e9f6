import type { IncomingMessage } from 'node:http';
import { Refusal } from '../refusal';

/** Streams a request's body, and refuses one that is past the limit as soon as that shows. */
export type Upload = (
  maxBytes: number,
  ...tooLarge: ConstructorParameters<typeof Refusal>
) => AsyncIterable<Buffer>;

export const uploadOf = (message: IncomingMessage): Upload =>
  async function* (maxBytes, ...tooLarge) {
    if (Number(message.headers['content-length']) > maxBytes) throw new Refusal(...tooLarge);
    let bytes = 0;
    try {
      const chunks: AsyncIterable<Buffer> = message.iterator({ destroyOnReturn: false });
      for await (const chunk of chunks) {
        if ((bytes += chunk.length) > maxBytes) break;
        yield chunk;
      }
    } catch {
      throw new Refusal('invalid', 'The upload was cut off.');
    } finally {
      // A browser reads no reply until it has sent everything.
      message.resume();
    }
    if (bytes > maxBytes) throw new Refusal(...tooLarge);
  };
