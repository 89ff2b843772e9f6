import { searchable } from '@toeboard/domain';
import type { ImportedKind } from '@toeboard/domain/admin';
import type { Answering, Lose } from './outline';

/** Words without their case, accents, spaces or punctuation. The error #N/A is not N/A. */
export const wordKey = (text: string) =>
  searchable(text.normalize('NFKC')).replace(/[^#\p{L}\p{N}\p{So}]/gu, '');

export const wordSet = (list: string) => new Set(list.split(',').map(wordKey));

const ON = wordSet('yes, y, true, 1, x, ✓, ✔, ☑, required, mandatory, critical');
const OFF = wordSet(', no, n, false, 0, ☐, n/a, optional, not required');

/** Null when the cell says something else. */
export function flagIn(cell = '') {
  if (ON.has(wordKey(cell)) || cell === '*') return true;
  return OFF.has(wordKey(cell)) ? false : null;
}

const YES_NO_NA = new Map(
  Object.entries({ yes: 'yes', y: 'yes', no: 'no', n: 'no', na: 'na', notapplicable: 'na' }),
);

/** The answer to a yes/no question that this option stands for. */
export const yesNoOf = (option: string) => YES_NO_NA.get(wordKey(option));

export function isYesNoList(options: readonly string[]) {
  const answers = options.length <= 3 && options.map((option) => yesNoOf(option) ?? '?');
  return answers && ['no,yes', 'na,no,yes'].includes(answers.sort().join());
}

const FAILING = wordSet(`fail, failed, not ok, unsatisfactory, unacceptable, poor, bad, defect,
  defective, faulty, damaged, unsafe, at risk, non-compliant, not compliant, do not use`);

const ASKS_IF_ANY = /^((is|are|was|were) there )?(any|(visible )?(signs?|evidence) of) /i;
// "Any spills?" but not "Any spill kits?" or "Any spills cleaned up?"
const OF_A_FAULT =
  /\b(leak|leakage|damage|defect|crack|cracking|fault|hazard|wear|corrosion|rust|obstruction|spill|problem)s?(\?|$| (to|on|in|from|under|present|visible|found|seen)\b)/i;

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
  if (!yes || !no) return offered.filter((option) => FAILING.has(wordKey(option)));
  const asksForFault = ASKS_IF_ANY.test(label) && OF_A_FAULT.test(label);
  if (asksForFault) lose('fails_on_yes');
  return [asksForFault ? yes : no];
}
