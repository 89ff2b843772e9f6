import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAction } from '~/lib/hooks/use-action';
import { goBack } from '~/lib/navigation';
import { ConfirmDialog } from '../ui/dialog';
import type { Editing } from './editing';

/** However someone leaves, the draft is saved first, and they are asked if it cannot be. */
export function LeaveGuard({ editor }: { editor: Editing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsaved = useStore(editor.saveState, ({ phase }) => phase === 'unsaved');
  const resizing = useStore(editor.resizing) > 0;
  const [held, setHeld] = useState<NavigationAction | null>(null);

  const leave = useAction(async (action: NavigationAction) =>
    (await editor.saveToLeave()) ? navigation.dispatch(action) : setHeld(action),
  );
  usePreventRemove(unsaved || resizing, ({ data }) => leave.run(data.action));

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
