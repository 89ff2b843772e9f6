import { limits, storableText } from '@toeboard/domain';
import { Refusal } from '../refusal';

export interface Line {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
}

/** A file's rows, less the empty ones. */
export interface Table {
  sheets: string[];
  sheet: string | null;
  lines: Line[];
}

/** How far down a header is looked for. */
export const HEADING_LINES = 50;

const LAST_SPREADSHEET_ROW = 1_048_576;

// Other programs write ="00123" to stop Excel from dropping the zeros.
const TEXT_FORMULA = /^="(.*)"$/;
const INVISIBLE = /[\u200b\ufeff]/g;

export const oneLine = (cell: string) => cell.replaceAll('\n', ' ');

function tidyCell(cell: string) {
  const spaced = cell
    .replace(INVISIBLE, '')
    .replace(/\s{2,}|[^\S ]/g, (gap) => (/[\r\n]/.test(gap) ? '\n' : ' '))
    .trim();
  // Normalising long text is slow, and what is cut here is too long for any field either way.
  const start = spaced.slice(0, limits.noteCharacters + 1);
  return storableText(start.normalize()).replace(TEXT_FORMULA, '$1');
}

/** Refuses as soon as a limit is passed, so that the rest of the file is never read. */
export function addLine(lines: Line[], row: number, given: readonly (string | undefined)[]) {
  const cells = Array.from(given, (cell) => (cell ? tidyCell(cell) : ''));
  cells.length = cells.findLastIndex(Boolean) + 1;
  if (cells.length > 0) lines.push({ row, cells });
  if (
    row > LAST_SPREADSHEET_ROW ||
    cells.length > limits.importColumns ||
    lines.length > limits.importRows + HEADING_LINES
  ) {
    throw new Refusal('import_too_large');
  }
}

// Enough for 50,000 rows of 40 short cells.
const MOST_WEIGHT = 50_000_000;
const WEIGHT_OF_ANY_TEXT = 16;

export const tooMuchText = () =>
  new Refusal('import_too_large', ({ t }) => t('imports.tooMuchText'));

/** Its function passes on each text that is to be kept, until they would take too much memory. */
export function textAllowance() {
  let weight = 0;
  return <Text extends string | undefined>(text: Text) => {
    if ((weight += (text?.length ?? 0) + WEIGHT_OF_ANY_TEXT) > MOST_WEIGHT) throw tooMuchText();
    return text;
  };
}

/** How much these first lines look like the table that is wanted. */
export type Likeness = (lines: readonly Line[]) => number;

/** The first of those that score highest. */
export const bestOf = <Candidate>(all: readonly Candidate[], score: (one: Candidate) => number) =>
  all
    .map((candidate) => ({ candidate, score: score(candidate) }))
    .sort((a, b) => b.score - a.score)[0]?.candidate;
