import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '~/lib/cn';
import { formatDateTime } from '~/lib/format';
import { useProject } from '~/providers/workspace';
import { IconBadge } from '../ui/icon';
import type { PillLook } from '../ui/pill';
import { Text } from '../ui/text';

interface TimelineEntryProps extends PillLook {
  title: string;
  at: string;
  note?: string | null;
  last: boolean;
  children?: ReactNode;
}

export function TimelineEntry({ icon, tone, title, at, note, last, children }: TimelineEntryProps) {
  const { timeZone } = useProject();
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <IconBadge name={icon} tone={tone} size={36} className="mt-0.5 rounded-full" />
        {!last && <View className="mt-0.5 w-0.5 flex-1 bg-border" />}
      </View>
      <View className={cn('flex-1 gap-2', !last && 'pb-5')}>
        <View>
          <Text variant="strong">{title}</Text>
          <Text variant="detail">{formatDateTime(at, timeZone)}</Text>
        </View>
        {note ? (
          <View className="rounded-xl bg-muted px-3 py-2">
            <Text selectable>{note}</Text>
          </View>
        ) : null}
        {children}
      </View>
    </View>
  );
}
