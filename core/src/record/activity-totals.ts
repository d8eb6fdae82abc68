import { Decimal } from 'decimal.js';
import { z } from 'zod';

import type { Activity } from '../activities/schemas';
import { convertToKg } from '../activities/units';
import { toKurus } from '../money/money';
import { toDekar } from '../numbers/dekar';

export const activityTotalsSchema = z.object({
  /** Null when no harvest has a weight, which differs from a harvest of 0 kg. */
  harvest: z.object({ kg: z.number(), kgPerDekar: z.number() }).nullable(),
  /** Harvests that `harvest` leaves out: they have no quantity, or a unit that is not a weight. */
  unweighedHarvestCount: z.number(),
  /** Null when no activity has a cost. `kurusPerDekar` is rounded to a whole kuruş. */
  cost: z.object({ kurus: z.number(), kurusPerDekar: z.number() }).nullable(),
});

export type ActivityTotals = z.infer<typeof activityTotalsSchema>;

export function computeActivityTotals(activities: Activity[], areaHa: number): ActivityTotals {
  const areaDekar = toDekar(areaHa);
  const harvests = activities.filter(({ type }) => type === 'harvest');
  const weightsKg = harvests.flatMap((harvest) => convertToKg(harvest) ?? []);
  const kg = weightsKg.reduce((sum, weightKg) => sum.plus(weightKg), new Decimal(0)).toNumber();
  const costsKurus = activities.flatMap(({ cost }) => (cost === null ? [] : toKurus(cost)));
  const kurus = costsKurus.reduce((sum, costKurus) => sum + costKurus, 0);

  return {
    harvest: weightsKg.length > 0 ? { kg, kgPerDekar: kg / areaDekar } : null,
    unweighedHarvestCount: harvests.length - weightsKg.length,
    cost: costsKurus.length > 0 ? { kurus, kurusPerDekar: Math.round(kurus / areaDekar) } : null,
  };
}
