import type { Media } from '@toeboard/domain';
import type { RecordEditor } from './kind-parts';

export const addFile = ({ form }: RecordEditor, file: Media) =>
  form.setValue('media', [...form.getValues('media'), file]);

export const dropFile = ({ form }: RecordEditor, id: string | undefined) =>
  form.setValue(
    'media',
    form.getValues('media').filter((file) => file.id !== id),
  );
