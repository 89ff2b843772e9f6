import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { goBack } from '~/lib/navigation';
import { ConfirmDialog } from '../ui/dialog';
import type { Editing } from './editing';

/** However someone leaves, the draft is saved first, and they are asked if it cannot be. */
export function LeaveGuard({ editor }: { editor: Editing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsaved = useStore(editor.saveState, ({ phase }) => phase === 'unsaved');
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data: { action } }) => {
    void editor.flush().then((saved) => (saved ? navigation.dispatch(action) : setHeld(action)));
  });

  // Links can lead round to the same draft, and this older form would then overwrite the newer.
  useFocusEffect(
    useCallback(() => {
      if (editor.isSuperseded()) goBack();
    }, [editor]),
  );

  return (
    held && (
      <ConfirmDialog
        open
        icon="content-save-alert-outline"
        tone="destructive"
        title={t('forms.leave.title')}
        message={t('forms.leave.message')}
        confirmLabel={t('forms.leave.confirm')}
        cancelLabel={t('forms.leave.stay')}
        onConfirm={() => navigation.dispatch(held)}
        onCancel={() => setHeld(null)}
      />
    )
  );
}
