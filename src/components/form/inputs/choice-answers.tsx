import { chosenIn, isFailing, isYesOrNo, optionsOf } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { CheckboxRow, RadioGroup, Segmented } from '../../ui/choice';
import { Field } from '../../ui/field';
import { controlStyle } from '../../ui/input';
import { formatAnswer, textIn } from '../answers';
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
    chosen: chosenIn(value),
    setChosen: onChange,
    failed: isFailing(field, value),
    control: { label: field.label, value: textIn(value), invalid, onChange: choose },
  };
}

export function YesNoAnswer(props: FieldProps) {
  const { frame, failed, control } = useChoice(props);
  const verdict = failed
    ? ({ tone: 'destructive', icon: 'close' } as const)
    : ({ tone: 'success', icon: 'check' } as const);
  const options = optionsOf(props.field).map((value) => ({
    value,
    label: formatAnswer(props.field, value),
    ...(value === control.value && value !== 'na' && verdict),
  }));
  return (
    <Field {...frame}>
      <Segmented<string> options={options} {...control} />
    </Field>
  );
}

export const ChoiceAnswer = (props: FieldProps) =>
  isYesOrNo(props.field) ? <YesNoAnswer {...props} /> : <ListAnswer {...props} />;

function ListAnswer(props: FieldProps) {
  const { t } = useTranslation();
  const { field } = props;
  const { frame, chosen, setChosen, control } = useChoice(props);
  const [picking, setPicking] = useState(false);
  const options = field.options ?? [];
  const ticked = new Set(chosen);
  // The template's order is kept, so the same ticks always make the same answer.
  const toggle = (option: string) =>
    setChosen(options.filter((each) => ticked.has(each) !== (each === option)));

  if (options.length <= MOST_OPTIONS_SHOWN) {
    return (
      <Field {...frame}>
        {field.multiple ? (
          <View role="group" aria-label={control.label} className="gap-2">
            {options.map((option) => (
              <CheckboxRow
                key={option}
                label={option}
                checked={ticked.has(option)}
                invalid={control.invalid}
                onChange={() => toggle(option)}
              />
            ))}
          </View>
        ) : (
          <RadioGroup options={options.map((value) => ({ value, label: value }))} {...control} />
        )}
      </Field>
    );
  }

  const shown =
    formatAnswer(field, chosen) || t(field.multiple ? 'forms.chooseSeveral' : 'forms.choose');
  return (
    <Field {...frame}>
      <Button
        variant="outline"
        icon="chevron-down"
        label={shown}
        aria-label={`${control.label}: ${shown}`}
        className={`flex-row-reverse justify-between ${controlStyle(control.invalid)}`}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickSheet
          title={control.label}
          multiple={Boolean(field.multiple)}
          options={options.map((id) => ({ id, label: id, checked: ticked.has(id) }))}
          onPick={({ id }) => (field.multiple ? toggle(id) : control.onChange(id))}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
