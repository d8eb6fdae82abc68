import type { Push } from '@farm/app/src/services/push';

const TOKEN_KEY = 'pushToken';

const watchNothing = () => () => undefined;

/** Pushes to this token end at the stand-in, whose control page lists them. */
export const browserPush: Push = {
  hasPermission: async () =>
    (await navigator.permissions.query({ name: 'notifications' })).state === 'granted',
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',
  fetchToken() {
    const token = localStorage.getItem(TOKEN_KEY) ?? `ExponentPushToken[${crypto.randomUUID()}]`;
    localStorage.setItem(TOKEN_KEY, token);
    return Promise.resolve(token);
  },
  watchToken: watchNothing,
  watchArrivals: watchNothing,
  watchTaps: watchNothing,
};
