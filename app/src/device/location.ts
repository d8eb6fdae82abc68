import { type Fix, MAX_FIX_AGE_MS } from '@farm/core/geometry/guidance';
import * as ExpoLocation from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { Location } from '../services/location';

const WATCH_OPTIONS: ExpoLocation.LocationOptions = {
  accuracy: ExpoLocation.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android would offer network positioning, and reject the watch if declined. GPS alone suffices.
  mayShowUserSettingsDialog: false,
};

export const deviceLocation: Location = {
  async requestAccess() {
    // Checked first, because iOS reports the permission as denied while location is switched off.
    if (!(await ExpoLocation.hasServicesEnabledAsync())) return 'disabled';
    const { granted } = await ExpoLocation.requestForegroundPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  watchPosition(onFix, onError) {
    let isFirstUpdate = true;
    function handleUpdate({ coords, timestamp }: ExpoLocation.LocationObject) {
      // A watch may start with a cached position. Later timestamps are not checked, because the
      // phone's clock may differ from GPS time.
      const isCached = isFirstUpdate && Date.now() - timestamp > MAX_FIX_AGE_MS;
      isFirstUpdate = false;
      if (!isCached) onFix(toFix(coords));
    }
    const subscription = ExpoLocation.watchPositionAsync(WATCH_OPTIONS, handleUpdate, onError);
    return createUnsubscribe(subscription, onError);
  },

  watchHeading(onHeading) {
    const subscription = ExpoLocation.watchHeadingAsync((heading) =>
      onHeading(toHeadingDeg(heading)),
    );
    return createUnsubscribe(subscription, () => onHeading(null));
  },

  async openMapsApp({ latitude, longitude }, label) {
    const point = `${latitude.toFixed(6)},${longitude.toFixed(6)}`;
    const name = encodeURIComponent(label);
    await Linking.openURL(
      Platform.OS === 'ios' ? `maps://?ll=${point}&q=${name}` : `geo:${point}?q=${point}(${name})`,
    );
  },
};

function toFix({ longitude, latitude, accuracy }: ExpoLocation.LocationObjectCoords): Fix {
  // An unknown accuracy is 0 on Android and negative on iOS.
  const accuracyM = accuracy !== null && accuracy > 0 ? accuracy : null;
  return { position: [longitude, latitude], accuracyM };
}

function toHeadingDeg({ accuracy, trueHeading, magHeading }: ExpoLocation.LocationHeadingObject) {
  // Level 0 is an uncalibrated compass. `trueHeading` is -1 until the declination is known.
  if (accuracy <= 0) return null;
  return trueHeading < 0 ? magHeading : trueHeading;
}

/** The returned function also stops a watch that has not finished starting. */
function createUnsubscribe(
  pendingSubscription: Promise<ExpoLocation.LocationSubscription>,
  onError: () => void,
) {
  const settledSubscription = pendingSubscription.catch(onError);
  return () => void settledSubscription.then((subscription) => subscription?.remove());
}
