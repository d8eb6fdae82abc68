import { z } from 'zod';

import type { RouteTable } from '../api/route';
import { localizedTextSchema } from '../text/language';

const appConfigSchema = z.object({
  /** IANA zone in which the bank counts calendar days. */
  timeZone: z.string(),
  /** MapLibre style of the base map, or null when the bank has none. */
  mapStyleUrl: z.string().nullable(),
  /** Shown beside imagery. `{year}` stands for the year of the scene. */
  imageryCredit: localizedTextSchema,
  /** Linked beside weather data. */
  weatherCreditUrl: z.string(),
});

export type AppConfig = z.infer<typeof appConfigSchema>;

export const DEFAULT_TIME_ZONE = 'Europe/Istanbul';

export const systemRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 when the server can reach its database',
    access: 'public',
    response: { kind: 'json', schema: z.object({ status: z.literal('ready') }) },
  },
  getAppConfig: {
    method: 'GET',
    path: '/config',
    summary: 'Server settings that the app needs',
    access: 'producer',
    response: { kind: 'json', schema: appConfigSchema },
  },
  getOpenApiDocument: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'The OpenAPI 3.1 description of every route',
    access: 'public',
    response: { kind: 'json', schema: z.unknown() },
  },
} as const satisfies RouteTable;
