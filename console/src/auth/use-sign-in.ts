import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { consoleLoginSchema } from '@toeboard/domain/admin';
import { useForm } from 'react-hook-form';
import { signIn } from '../api/session';
import { useRewordedErrors } from './use-reworded-errors';

export function useSignIn(email = '') {
  const form = useForm({
    resolver: zodResolver(consoleLoginSchema),
    defaultValues: { email, password: '' },
  });
  useRewordedErrors(form);
  const { mutate, isPending, error } = useMutation({ mutationFn: signIn });
  return {
    control: form.control,
    submit: () => void form.handleSubmit((login) => mutate(login))(),
    busy: isPending,
    error,
  };
}
