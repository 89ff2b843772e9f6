import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from './icon';

const TURN_MS = 900;

export function Spinner({ size, className }: { size?: number; className?: string }) {
  const degrees = useSharedValue(0);
  useEffect(() => {
    degrees.set(withRepeat(withTiming(360, { duration: TURN_MS, easing: Easing.linear }), -1));
  }, [degrees]);
  const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  return (
    <Animated.View style={turning}>
      <Icon name="loading" size={size} className={className} />
    </Animated.View>
  );
}
