import { grantSchema, type Grant, type User } from '@toeboard/domain';
import varint from 'varint';
import { sha256 } from '../hashing';
import type { Place } from '../journal/journal';

/**
 * How far a phone has read one journal. Each is read twice over. In a project's, `position` covers
 * assets and documents, and `trailing` covers history. In the organisation's, `position` covers
 * projects, and `trailing` covers templates. `hash` is the start of the hash at `position`.
 */
export interface Mark extends Place {
  trailing: number;
  /** From `grantBits`. */
  grants: number;
}

export interface Cursor {
  /** From `fingerprintOf`. */
  fingerprint: string;
  /** In the order of their numbers. */
  marks: Mark[];
}

const FORMAT = 1;
const HASH_BYTES = 4;
const LARGEST_NUMBER = 2 ** 31 - 1;

const shorten = (hash: string) => hash.slice(0, HASH_BYTES * 2);
const hashBytes = (hash: string) => Buffer.from(shorten(hash), 'hex');
const checksumOf = (content: Buffer) => hashBytes(sha256(content));

export const fingerprintOf = ({ id, role, modules }: User) =>
  shorten(sha256([id, role, ...modules.toSorted()].join()));

export const grantBits = (grants: readonly Grant[]) =>
  grants.reduce((bits, grant) => bits | (1 << grantSchema.options.indexOf(grant)), 0);

export function encodeCursor({ fingerprint, marks }: Cursor): string {
  const bytes = [FORMAT, ...hashBytes(fingerprint)];
  marks.forEach(({ number, grants, position, trailing, hash }, index) => {
    // Differences are small, and a small number takes one byte.
    const numbers = [
      number - (marks[index - 1]?.number ?? 0),
      grants,
      position,
      position - trailing,
    ];
    for (const value of numbers) varint.encode(value, bytes, bytes.length);
    bytes.push(...hashBytes(hash));
  });
  const content = Buffer.from(bytes);
  return Buffer.concat([content, checksumOf(content)]).toString('base64url');
}

function readCursor(content: Buffer): Cursor {
  let offset = 1;
  const readHash = () => content.toString('hex', offset, (offset += HASH_BYTES));
  function readNumber(largest = LARGEST_NUMBER) {
    const value = varint.decode(content, offset);
    if (value > largest) throw new RangeError('Out of range');
    offset += varint.encodingLength(value);
    return value;
  }

  const cursor: Cursor = { fingerprint: readHash(), marks: [] };
  for (let number = 0; offset < content.length;) {
    number += readNumber(LARGEST_NUMBER - number);
    const [grants, position] = [readNumber(), readNumber()];
    const trailing = position - readNumber(position);
    cursor.marks.push({ number, grants, position, trailing, hash: readHash() });
  }
  return cursor;
}

/** Null when it is damaged or of another format, so that the pull starts from nothing. */
export function decodeCursor(text: string): Cursor | null {
  const bytes = Buffer.from(text, 'base64url');
  const content = bytes.subarray(0, -HASH_BYTES);
  if (content[0] !== FORMAT || !checksumOf(content).equals(bytes.subarray(-HASH_BYTES)))
    return null;
  try {
    return readCursor(content);
  } catch {
    return null;
  }
}
