import type { Printable } from '@toeboard/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { failureCodeOf } from '~/api/failure';
import { useAction } from '~/lib/hooks/use-action';
import type { SyncState } from '~/models/cache';
import { useProject, useWorkspace } from '~/providers/workspace';
import { IconButton } from '../ui/button';
import { toast } from '../ui/toast';

interface SharePdfProps {
  item: Omit<Printable, 'reference'> & { reference: number | null; syncState: SyncState };
}

export function SharePdf({ item: { id, kind, reference, syncState } }: SharePdfProps) {
  const { t } = useTranslation();
  const { pdfs } = useWorkspace();
  const { code } = useProject();

  // The share sheet must not open over a screen that the person has since moved on to.
  const onScreen = useRef(new AbortController());
  useFocusEffect(
    useCallback(() => {
      onScreen.current = new AbortController();
      return () => onScreen.current.abort();
    }, []),
  );

  const { run, busy } = useAction(async () => {
    // The server's copy would differ from what this screen shows.
    if (syncState === 'refused') return toast.error(t('records.pdf.refused'));
    if (syncState === 'pending' || reference === null) return toast.info(t('records.pdf.unsynced'));
    const { signal } = onScreen.current;
    await pdfs.share({ id, kind, reference }, code, signal).catch((error: unknown) => {
      if (signal.aborted) return;
      if (failureCodeOf(error) !== 'unreachable') throw error;
      toast.error(t('records.pdf.offline'));
    });
  });

  return (
    <IconButton
      icon="share-variant-outline"
      label={t('records.pdf.share')}
      busy={busy}
      onPress={() => run()}
    />
  );
}
