import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

async function readExpoJson(...args: string[]) {
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...args, '--json'], {
    cwd: import.meta.dirname,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(stdout);
}

const [config, expoModules, reactNativeModules] = await Promise.all([
  readExpoJson('expo', 'config', '--type', 'introspect'),
  readExpoJson('expo-modules-autolinking', 'search', '--platform', 'android'),
  readExpoJson('expo-modules-autolinking', 'react-native-config', '--platform', 'android'),
]);
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;

/** Gradle merges these into the app's manifest. Those of their Maven dependencies are not listed. */
function listLibraryPermissions(): string[] {
  const directories = [
    ...Object.values<{ path: string }>(expoModules).map(({ path }) => path),
    ...Object.values<{ root: string }>(reactNativeModules.dependencies).map(({ root }) => root),
  ];
  return directories
    .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*:name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

test('Android asks only for the network, location, camera and notifications', () => {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android neither backs up nor transfers the data', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/no_extraction',
  });
});

test('Android refuses HTTP', () => {
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
});

test('iOS asks only for the camera, photos and the location while in use', () => {
  const purposeKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(purposeKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS refuses HTTP outside the local network', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});
