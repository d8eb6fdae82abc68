import type { systemRoutes } from '@farm/core/system/routes';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { assertDatabaseReachable } from './database-health';

export function createSystemHandlers(
  { db, settings }: Pick<Services, 'db' | 'settings'>,
  buildOpenApiDocument: () => unknown,
): Handlers<typeof systemRoutes> {
  return {
    getHealth: async () => {
      await assertDatabaseReachable(db);
      return { status: 'ready' };
    },
    getAppConfig: () =>
      Promise.resolve({
        timeZone: settings.TIME_ZONE,
        mapStyleUrl: settings.MAP_STYLE_URL ?? null,
        imageryCredit: { tr: settings.IMAGERY_CREDIT_TR, en: settings.IMAGERY_CREDIT_EN },
        weatherCreditUrl: settings.WEATHER_CREDIT_URL,
      }),
    getOpenApiDocument: () => Promise.resolve(buildOpenApiDocument()),
  };
}
