import { limits, severitySchema } from '@toeboard/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Draft } from '~/models/outbox';
import { DraftScreen } from '../drafts/draft-screen';
import { DraftText } from '../drafts/draft-text';
import { useDraftEditor } from '../drafts/use-draft-editor';
import { useDraftField } from '../drafts/use-draft-field';
import { DraftPhotos } from '../media/draft-photos';
import { severityLooks } from '../pills';
import { AssetFact } from '../records/facts';
import { RowGroup } from '../ui/card';
import { Segmented } from '../ui/choice';
import { Field } from '../ui/field';
import { AssigneeField, DueDateField } from './assignment-fields';
import { DefectPosition } from './defect-position';

export function DefectForm({ draft }: { draft: Draft<'defect'> }) {
  const { t } = useTranslation();
  const editor = useDraftEditor(draft);
  const severity = useDraftField(editor, 'severity');
  const assignee = useDraftField(editor, 'assigneeId');
  const dueDate = useDraftField(editor, 'dueDate');
  const { assetId, sourceRecordId } = draft.value;

  useEffect(() => {
    // One that a failed check filled in is real work, even if nobody touches it.
    if (sourceRecordId) void editor.save();
  }, [editor, sourceRecordId]);

  return (
    <DraftScreen
      editor={editor}
      title={t('defects.form.title')}
      subtitle={sourceRecordId ? t('defects.form.fromCheck') : undefined}
      submitLabel={t('defects.form.save')}
      submittedTitle={t('defects.form.saved')}
    >
      {assetId ? (
        <RowGroup>
          <AssetFact assetId={assetId} linked={false} />
        </RowGroup>
      ) : null}
      <DraftText
        required
        multiline
        editor={editor}
        name="title"
        label={t('defects.form.name')}
        placeholder={t('defects.form.what')}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        className="min-h-20"
      />
      {sourceRecordId ? (
        <DraftText
          multiline
          editor={editor}
          name="description"
          label={t('defects.form.description')}
          className="min-h-20"
        />
      ) : null}
      <DraftPhotos editor={editor} max={limits.defectPhotos} label={t('defects.photos')} />
      <Field label={t('defects.form.severity')}>
        <Segmented
          label={t('defects.form.severity')}
          options={severitySchema.options.map((value) => ({
            value,
            label: t(`terms.severity.${value}`),
            ...severityLooks[value],
          }))}
          value={severity.value}
          onChange={severity.onChange}
        />
      </Field>
      <View className="gap-2">
        <DraftText
          editor={editor}
          name="locationNote"
          label={t('defects.form.where')}
          placeholder={t('defects.form.whereExample')}
        />
        <DefectPosition editor={editor} />
      </View>
      <AssigneeField {...assignee} />
      <DueDateField {...dueDate} />
    </DraftScreen>
  );
}
