import { toByteArray } from 'base64-js';
import pLimit from 'p-limit';
import { CHUNK_BYTES, type FromPage, type ToPage } from '../protocol';

declare const ReactNativeWebView: { postMessage(text: string): void };

export function tellApp(message: FromPage) {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function onAppMessage<Type extends ToPage['type']>(
  type: Type,
  listener: (message: Extract<ToPage, { type: Type }>) => void,
) {
  const receive = (event: Event) => {
    const message = JSON.parse((event as MessageEvent<string>).data) as ToPage;
    if (message.type === type) listener(message as Extract<ToPage, { type: Type }>);
  };
  // Android delivers to the document, and iOS to the window.
  document.addEventListener('message', receive);
  window.addEventListener('message', receive);
}

const inTurn = pLimit(1);
let takeChunk: (base64: string) => void;
onAppMessage('chunk', ({ base64 }) => takeChunk(base64));

function readChunk(offset: number, length: number) {
  return new Promise<string>((resolve) => {
    takeChunk = resolve;
    tellApp({ type: 'read', offset, length });
  });
}

export async function readRange(begin: number, end: number) {
  const bytes = new Uint8Array(end - begin);
  for (let offset = begin; offset < end; offset += CHUNK_BYTES) {
    const chunk = await inTurn(readChunk, offset, Math.min(CHUNK_BYTES, end - offset));
    bytes.set(toByteArray(chunk), offset - begin);
  }
  return bytes;
}
