import type { ApiClientOptions } from '@farm/core/api/client';
import type { ProducerApi } from '@farm/core/api/route-table';
import type { Clock } from '@farm/core/calendar/clock';

import { createRequiredContext } from '../ui/required-context';
import type { Database } from './database';
import type { Files } from './files';
import type { Ids } from './ids';
import type { Locale } from './locale';
import type { Location } from './location';
import type { MapRenderer } from './map';
import type { Network } from './network';
import type { Photos } from './photos';
import type { Push } from './push';
import type { Secrets } from './secrets';
import type { WeatherSource } from './weather-source';

/** Everything that the app needs from the device. An entry point builds it. */
export interface Services {
  /** The bank's API, with no trailing slash. */
  apiUrl: string;
  clock: Clock;
  /** `api` sends the present session's token. */
  createWeatherSource: (api: ProducerApi) => WeatherSource;
  database: Database;
  fetch: ApiClientOptions['fetch'];
  files: Files;
  ids: Ids;
  locale: Locale;
  location: Location;
  MapRenderer: MapRenderer;
  network: Network;
  photos: Photos;
  push: Push;
  secrets: Secrets;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
