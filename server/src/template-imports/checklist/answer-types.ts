import { limits } from '@toeboard/domain';
import { isYesNoList } from '../options';
import { shorten, type Answering, type Lose } from '../outline';
import { phrasesOf, wordedAs, wordKey, type Vocabulary, type Wording } from '../vocabulary';

type TypeName = keyof Vocabulary['types'];

const TYPES: Record<TypeName, Answering> = {
  yesNo: { type: 'yesNoNa' },
  // With options, it is a choice of several.
  tickBox: { type: 'yesNoNa', multiple: true },
  text: { type: 'text' },
  number: { type: 'number' },
  choice: { type: 'choice' },
  choices: { type: 'choice', multiple: true },
  date: { type: 'date' },
  moment: { type: 'date', withTime: true },
  photo: { type: 'photo' },
  signature: { type: 'signature' },
  location: { type: 'location' },
};

const BY_NAME = new Map(
  (Object.keys(TYPES) as TypeName[]).flatMap((type) =>
    phrasesOf(({ types }) => types[type]).map((name) => [wordKey(name), TYPES[type]] as const),
  ),
);

const typeNamed = (name: string) => BY_NAME.get(wordKey(name));

// The first that the text holds is the one that parts it. The last leaves "N/A" whole.
const SEPARATORS = [/\n/, /\|/, /;/, / \/ /, /,/, /(?<!\bn)\/|\/(?!a\b)/i];

export function splitOptions(text = '') {
  const separator = SEPARATORS.find((each) => each.test(text));
  return (separator ? text.split(separator) : [text]).map((part) => part.trim()).filter(Boolean);
}

export const describesAnswer = (text: string) =>
  typeNamed(text) !== undefined || splitOptions(text).length > 1;

/** The first that fits decides. */
const ASKS_FOR = {
  closed: 'yesNo',
  amount: 'number',
  open: 'text',
  question: 'yesNo',
  signature: 'signature',
  moment: 'moment',
  date: 'date',
  photo: 'photo',
  location: 'location',
  reading: 'number',
  name: 'text',
  detail: 'text',
} satisfies Partial<Record<Wording, TypeName>>;

/** What the words of a question ask for, where they say. */
export function typeOfWording(label: string) {
  const wording = wordedAs(label, ...(Object.keys(ASKS_FOR) as (keyof typeof ASKS_FOR)[]));
  return wording && TYPES[ASKS_FOR[wording]];
}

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
  if (isYesNoList(options) || (options.length > 1 && typeNamed(listed) === TYPES.yesNo)) {
    return TYPES.yesNo;
  }
  if (listed.length > limits.noteCharacters) {
    lose('too_many_options');
    return TYPES.text;
  }
  if (options.length > 0) return { ...named, type: 'choice', options };
  if (named?.type !== 'choice') return named;
  lose('no_options');
  return TYPES.text;
}
