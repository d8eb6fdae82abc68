import * as NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';

import { readApiUrl } from './api-url';
import { deviceIds } from './ids';
import { deviceLocale } from './locale';
import { createDeviceNetwork } from './network';
import { deviceSecrets } from './secrets';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(0xff) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ku' }, { languageCode: null }, { languageCode: 'tr' }],
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

describe('the API address', () => {
  test('loses its trailing slash', () => {
    Constants.expoConfig.extra.apiUrl = 'https://api.example.org/';

    expect(readApiUrl()).toBe('https://api.example.org');
  });

  test.each([undefined, 'http://api.example.org'])('cannot be %s', (apiUrl) => {
    Constants.expoConfig.extra.apiUrl = apiUrl;

    expect(readApiUrl).toThrow('API_URL must be set to an HTTPS URL');
  });
});

describe('the network', () => {
  test('sends no reachability probe', () => {
    createDeviceNetwork();

    const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as online %s', (isConnected, expected) => {
    const listener = jest.fn();
    createDeviceNetwork().subscribe(listener);

    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
    emitState({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenLastCalledWith(expected);
  });
});

test("an id is a version 4 UUID made from the phone's random bytes", () => {
  expect(deviceIds.createId()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});

test('a locale with no language is skipped', () => {
  expect(deviceLocale.getLanguageCodes()).toEqual(['ku', 'tr']);
});

test('a secret is stored for this device only', async () => {
  await deviceSecrets.write('session', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'value', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('a secret that cannot be decrypted is read as missing', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Could not decrypt the value'));

  expect(await deviceSecrets.read('session')).toBeNull();
});
