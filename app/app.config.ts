import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod, XML } from 'expo/config-plugins';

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

// Expo's template and the libraries' manifests ask for these.
// WRITE_EXTERNAL_STORAGE stays: below Android 10, expo-image-picker's camera requires it.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  // Restores scheduled local notifications. A push does not need it.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  // From the install referrer library, a dependency of expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // From ShortcutBadger, a dependency of expo-notifications. The app sets no badge count.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const ANDROID_STORAGE_DOMAINS = ['database', 'external', 'file', 'root', 'sharedpref'];

/** Android 7 and 8 allow HTTP by default. A debug build's manifest allows it again, for Metro. */
function withoutCleartextTraffic(config: ExpoConfig): ExpoConfig {
  return withApplicationAttribute(config, 'android:usesCleartextTraffic', 'false');
}

/** From Android 12, `allowBackup: false` no longer stops a transfer to another phone. */
function withoutDeviceTransfer(config: ExpoConfig): ExpoConfig {
  const exclude = ANDROID_STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } }));
  const configWithRules = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: `${modConfig.modRequest.platformProjectRoot}/app/src/main/res/xml/no_extraction.xml`,
        xml: {
          'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } },
        },
      });
      return modConfig;
    },
  ]);
  return withApplicationAttribute(
    configWithRules,
    'android:dataExtractionRules',
    '@xml/no_extraction',
  );
}

function withApplicationAttribute(config: ExpoConfig, name: string, value: string): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$[name] = value;
    return modConfig;
  });
}

const appConfig: ExpoConfig = {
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
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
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

export default withoutCleartextTraffic(withoutDeviceTransfer(appConfig));
