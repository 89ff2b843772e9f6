import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme, useColorScheme } from 'nativewind';
import { useEffect, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { Platform, useColorScheme as useSystemScheme } from 'react-native';
import { useStore } from 'zustand';
import { preferences } from '~/lib/preferences';
import { nativeColours } from '../ui/native-colours';

export const useScheme = () => useColorScheme().colorScheme ?? 'light';

/** Applies the chosen theme. On a phone the system then redraws its own parts to match. */
export function Theme({ children }: { children: ReactNode }) {
  const theme = useStore(preferences, (chosen) => chosen.theme);
  const systemIsDark = useSystemScheme() === 'dark';
  // In a browser NativeWind turns dark only when it is told to.
  const wanted = Platform.OS === 'web' && theme === 'system' && systemIsDark ? 'dark' : theme;
  useLayoutEffect(() => colorScheme.set(wanted), [wanted]);

  const scheme = useScheme();
  const { background } = nativeColours[scheme];
  // These two grounds show as a screen slides in or the phone turns.
  useEffect(() => void setBackgroundColorAsync(background), [background]);
  const navigationTheme = useMemo(() => {
    const stock = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...stock, colors: { ...stock.colors, background } };
  }, [scheme, background]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
