import type { ApiClientOptions } from '@farm/core/api/client';
import type { Clock } from '@farm/core/calendar/clock';

import { createRequiredContext } from '../ui/required-context';
import type { Ids } from './ids';
import type { Locale } from './locale';
import type { MapRenderer } from './map';
import type { Network } from './network';
import type { Secrets } from './secrets';

/** Everything that the app needs from the device. An entry point builds it. */
export interface Services {
  /** The bank's API, with no trailing slash. */
  apiUrl: string;
  clock: Clock;
  fetch: ApiClientOptions['fetch'];
  ids: Ids;
  locale: Locale;
  MapRenderer: MapRenderer;
  network: Network;
  secrets: Secrets;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
