import { Dialog as Primitive } from 'radix-ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cn } from '../lib/cn';
import { Button } from './button';
import { useCloseDialog } from './dialog-host';
import { Form } from './field';
import { IconBadge } from './icon';
import { UnderHeading } from './page';
import type { Tone } from './tones';

export interface DialogHeading {
  icon: string;
  tone?: Tone;
  title: string;
  description: string;
  wide?: boolean;
}

interface DialogProps extends DialogHeading {
  role?: 'dialog' | 'alertdialog';
  /** Escape was pressed. Without this, only the dialog's buttons close it. */
  onDismiss?: () => void;
  onSubmit?: () => unknown;
  buttons: ReactNode;
  children?: ReactNode;
}

export function Dialog({
  icon,
  tone,
  title,
  description,
  wide,
  role = 'dialog',
  onDismiss,
  onSubmit,
  buttons,
  children,
}: DialogProps) {
  const [opener] = useState(document.activeElement);
  function returnFocus() {
    const target = opener?.isConnected ? opener : document.querySelector('main');
    if (target instanceof HTMLElement && document.activeElement === document.body)
      target.focus({ preventScroll: true });
  }
  return (
    <Primitive.Root open onOpenChange={onDismiss}>
      <Primitive.Portal>
        <div
          data-backdrop
          className="fixed inset-0 z-30 flex items-center justify-center bg-scrim/60 p-2 tablet:p-5"
        >
          <Primitive.Content
            role={role}
            aria-modal
            onCloseAutoFocus={returnFocus}
            onInteractOutside={(event) => event.preventDefault()}
            className={cn(
              'relative max-h-full w-full scroll-pb-[8em] scroll-pt-10 overflow-y-auto rounded-2xl bg-card shadow-2xl outline-none [container-type:inline-size] dark:border',
              wide ? 'max-w-2xl' : 'max-w-lg',
            )}
          >
            <Form onSubmit={onSubmit}>
              <div className="flex gap-4 p-4 sm:p-6 sm:pb-5">
                <IconBadge
                  icon={icon}
                  tone={tone}
                  className="hidden size-11 rounded-full sm:grid"
                />
                <div className="min-w-0">
                  <Primitive.Title className="text-lg font-semibold leading-6 text-primary">
                    {title}
                  </Primitive.Title>
                  <Primitive.Description className="mt-1 text-muted-foreground">
                    {description}
                  </Primitive.Description>
                </div>
              </div>
              <div className="space-y-4 px-4 pb-6 pt-1 empty:hidden sm:px-6">
                <UnderHeading value>{children}</UnderHeading>
              </div>
              <div className="sticky bottom-0 z-10 flex flex-wrap justify-end gap-2 border-t bg-muted px-4 py-3 *:grow sm:px-6 sm:py-4 sm:*:grow-0">
                {buttons}
              </div>
            </Form>
          </Primitive.Content>
        </div>
      </Primitive.Portal>
    </Primitive.Root>
  );
}

/** A dialog that only shows something. */
export function ViewDialog(props: DialogHeading & { children: ReactNode }) {
  const { t } = useTranslation();
  const close = useCloseDialog();
  return (
    <Dialog
      {...props}
      onDismiss={close}
      buttons={<Button onClick={close}>{t('common.close')}</Button>}
    />
  );
}
