import { languageSchema } from '@toeboard/domain';
import { checklistUseSchema, type ChecklistUse } from '@toeboard/domain/admin';
import { headerKey } from '../../imports/columns';
import { bestOf, HEADING_LINES, type Likeness, type Line } from '../../imports/table';
import { phrasesOf } from '../vocabulary';

const keysOf = (use: ChecklistUse) => phrasesOf(({ headers }) => headers[use]).map(headerKey);

const QUESTION = keysOf('question');
const NUMBER = keysOf('number');
const HEADERS = checklistUseSchema
  .exclude(['skip', 'question', 'number'])
  .options.map((use) => ({ use, keys: keysOf(use) }));

/** The names of the months and the days of the week, since a year's months start on all seven. */
function calendarNames(language: string) {
  const firsts = Array.from({ length: 12 }, (_, month) => new Date(2001, month));
  return (['long', 'short'] as const)
    .flatMap((width) => [{ month: width }, { weekday: width }])
    .flatMap((style) => firsts.map(new Intl.DateTimeFormat(language, style).format));
}

/** Columns that a paper checklist leaves for whoever fills it in. */
const ANSWERS = new Set([
  ...keysOf('skip'),
  ...languageSchema.options.flatMap(calendarNames).map(headerKey),
]);

const KNOWN = new Set([...QUESTION, ...HEADERS.flatMap(({ keys }) => keys), ...ANSWERS]);
const LONGEST_HEADER = 60;
const ITEM_NUMBER = /^(\p{Lu}{0,3}[ .-]?\d[\d.,]*[a-z]?|\p{L})(?:[.)]-?)?$/u;

const keysIn = (cells: readonly string[]) =>
  cells.map((cell) => (cell.length > LONGEST_HEADER ? '' : headerKey(cell)));

/** It is more than a tick, a number or an answer to ring. */
export const saysSomething = (cell = '') =>
  /\p{L}{2}/u.test(cell) &&
  !ITEM_NUMBER.test(cell) &&
  !keysIn([cell]).some((key) => ANSWERS.has(key));

const knownIn = ({ cells }: Line) => new Set(keysIn(cells).filter((key) => KNOWN.has(key))).size;

export function findHeader(lines: readonly Line[]) {
  const start = lines.slice(0, HEADING_LINES);
  const named = start.filter(
    (line, index) =>
      keysIn(line.cells).some((key) => QUESTION.includes(key)) &&
      // Alone and below a question, "Description" is one more question.
      (knownIn(line) > 1 || !start.slice(0, index).some(({ cells }) => cells.join().includes('?'))),
  );
  if (named.length > 0) return bestOf(named, knownIn);
  // "Yes, No, N/A" is a header, unless it is printed on most rows.
  const counts = start.map(knownIn);
  const most = Math.max(2, ...counts);
  const likely = start.filter((_line, index) => counts[index] === most);
  return likely.length * 2 <= start.length ? likely[0] : undefined;
}

/** A known header counts first. Without one, rows of one length show a delimiter that is right. */
export const checklistLikeness: Likeness = (lines) => {
  const header = findHeader(lines);
  const widths = lines
    .filter(({ row }) => row >= (header?.row ?? 0))
    .map(({ cells }) => cells.length);
  const parted = widths.filter((width) => width > 1).length / (widths.length || 1);
  const shape = parted === 0 ? 0.7 : parted * (new Set(widths).size === 1 ? 1 : 0.8);
  return (header ? knownIn(header) : 0) + (shape * widths.length) / (widths.length + 5);
};

interface Column {
  key: string;
  cells: string[];
  /** How much it says, in characters. */
  words: number;
  use: ChecklistUse;
}

export function suggestUses(headers: readonly string[], data: readonly Line[]): ChecklistUse[] {
  const keys = keysIn(headers);
  const columns = keys.map((key, index): Column => {
    const cells = data.slice(0, 4 * HEADING_LINES).flatMap((line) => line.cells[index] || []);
    const words = [...new Set(cells)].filter(saysSomething).join('').length;
    return { key, cells, words, use: 'skip' };
  });
  const unused = () => columns.filter(({ use }) => use === 'skip');
  const headed = (wanted: string[], among = unused()) =>
    wanted.flatMap((key) => among.filter((column) => column.key === key))[0];

  const worded = columns.filter(({ words }) => words > 0);
  const unnamed = worded.filter(({ key }) => !KNOWN.has(key));
  const question = headed(QUESTION, worded) ?? bestOf(unnamed, ({ words }) => words);
  if (question) question.use = 'question';
  for (const { use, keys: wanted } of HEADERS) {
    const column = headed(wanted);
    if (column) column.use = use;
  }
  const leading = columns.slice(0, question ? columns.indexOf(question) : 0);
  const numbers = unused()
    .filter((column) => leading.includes(column) || NUMBER.includes(column.key))
    .find(
      ({ cells }) =>
        cells.filter((cell) => /\d/.test(cell) && ITEM_NUMBER.test(cell)).length * 3 > cells.length,
    );
  if (numbers) numbers.use = 'number';
  return columns.map(({ use }) => use);
}
