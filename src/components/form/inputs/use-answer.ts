import { useTranslation } from 'react-i18next';
import { useDraftField } from '../../drafts/use-draft-field';
import type { FieldProps } from '../kind-parts';
import { labelling } from '../labelling';

/** A field's answer, and the props of the Field that goes around its control. */
export function useAnswer(props: FieldProps) {
  const { key, type } = props.field;
  const { t } = useTranslation();
  const { value, onChange, problem, error, anchor } = useDraftField(props.editor, `answers.${key}`);
  const isEvidence = type === 'photo' || type === 'signature' || type === 'location';
  const words = isEvidence && problem?.code === 'required' ? t(`forms.missing.${type}`) : error;
  return {
    value,
    onChange,
    invalid: Boolean(problem),
    frame: { ...labelling(props), ref: anchor, error: words },
  };
}
