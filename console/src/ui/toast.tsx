import { mdiAlertCircle, mdiCheckCircle, mdiClose } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { wordsForError } from '../api/failure';
import { IconButton } from './button';
import { Icon } from './icon';

const SHOWN_MS = 5_000;

const useToast = create<{ words?: string; failed?: boolean }>(() => ({}));
const dismiss = () => useToast.setState({}, true);
let timer: number | undefined;

function show(words: string, failed: boolean) {
  window.clearTimeout(timer);
  useToast.setState({ words, failed });
  if (!failed) timer = window.setTimeout(dismiss, SHOWN_MS);
}

export const toast = (words: string) => show(words, false);

/** It stays until it is dismissed. */
export const toastRefusal = (words: string) => show(words, true);
export const toastFailure = (error: unknown) => toastRefusal(wordsForError(error));

export function ToastHost() {
  const { t } = useTranslation();
  const { words, failed } = useToast();
  return (
    <div
      role="status"
      aria-live="polite"
      className="pointer-events-none fixed inset-x-0 bottom-6 z-50 flex justify-center px-3 print:hidden"
    >
      {words && (
        <div className="flex min-h-12 min-w-0 items-center gap-2.5 rounded-3xl border bg-card pl-4 pr-5 font-medium shadow-lg">
          <Icon
            icon={failed ? mdiAlertCircle : mdiCheckCircle}
            className={failed ? 'text-destructive' : 'text-success'}
          />
          <span className="min-w-0 py-2">{words}</span>
          {failed && (
            <IconButton
              icon={mdiClose}
              label={t('common.close')}
              className="pointer-events-auto -mr-4 rounded-full"
              onClick={dismiss}
            />
          )}
        </div>
      )}
    </div>
  );
}
