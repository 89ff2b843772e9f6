import { useMutation } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '../api/query-client';
import { toast, toastFailure } from '../ui/toast';
import { toggled } from './lists';

/** Ticks that show at once and save in turn. A failed save puts them back, and says so. */
export function useSavedChoices<Choice>(
  saved: Choice[],
  save: (choices: Choice[]) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState<Choice[]>();
  const { mutate } = useMutation({
    scope: { id: useId() },
    mutationFn: save,
    onSuccess: () => toast(t('common.saved')),
    onError: toastFailure,
    onSettled: () => queryClient.invalidateQueries(),
  });
  const shown = wanted ?? saved;

  function toggle(choice: Choice, on: boolean) {
    const next = toggled(shown, choice, on);
    setWanted(next);
    mutate(next, { onSettled: () => setWanted(undefined) });
  }
  return [shown, toggle] as const;
}
