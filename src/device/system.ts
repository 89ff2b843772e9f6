import { modelName } from 'expo-device';
import { Linking, Platform } from 'react-native';
import { subscribeToForeground } from './foreground';
import type { System } from './types';

export const system: System = {
  // The model, since the name that an owner gives a phone is often their own.
  deviceName: modelName ?? Platform.OS,
  subscribeToForeground,
  openSettings: () => Linking.openSettings(),
};
