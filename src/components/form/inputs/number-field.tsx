import {
  decimalMarkOf,
  numberAsTyped,
  readNumber,
  type Field as TemplateField,
} from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { Platform, View, type KeyboardTypeOptions } from 'react-native';
import { formatRange } from '~/lib/format';
import { useDraftField } from '../../drafts/use-draft-field';
import { Button } from '../../ui/button';
import { TextField, type Labelled } from '../../ui/field';
import { Notice } from '../../ui/notice';
import { textIn } from '../answers';
import type { RecordEditor } from '../kind-parts';

// The decimal pad has no minus key, and on iOS nor has the numeric one.
const SIGNED_KEYPAD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

interface NumberFieldProps extends Labelled, Pick<TemplateField, 'min' | 'max'> {
  editor: RecordEditor;
  name: `answers.${string}` | `lines.${number}.qty`;
  /** Words for the pass range. They replace the valid range, since two ranges would confuse. */
  passes?: string;
  onBlur?: () => void;
}

/** Keeps the number as it was typed, and asks about one that could be read in two ways. */
export function NumberField(props: NumberFieldProps) {
  const { editor, name, min, max, passes, hint, ...labelled } = props;
  const { t, i18n } = useTranslation();
  const { value, onChange, error, anchor } = useDraftField(editor, name);
  const typed = textIn(value);
  const read = readNumber(typed);
  // "0 or more" goes without saying.
  const range = formatRange('range', max == null ? min || null : min, max);
  const asTyped = (reading: number) =>
    numberAsTyped(reading).replace('.', decimalMarkOf(i18n.language));

  return (
    <View ref={anchor} collapsable={false} className="gap-2">
      <TextField
        hint={[hint, passes ?? range].filter(Boolean).join('\n')}
        {...labelled}
        error={error}
        keyboardType={min != null && min >= 0 ? 'decimal-pad' : SIGNED_KEYPAD}
        autoCorrect={false}
        value={typed}
        onChangeText={onChange}
      />
      {read.kind === 'ambiguous' && (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          message={t('forms.number.which', { typed })}
        >
          <View className="flex-row gap-2">
            {read.readings.map(asTyped).map((reading) => (
              <Button
                key={reading}
                variant="outline"
                label={reading}
                className="flex-1"
                onPress={() => onChange(reading)}
              />
            ))}
          </View>
        </Notice>
      )}
    </View>
  );
}
