import type { Media } from '@toeboard/domain';
import type { DraftEditor } from '../drafts/use-draft-editor';
import { useDraftField } from '../drafts/use-draft-field';
import { Field, type Labelled } from '../ui/field';
import { PhotoInput, withMarked } from './photo-input';

interface HasPhotos {
  media: Media[];
}

/** The photo field of a draft whose files are all photos: a defect, or a step on one. */
export function DraftPhotos<Values extends HasPhotos>({
  editor: typedEditor,
  max,
  ...labelled
}: Labelled & { editor: DraftEditor<Values>; max: number }) {
  // A form's type admits no wider one, though only `media` is read and written here.
  const editor = typedEditor as unknown as DraftEditor<HasPhotos>;
  const { value, onChange, error, anchor } = useDraftField(editor, 'media');
  return (
    <Field ref={anchor} error={error} {...labelled}>
      <PhotoInput
        editor={editor}
        fieldKey={null}
        photos={value}
        max={max}
        room={max - value.length}
        onAdd={(photo) => onChange([...editor.form.getValues('media'), photo])}
        onMark={(photo) => onChange(withMarked(editor.form.getValues('media'), photo))}
        onRemove={(photo) => onChange(value.filter(({ id }) => id !== photo.id))}
      />
    </Field>
  );
}
