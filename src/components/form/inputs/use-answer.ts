import { useTranslation } from 'react-i18next';
import { useDraftField } from '../../drafts/use-draft-field';
import type { FieldProps } from '../kind-parts';

/** A field's answer, and the props of the Field that goes around its control. */
export function useAnswer({ editor, field: { key, label, type, required } }: FieldProps) {
  const { t } = useTranslation();
  const { value, onChange, problem, error, anchor } = useDraftField(editor, `answers.${key}`);
  const isEvidence = type === 'photo' || type === 'signature' || type === 'location';
  const words = isEvidence && problem?.code === 'required' ? t(`forms.missing.${type}`) : error;
  return {
    value,
    onChange,
    invalid: Boolean(problem),
    frame: { ref: anchor, label, required, error: words },
  };
}
