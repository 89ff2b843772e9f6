import type { FieldType } from '@toeboard/domain';
import type { ComponentType } from 'react';
import { DraftText } from '../drafts/draft-text';
import { ChoiceAnswer, YesNoAnswer } from './inputs/choice-answers';
import { DateAnswer } from './inputs/date-answer';
import { LocationAnswer } from './inputs/location-answer';
import { NumberField } from './inputs/number-field';
import { PhotoAnswer } from './inputs/photo-answer';
import { SignatureAnswer } from './inputs/signature-answer';
import type { FieldProps } from './kind-parts';
import { labelling, passRangeOf } from './labelling';

export const typedAnswer = (props: FieldProps) =>
  ({ editor: props.editor, name: `answers.${props.field.key}`, ...labelling(props) }) as const;

const TextAnswer = (props: FieldProps) => <DraftText multiline {...typedAnswer(props)} />;

const NumberAnswer = (props: FieldProps) => (
  <NumberField
    min={props.field.min}
    max={props.field.max}
    passes={passRangeOf(props.field)}
    onBlur={props.onTyped}
    {...typedAnswer(props)}
  />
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
