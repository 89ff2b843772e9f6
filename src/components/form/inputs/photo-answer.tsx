import { limits, mediaIdsOfAnswer, type Media } from '@toeboard/domain';
import { useWatch } from 'react-hook-form';
import { PhotoInput } from '../../media/photo-input';
import { Field } from '../../ui/field';
import { filesIn } from '../answers';
import type { FieldProps } from '../kind-parts';
import { addFile, dropFile } from '../record-files';
import { useAnswer } from './use-answer';

export function PhotoAnswer(props: FieldProps) {
  const { editor, field } = props;
  const { value, onChange, frame } = useAnswer(props);
  const media = useWatch({ control: editor.form.control, name: 'media' });
  const takenIds = () => mediaIdsOfAnswer(field, editor.form.getValues(`answers.${field.key}`));

  function add(photo: Media) {
    addFile(editor, photo);
    onChange([...takenIds(), photo.id]);
  }

  function remove(photo: Media) {
    onChange(takenIds().filter((id) => id !== photo.id));
    dropFile(editor, photo.id);
  }

  return (
    <Field {...frame}>
      <PhotoInput
        editor={editor}
        fieldKey={field.key}
        photos={filesIn(field, value, media)}
        max={limits.recordPhotos}
        room={limits.recordPhotos - media.filter(({ kind }) => kind === 'photo').length}
        onAdd={add}
        onRemove={remove}
      />
    </Field>
  );
}
