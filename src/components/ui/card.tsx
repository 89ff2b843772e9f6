import { Children, isValidElement, type ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { cn } from '~/lib/cn';
import { Text } from './text';

const CARD = 'gap-3 rounded-2xl border border-border bg-card p-4';

export function Card({ onPress, className, ...props }: ViewProps & { onPress?: () => void }) {
  if (!onPress) return <View className={cn(CARD, className)} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={cn(CARD, 'active:bg-muted', className)}
      {...props}
    />
  );
}

/** Rows in one card, with a line between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card className="gap-0 overflow-hidden p-0">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={cn('border-border', index > 0 && 'border-t')}>
            {row}
          </View>
        ))}
    </Card>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={title} className="gap-3">
      <Text variant="heading">{title}</Text>
      {children}
    </View>
  );
}
