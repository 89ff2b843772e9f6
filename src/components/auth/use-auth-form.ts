import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { ZodType } from 'zod';
import { failureCodeOf, type FailureCode } from '~/api/failure';
import { wordsForCode } from '~/lib/failure-words';
import { useAction } from '~/lib/hooks/use-action';

interface AuthForm<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => Promise<unknown>;
  /** Where this form can say it better than errors.json. */
  words?: Partial<Record<FailureCode, string>>;
}

/** A short form whose one call can be refused. `refusal` holds the words until the next try. */
export function useAuthForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  words,
}: AuthForm<Values>) {
  const { control, formState, handleSubmit, setError, setFocus, getValues } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { run, busy } = useAction(handleSubmit(onSubmit), (error) => {
    Keyboard.dismiss();
    setError('root', { type: failureCodeOf(error) });
  });
  // Worded as it is shown, since someone who can't read it will change the language.
  const code = formState.errors.root?.type as FailureCode | undefined;
  return {
    control,
    setFocus,
    getValues,
    busy,
    submit: () => run(),
    refusal: code && (words?.[code] ?? wordsForCode(code)),
  };
}
