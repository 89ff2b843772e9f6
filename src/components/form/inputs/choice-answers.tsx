import { isFailing, yesNoNa } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { RadioGroup, Segmented } from '../../ui/choice';
import { Field } from '../../ui/field';
import { controlStyle } from '../../ui/input';
import { textIn } from '../answers';
import { FailedPill } from '../answers-view';
import type { FieldProps } from '../kind-parts';
import { PickSheet } from '../pick-sheet';
import { useAnswer } from './use-answer';

const MOST_OPTIONS_SHOWN = 8;

export function useChoice(props: FieldProps) {
  const { field } = props;
  const { value, onChange, invalid, frame } = useAnswer(props);
  // A second tap clears only an optional answer, since gloves often tap twice.
  const choose = (option: string) => onChange(option === value && !field.required ? null : option);
  return {
    frame,
    failed: isFailing(field, value),
    control: { label: field.label, value: textIn(value), invalid, onChange: choose },
  };
}

export function YesNoAnswer(props: FieldProps) {
  const { t } = useTranslation();
  const { frame, failed, control } = useChoice(props);
  const verdict = failed
    ? ({ tone: 'destructive', icon: 'close' } as const)
    : ({ tone: 'success', icon: 'check' } as const);
  const options = yesNoNa.map((value) => ({
    value,
    label: t(`forms.answer.${value}`),
    ...(value === control.value && value !== 'na' && verdict),
  }));
  return (
    <Field {...frame}>
      <Segmented<string> options={options} {...control} />
      {failed && <FailedPill />}
    </Field>
  );
}

export function ChoiceAnswer(props: FieldProps) {
  const { t } = useTranslation();
  const { frame, failed, control } = useChoice(props);
  const [picking, setPicking] = useState(false);
  const options = props.field.options ?? [];
  const shown = control.value || t('forms.choose');
  return (
    <Field {...frame}>
      {options.length <= MOST_OPTIONS_SHOWN ? (
        <RadioGroup options={options.map((value) => ({ value, label: value }))} {...control} />
      ) : (
        <Button
          variant="outline"
          icon="chevron-down"
          label={shown}
          aria-label={`${control.label}: ${shown}`}
          className={`flex-row-reverse justify-between ${controlStyle(control.invalid)}`}
          onPress={() => setPicking(true)}
        />
      )}
      {failed && <FailedPill />}
      {picking && (
        <PickSheet
          title={control.label}
          options={options.map((id) => ({ id, label: id, checked: id === control.value }))}
          onPick={({ id }) => control.onChange(id)}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
