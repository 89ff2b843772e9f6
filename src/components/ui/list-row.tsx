import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { cn } from '~/lib/cn';
import { Icon, IconBadge, type IconName } from './icon';
import { Excerpt, Text } from './text';
import { useCramped } from './text-size';
import type { Tone } from './tones';

export interface ListRowProps extends ViewProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of the icon. */
  leading?: ReactNode;
  /** Takes the place of the chevron. In a row that can be pressed, it must not be a button. */
  trailing?: ReactNode;
  /** Draws its own card, for a row outside a RowGroup. */
  card?: boolean;
  /** Cuts the detail to one line. */
  compact?: boolean;
  onPress?: () => void;
}

/** Children, such as pills, go under the detail line. */
export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  trailing,
  card,
  compact,
  onPress,
  className,
  children,
  ...props
}: ListRowProps) {
  const row = cn(
    'min-h-16 flex-row items-center gap-3 px-4 py-3',
    card && 'rounded-2xl border border-border bg-card',
    compact && 'min-h-14 py-2',
    onPress && 'active:bg-muted',
    className,
  );
  // With large text the words get the whole width: the icon goes, and what trails moves under them.
  const cramped = useCramped();
  const Detail = compact ? Excerpt : Text;
  const content = (
    <>
      {leading ??
        (icon && !cramped && <IconBadge name={icon} tone={tone} size={compact ? 36 : 44} />)}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {detail ? <Detail variant="detail">{detail}</Detail> : null}
        {children || (cramped && trailing) ? (
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            {children}
            {cramped && trailing}
          </View>
        ) : null}
      </View>
      {!cramped && trailing}
      {onPress && trailing === undefined && !(cramped && leading) && (
        <Icon name="chevron-right" tone="neutral" className="-mr-1" />
      )}
    </>
  );
  return onPress ? (
    <Pressable role="button" onPress={onPress} className={row} {...props}>
      {content}
    </Pressable>
  ) : (
    <View className={row} {...props}>
      {content}
    </View>
  );
}
