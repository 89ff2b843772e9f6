import { chosenIn, limits, type Media } from '@toeboard/domain';
import { useWatch } from 'react-hook-form';
import { PhotoInput, withMarked } from '../../media/photo-input';
import { Field } from '../../ui/field';
import { filesOf } from '../answers';
import type { FieldProps } from '../kind-parts';
import { addFile, dropFile } from '../record-files';
import { useAnswer } from './use-answer';

interface RecordPhotosProps extends Pick<FieldProps, 'editor' | 'field'> {
  /** They go with the field's note, and are not its answer. */
  asRemark?: boolean;
  onAdded?: () => void;
}

export function RecordPhotos({ editor, field: { key }, asRemark, onAdded }: RecordPhotosProps) {
  const { control, getValues, setValue } = editor.form;
  const name = asRemark ? (`remarks.${key}.photos` as const) : (`answers.${key}` as const);
  const media = useWatch({ control, name: 'media' });
  const ids = chosenIn(useWatch({ control, name, exact: true }));

  function add(photo: Media) {
    addFile(editor, photo);
    setValue(name, [...chosenIn(getValues(name)), photo.id]);
    onAdded?.();
  }

  function remove(photo: Media) {
    setValue(
      name,
      chosenIn(getValues(name)).filter((id) => id !== photo.id),
    );
    dropFile(editor, photo.id);
  }

  return (
    <PhotoInput
      editor={editor}
      fieldKey={key}
      asRemark={asRemark}
      photos={filesOf(ids, media)}
      max={limits.recordPhotos}
      room={limits.recordPhotos - media.filter(({ kind }) => kind === 'photo').length}
      onAdd={add}
      onMark={(photo) => setValue('media', withMarked(getValues('media'), photo))}
      onRemove={remove}
    />
  );
}

export function PhotoAnswer(props: FieldProps) {
  return (
    <Field {...useAnswer(props).frame}>
      <RecordPhotos editor={props.editor} field={props.field} />
    </Field>
  );
}
