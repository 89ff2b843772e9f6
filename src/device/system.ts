import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';
import { subscribeToForeground } from './foreground';
import type { System } from './types';

export const system: System = {
  // The model, since the name that an owner gives a phone is often their own.
  deviceName: modelName ?? Platform.OS,
  // Android changes its language without restarting the app.
  get locales() {
    return getLocales().map(({ languageTag }) => languageTag);
  },
  subscribeToForeground,
  openSettings: () => Linking.openSettings(),
};
