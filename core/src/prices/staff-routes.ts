import { z } from 'zod';

import { idParamsSchema, pageQuerySchema, type RouteTable } from '../api/route';
import { calendarDateSchema } from '../calendar/calendar-date';
import { cropSchema } from '../crops/crop';
import { createTextSchema } from '../text/text-schema';
import { priceImportRoutes } from './import-routes';
import { priceInputSchema, staffPriceSchema } from './schemas';

export const staffPriceRoutes = {
  ...priceImportRoutes,
  listAllPrices: {
    method: 'GET',
    path: '/staff/api/prices',
    summary: 'Prices, newest first. `search` matches a part of the market or the grade',
    access: 'editor',
    query: pageQuerySchema.extend({
      crop: cropSchema.optional(),
      date: calendarDateSchema.optional(),
      search: createTextSchema(200).optional(),
    }),
    response: { kind: 'page', itemSchema: staffPriceSchema },
  },
  getPrice: {
    method: 'GET',
    path: '/staff/api/prices/:id',
    summary: 'One price',
    access: 'editor',
    params: idParamsSchema,
    response: { kind: 'json', schema: staffPriceSchema },
  },
  createPrice: {
    method: 'POST',
    path: '/staff/api/prices',
    summary: 'Creates a price',
    access: 'editor',
    body: priceInputSchema,
    response: { kind: 'json', schema: staffPriceSchema, status: 201 },
  },
  updatePrice: {
    method: 'PUT',
    path: '/staff/api/prices/:id',
    summary: 'Replaces a price that is still at `version`',
    access: 'editor',
    params: idParamsSchema,
    body: priceInputSchema.safeExtend({ version: z.int32() }),
    response: { kind: 'json', schema: staffPriceSchema },
  },
  deletePrice: {
    method: 'DELETE',
    path: '/staff/api/prices/:id',
    summary: 'Deletes a price',
    access: 'editor',
    params: idParamsSchema,
    response: { kind: 'empty', status: 204 },
  },
} as const satisfies RouteTable;
