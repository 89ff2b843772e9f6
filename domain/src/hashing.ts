import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import stringify from 'safe-stable-stringify';

const encoder = new TextEncoder();

export const sha256Hex = (bytes: Uint8Array) => bytesToHex(sha256(bytes));
export const sha256OfText = (text: string) => sha256Hex(encoder.encode(text));

export interface Frozen {
  /** JSON with sorted keys, so that equal content gives equal text. */
  json: string;
  bytes: number;
  hash: string;
}

/**
 * A write's identity, which is also a record's revision. Give it the schema's output.
 * The server passes its native SHA-256, which phones lack.
 */
export function freeze(body: object, digest = sha256Hex): Frozen {
  const json = stringify(body);
  const encoded = encoder.encode(json);
  return { json, bytes: encoded.length, hash: digest(encoded) };
}
