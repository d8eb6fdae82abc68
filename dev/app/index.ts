import { createApiWeatherSource } from '@farm/app/src/device/api-weather-source';
import { deviceIds } from '@farm/app/src/device/ids';
import { deviceLocale } from '@farm/app/src/device/locale';
import { devicePhotos } from '@farm/app/src/device/photos';
import { start } from '@farm/app/src/start';

import { browserDatabase } from './browser-database';
import { browserFiles } from './browser-files';
import { browserLocation } from './browser-location';
import { browserNetwork } from './browser-network';
import { browserPush } from './browser-push';
import { browserSecrets } from './browser-secrets';
import { loadControlClock } from './control-clock';
import { BrowserMapRenderer } from './map/browser-map-renderer';
import { acquireTabLock } from './tab-lock';

void Promise.all([loadControlClock(), acquireTabLock()]).then(([clock]) =>
  start({
    apiUrl: `${location.origin}/api`,
    clock,
    createWeatherSource: createApiWeatherSource,
    database: browserDatabase,
    fetch: (url, init) => fetch(url, init),
    files: browserFiles,
    ids: deviceIds,
    locale: deviceLocale,
    location: browserLocation,
    MapRenderer: BrowserMapRenderer,
    network: browserNetwork,
    photos: devicePhotos,
    push: browserPush,
    secrets: browserSecrets,
  }),
);
