import type { scoreRoutes } from '@farm/core/score/routes';
import { getTier } from '@farm/core/score/score-rules';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { sumPoints } from './ledger';

export function createScoreHandlers({ db }: Pick<Services, 'db'>): Handlers<typeof scoreRoutes> {
  return {
    getScore: async ({ caller }) => {
      const points = await sumPoints(db, caller.ownerId);
      return { points, tier: getTier(points), benefits: [] };
    },
  };
}
