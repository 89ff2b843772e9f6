import {
  canFail,
  fieldSchema,
  optionsOf,
  readNumber,
  searchable,
  type Field,
} from '@toeboard/domain';
import { flagIn, yesNoOf } from '../options';
import type { Lose } from '../outline';
import { listedAs, wordKey } from '../vocabulary';
import { splitOptions } from './answer-types';
import type { Cells } from './items';

const BOUNDS = ['min', 'max', 'passMin', 'passMax'] as const;
const saysNone = listedAs('nothing', 'na');
const isNothing = (cell: string) => !wordKey(cell) || saysNone(cell);

function numberIn(cell: string | undefined, lose: Lose) {
  if (!cell || isNothing(cell)) return undefined;
  const text = cell.normalize('NFKC').replace(/(?<=\d) (?=\d{3}\b)/g, '');
  const read = readNumber(text);
  if (read.kind === 'number') return read.value;
  lose('bad_number', cell);
  return undefined;
}

function failuresIn(cell: string, field: Field, lose: Lose) {
  if (isNothing(cell)) return [];
  const keyOf = (option: string) => yesNoOf(option) ?? searchable(option);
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
