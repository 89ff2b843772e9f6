import type { ReactNode } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { cn } from '~/lib/cn';
import { Icon } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  selected: boolean;
  /** It opens a list of values, where a plain chip turns on and off. */
  menu?: boolean;
  onPress: () => void;
}

export function Chip({ label, selected, menu = false, onPress }: ChipProps) {
  const ink = selected ? 'text-primary-foreground' : 'text-foreground';
  return (
    <Pressable
      role={menu ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={menu ? undefined : selected}
      onPress={onPress}
      className={cn(
        'min-h-12 flex-row items-center gap-1 rounded-full border px-4 active:opacity-70',
        selected ? 'border-primary bg-primary' : 'border-input bg-background',
      )}
    >
      {selected && !menu && <Icon name="check" size={18} className={ink} />}
      <Text numberOfLines={1} className={cn('font-medium', ink)}>
        {label}
      </Text>
      {menu && <Icon name="chevron-down" size={20} className={cn('-mr-1', ink)} />}
    </Pressable>
  );
}

/** Scrolls sideways from edge to edge, and brings its own gutters. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
