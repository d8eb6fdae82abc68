import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Push, PushChannel } from '../services/push';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export function createDevicePush(): Push {
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });

  return {
    hasPermission: async () => isGranted(await Notifications.getPermissionsAsync()),

    async requestPermission(channels) {
      await setChannels(channels);
      return isGranted(await Notifications.requestPermissionsAsync());
    },

    async fetchToken(channels) {
      await setChannels(channels);
      // The library reads the project id from `extra.eas.projectId` of app.config.ts.
      return (await Notifications.getExpoPushTokenAsync()).data;
    },

    watchArrivals(onArrival) {
      const subscription = Notifications.addNotificationReceivedListener(onArrival);
      return () => subscription.remove();
    },

    watchToken,
    watchTaps,
  };
}

// From Android 13, `granted` ignores notifications that are disabled in Settings. `status` does not.
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
}

async function setChannels(channels: PushChannel[]) {
  if (Platform.OS !== 'android') return;
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  for (const { id, name, isUrgent } of channels) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: isUrgent ? HIGH : DEFAULT,
    });
  }
}

function watchToken(onChange: () => void) {
  let lastToken: unknown;
  // Both platforms also emit the token whenever it is read, which would make `fetchToken` loop.
  const subscription = Notifications.addPushTokenListener((token) => {
    if (token.data === lastToken) return;
    lastToken = token.data;
    onChange();
  });
  return () => subscription.remove();
}

function watchTaps(onTap: (data: unknown) => void) {
  let lastIdentifier: string | undefined;
  function handleResponse({ notification: { request } }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    // A tap during launch can be both the last response and an event.
    if (request.identifier === lastIdentifier) return;
    lastIdentifier = request.identifier;
    onTap(request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
