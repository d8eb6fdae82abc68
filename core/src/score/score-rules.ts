import { z } from 'zod';

export const POINTS_BY_REASON = {
  fieldAdded: 10,
  activityLogged: 2,
  dailyOpen: 1,
  zoneResolved: 5,
  applicationSubmitted: 20,
} as const;

export type ScoreReason = keyof typeof POINTS_BY_REASON;

export const MAX_SCORED_FIELDS = 5;
export const MAX_SCORED_ACTIVITIES_PER_DAY = 5;

export const tierSchema = z.enum(['bronze', 'silver', 'gold']);

type Tier = z.infer<typeof tierSchema>;

const MIN_SILVER_POINTS = 200;
const MIN_GOLD_POINTS = 500;

export function getTier(points: number): Tier {
  if (points >= MIN_GOLD_POINTS) return 'gold';
  return points >= MIN_SILVER_POINTS ? 'silver' : 'bronze';
}
