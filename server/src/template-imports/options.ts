import { yesNoNa } from '@toeboard/domain';
import type { ImportedKind } from '@toeboard/domain/admin';
import type { Answering, Lose } from './outline';
import { listedAs, phrasesOf, wordedAs, wordKey } from './vocabulary';

const saysOn = listedAs('yes', 'on');
const saysOff = listedAs('no', 'na', 'off');

/** Null when the cell says something else. */
export function flagIn(cell = '') {
  if (saysOn(cell) || /^[1x✓✔☑]$/.test(wordKey(cell)) || cell === '*') return true;
  return saysOff(cell) || /^[0☐]?$/.test(wordKey(cell)) ? false : null;
}

const YES_NO_NA = new Map(
  yesNoNa.flatMap((answer) =>
    phrasesOf(({ lists }) => lists[answer]).map((word) => [wordKey(word), answer] as const),
  ),
);

/** The answer to a yes/no question that this option stands for. */
export const yesNoOf = (option: string) => YES_NO_NA.get(wordKey(option));

export function isYesNoList(options: readonly string[]) {
  const answers = options.length <= 3 && options.map((option) => yesNoOf(option) ?? '?');
  return answers && ['no,yes', 'na,no,yes'].includes(answers.sort().join());
}

const meansFailure = listedAs('failing');

/** The answers that fail where the file does not say. `names` are an XLSForm's, by option. */
export function usualFailures(
  kind: ImportedKind,
  { label, type, options }: Answering & { label: string },
  lose: Lose,
  names?: ReadonlyMap<string, string>,
): string[] {
  if (kind === 'form') return [];
  const offered = type === 'yesNoNa' ? ['yes', 'no'] : (options ?? []);
  const meaning = (wanted: string) =>
    offered.find((option) => (yesNoOf(option) ?? yesNoOf(names?.get(option) ?? '')) === wanted);
  const [yes, no] = [meaning('yes'), meaning('no')];
  if (!yes || !no) return offered.filter(meansFailure);
  const asksForFault = wordedAs(label, 'fault');
  if (asksForFault) lose('fails_on_yes');
  return [asksForFault ? yes : no];
}
