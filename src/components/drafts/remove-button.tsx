import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, type ButtonProps } from '../ui/button';
import { ConfirmDialog } from '../ui/dialog';

interface RemoveButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** Chooses the words of the question. */
  of: 'draft' | 'photo' | 'signature' | 'line' | 'attendee';
  /** Nothing is asked while this says that there is nothing to lose. */
  isEmpty?: () => boolean;
  onRemove: () => void;
}

/** A glove can press it by accident, so it asks before any work goes. */
export function RemoveButton({ of, isEmpty, onRemove, ...button }: RemoveButtonProps) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const ask = () => {
    Keyboard.dismiss();
    setAsking(true);
  };
  const remove = () => {
    setAsking(false);
    onRemove();
  };
  return (
    <>
      <Button
        variant="secondary"
        size="round"
        icon="trash-can-outline"
        onPress={() => (isEmpty?.() ? remove() : ask())}
        {...button}
      />
      <ConfirmDialog
        open={asking}
        icon="trash-can-outline"
        tone="destructive"
        title={t(`forms.remove.${of}.title`)}
        message={t(`forms.remove.${of}.message`)}
        confirmLabel={t(`forms.remove.${of}.confirm`)}
        onConfirm={remove}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
