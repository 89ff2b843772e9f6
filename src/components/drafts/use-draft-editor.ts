import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { Draft } from '~/models/outbox';
import { useDevice } from '~/providers/device';
import { useWorkspace } from '~/providers/workspace';
import { beginEditing, type Editing } from './editing';

export interface DraftEditor<Values extends FieldValues> extends Editing {
  form: UseFormReturn<Values>;
}

/** A form that keeps itself saved. It holds on to its first draft, so key the screen by `editId`. */
export function useDraftEditor<Edited extends Draft>(draft: Edited): DraftEditor<Edited['value']> {
  const workspace = useWorkspace();
  const { time, system } = useDevice();
  const form = useForm<Edited['value']>({
    defaultValues: draft.value as DefaultValues<Edited['value']>,
  });
  const [editor] = useState(() => {
    // The form changes its values in place, and what the outbox holds must stay as it was saved.
    const current = () => ({ ...draft, value: structuredClone(form.getValues()) });
    return { form, ...beginEditing(workspace, time, current) };
  });

  useEffect(() => {
    const stopWatching = editor.form.subscribe({
      formState: { values: true },
      callback: editor.noteChange,
    });
    const stopListening = system.subscribeToForeground(() => void editor.flush());
    return () => {
      stopWatching();
      stopListening();
      void editor.close();
    };
  }, [editor, system]);

  return editor;
}
