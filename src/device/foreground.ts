import { AppState } from 'react-native';
import type { System } from './types';

export const subscribeToForeground: System['subscribeToForeground'] = (listener) => {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
};
