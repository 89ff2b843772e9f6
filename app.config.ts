import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const NAVY = '#00227c';
const IDENTIFIER = 'app.toeboard.mobile';

/** What iOS shows when it asks for each permission. Android words its own questions. */
const en = {
  NSCameraUsageDescription: 'Toeboard uses the camera to photograph site work and scan asset tags.',
  NSPhotoLibraryUsageDescription:
    'Toeboard attaches the photos that you choose to your site records.',
  NSLocationWhenInUseUsageDescription:
    'Toeboard records where you are when you clock in or out, raise a defect or add a location to a form.',
  NSLocalNetworkUsageDescription:
    "Toeboard syncs with your organisation's server when that is on the site's network.",
};
const es: typeof en = {
  NSCameraUsageDescription:
    'Toeboard usa la cámara para fotografiar el trabajo en la obra y escanear las etiquetas de los equipos.',
  NSPhotoLibraryUsageDescription:
    'Toeboard adjunta a sus registros de obra las fotos que usted elija.',
  NSLocationWhenInUseUsageDescription:
    'Toeboard registra dónde está usted al marcar su entrada o salida, reportar un defecto o agregar una ubicación a un formulario.',
  NSLocalNetworkUsageDescription:
    'Toeboard se sincroniza con el servidor de su organización cuando este se encuentra en la red de la obra.',
};
const cameraPermission = en.NSCameraUsageDescription;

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
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: en }, es: { ios: es } },
  backgroundColor: '#ffffff',
  primaryColor: NAVY,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    infoPlist: { ...en },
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
        photosPermission: en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
};

export default withRoomyStorage(config);
