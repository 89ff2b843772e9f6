import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { DraftText } from '../drafts/draft-text';
import { RecordPhotos } from './inputs/photo-answer';
import type { FieldProps } from './kind-parts';

interface RemarkPanelProps extends FieldProps {
  noteRef: Ref<TextInput>;
  /** Something was put in, so it must stay open. */
  onUsed: () => void;
}

export function RemarkPanel({ editor, field, noteRef, onUsed }: RemarkPanelProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-2 rounded-2xl bg-muted p-3">
      <DraftText
        multiline
        ref={noteRef}
        editor={editor}
        name={`remarks.${field.key}.note`}
        label={t('forms.remark.note')}
        aria-label={t('forms.remark.noteOn', { item: field.label })}
        placeholder={t('forms.remark.example')}
        className="min-h-20"
        onChangeText={onUsed}
      />
      <RecordPhotos asRemark editor={editor} field={field} onAdded={onUsed} />
    </View>
  );
}
