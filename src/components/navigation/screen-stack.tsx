import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { sceneLayout } from './scene';

const screenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  // In a browser a card takes away the size of the screen below, whose list then mounts every row.
  presentation: Platform.select({ web: 'transparentModal', default: 'card' }),
};

export function ScreenStack({ children }: { children?: ReactNode }) {
  return (
    <Stack screenOptions={screenOptions} screenLayout={sceneLayout}>
      {children}
    </Stack>
  );
}
