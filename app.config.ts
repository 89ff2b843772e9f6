import type { ExpoConfig } from 'expo/config';

const NAVY = '#00227c';
const IDENTIFIER = process.env.APP_IDENTIFIER || 'app.toeboard.mobile';
const BUILD_NUMBER = process.env.APP_BUILD_NUMBER || '1';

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

const config: ExpoConfig = {
  name: 'Toeboard',
  slug: 'toeboard',
  scheme: 'toeboard',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: en }, es: { ios: es } },
  primaryColor: NAVY,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    infoPlist: { ...en },
  },
  android: {
    package: IDENTIFIER,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    // The first to be listed have the last word.
    ['./plugins/android.ts', { authority: process.env.APP_CA_CERTIFICATE }],
    './plugins/ios.ts',
    'expo-background-task',
    ['expo-dev-client', { addGeneratedScheme: false }],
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
    // Android would mirror the English screens on a phone that is set to Arabic or Urdu.
    ['expo-localization', { supportedLocales: ['en', 'es'], supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  ],
};

export default config;
