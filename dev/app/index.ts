import { deviceIds } from '@farm/app/src/device/ids';
import { deviceLocale } from '@farm/app/src/device/locale';
import { start } from '@farm/app/src/start';

import { browserNetwork } from './browser-network';
import { browserSecrets } from './browser-secrets';
import { loadControlClock } from './control-clock';
import { BrowserMapRenderer } from './map/browser-map-renderer';

void loadControlClock().then((clock) =>
  start({
    apiUrl: `${location.origin}/api`,
    clock,
    fetch: (url, init) => fetch(url, init),
    ids: deviceIds,
    locale: deviceLocale,
    MapRenderer: BrowserMapRenderer,
    network: browserNetwork,
    secrets: browserSecrets,
  }),
);
