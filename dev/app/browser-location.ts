import type { Location } from '@farm/app/src/services/location';

const POLL_INTERVAL_MS = 1000;
const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 5000 };

export const browserLocation: Location = {
  requestAccess: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'disabled'),
        POSITION_OPTIONS,
      );
    }),

  // Polled, because the browser's own watch prompts for permission and is silent at rest.
  watchPosition(onFix, onError) {
    async function readPosition() {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      if (state !== 'granted') {
        onError();
        return;
      }
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          onFix({ position: [coords.longitude, coords.latitude], accuracyM: coords.accuracy }),
        null,
        POSITION_OPTIONS,
      );
    }
    void readPosition();
    const timer = setInterval(() => void readPosition(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },

  watchHeading: () => () => undefined,

  openMapsApp({ latitude, longitude }) {
    open(`https://www.openstreetmap.org/?mlat=${latitude}&mlon=${longitude}&zoom=17`);
    return Promise.resolve();
  },
};
