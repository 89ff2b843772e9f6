import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { cn } from '~/lib/cn';
import { Card } from './card';

const PULSE_MS = 800;

function Skeleton({ className }: { className: string }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_MS }), -1, true));
  }, [opacity]);
  const pulsing = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={pulsing}>
      <View className={cn('rounded-md bg-border', className)} />
    </Animated.View>
  );
}

export function ListSkeleton({ rows = 4, className }: { rows?: number; className?: string }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className={cn('gap-3', className)}
    >
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} className="flex-row items-center">
          <Skeleton className="h-11 w-11 rounded-xl" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/4" />
            <Skeleton className="h-3 w-1/2" />
          </View>
        </Card>
      ))}
    </View>
  );
}
