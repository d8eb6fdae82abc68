import type { ExpoConfig } from 'expo/config';

const FRAME_COLOR = '#1C2024';

const {
  API_URL,
  APP_ID = 'com.example.farmmonitoring',
  EXPO_PROJECT_ID,
  GOOGLE_SERVICES_FILE,
} = process.env as Record<string, string | undefined>;

/** What iOS shows in its permission prompts. */
const purposeTexts = {
  tr: {
    NSLocationWhenInUseUsageDescription:
      'Konumunuz, tarlanızdaki kırmızı bölgenin yönünü ve uzaklığını göstermek için kullanılır.',
    NSCameraUsageDescription: 'Kamera, tarlada yaptığınız işin fotoğrafını çekmek için kullanılır.',
    NSPhotoLibraryUsageDescription: 'Seçtiğiniz fotoğraf, tarlada yaptığınız işin kaydına eklenir.',
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your location is used to show the direction and distance to a red zone in your field.',
    NSCameraUsageDescription: 'The camera is used to take a photo of your work in the field.',
    NSPhotoLibraryUsageDescription: 'The photo you choose is added to the record of your work.',
  },
};

const config: ExpoConfig = {
  name: 'Tarla Takip',
  slug: 'farm-monitoring-loan',
  version: '0.1.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { tr: { ios: purposeTexts.tr }, en: { ios: purposeTexts.en } },
  extra: { apiUrl: API_URL, eas: { projectId: EXPO_PROJECT_ID } },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/emblem.png', backgroundColor: FRAME_COLOR },
    // Expo's template and the libraries' manifests ask for these, and the app uses none.
    // WRITE_EXTERNAL_STORAGE stays: below Android 10, expo-image-picker's camera requires it.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ],
  },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...purposeTexts.tr,
      // A debug build loads its bundle from Metro on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: FRAME_COLOR }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/emblem.png', imageWidth: 200, backgroundColor: FRAME_COLOR },
    ],
  ],
};

export default config;
