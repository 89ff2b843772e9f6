import type { ChecklistUse } from '@toeboard/domain/admin';
import { oneLine } from '../../imports/table';
import type { Place } from '../outline';
import { patternFor } from '../vocabulary';
import { describesAnswer } from './answer-types';

export type Cells = Partial<Record<ChecklistUse, string>>;

/** A line of a list or a row of a checklist, which may be a question or a heading. */
export interface Item extends Place {
  /** Its bullet or number. A heading's is `#`. */
  mark: string;
  label: string;
  /** What follows the words on paper: a colon, or a line to write on. */
  ending: 'colon' | 'line' | null;
  /** What the other columns say of it. None is empty. */
  settings: Cells;
}

export const HEADING = '#';

const TICK_BOX = /[☐□☑☒❏]|\[[ x]?\]/gi;
// Word's bullets are pasted as characters from the private use area.
const MARK =
  /^(?:[•◦▪■●○·✓✔➢\ue000-\uf8ff] ?|(?:#{1,6}|[-–—*+o]|\(?(?:\d{1,4}|[a-zA-Z])[.)]-?|[A-Z]?\d{1,3}(?:\.\d{1,3})+(?:\.-?)?(?= [¿\p{Lu}])) )/u;
const WRITING_LINE = /(?<![_.…])(?:[_.…]{3,}|…+)$/;
const BRACKETED = /\[([^[\]]+)\]$/;

export function itemOf(row: number, text: string, { number, ...settings }: Cells = {}): Item {
  let rest = oneLine(text)
    .replace(TICK_BOX, (_box, at) => (at === 0 ? '•' : ''))
    .replace(/\*\*| (?= )/g, '')
    .trim();
  function take(pattern: RegExp) {
    const match = pattern.exec(rest);
    rest = rest.replace(pattern, '').trim();
    return match;
  }

  const mark = take(MARK)?.[0].trim().replace(/^#+/, HEADING);
  const line = take(WRITING_LINE);
  const starredLast = take(/\*$/);
  const bracketed = describesAnswer(BRACKETED.exec(rest)?.[1] ?? '');
  const type = take(bracketed ? BRACKETED : patternFor('answersToRing', rest))
    ?.slice(1)
    .filter(Boolean)
    .join(' / ');
  const colon = take(/:$| [-–]$/);
  const starred = starredLast ?? take(/\*$/);
  return {
    row,
    text,
    mark: number ?? mark ?? '',
    label: rest,
    ending: (line && 'line') || (colon && 'colon'),
    settings: { ...(type && { type }), ...(starred && { required: '*' }), ...settings },
  };
}

/** "Name: ____ Date: ____" is two items. */
export const itemsOf = (row: number, text: string) =>
  text.split(/(?<=___) ?(?=\p{L}[^_:]{0,40}: ?___)/u).map((part) => itemOf(row, part));
