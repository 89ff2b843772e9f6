import { mdiCloudAlertOutline, mdiCloudCheckOutline, mdiCloudUploadOutline } from '@mdi/js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { useStore } from 'zustand';
import { codeOf, wordsForError } from '../../api/failure';
import { cn } from '../../lib/cn';
import { useUnsavedWork } from '../../lib/unsaved-work';
import { useOnline } from '../../lib/use-online';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { toastFailure } from '../../ui/toast';
import type { Editor } from './editor';
import { unreadableLimits } from './problems';

const PAUSE_MS = 700;
const LONGEST_GAP_MS = 10_000;

const icons = {
  saved: mdiCloudCheckOutline,
  saving: mdiCloudUploadOutline,
  failed: mdiCloudAlertOutline,
};

/** Saves after each pause in the typing and on reconnecting, and says how that stands. */
export function Autosave({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  const { outline, saved, failure } = useStore(editor.store);
  const online = useOnline();
  // The editor keeps a failure, and SaveFailure shows it.
  const saveSoon = useDebouncedCallback(() => void editor.save().catch(() => undefined), PAUSE_MS, {
    maxWait: LONGEST_GAP_MS,
  });
  useEffect(() => saveSoon(), [saveSoon, outline, online]);
  useUnsavedWork(outline !== saved, editor.save);
  useUnsavedWork(unreadableLimits(outline).length > 0);

  const status = failure ? 'failed' : outline === saved ? 'saved' : 'saving';
  return (
    <span
      className={cn(
        'flex items-center gap-1.5 font-medium',
        failure ? 'text-destructive' : 'text-muted-foreground',
      )}
    >
      <Icon icon={icons[status]} />
      {t(`builder.save.${status}`)}
    </span>
  );
}

export function SaveFailure({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  const failure = useStore(editor.store, (state) => state.failure);
  if (!failure) return null;
  const remedies =
    codeOf(failure) === 'draft_changed' ? (['reload', 'overwrite'] as const) : (['save'] as const);
  return (
    <Notice
      tone="destructive"
      action={remedies.map((remedy) => (
        <Button key={remedy} onClick={() => void editor[remedy]().catch(toastFailure)}>
          {t(`builder.remedy.${remedy}`)}
        </Button>
      ))}
    >
      {wordsForError(failure)}
    </Notice>
  );
}
