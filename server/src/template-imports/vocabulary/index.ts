import { searchable, type Language } from '@toeboard/domain';
import { en } from './en';
import { es } from './es';

// A file need not be in its reader's language, or in only one, so all are tried on every file.

export type Vocabulary = typeof en;

const all = Object.values({ en, es } satisfies Record<Language, Vocabulary>);

/** Words without their case, accents, spaces or punctuation. The error #N/A is not N/A. */
export const wordKey = (text: string) =>
  searchable(text.normalize('NFKC')).replace(/[^#\p{L}\p{N}\p{So}]/gu, '');

export const phrasesOf = (pick: (vocabulary: Vocabulary) => string) =>
  all.flatMap((each) => pick(each).split(/,\s*/));

/** Gives a test of whether a text is in one of these lists. */
export function listedAs(...names: (keyof Vocabulary['lists'])[]) {
  const keys = new Set(names.flatMap((name) => phrasesOf(({ lists }) => lists[name])).map(wordKey));
  return (text: string) => keys.has(wordKey(text));
}

export type Wording = keyof Vocabulary['wordings'];

/** The first of these that the label is worded as. */
export function wordedAs<Name extends Wording>(label: string, ...names: Name[]) {
  const plain = searchable(label).replace(/^¿ ?/, '');
  return names.find((name) => all.some(({ wordings }) => wordings[name].test(plain)));
}

/** The pattern of whichever language this text fits. */
export const patternFor = (name: keyof Vocabulary['parts'], text: string) =>
  (all.find(({ parts }) => parts[name].test(text)) ?? en).parts[name];
