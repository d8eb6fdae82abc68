import type { systemRoutes } from '@farm/core/system/routes';
import { sql } from 'kysely';

import type { Handlers } from '../../http/handlers';
import { ProblemError } from '../../http/problem-error';
import type { Services } from '../../services';

export function createSystemHandlers(
  { db, settings }: Pick<Services, 'db' | 'settings'>,
  buildOpenApiDocument: () => unknown,
): Handlers<typeof systemRoutes> {
  return {
    getHealth: async () => {
      try {
        await sql`select`.execute(db);
      } catch (cause) {
        throw new ProblemError('serviceUnavailable', 'The database is unreachable', { cause });
      }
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
