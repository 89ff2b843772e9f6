import { mdiPencilOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Dialog } from './dialog';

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
