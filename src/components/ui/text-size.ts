import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { preferences } from '~/lib/preferences';

const lineHeights = {
  13: 20,
  14: 20,
  16: 24,
  17: 24,
  18: 24,
  20: 28,
  22: 32,
  24: 32,
  28: 36,
  44: 56,
};
export type TextSize = keyof typeof lineHeights;

// Larger type gains no more points than this size does, so that a heading's words still fit.
const LARGEST_IN_PROPORTION = 17;

/** The most that the app's and the system's text sizes together may enlarge the text inside. */
export const MaxScale = createContext<number | undefined>(undefined);

/** For bars that never scroll away, which would otherwise leave no room between them. */
export const BAR_SCALE = 1.2;

const useTextScale = () => useStore(preferences, ({ textPercent }) => textPercent / 100);

/**
 * Props for a Text or a TextInput, which the system multiplies by its own setting. Classes can't do
 * this, since a phone's build fixes their sizes.
 */
export function useTextSize(size: TextSize, ownMaxScale?: number) {
  const inherited = use(MaxScale);
  const maxScale = ownMaxScale ?? inherited;
  const scale = Math.min(useTextScale(), maxScale ?? Infinity);
  const fontSize = size + Math.min(size, LARGEST_IN_PROPORTION) * (scale - 1);
  return {
    style: { fontSize, lineHeight: Math.round((lineHeights[size] * fontSize) / size) },
    maxFontSizeMultiplier: maxScale && maxScale / scale,
  };
}

/** Whether the screen holds less text than one this wide does at the standard size. */
export function useCramped(needed = 320) {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * useTextScale()) < needed;
}
