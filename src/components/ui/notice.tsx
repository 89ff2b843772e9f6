import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '~/lib/cn';
import { LineIcon, type IconName } from './icon';
import { Text } from './text';
import { tones, type Tone } from './tones';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  accent: 'alert-circle-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  destructive: 'alert-circle',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  className?: string;
  /** Small buttons, under the words. */
  children?: ReactNode;
}

export function Notice({
  tone = 'primary',
  icon,
  title,
  message,
  className,
  children,
}: NoticeProps) {
  return (
    <View
      role={tone === 'destructive' || tone === 'warning' ? 'alert' : 'status'}
      aria-live="polite"
      className={cn('gap-3 rounded-2xl border p-4', tones[tone].tint, tones[tone].edge, className)}
    >
      <View className="flex-row gap-3">
        <LineIcon name={icon ?? toneIcons[tone]} tone={tone} />
        <View className="flex-1">
          {title ? (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text tone={title ? undefined : tone}>{message}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}
