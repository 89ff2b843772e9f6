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
import type { FieldProps, KindParts } from './kind-parts';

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

export function AnswerField({ parts, ...props }: FieldProps & { parts: KindParts }) {
  const { key, type, label, required, min, max } = props.field;
  const typed = { editor: props.editor, name: `answers.${key}` as const, label, required };
  switch (type) {
    case 'text':
      return <DraftText {...typed} multiline={!parts.shortFields?.includes(key)} />;
    case 'number':
      return <NumberField {...typed} min={min} max={max} />;
    case 'yesNoNa':
      return <YesNoAnswer {...props} />;
    case 'choice':
      return <ChoiceAnswer {...props} />;
    case 'date':
      return <DateAnswer {...props} />;
    case 'photo':
      return <PhotoAnswer {...props} />;
    case 'signature':
      return <SignatureAnswer {...props} signer={parts.signers?.[key]} />;
    case 'location':
      return <LocationAnswer {...props} />;
  }
}
