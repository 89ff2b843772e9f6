import {
  builtInFields,
  dayAndTimeIn,
  isAnswered,
  type Answer,
  type Field,
  type Position,
} from '@toeboard/domain';
import type { Words } from '../locales/words';

// A diary's and a daywork's questions are ours to translate. A template's are its author's.
const BUILT_IN = new Set<Field>(Object.values(builtInFields).flat());

const wordFor = (known: Record<string, string>, code: string) => known[code] ?? code;

export const labelWords = ({ plain }: Words, field: Field) =>
  BUILT_IN.has(field) ? wordFor(plain.terms.builtIn, field.key) : field.label;

const degrees = (value: number, [positive, negative]: string) =>
  `${Math.abs(value).toFixed(5)} ${value < 0 ? negative : positive}`;

/** The same in every language, so that it can be pasted into a map. */
export const positionWords = ({ lat, lng }: Position) =>
  `${degrees(lat, 'NS')}, ${degrees(lng, 'EW')}`;

const photoCounts = new WeakMap<Words, string[]>();

export function photoWords(words: Words, count: number) {
  const known = photoCounts.get(words) ?? [];
  photoCounts.set(words, known);
  return (known[count] ??= words.t('cells.photos', { count }));
}

/** A number stays a number, and a date is written as a workbook reads it. Null where it was left blank. */
export function answerWords(words: Words, field: Field, answer: Answer | undefined) {
  const { plain } = words;
  const { type } = field;
  if (!isAnswered(answer)) return null;
  if (typeof answer === 'number') return answer;
  if (Array.isArray(answer)) {
    return type === 'photo' ? photoWords(words, answer.length) : answer.join('; ');
  }
  if (typeof answer === 'object') return positionWords(answer);
  if (type === 'signature') return plain.cells.signed;
  if (type === 'date') {
    const { day, time } = dayAndTimeIn(answer);
    return time ? `${day} ${time}:00` : day;
  }
  if (type === 'yesNoNa') return wordFor(plain.terms.answer, answer);
  return type === 'choice' && BUILT_IN.has(field) ? wordFor(plain.terms.weather, answer) : answer;
}
