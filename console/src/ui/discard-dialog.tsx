import { mdiPencilOffOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Dialog } from './dialog';
import { useCloseDialog } from './dialog-host';

export function DiscardDialog({
  onKeep,
  onDiscard,
}: {
  onKeep: () => void;
  onDiscard: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Dialog
      role="alertdialog"
      icon={mdiPencilOffOutline}
      tone="warning"
      title={t('common.discard.title')}
      description={t('common.discard.message')}
      onDismiss={onKeep}
      buttons={
        <>
          <Button onClick={onKeep}>{t('common.discard.keep')}</Button>
          <Button variant="destructive" onClick={onDiscard}>
            {t('common.discard.confirm')}
          </Button>
        </>
      }
    />
  );
}

/** Closes a dialog, asking first while it holds unsaved work. Draw `question` beside the dialog. */
export function useCancel(unsaved: boolean) {
  const close = useCloseDialog();
  const [asking, setAsking] = useState(false);
  return {
    cancel: unsaved ? () => setAsking(true) : close,
    question: asking && <DiscardDialog onKeep={() => setAsking(false)} onDiscard={close} />,
  };
}
