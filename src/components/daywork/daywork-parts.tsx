import { isAnswered } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '~/lib/hooks/use-today';
import { DraftText } from '../drafts/draft-text';
import { useDraftField } from '../drafts/use-draft-field';
import { typedAnswer } from '../form/controls';
import { SignatureAnswer } from '../form/inputs/signature-answer';
import type { FieldProps, KindParts, PartProps } from '../form/kind-parts';
import { DayInput } from '../ui/day-picker';
import { Field } from '../ui/field';
import { Text } from '../ui/text';
import { LinesEditor } from './lines-editor';

function WorkDate({ editor }: PartProps) {
  const { t } = useTranslation();
  const { value, onChange } = useDraftField(editor, 'date');
  const today = useToday();
  const label = t('daywork.workDate');
  return (
    <Field label={label}>
      <DayInput label={label} value={value} today={today} max={today} onChange={onChange} />
    </Field>
  );
}

function Sections({ editor, field }: FieldProps) {
  const { t } = useTranslation();
  if (field.key === 'instructionRef') return <LinesEditor editor={editor} />;
  if (field.key !== 'signature') return null;
  return (
    <View className="-mb-2 mt-4 border-t border-border pt-6">
      <Text variant="heading">{t('daywork.countersignature')}</Text>
      <Text tone="neutral">{t('daywork.countersignatureHint')}</Text>
    </View>
  );
}

const OneLine = (props: FieldProps) => <DraftText autoCapitalize="words" {...typedAnswer(props)} />;

const OwnSignature = (props: FieldProps) => <SignatureAnswer signer="author" {...props} />;

const Countersignature = (props: FieldProps) => (
  <SignatureAnswer signer={{ namedIn: 'clientName' }} {...props} />
);

export const dayworkParts: KindParts = {
  Intro: WorkDate,
  AfterField: Sections,
  controls: {
    instructionRef: OneLine,
    signature: OwnSignature,
    clientName: OneLine,
    clientCompany: OneLine,
    clientSignature: Countersignature,
  },
  steps: ({ answers, lines }) => [
    isAnswered(answers.description),
    lines.length > 0,
    isAnswered(answers.signature),
  ],
};
