import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { CopyBox } from './copy-box';
import { Dialog, type DialogHeading } from './dialog';
import { useCloseDialog } from './dialog-host';
import { Notice } from './notice';

interface SecretDialogProps extends DialogHeading, Record<'label' | 'secret' | 'warning', string> {
  children?: ReactNode;
}

/** What it shows is never shown again, so Escape does not close it. */
export function SecretDialog({ label, secret, warning, children, ...heading }: SecretDialogProps) {
  const { t } = useTranslation();
  const close = useCloseDialog();
  return (
    <Dialog
      {...heading}
      buttons={
        <Button variant="primary" onClick={close}>
          {t('common.done')}
        </Button>
      }
    >
      {children}
      <CopyBox label={label} text={secret} />
      <Notice tone="warning">{warning}</Notice>
    </Dialog>
  );
}
