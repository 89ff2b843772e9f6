import { limits } from '@toeboard/domain';
import { isYesNoList, wordKey, wordSet } from '../options';
import { shorten, type Answering, type Lose } from '../outline';

const TEXT: Answering = { type: 'text' };
const YES_NO: Answering = { type: 'yesNoNa' };
const MOMENT: Answering = { type: 'date', withTime: true };

const TICK_BOX = wordSet('checkbox, tick box');

const NAMES: [Set<string>, Answering][] = [
  [wordSet('yes/no, yes or no, y/n, yes/no/na, y/n/na, boolean, check, tick'), YES_NO],
  [TICK_BOX, { ...YES_NO, multiple: true }],
  [wordSet('text, free text, short text, long text, short answer, paragraph, comment'), TEXT],
  [wordSet('number, numeric, integer, decimal, reading, quantity'), { type: 'number' }],
  [wordSet('choice, single choice, select, select one, dropdown, list, radio'), { type: 'choice' }],
  [
    wordSet('multiple choice, multi choice, multi select, select multiple, checkboxes'),
    { type: 'choice', multiple: true },
  ],
  [wordSet('date'), { type: 'date' }],
  [wordSet('date and time, date time'), MOMENT],
  [wordSet('photo, photos, image, picture'), { type: 'photo' }],
  [wordSet('signature, sign'), { type: 'signature' }],
  [wordSet('location, gps, position'), { type: 'location' }],
];

const typeNamed = (name: string) => NAMES.find(([names]) => names.has(wordKey(name)))?.[1];

// The first that the text holds is the one that parts it. The last leaves "N/A" whole.
const SEPARATORS = [/\n/, /\|/, /;/, / \/ /, /,/, /(?<!\bn)\/|\/(?!a\b)/i];

export function splitOptions(text = '') {
  const separator = SEPARATORS.find((each) => each.test(text));
  return (separator ? text.split(separator) : [text]).map((part) => part.trim()).filter(Boolean);
}

export const describesAnswer = (text: string) =>
  typeNamed(text) !== undefined || splitOptions(text).length > 1;

// Each is narrow, since "Photo ID checked" and "Date tag fitted" are items to tick.
const WORDINGS: [RegExp, Answering][] = [
  [/^(is|are|was|were|has|have|do|does|did|can|will)\b/i, YES_NO],
  [/^(how (many|much|deep|high)\b|(number|no\.) of [^?]*$)/i, { type: 'number' }],
  [/^(please )?(what|which|where|when|who|why|how|describe|explain|specify|give)\b/i, TEXT],
  [/\?$/, YES_NO],
  [/^(\S+ ){0,2}signature$|^signature of |^signed( by)?$/i, { type: 'signature' }],
  [/^date ?(and|&|\/) ?time\b/i, MOMENT],
  [/^((?!in )\S+ ){0,2}date$|^date of( \S+){1,2}$/i, { type: 'date' }],
  [/^(photo|photograph|picture)s?($| of )|^(take|add|attach) (a )?photo/i, { type: 'photo' }],
  [/^(gps( location| position)?|coordinates)$/i, { type: 'location' }],
  [/\b(reading|hour meter|mileage|quantity)$|\((m|mm|kg|%|ppm|°C|bar|psi)\)$/i, { type: 'number' }],
  [/^(\S+ ){0,2}(name|comments?|notes|remarks|details|address|number|no\.)$|^name of /i, TEXT],
  [/^(location|description|time|actions?( taken| required)?|\S+ed by)$/i, TEXT],
];

/** What the words of a question ask for, where they say. */
export const typeOfWording = (label: string) =>
  WORDINGS.find(([wording]) => wording.test(label))?.[1];

/** `type` is a type's name, or the options themselves. Gives nothing where neither says anything. */
export function statedAnswer(type: string, listed: string, lose: Lose): Answering | undefined {
  const named = typeNamed(type);
  if (type && !describesAnswer(type)) lose('unknown_type', type);
  if (named && named.type !== 'choice' && named.type !== 'yesNoNa') {
    if (listed) lose('setting_dropped', listed);
    return named;
  }
  const given = splitOptions(listed || (!named && describesAnswer(type) ? type : ''));
  const options = [...new Set(given.map((one) => shorten(one, limits.nameCharacters, lose)))];
  if (isYesNoList(options)) return YES_NO;
  if (listed.length > limits.noteCharacters) {
    lose('too_many_options');
    return TEXT;
  }
  if (options.length > 0) return { ...named, type: 'choice', options };
  if (named?.type !== 'choice') return named;
  lose('no_options');
  return TEXT;
}
