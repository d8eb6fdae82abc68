import type { soilRoutes } from '@farm/core/soil/routes';
import { classifyTexture } from '@farm/core/soil/texture';

import type { Handlers } from '../../http/handlers';
import { ProblemError } from '../../http/problem-error';
import type { Services } from '../../services';
import { readOwnedField } from '../fields/field-store';
import { loadTopsoils } from '../soil/soil-store';

export function createAnalysisHandlers(
  services: Pick<Services, 'db' | 'log' | 'soil'>,
): Handlers<typeof soilRoutes> {
  return {
    getFieldSoil: async ({ caller, params }) => {
      const field = await readOwnedField(services.db, caller.ownerId, params.id);
      const [topsoil] = await loadTopsoils(services, [
        { latitude: field.centerLatitude, longitude: field.centerLongitude },
      ]);
      if (!topsoil) throw new ProblemError('serviceUnavailable', 'The soil provider failed');
      return {
        texture: classifyTexture(topsoil),
        ph: topsoil.ph === null ? null : Math.round(topsoil.ph * 10) / 10,
      };
    },
  };
}
