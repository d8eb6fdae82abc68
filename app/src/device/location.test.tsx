import * as ExpoLocation from 'expo-location';
import { Linking, Platform } from 'react-native';

import { deviceLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const subscription = { remove: jest.fn() };
const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  ExpoLocation.watchPositionAsync.mockResolvedValue(subscription);
  ExpoLocation.watchHeadingAsync.mockResolvedValue(subscription);
});

function emitPosition({ accuracy = 5, ageMs = 0 }) {
  const [, callback] = ExpoLocation.watchPositionAsync.mock.lastCall;
  callback({
    coords: { longitude: 32.8, latitude: 37.6, accuracy },
    timestamp: Date.now() - ageMs,
  });
}

test.each([
  { isEnabled: true, granted: true, expected: 'granted' },
  { isEnabled: true, granted: false, expected: 'denied' },
  { isEnabled: false, granted: true, expected: 'disabled' },
])('reports access as $expected', async ({ isEnabled, granted, expected }) => {
  ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await deviceLocation.requestAccess()).toBe(expected);
});

describe('a position watch', () => {
  test.each([
    [5, 5],
    [0, null],
    [-1, null],
  ])('reports an accuracy of %d as %s', (accuracy, accuracyM) => {
    deviceLocation.watchPosition(listener, jest.fn());

    emitPosition({ accuracy });

    expect(listener).toHaveBeenCalledWith({ position: [32.8, 37.6], accuracyM });
  });

  test('skips an old position only when it is the first', () => {
    deviceLocation.watchPosition(listener, jest.fn());

    emitPosition({ ageMs: 60_000 });
    emitPosition({ ageMs: 60_000 });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is removed when it was stopped while still starting', async () => {
    const stopWatch = deviceLocation.watchPosition(jest.fn(), jest.fn());

    stopWatch();
    await jest.advanceTimersByTimeAsync(0);

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  test('reports a failure to start', async () => {
    ExpoLocation.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));

    deviceLocation.watchPosition(jest.fn(), listener);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test.each([
  { accuracy: 3, trueHeading: 96, expected: 96 },
  { accuracy: 3, trueHeading: -1, expected: 90 },
  { accuracy: 0, trueHeading: 96, expected: null },
])(
  'true heading $trueHeading at calibration $accuracy is reported as $expected',
  ({ expected, ...heading }) => {
    deviceLocation.watchHeading(listener);
    const [callback] = ExpoLocation.watchHeadingAsync.mock.lastCall;

    callback({ ...heading, magHeading: 90 });

    expect(listener).toHaveBeenCalledWith(expected);
  },
);

test("opens the maps app by the platform's URL scheme", async () => {
  const expectedUrls = {
    android: 'geo:37.600000,32.800000?q=37.600000,32.800000(Red%20zone)',
    ios: 'maps://?ll=37.600000,32.800000&q=Red%20zone',
  };
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await deviceLocation.openMapsApp({ latitude: 37.6, longitude: 32.8 }, 'Red zone');

  expect(openUrl).toHaveBeenCalledWith(expectedUrls[Platform.OS]);
});
