import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '~/lib/cn';

// A browser keeps a covered screen laid out, where the keyboard could still reach it.
function Scene({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  return (
    <View className={cn('flex-1 bg-background', !focused && 'web:invisible')}>{children}</View>
  );
}

/** For a navigator's `screenLayout`. */
export const sceneLayout = ({ children }: { children: ReactNode }) => <Scene>{children}</Scene>;
