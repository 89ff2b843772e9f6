import * as ExpoLocation from 'expo-location';
import type { Location } from './types';

export const location: Location = {
  requestPermission: async () => (await ExpoLocation.requestForegroundPermissionsAsync()).granted,
  servicesEnabled: () => ExpoLocation.hasServicesEnabledAsync(),
  async currentFix() {
    const { coords, timestamp, mocked } = await ExpoLocation.getCurrentPositionAsync({
      accuracy: ExpoLocation.Accuracy.High,
      // Android would ask for network location, and give no GPS fix either if that is declined.
      mayShowUserSettingsDialog: false,
    });
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      takenAtMs: timestamp,
      mocked: mocked ?? false,
    };
  },
};
