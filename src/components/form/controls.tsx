import type { FieldType } from '@toeboard/domain';
import type { ComponentType } from 'react';
import { useToday } from '~/lib/hooks/use-today';
import { DraftText } from '../drafts/draft-text';
import { DayInput } from '../ui/day-picker';
import { Field } from '../ui/field';
import { textIn } from './answers';
import { ChoiceAnswer, YesNoAnswer } from './inputs/choice-answers';
import { LocationAnswer } from './inputs/location-answer';
import { NumberField } from './inputs/number-field';
import { PhotoAnswer } from './inputs/photo-answer';
import { SignatureAnswer } from './inputs/signature-answer';
import { useAnswer } from './inputs/use-answer';
import type { FieldProps } from './kind-parts';

function DateAnswer(props: FieldProps) {
  const { value, onChange, invalid, frame } = useAnswer(props);
  const today = useToday();
  return (
    <Field {...frame}>
      <DayInput
        label={frame.label}
        value={textIn(value)}
        today={today}
        invalid={invalid}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
    </Field>
  );
}

export const typedAnswer = ({ editor, field: { key, label, required } }: FieldProps) =>
  ({ editor, name: `answers.${key}`, label, required }) as const;

const TextAnswer = (props: FieldProps) => <DraftText multiline {...typedAnswer(props)} />;

const NumberAnswer = (props: FieldProps) => (
  <NumberField min={props.field.min} max={props.field.max} {...typedAnswer(props)} />
);

export const controlOfType: Record<FieldType, ComponentType<FieldProps>> = {
  text: TextAnswer,
  number: NumberAnswer,
  yesNoNa: YesNoAnswer,
  choice: ChoiceAnswer,
  date: DateAnswer,
  photo: PhotoAnswer,
  signature: SignatureAnswer,
  location: LocationAnswer,
};
