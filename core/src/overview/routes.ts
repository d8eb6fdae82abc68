import { z } from 'zod';

import { idParamsSchema, type RouteTable } from '../api/route';
import { fieldOverviewSchema } from './schemas';

export const overviewRoutes = {
  listFields: {
    method: 'GET',
    path: '/fields',
    summary: "The caller's fields, newest first, with their health and red-zone count",
    access: 'producer',
    response: { kind: 'json', schema: z.array(fieldOverviewSchema) },
  },
  getField: {
    method: 'GET',
    path: '/fields/:id',
    summary: 'One field with its health and red-zone count',
    access: 'producer',
    params: idParamsSchema,
    response: { kind: 'json', schema: fieldOverviewSchema },
  },
} as const satisfies RouteTable;
