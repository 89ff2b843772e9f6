import { searchable, type CaptureKind } from '@toeboard/domain';
import { terms } from '@toeboard/domain/words';

// PostgreSQL's own parser depends on the database's locale, and reads TH-207 as "th" and "-207".
// Chinese has no spaces, so each of its characters is a word. A long word is cut into pieces.
const WORD = /\p{Script=Han}|(?:(?!\p{Script=Han})[\p{L}\p{M}\p{N}]){1,24}/gu;

// With the length above, this keeps a tsvector under PostgreSQL's limit of 1 MB.
const MOST_WORDS = 10_000;

const wordsIn = (text: string) => [...new Set(searchable(text).match(WORD))].slice(0, MOST_WORDS);

/** In every language, since one list serves all who search it. */
export const kindNames = (kind: CaptureKind) => Object.values(terms).map((each) => each.kind[kind]);

export const toVector = (texts: readonly unknown[]) => wordsIn(texts.join(' ')).join(' ');

/** Matches where every word starts some word. It is empty for a search that has none. */
export const toQuery = (search: string) =>
  wordsIn(search)
    .map((word) => `${word}:*`)
    .join(' & ');
