import { limits } from '@toeboard/domain';
import type { Words } from '../../locales/words';
import { isYesNoList, yesNoOf } from '../options';
import type { Answering, Lose } from '../outline';
import type { Choice, ListFinder } from './choices';
import type { SheetRow } from './sheets';

export interface Asking {
  answering: Answering;
  choices: readonly Choice[];
  /** The option that leads to a box for another answer. */
  other?: string;
}

const plain = (answering: Answering): Asking => ({ answering, choices: [] });

const choiceOf = (choices: readonly Choice[], multiple = false): Asking => ({
  answering: { type: 'choice', options: choices.map(({ option }) => option), multiple },
  choices,
});

export const ACKNOWLEDGE = choiceOf([{ name: 'OK', option: 'OK' }]);

const TEXT = plain({ type: 'text' });
const NUMBER = plain({ type: 'number' });
const PHOTO = plain({ type: 'photo' });
const LOCATION = plain({ type: 'location' });

const SAME = new Map(
  Object.entries({
    text: TEXT,
    string: TEXT,
    integer: NUMBER,
    int: NUMBER,
    decimal: NUMBER,
    range: NUMBER,
    date: plain({ type: 'date' }),
    datetime: plain({ type: 'date', withTime: true }),
    image: PHOTO,
    photo: PHOTO,
    geopoint: LOCATION,
    gps: LOCATION,
    acknowledge: ACKNOWLEDGE,
    trigger: ACKNOWLEDGE,
  }),
);

const NEAREST = new Map(
  Object.entries({
    time: TEXT,
    phonenumber: TEXT,
    barcode: TEXT,
    rank: TEXT,
    geotrace: LOCATION,
    geoshape: LOCATION,
  }),
);

const SELECT =
  /^select[ _]?(?<amount>one|1|multiple|all that apply)(?<outside>[ _]from[ _]file|_external)?(?: from)? (?<list>\S+)(?<orOther> or[ _](?:specify )?other)?$/i;

function yesNoFrom(listed: readonly Choice[], lose: Lose): Asking {
  const choices = listed.map(({ name, option }) => ({ name, option: yesNoOf(option) ?? option }));
  if (!choices.some(({ option }) => option === 'na')) {
    lose('na_added');
    // To the XLSForm's conditions, it is no answer.
    choices.push({ name: '', option: 'na' });
  }
  return { answering: { type: 'yesNoNa' }, choices };
}

function selectOf(
  parts: Partial<Record<string, string>>,
  findList: ListFinder,
  words: Words,
  lose: Lose,
): Asking {
  const { amount = '', outside, list = '', orOther } = parts;
  const multiple = !/^(one|1)$/i.test(amount);
  const listed = outside ? [] : findList(list);
  if (listed.length === 0 || listed.length + (orOther ? 1 : 0) > limits.templateFields) {
    lose(listed.length === 0 ? 'no_options' : 'too_many_options');
    return TEXT;
  }
  if (orOther) {
    const added = { name: 'other', option: words.t('imports.otherOption') };
    const given = listed.find(({ name, option }) => name === added.name || option === added.option);
    const other = given ?? added;
    return { ...choiceOf(given ? listed : [...listed, other], multiple), other: other.option };
  }
  const isYesNo = !multiple && isYesNoList(listed.map(({ option }) => option));
  return isYesNo ? yesNoFrom(listed, lose) : choiceOf(listed, multiple);
}

/** Gives nothing for a type that a template has nothing like. */
export function askingOf(
  { cells }: SheetRow,
  findList: ListFinder,
  words: Words,
  lose: Lose,
): Asking | undefined {
  const type = cells.get('type') ?? '';
  const select = SELECT.exec(type)?.groups;
  if (select) return selectOf(select, findList, words, lose);

  const name = type
    .toLowerCase()
    .replace(/^rank .*/, 'rank')
    .replace(' ', '');
  const same = SAME.get(name);
  if (same === PHOTO && cells.get('appearance')?.includes('signature')) {
    return plain({ type: 'signature' });
  }
  if (same === NUMBER && name !== 'decimal') lose('decimals_allowed');
  if (!same) lose(NEAREST.has(name) ? 'type_changed' : 'unsupported_type', type);
  return same ?? NEAREST.get(name);
}
