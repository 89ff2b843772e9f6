import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from '~/lib/cn';
import { IconButton } from './button';
import { Overlay } from './overlay';
import { ActionBar } from './screen';
import { Text } from './text';
import { BAR_SCALE, MaxScale } from './text-size';

interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** False for a tall sheet that holds its own list. Its body then has no padding. */
  scroll?: boolean;
  footer?: ReactNode;
  className?: string;
  children: ReactNode;
}

/** It covers dialogs, so close it before opening one. */
export function Sheet({
  open,
  title,
  onClose,
  scroll = true,
  footer,
  className,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!open) return null;
  return (
    <MaxScale value={undefined}>
      <Overlay label={title} onClose={onClose}>
        <View className="flex-1 bg-scrim/60" style={{ paddingTop: insets.top }}>
          <KeyboardAvoidingView behavior="padding" className="flex-1">
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="min-h-8 grow web:outline-none"
              onPress={onClose}
            />
            <View
              onAccessibilityEscape={onClose}
              className={cn('shrink rounded-t-3xl bg-card', !scroll && 'h-full')}
              style={{
                paddingBottom: insets.bottom,
                paddingLeft: insets.left,
                paddingRight: insets.right,
              }}
            >
              <View className="flex-row items-center gap-3 px-5 pb-2 pt-4">
                <Text variant="heading" numberOfLines={3} maxScale={BAR_SCALE} className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
              {scroll ? (
                <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" className="grow-0">
                  <View className={cn('gap-3 px-5 pb-5 pt-2', className)}>{children}</View>
                </ScrollView>
              ) : (
                <View className={cn('flex-1', className)}>{children}</View>
              )}
              <ActionBar>{footer}</ActionBar>
            </View>
          </KeyboardAvoidingView>
        </View>
      </Overlay>
    </MaxScale>
  );
}
