import { producerRoutes } from '@farm/core/api/route-table';
import { staffRoutes } from '@farm/core/api/staff-route-table';
import type { FastifyInstance } from 'fastify';

import { withSeparatePool } from './db/separate-pool';
import { createActivityHandlers } from './features/activities/handlers';
import { createAnalysisHandlers } from './features/analysis/handlers';
import { createAuthHandlers } from './features/auth/handlers';
import { createProducerGuards } from './features/auth/producer-guards';
import { createBoundaryHandlers } from './features/boundaries/handlers';
import { createCampaignHandlers } from './features/campaigns/handlers';
import { createFieldHandlers } from './features/fields/handlers';
import { createImageryHandlers } from './features/imagery/handlers';
import { createLoanHandlers } from './features/loans/handlers';
import { createNotificationHandlers } from './features/notifications/handlers';
import { createOverviewHandlers } from './features/overview/handlers';
import { createPriceHandlers } from './features/prices/handlers';
import { createProfileHandlers } from './features/profile/handlers';
import { createRecordHandlers } from './features/record/handlers';
import { createScoreHandlers } from './features/score/handlers';
import { createStaffAdminHandlers } from './features/staff/admin-handlers';
import { createApplicationHandlers } from './features/staff/application-handlers';
import { createStaffAuthHandlers } from './features/staff/auth-handlers';
import { createStaffBenefitHandlers } from './features/staff/benefit-handlers';
import { createStaffCampaignHandlers } from './features/staff/campaign-handlers';
import { createStaffPriceHandlers } from './features/staff/price-handlers';
import { createStaffGuards } from './features/staff/staff-guards';
import { createSystemHandlers } from './features/system/handlers';
import { createWeatherHandlers } from './features/weather/handlers';
import { createZoneHandlers } from './features/zones/handlers';
import { createHttpServer } from './http/http-server';
import { registerRoutes } from './http/register-routes';
import type { Services } from './services';

const SIGN_IN_CONNECTION_COUNT = 8;

/** The REST API with every feature's handlers, not yet listening. */
export async function createApi(services: Services): Promise<FastifyInstance> {
  const server = await createHttpServer(services.log, services.settings);
  // Writes that wait for the row locks of imagery jobs can use up the main pool.
  const signInServices = withSeparatePool(services, SIGN_IN_CONNECTION_COUNT);
  server.addHook('onClose', () => signInServices.pool.end());

  const producerHandlers = {
    ...createSystemHandlers(services, () => server.swagger()),
    ...createAuthHandlers(signInServices),
    ...createProfileHandlers(services),
    ...createScoreHandlers(services),
    ...createFieldHandlers(services),
    ...createBoundaryHandlers(services),
    ...createActivityHandlers(services),
    ...createImageryHandlers(services),
    ...createAnalysisHandlers(services),
    ...createZoneHandlers(services),
    ...createNotificationHandlers(services),
    ...createWeatherHandlers(services),
    ...createCampaignHandlers(services),
    ...createPriceHandlers(services),
    ...createRecordHandlers(services),
    ...createLoanHandlers(services),
    ...createOverviewHandlers(services),
  };
  const staffHandlers = {
    ...createStaffAuthHandlers(services),
    ...createStaffAdminHandlers(services),
    ...createApplicationHandlers(services),
    ...createStaffCampaignHandlers(services),
    ...createStaffPriceHandlers(services),
    ...createStaffBenefitHandlers(services),
  };
  const guards = { ...createProducerGuards(services), ...createStaffGuards(services) };
  registerRoutes(server, producerRoutes, producerHandlers, guards);
  registerRoutes(server, staffRoutes, staffHandlers, guards);
  return server;
}
