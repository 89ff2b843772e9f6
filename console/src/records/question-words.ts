import { isBuiltIn, type Field, type RecordKind } from '@toeboard/domain';
import { i18n } from '../lib/i18n';
import { choicesOf } from '../templates/field-words';

// Built-in questions are in the console's language. A template's are in its author's.

export function labelOf(kind: RecordKind, { key, label }: Field) {
  if (!isBuiltIn(kind)) return label;
  const labels: Record<string, string> = i18n.t('terms.builtIn', { returnObjects: true });
  return labels[key] ?? label;
}

export function optionNameOf(kind: RecordKind, field: Field, value: string) {
  if (kind !== 'diary' || field.key !== 'weather')
    return choicesOf(field).find((choice) => choice.value === value)?.label ?? value;
  const names: Record<string, string> = i18n.t('terms.weather', { returnObjects: true });
  return names[value] ?? value;
}
