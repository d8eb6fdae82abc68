import type { ExpoConfig } from 'expo/config';

const FRAME_COLOR = '#1C2024';

const { API_URL, APP_ID = 'com.example.farmmonitoring' } = process.env as Record<
  string,
  string | undefined
>;

const config: ExpoConfig = {
  name: 'Tarla Takip',
  slug: 'farm-monitoring-loan',
  version: '0.1.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { apiUrl: API_URL },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/emblem.png', backgroundColor: FRAME_COLOR },
    // Expo's template and the libraries' manifests ask for these, and the app uses none.
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // A debug build loads its bundle from Metro on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/emblem.png', imageWidth: 200, backgroundColor: FRAME_COLOR },
    ],
  ],
};

export default config;
