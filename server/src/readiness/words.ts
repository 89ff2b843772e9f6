import type { Reason } from '@toeboard/domain';
import type { RegisterEntry } from '@toeboard/domain/admin';
import type { Words } from '../locales/words';

export const reasonWords = (words: Words, { code, label, day }: Reason) =>
  words.plain.terms.reason[code] +
  (code === 'neverChecked' ? '' : ` (${words.day(day)})`) +
  (label ? `: ${label}` : '');

export function outcomeWords({ plain: { readiness } }: Words, entry: RegisterEntry) {
  if (entry.type === 'return') return readiness.returned;
  return entry.failed.length > 0 ? readiness.failed : readiness.passed;
}

export const findingWords = ({ t }: Words, entry: RegisterEntry) =>
  entry.type === 'check'
    ? entry.failed.map(({ label, critical }) =>
        critical ? t('readiness.critical', { label }) : label,
      )
    : [entry.note, ...entry.cleared.map((label) => t('readiness.cleared', { label }))];
