import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChange } from '../api/queries';
import { Button } from './button';
import { Dialog, type DialogHeading } from './dialog';
import { useCloseDialog } from './dialog-host';
import { FailureNotice } from './notice';
import { toast } from './toast';

interface ConfirmDialogProps extends DialogHeading {
  confirmLabel: string;
  /** Something in the dialog must be ticked first. */
  unready?: boolean;
  action: () => Promise<unknown>;
  /** What the toast says afterwards. */
  done: string;
  children?: ReactNode;
}

/** Its description states the consequences. It cannot be closed while the server is answering. */
export function ConfirmDialog({
  confirmLabel,
  unready,
  action,
  done,
  children,
  ...heading
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const close = useCloseDialog();
  const { mutate, isPending, error } = useChange(action, () => {
    close();
    toast(done);
  });
  return (
    <Dialog
      {...heading}
      role="alertdialog"
      onDismiss={isPending ? undefined : close}
      onSubmit={unready ? undefined : mutate}
      buttons={
        <>
          <Button disabled={isPending} onClick={close}>
            {t('common.cancel')}
          </Button>
          <Button
            type="submit"
            busy={isPending}
            disabled={unready}
            variant={heading.tone === 'destructive' ? 'destructive' : 'primary'}
          >
            {confirmLabel}
          </Button>
        </>
      }
    >
      {children}
      <FailureNotice error={error} />
    </Dialog>
  );
}
