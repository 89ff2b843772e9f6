import { cssInterop } from 'nativewind';
import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { G } from 'react-native-svg';

/** An SVG group whose `text-*` class is the `currentColor` of its shapes. */
export function Ink(props: { className: string; style?: TextStyle; children: ReactNode }) {
  return <G {...props} />;
}

cssInterop(Ink, { className: 'style' });
