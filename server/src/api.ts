import { producerRoutes } from '@farm/core/api/route-table';
import type { FastifyInstance } from 'fastify';

import { createActivityHandlers } from './features/activities/handlers';
import { createAnalysisHandlers } from './features/analysis/handlers';
import { createAuthHandlers } from './features/auth/handlers';
import { createProducerGuards } from './features/auth/producer-guards';
import { createFieldHandlers } from './features/fields/handlers';
import { createImageryHandlers } from './features/imagery/handlers';
import { createNotificationHandlers } from './features/notifications/handlers';
import { createOverviewHandlers } from './features/overview/handlers';
import { createProfileHandlers } from './features/profile/handlers';
import { createScoreHandlers } from './features/score/handlers';
import { createSystemHandlers } from './features/system/handlers';
import { createWeatherHandlers } from './features/weather/handlers';
import { createZoneHandlers } from './features/zones/handlers';
import { createHttpServer } from './http/http-server';
import { registerRoutes } from './http/register-routes';
import type { Services } from './services';

/** The REST API with every feature's handlers, not yet listening. */
export async function createApi(services: Services): Promise<FastifyInstance> {
  const server = await createHttpServer(services.log, services.settings.TRUSTED_PROXIES);
  const producerHandlers = {
    ...createSystemHandlers(services, () => server.swagger()),
    ...createAuthHandlers(services),
    ...createProfileHandlers(services),
    ...createScoreHandlers(services),
    ...createFieldHandlers(services),
    ...createActivityHandlers(services),
    ...createImageryHandlers(services),
    ...createAnalysisHandlers(services),
    ...createZoneHandlers(services),
    ...createNotificationHandlers(services),
    ...createWeatherHandlers(services),
    ...createOverviewHandlers(services),
  };
  registerRoutes(server, producerRoutes, producerHandlers, createProducerGuards(services));
  return server;
}
