import type { ApiClientOptions } from '@farm/core/api/client';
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
import type { Secrets } from './secrets';

/** Everything that the app needs from the device. An entry point builds it. */
export interface Services {
  /** The bank's API, with no trailing slash. */
  apiUrl: string;
  clock: Clock;
  database: Database;
  fetch: ApiClientOptions['fetch'];
  files: Files;
  ids: Ids;
  locale: Locale;
  location: Location;
  MapRenderer: MapRenderer;
  network: Network;
  photos: Photos;
  secrets: Secrets;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
