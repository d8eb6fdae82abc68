import type { scoreRoutes } from '@farm/core/score/routes';
import type { Score } from '@farm/core/score/schemas';
import { getTier, isTierAtLeast } from '@farm/core/score/score-rules';
import { partition } from 'es-toolkit';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { listBenefits } from './benefit-store';
import { awardPoints, sumPoints } from './ledger';
import { listScoreEvents } from './point-history';

export function createScoreHandlers({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Handlers<typeof scoreRoutes> {
  async function readScore(ownerId: string): Promise<Score> {
    const points = await sumPoints(db, ownerId);
    const tier = getTier(points);
    const [benefits, benefitsAhead] = partition(await listBenefits(db), (benefit) =>
      isTierAtLeast(tier, benefit.tier),
    );
    return { points, tier, benefits, benefitsAhead };
  }

  return {
    getScore: ({ caller }) => readScore(caller.ownerId),

    listScoreEvents: ({ caller, query }) => listScoreEvents(db, caller.ownerId, query),

    recordDailyOpen: async ({ caller: { ownerId } }) => {
      const award = { ownerId, reason: 'dailyOpen' as const, sourceKey: clock.getToday() };
      await db.transaction().execute((trx) => awardPoints(trx, [award], clock.now()));
      return readScore(ownerId);
    },
  };
}
