import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDevicePush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const channels = [{ id: 'climate', name: 'Climate alerts', isUrgent: true }];
const data = { target: { type: 'inbox' } };
const response = { notification: { request: { identifier: 'push-a', content: { data } } } };
const listener = jest.fn();

beforeEach(() => jest.resetAllMocks());

test('shows a push that arrives in the foreground', async () => {
  createDevicePush();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('has no permission when notifications are disabled in Settings', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'denied' });

  expect(await createDevicePush().hasPermission()).toBe(false);
});

test.each([
  ['requestPermission', 'requestPermissionsAsync'],
  ['fetchToken', 'getExpoPushTokenAsync'],
])("%s creates Android's channels before it calls %s", async (method, libraryFunction) => {
  let createdChannels: unknown;
  Notifications[libraryFunction].mockImplementation(async () => {
    createdChannels = [...Notifications.setNotificationChannelAsync.mock.calls];
    return {};
  });

  await createDevicePush()[method](channels);

  const expectedChannels = {
    android: [['climate', { name: 'Climate alerts', importance: 6 }]],
    ios: [],
  };
  expect(createdChannels).toEqual(expectedChannels[Platform.OS]);
});

test('does not report a repeated token as a change', () => {
  createDevicePush().watchToken(listener);
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;

  for (const token of ['first', 'first', 'second']) emitToken({ data: token });

  expect(listener).toHaveBeenCalledTimes(2);
});

describe('the tap that launched the app', () => {
  beforeEach(() => {
    Notifications.getLastNotificationResponse.mockReturnValue(response);
    createDevicePush().watchTaps(listener);
  });

  test('is reported once when it also arrives as an event', () => {
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(response);

    expect(listener.mock.calls).toEqual([[data]]);
  });

  test('is cleared, so that the next sign-in does not repeat it', () => {
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
