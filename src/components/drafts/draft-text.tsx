import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { TextField, type TextFieldProps } from '../ui/field';
import type { DraftEditor } from './use-draft-editor';
import { useDraftField } from './use-draft-field';

/** A text field that edits one value of a draft. */
export function DraftText<Values extends FieldValues>({
  editor,
  name,
  ...field
}: TextFieldProps & { editor: DraftEditor<Values>; name: FieldPath<Values> }) {
  const { value, onChange, error, anchor } = useDraftField(editor, name);
  return (
    <View ref={anchor} collapsable={false}>
      <TextField
        {...field}
        error={error}
        value={typeof value === 'string' ? value : ''}
        onChangeText={(text) => {
          onChange(text as FieldPathValue<Values, FieldPath<Values>>);
          field.onChangeText?.(text);
        }}
      />
    </View>
  );
}
