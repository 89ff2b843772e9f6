import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const NAVY = '#00227c';
const IDENTIFIER = 'app.toeboard.mobile';
const cameraPermission = 'Toeboard uses the camera to photograph site work and scan asset tags.';

/** Android stops AsyncStorage at 6 MB, which a few weeks of records would fill. */
const withRoomyStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '1024',
    );
    return gradle;
  });

const config: ExpoConfig = {
  name: 'Toeboard',
  slug: 'toeboard',
  scheme: 'toeboard',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  backgroundColor: '#ffffff',
  primaryColor: NAVY,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Toeboard syncs with your organisation's server when that is on the site's network.",
    },
  },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: 'Toeboard attaches the photos that you choose to your site records.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Toeboard records where you are when you clock in or out, raise a defect or add a location to a form.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
};

export default withRoomyStorage(config);
