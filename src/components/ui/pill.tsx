import { View } from 'react-native';
import { cn } from '~/lib/cn';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { tones, type Tone } from './tones';

export interface PillLook {
  icon: IconName;
  tone: Tone;
}

/** A status: always a symbol and a word. */
export function Pill({ label, icon, tone }: PillLook & { label: string }) {
  return (
    <View className="max-w-full flex-row">
      <View
        className={cn(
          'shrink flex-row items-center gap-1 rounded-full border py-0.5 pl-1.5 pr-2.5',
          tones[tone].tint,
          tones[tone].edge,
        )}
      >
        <Icon name={icon} size={16} tone={tone} />
        <Text tone={tone} size={13} className="shrink font-semibold">
          {label}
        </Text>
      </View>
    </View>
  );
}
