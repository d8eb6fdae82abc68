import type { analysisRoutes } from '@farm/core/analysis/routes';
import { describeTopsoil } from '@farm/core/soil/describe-topsoil';
import type { soilRoutes } from '@farm/core/soil/routes';

import type { Handlers } from '../../http/handlers';
import { ProblemError } from '../../http/problem-error';
import type { Services } from '../../services';
import { getFieldCenter, readOwnedField } from '../fields/field-store';
import { loadTopsoils } from '../soil/soil-store';
import type { MeteredWeatherServices } from '../weather/metered-weather';
import { analyzeField } from './field-analysis';
import { buildOutlook } from './outlook';

export function createAnalysisHandlers(
  services: MeteredWeatherServices & Pick<Services, 'soil'>,
): Handlers<typeof soilRoutes & typeof analysisRoutes> {
  return {
    getFieldSoil: async ({ caller, params }) => {
      const field = await readOwnedField(services.db, caller.ownerId, params.id);
      const [topsoil] = await loadTopsoils(services, [getFieldCenter(field)]);
      if (!topsoil) throw new ProblemError('serviceUnavailable', 'The soil provider failed');
      return describeTopsoil(topsoil);
    },

    getFieldAnalysis: async ({ caller, params, query }) => {
      const field = await readOwnedField(services.db, caller.ownerId, params.id);
      return analyzeField(services, field, query.seasonStart);
    },

    getOutlook: ({ caller }) => buildOutlook(services, caller.ownerId),
  };
}
