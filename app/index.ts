import { readApiUrl } from './src/device/api-url';
import { createApiWeatherSource } from './src/device/api-weather-source';
import { deviceDatabase } from './src/device/database';
import { deviceFiles } from './src/device/files';
import { deviceIds } from './src/device/ids';
import { deviceLocale } from './src/device/locale';
import { deviceLocation } from './src/device/location';
import { NativeMapRenderer } from './src/device/map/native-map-renderer';
import { createDeviceNetwork } from './src/device/network';
import { devicePhotos } from './src/device/photos';
import { createDevicePush } from './src/device/push';
import { deviceSecrets } from './src/device/secrets';
import { start } from './src/start';

start({
  apiUrl: readApiUrl(),
  clock: { now: () => new Date() },
  createWeatherSource: createApiWeatherSource,
  database: deviceDatabase,
  fetch,
  files: deviceFiles,
  ids: deviceIds,
  locale: deviceLocale,
  location: deviceLocation,
  MapRenderer: NativeMapRenderer,
  network: createDeviceNetwork(),
  photos: devicePhotos,
  push: createDevicePush(),
  secrets: deviceSecrets,
});
