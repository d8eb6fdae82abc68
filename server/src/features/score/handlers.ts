import type { scoreRoutes } from '@farm/core/score/routes';
import { getTier } from '@farm/core/score/score-rules';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { awardPoints, sumPoints } from './ledger';

export function createScoreHandlers({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Handlers<typeof scoreRoutes> {
  async function readScore(ownerId: string) {
    const points = await sumPoints(db, ownerId);
    return { points, tier: getTier(points), benefits: [] };
  }

  return {
    getScore: ({ caller }) => readScore(caller.ownerId),

    recordDailyOpen: async ({ caller: { ownerId } }) => {
      const award = { ownerId, reason: 'dailyOpen' as const, sourceKey: clock.getToday() };
      await db.transaction().execute((trx) => awardPoints(trx, [award], clock.now()));
      return readScore(ownerId);
    },
  };
}
