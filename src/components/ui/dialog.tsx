import * as AlertDialog from '@rn-primitives/alert-dialog';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { Button } from './button';
import { IconBadge, type IconName } from './icon';
import { Text } from './text';
import { MaxScale, useCramped } from './text-size';
import type { Tone } from './tones';

interface DialogProps {
  open: boolean;
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  cancelLabel?: string;
  /** Called by the last button and by the phone's back button. */
  onCancel: () => void;
  /**
   * On a phone these render at the root, outside the screen's contexts, and one render late. A text
   * field must subscribe to its own value here, or each key is undone before its value arrives.
   */
  children?: ReactNode;
}

export function Dialog({
  open,
  icon,
  tone,
  title,
  message,
  cancelLabel,
  onCancel,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const cramped = useCramped();
  useLayoutEffect(() => {
    // KeyboardAvoidingView knows nothing of a keyboard that was up before it.
    if (open && Platform.OS !== 'web') Keyboard.dismiss();
  }, [open]);
  if (!open) return null;
  return (
    <MaxScale value={undefined}>
      <AlertDialog.Root open onOpenChange={() => onCancel()} className="absolute">
        <AlertDialog.Portal>
          <AlertDialog.Overlay
            accessibilityViewIsModal
            className="absolute inset-0 bg-scrim/60 web:fixed"
          >
            <KeyboardAvoidingView behavior="padding" className="flex-1">
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="grow items-center justify-center px-5 py-14"
              >
                <AlertDialog.Content className="w-full max-w-sm gap-3 rounded-2xl border border-border bg-card p-5">
                  <View className="mb-2 gap-2">
                    {!cramped && (
                      <IconBadge
                        name={icon}
                        tone={tone}
                        size={64}
                        className="my-1 self-center rounded-full"
                      />
                    )}
                    <AlertDialog.Title asChild>
                      <Text variant="heading" className="text-center">
                        {title}
                      </Text>
                    </AlertDialog.Title>
                    <AlertDialog.Description asChild>
                      <Text tone="neutral" className="text-center">
                        {message}
                      </Text>
                    </AlertDialog.Description>
                  </View>
                  {children}
                  <AlertDialog.Cancel asChild>
                    <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} />
                  </AlertDialog.Cancel>
                </AlertDialog.Content>
              </ScrollView>
            </KeyboardAvoidingView>
          </AlertDialog.Overlay>
        </AlertDialog.Portal>
      </AlertDialog.Root>
    </MaxScale>
  );
}

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  busy?: boolean;
  /** The dialog stays until its owner closes it. */
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  busy,
  onConfirm,
  children,
  ...dialog
}: ConfirmDialogProps) {
  return (
    <Dialog {...dialog}>
      {children}
      <Button
        variant={dialog.tone === 'destructive' ? 'destructive' : 'primary'}
        label={confirmLabel}
        busy={busy}
        onPress={() => onConfirm()}
      />
    </Dialog>
  );
}
