import { isFailing, yesNoNa, type Field } from '@toeboard/domain';
import { i18n } from '../lib/i18n';

/** What can be picked in answer to a question. Most types have nothing. */
export function choicesOf({ type, options }: Field): { value: string; label: string }[] {
  if (type === 'yesNoNa') {
    return yesNoNa.map((value) => ({ value, label: i18n.t(`common.answer.${value}`) }));
  }
  return (options ?? []).map((value) => ({ value, label: value }));
}

export const failingChoicesOf = (field: Field) =>
  choicesOf(field).filter(({ value }) => isFailing(field, value));

export function rangeOf({ min, max }: Field) {
  if (min != null && max != null) return i18n.t('templates.range.between', { min, max });
  if (min != null) return i18n.t('templates.range.atLeast', { min });
  return max != null && i18n.t('templates.range.atMost', { max });
}
