import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { codeOf, wordsForError, type FailureCode } from '../api/failure';
import { useChange } from '../api/queries';
import { useUnsavedWork } from './unsaved-work';

const fieldAtFault: Partial<Record<FailureCode, string>> = {
  email_taken: 'email',
  code_taken: 'code',
  tag_taken: 'tag',
  name_taken: 'name',
};

export interface Submission<Typed extends FieldValues, Checked, Reply> {
  form: UseFormReturn<Typed, unknown, Checked>;
  action: (values: Checked) => Promise<Reply>;
  onDone: (reply: Reply, values: Checked) => void;
}

/** Sends a form, guards what is typed in it, and puts a refusal beside its field where it has one. */
export function useSubmit<Typed extends FieldValues, Checked, Reply>({
  form,
  action,
  onDone,
}: Submission<Typed, Checked, Reply>) {
  const { isDirty } = useFormState({ control: form.control });
  const release = useUnsavedWork(isDirty);
  const { mutate, isPending, error } = useChange(action, (reply, values) => {
    release();
    onDone(reply, values);
  });

  function fieldOf(failure: unknown) {
    const field = fieldAtFault[codeOf(failure)];
    return field && field in form.getValues() ? (field as Path<Typed>) : null;
  }

  function onError(failure: unknown) {
    const field = fieldOf(failure);
    if (field) form.setError(field, { message: wordsForError(failure) }, { shouldFocus: true });
  }

  return {
    submit: () => void form.handleSubmit((values) => mutate(values, { onError }))(),
    busy: isPending,
    unsaved: isDirty,
    failure: fieldOf(error) ? null : error,
  };
}
