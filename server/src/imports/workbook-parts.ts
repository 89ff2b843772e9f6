import { limits } from '@toeboard/domain';
import { SaxesParser } from 'saxes';
import yauzl, { type Entry } from 'yauzl';
import { Refusal } from '../refusal';
import { tooMuchText } from './table';

// A real workbook unpacks to about ten times its size.
const MOST_UNPACKED_BYTES = 12 * limits.importBytes;
const MOST_INFLATION = 100;
const SMALL_PART_BYTES = 1024 * 1024;
const MOST_PARTS = 10_000;
const MOST_DEPTH = 50;

/** In one cell, element or tag. A spreadsheet's own limit for a cell is 32,767. */
export const MOST_TEXT = 1_000_000;

export interface Element {
  /** Without any namespace prefix. */
  name: string;
  attributes: Record<string, string | undefined>;
  text: string;
  parent: Element | undefined;
}

/** Meets each element of an XML part as it ends, until `enough`. A part that is absent has none. */
export type WalkPart = (
  path: string,
  visit: (element: Element) => void,
  enough?: () => boolean,
) => Promise<void>;

function parserFor(visit: (element: Element) => void) {
  const open: Element[] = [];
  const addText = (text: string) => {
    const element = open.at(-1);
    if (element && element.text.length <= MOST_TEXT) element.text += text;
  };
  const parser = new SaxesParser({ xmlns: false, position: false } as const);
  parser.on('opentag', ({ name, attributes }) => {
    const local = name.slice(name.indexOf(':') + 1);
    const depth = open.push({ name: local, attributes, text: '', parent: open.at(-1) });
    if (depth > MOST_DEPTH) throw new Refusal('import_unreadable');
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => open.splice(-1).forEach(visit));
  return parser;
}

/** Parts are streamed, and refused by their stated size, to which yauzl then holds them. */
export async function openParts(file: Buffer): Promise<WalkPart> {
  const zip = await yauzl.fromBufferPromise(file);
  if (zip.entryCount > MOST_PARTS) throw new Refusal('import_too_large');
  const entries = new Map<string, Entry>();
  for await (const entry of zip.eachEntry()) entries.set(entry.fileName.toLowerCase(), entry);
  let unpacked = 0;

  return async (path, visit, enough) => {
    const entry = entries.get(path.toLowerCase());
    if (!entry) return;
    const likelyMost = Math.max(SMALL_PART_BYTES, entry.compressedSize * MOST_INFLATION);
    if (entry.uncompressedSize > Math.min(likelyMost, MOST_UNPACKED_BYTES - unpacked)) {
      throw new Refusal('import_too_large');
    }
    let unvisited = 0;
    const parser = parserFor((element) => {
      unvisited = 0;
      visit(element);
    });
    const xml: AsyncIterable<string> = (await zip.openReadStreamPromise(entry)).setEncoding('utf8');
    for await (const chunk of xml) {
      unpacked += chunk.length;
      if ((unvisited += chunk.length) > MOST_TEXT) throw tooMuchText();
      parser.write(chunk);
      if (enough?.()) return;
    }
    parser.close();
  };
}
