import { isBuiltIn, type Field, type RecordKind } from '@toeboard/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export interface WordedField extends Field {
  /** What to show for each option, where that is not the stored value. */
  optionNames?: Record<string, string>;
}

/** The built-in questions in the app's language. A template's are in its author's. */
export function useWordedFields(
  kind: RecordKind,
  fields: readonly Field[],
): readonly WordedField[] {
  const { t } = useTranslation();
  return useMemo(() => {
    if (!isBuiltIn(kind)) return fields;
    const labels: Record<string, string> = t('terms.builtIn', { returnObjects: true });
    return fields.map((field) => ({
      ...field,
      label: labels[field.key] ?? field.label,
      ...(field.key === 'weather' && { optionNames: t('terms.weather', { returnObjects: true }) }),
    }));
  }, [t, kind, fields]);
}
