import { isFailing, yesNoNa, type Condition, type Field } from '@toeboard/domain';
import { formatList, formatReading } from '../lib/format';
import { i18n } from '../lib/i18n';

/** What can be picked in answer to a question. Most types have nothing. */
export function choicesOf({ type, options }: Field): { value: string; label: string }[] {
  if (type === 'yesNoNa') {
    return yesNoNa.map((value) => ({ value, label: i18n.t(`terms.answer.${value}`) }));
  }
  return (options ?? []).map((value) => ({ value, label: value }));
}

export const failingChoicesOf = (field: Field) =>
  choicesOf(field).filter(({ value }) => isFailing(field, value));

function spanOf(of: 'range' | 'passes', ...ends: Field['min' | 'max'][]) {
  const [min, max] = ends.map((end) => end != null && formatReading(end));
  if (min && max) return i18n.t(`terms.${of}.between`, { min, max });
  if (min) return i18n.t(`terms.${of}.atLeast`, { min });
  return max && i18n.t(`terms.${of}.atMost`, { max });
}

export const rangeOf = ({ min, max }: Field) => spanOf('range', min, max);
export const passRangeOf = ({ passMin, passMax }: Field) => spanOf('passes', passMin, passMax);

export const nameOf = ({ label }: Pick<Field, 'label'>) =>
  label.trim() || i18n.t('builder.newQuestion');

/** "Only if “Any leaks?” is Yes". `source` is the question that the condition names. */
export function conditionWords({ test, options, value }: Condition, source: Field) {
  const named = choicesOf(source).filter((choice) => options?.includes(choice.value));

  return i18n.t(`templates.onlyIf.${test}`, {
    question: nameOf(source),
    options:
      formatList(
        named.map(({ label }) => label),
        'disjunction',
      ) || '…',
    value: value == null ? '…' : formatReading(value),
  });
}

export const sourceOf = ({ showIf }: Field, fields: readonly Field[]) =>
  showIf ? fields.find(({ key }) => key === showIf.key) : undefined;
