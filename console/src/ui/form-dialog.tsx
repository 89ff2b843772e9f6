import type { ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSubmit, type Submission } from '../lib/use-submit';
import { Button } from './button';
import { Dialog, type DialogHeading } from './dialog';
import { useCloseDialog } from './dialog-host';
import { useCancel } from './discard-dialog';
import { FailureNotice } from './notice';

interface FormDialogProps<Typed extends FieldValues, Checked, Reply>
  extends DialogHeading, Submission<Typed, Checked, Reply> {
  submitLabel: string;
  children: ReactNode;
}

export function FormDialog<Typed extends FieldValues, Checked, Reply>({
  form,
  action,
  onDone,
  submitLabel,
  children,
  ...heading
}: FormDialogProps<Typed, Checked, Reply>) {
  const { t } = useTranslation();
  const close = useCloseDialog();
  const { submit, busy, unsaved, failure } = useSubmit({
    form,
    action,
    onDone(reply, values) {
      close();
      onDone(reply, values);
    },
  });
  const { cancel, question } = useCancel(unsaved);
  return (
    <>
      <Dialog
        {...heading}
        onDismiss={busy ? undefined : cancel}
        onSubmit={submit}
        buttons={
          <>
            <Button disabled={busy} onClick={cancel}>
              {t('common.cancel')}
            </Button>
            <Button type="submit" variant="primary" busy={busy}>
              {submitLabel}
            </Button>
          </>
        }
      >
        {failure && (
          <div className="sticky top-0 z-10 bg-card py-1">
            <FailureNotice error={failure} />
          </div>
        )}
        <FormProvider {...form}>{children}</FormProvider>
      </Dialog>
      {question}
    </>
  );
}
