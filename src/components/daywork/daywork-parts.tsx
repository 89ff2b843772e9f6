import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '~/lib/hooks/use-today';
import { useDraftField } from '../drafts/use-draft-field';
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

export const dayworkParts: KindParts = {
  Intro: WorkDate,
  AfterField: Sections,
  shortFields: ['instructionRef', 'clientName', 'clientCompany'],
  signers: { signature: 'author', clientSignature: { namedIn: 'clientName' } },
};
