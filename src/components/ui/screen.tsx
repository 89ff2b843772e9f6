import { useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand';
import { cn } from '~/lib/cn';
import { ScrollOffset } from './scroll-offset';
import { BAR_SCALE, MaxScale } from './text-size';

interface ScreenBodyProps {
  /** False when the body holds its own list. It then has no padding either. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** The scrolled content, for `measureLayout` to measure against. */
  contentRef?: Ref<View>;
  className?: string;
  children?: ReactNode;
}

/** The whole of a tab's screen, since the tabs bring their own header and insets. */
export function ScreenBody({
  scroll = true,
  scrollRef,
  contentRef,
  className,
  children,
}: ScreenBodyProps) {
  const [offset] = useState(() => createStore(() => 0));
  if (!scroll) return <View className={cn('flex-1 bg-background', className)}>{children}</View>;
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => offset.setState(nativeEvent.contentOffset.y)}
      className="flex-1 bg-background"
      contentContainerClassName="grow"
    >
      <View
        ref={contentRef}
        collapsable={false}
        className={cn('grow gap-3 px-5 pb-6 pt-3', className)}
      >
        <ScrollOffset value={offset}>{children}</ScrollOffset>
      </View>
    </ScrollView>
  );
}

export function ActionBar({ children }: { children: ReactNode }) {
  if (!children) return null;
  return (
    <View className="gap-3 border-t border-border px-5 py-3">
      <MaxScale value={BAR_SCALE}>{children}</MaxScale>
    </View>
  );
}

interface ScreenProps extends ScreenBodyProps {
  /** Stays above the body. */
  header?: ReactNode;
  /** The action bar, which stays under the thumb and above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ header, footer, ...body }: ScreenProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {header}
        <ScreenBody {...body} />
        <ActionBar>{footer}</ActionBar>
      </KeyboardAvoidingView>
    </View>
  );
}
