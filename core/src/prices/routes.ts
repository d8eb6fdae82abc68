import { z } from 'zod';

import type { RouteTable } from '../api/route';
import { cropSchema } from '../crops/crop';
import { priceSchema } from './schemas';

export const priceRoutes = {
  listPrices: {
    method: 'GET',
    path: '/prices',
    summary: "A crop's last 90 days and latest two prices in each market and grade, newest first",
    access: 'public',
    query: z.object({ crop: cropSchema }),
    response: { kind: 'json', schema: z.array(priceSchema) },
  },
} as const satisfies RouteTable;
