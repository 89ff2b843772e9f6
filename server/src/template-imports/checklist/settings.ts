import { canFail, fieldSchema, optionsOf, readNumber, type Field } from '@toeboard/domain';
import { flagIn, wordKey, wordSet, yesNoOf } from '../options';
import type { Lose } from '../outline';
import { splitOptions } from './answer-types';
import type { Cells } from './items';

const BOUNDS = ['min', 'max', 'passMin', 'passMax'] as const;
const NOTHING = wordSet(', none, never, nothing, n/a');

// On a phone's keypad 1.500 is plain, but a spreadsheet from much of Europe means 1500 by it.
const COULD_BE_THOUSANDS = /^\D?[1-9]\d{0,2}\.\d{3}$/;

function numberIn(cell: string | undefined, lose: Lose) {
  if (!cell || NOTHING.has(wordKey(cell))) return undefined;
  const text = cell.normalize('NFKC').replace(/(?<=\d) (?=\d{3}\b)/g, '');
  const read = readNumber(text);
  if (read.kind === 'number' && !COULD_BE_THOUSANDS.test(text)) return read.value;
  lose('bad_number', cell);
  return undefined;
}

function failuresIn(cell: string, field: Field, lose: Lose) {
  if (NOTHING.has(wordKey(cell))) return [];
  const keyOf = (option: string) => yesNoOf(option) ?? option.toLowerCase();
  const offered = optionsOf(field).filter((option) => field.type === 'choice' || option !== 'na');
  const byKey = new Map(offered.map((option) => [keyOf(option), option]));
  const named = byKey.has(keyOf(cell)) ? [cell] : splitOptions(cell);
  const failing = named.flatMap((answer) => byKey.get(keyOf(answer)) ?? []);
  if (failing.length < named.length) lose('unknown_failing_answer', cell);
  return failing.length > 0 ? [...new Set(failing)] : field.failOn;
}

/** The question with the limits, failing answers and score that its row gives it. */
export function withSettings(question: Field, cells: Cells, lose: Lose): Field {
  const field = { ...question };
  for (const bound of BOUNDS) {
    field[bound] = numberIn(cells[bound], lose);
    if (field[bound] != null && field.type !== 'number') lose('setting_dropped', cells[bound]);
  }
  if (cells.failOn) field.failOn = failuresIn(cells.failOn, field, lose);

  field.critical = flagIn(cells.critical);
  if (field.critical === null) lose('setting_dropped', cells.critical);
  if (field.critical && !canFail(field)) lose('cannot_fail');

  const weight = fieldSchema.shape.weight.safeParse(numberIn(cells.weight, lose));
  if (!weight.success) lose('setting_dropped', cells.weight);
  return { ...field, weight: weight.data };
}

export const hasBounds = (cells: Cells) => BOUNDS.some((bound) => /\d/.test(cells[bound] ?? ''));
