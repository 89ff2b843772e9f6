import type { ChecklistUse } from '@toeboard/domain/admin';
import { headerKey } from '../../imports/columns';
import { bestOf, HEADING_LINES, type Likeness, type Line } from '../../imports/table';

const keysOf = (list: string) => list.split(/,\s+/).map(headerKey);

const QUESTION = keysOf(`question, questions, question text, checklist item, inspection item,
  check item, item to check, items to check, item to be checked, items to be checked, check point,
  item description, label, check, checks, requirement, criteria, item, items, task, description`);

const NUMBER = keysOf('no, number, item, item number, ref, reference, id');

/** The headers that suggest each other use, likeliest first. */
const HEADERS = Object.entries({
  section: 'section, section name, heading, category, group, topic, area',
  type: 'type, answer type, response type, question type, field type, input type',
  options: 'options, choices, answer options, response options, answers, responses, values',
  required: 'required, mandatory, compulsory',
  guidance: 'guidance, hint, help, help text, instructions, what to look for, description',
  failOn: 'fails on, fail on, fails if, fail if, failing answer, failing answers',
  critical: 'critical, safety critical',
  min: 'min, minimum, lowest',
  max: 'max, maximum, highest',
  passMin: 'pass min, pass minimum, pass from, lowest pass',
  passMax: 'pass max, pass maximum, pass to, highest pass',
  weight: 'weight, weighting, points',
  condition: 'show if, only if, ask if, applies if, relevant, depends on, logic, condition',
} satisfies Partial<Record<ChecklistUse, string>>).map(([use, list]) => ({
  use: use as ChecklistUse,
  keys: keysOf(list),
}));

/** Columns that a paper checklist leaves for whoever fills it in. */
const ANSWERS = new Set(
  keysOf(`yes, no, y, n, n/a, yes/no, y/n, yes/no/na, ok, not ok, pass, fail, pass/fail, result,
    comment, comments, remarks, action, initials, mon, tue, wed, thu, fri, sat, sun`),
);

const KNOWN = new Set([...QUESTION, ...HEADERS.flatMap(({ keys }) => keys), ...ANSWERS]);
const LONGEST_HEADER = 60;
const ITEM_NUMBER = /^(\p{Lu}{0,3}[ .-]?\d[\d.,]*[a-z]?|\p{L})[.)]?$/u;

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
