import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

/** The language can change beside a form before sign-in, so its messages are worded again. */
export function useRewordedErrors({
  formState: { isSubmitted },
  trigger,
}: {
  formState: { isSubmitted: boolean };
  trigger: () => Promise<unknown>;
}) {
  const { language } = useTranslation().i18n;
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [language, isSubmitted, trigger]);
}
