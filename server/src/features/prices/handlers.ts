import type { priceRoutes } from '@farm/core/prices/routes';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { listRecentPrices } from './price-store';

export function createPriceHandlers({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Handlers<typeof priceRoutes> {
  return { listPrices: ({ query }) => listRecentPrices(db, query.crop, clock.getToday()) };
}
