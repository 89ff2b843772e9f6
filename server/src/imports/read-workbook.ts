import { posix } from 'node:path';
import { limits } from '@toeboard/domain';
import { format } from 'numfmt';
import { Refusal } from '../refusal';
import {
  addLine,
  bestOf,
  HEADING_LINES,
  textAllowance,
  tooMuchText,
  type Likeness,
  type Line,
  type Table,
} from './table';
import { MOST_TEXT, openParts, type Element, type WalkPart } from './workbook-parts';

// read-excel-file would be shorter, but it drops number formats, which turns the tag 00123 into
// 123, and it builds every sheet in memory, out to the furthest cell, before a limit can apply.

const WORKBOOK = 'xl/workbook.xml';
const MOST_SHEETS = 1_000;

async function readContents(walk: WalkPart) {
  // Each part's path, under both its id and its kind.
  const paths = new Map<string, string>();
  const allow = textAllowance();
  await walk('xl/_rels/workbook.xml.rels', ({ attributes: { Id, Type, Target } }) => {
    if (!Id || !Type || !Target) return;
    const path = posix.resolve('/xl', Target).slice(1);
    paths.set(allow(Id), allow(path)).set(posix.basename(allow(Type)), path);
  });
  const pathOf = (key = '') => paths.get(key) ?? '';
  const sheets: { name: string; path: string }[] = [];
  await walk(WORKBOOK, ({ name, attributes }) => {
    if (name !== 'sheet' || (attributes.state ?? 'visible') !== 'visible') return;
    const count = sheets.push({
      name: allow(attributes.name ?? ''),
      path: pathOf(attributes['r:id']),
    });
    if (count > MOST_SHEETS) throw new Refusal('import_too_large');
  });
  return { sheets, pathOf };
}

/** `rPh` is a pronunciation guide. `_x000D_` is how a workbook spells a control character. */
const textOf = ({ name, text, parent }: Element) =>
  (name === 't' && parent?.name !== 'rPh') || name === 'v'
    ? text.replace(/_x([\dA-F]{4})_/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    : '';

function withTextOf(element: Element, start: string) {
  if (start.length > MOST_TEXT) throw tooMuchText();
  return start + textOf(element);
}

async function readStrings(walk: WalkPart, path: string) {
  const strings: string[] = [];
  const allow = textAllowance();
  let text = '';
  await walk(path, (element) => {
    text = withTextOf(element, text);
    if (element.name !== 'si') return;
    strings.push(allow(text));
    text = '';
  });
  return strings;
}

/** Each style's number format, where it pads with zeros or adds letters, as a tag's does. */
async function readTagFormats(walk: WalkPart, path: string) {
  const custom = new Map<string | undefined, string>();
  const formats: (string | undefined)[] = [];
  const allow = textAllowance();
  await walk(path, ({ parent, attributes: { numFmtId, formatCode = '' } }) => {
    if (parent?.name === 'cellXfs') formats.push(allow(custom.get(numFmtId)));
    if (parent?.name === 'numFmts' && !/[#0][.,][#0]/.test(formatCode)) {
      custom.set(allow(numFmtId), allow(formatCode));
    }
  });
  return formats;
}

const columnOf = (address: string) =>
  [...address.replace(/\d/g, '')].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);

interface Workbook {
  walk: WalkPart;
  strings: string[];
  formats: (string | undefined)[];
}

function valueOf({ strings, formats }: Workbook, { attributes }: Element, stored: string) {
  const { t: type = 'n', s: style = '0' } = attributes;
  if (type === 's') return strings[Number(stored)];
  if (type !== 'n') return stored;
  const pattern = formats[Number(style)];
  const number = Number(stored);
  // Past 15 digits a spreadsheet has already lost some, and this spelling is reported as spoilt.
  if (Math.abs(number) >= 1e15) return number.toExponential();
  return pattern ? format(pattern, number, { throws: false }) : String(+number.toPrecision(15));
}

async function readLines(workbook: Workbook, path: string, wanted = Infinity) {
  const lines: Line[] = [];
  const allow = textAllowance();
  let [row, column, stored] = [0, 0, ''];
  let cells: (string | undefined)[] = [];

  function visit(element: Element) {
    const address = element.attributes.r;
    stored = withTextOf(element, stored);
    if (element.name === 'c') {
      column = address ? columnOf(address) : column + 1;
      if (stored && column > limits.importColumns) throw new Refusal('import_too_large');
      if (stored) cells[column - 1] = allow(valueOf(workbook, element, stored));
      stored = '';
    } else if (element.name === 'row') {
      row = parseInt(address ?? '') || row + 1;
      addLine(lines, row, cells);
      [cells, column] = [[], 0];
    }
  }

  await workbook.walk(path, visit, () => lines.length >= wanted);
  return lines;
}

async function readSheet(file: Buffer, wanted: string | undefined, likeness: Likeness) {
  const walk = await openParts(file);
  const { sheets, pathOf } = await readContents(walk);
  const strings = await readStrings(walk, pathOf('sharedStrings'));
  const workbook = { walk, strings, formats: await readTagFormats(walk, pathOf('styles')) };

  const candidates = [];
  for (const sheet of sheets.filter(({ name }) => name === (wanted ?? name))) {
    const score = likeness(await readLines(workbook, sheet.path, HEADING_LINES));
    candidates.push({ ...sheet, score });
  }
  const chosen = bestOf(candidates, ({ score }) => score);
  if (!chosen) {
    throw new Refusal('import_unreadable', wanted ? ({ t }) => t('imports.noSheet') : undefined);
  }
  const lines = await readLines(workbook, chosen.path);
  return { sheets: sheets.map(({ name }) => name), sheet: chosen.name, lines };
}

/** Reads the named sheet, or else the likeliest. It is all in memory, so any fault is the file's. */
export const readWorkbook = (...given: Parameters<typeof readSheet>): Promise<Table> =>
  readSheet(...given).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal('import_unreadable');
  });
