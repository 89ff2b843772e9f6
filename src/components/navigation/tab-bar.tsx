import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, View } from 'react-native';
import { cn } from '~/lib/cn';
import { Icon, type IconName } from '../ui/icon';
import { Text } from '../ui/text';
import { BAR_SCALE } from '../ui/text-size';

const icons: Record<string, { on: IconName; off: IconName }> = {
  capture: { on: 'plus-circle', off: 'plus-circle-outline' },
  records: { on: 'clipboard-list', off: 'clipboard-list-outline' },
  documents: { on: 'folder', off: 'folder-outline' },
  me: { on: 'account-circle', off: 'account-circle-outline' },
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-background px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const selected = index === state.index;
        const tone = selected ? 'primary' : 'neutral';
        const title = descriptors[route.key]?.options.title;
        const icon = icons[route.name]?.[selected ? 'on' : 'off'];
        const open = () => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name, route.params);
        };
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={selected}
            onPress={open}
            className="min-h-16 min-w-[22%] grow items-center justify-center py-1.5 active:opacity-60"
          >
            <View
              className={cn(
                'h-8 w-16 items-center justify-center overflow-hidden rounded-2xl',
                selected && 'bg-primary/10',
              )}
            >
              {icon && <Icon name={icon} tone={tone} />}
            </View>
            <Text
              tone={tone}
              size={13}
              numberOfLines={1}
              maxScale={BAR_SCALE}
              className="font-semibold"
            >
              {title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
