import { readApiUrl } from './src/device/api-url';
import { deviceIds } from './src/device/ids';
import { deviceLocale } from './src/device/locale';
import { NativeMapRenderer } from './src/device/map/native-map-renderer';
import { createDeviceNetwork } from './src/device/network';
import { deviceSecrets } from './src/device/secrets';
import { start } from './src/start';

start({
  apiUrl: readApiUrl(),
  clock: { now: () => new Date() },
  fetch,
  ids: deviceIds,
  locale: deviceLocale,
  MapRenderer: NativeMapRenderer,
  network: createDeviceNetwork(),
  secrets: deviceSecrets,
});
