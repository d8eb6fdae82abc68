import { z } from 'zod';

export const scoreReasonSchema = z.enum([
  'fieldAdded',
  'activityLogged',
  'dailyOpen',
  'zoneResolved',
  'applicationSubmitted',
]);

export type ScoreReason = z.infer<typeof scoreReasonSchema>;

export const POINTS_BY_REASON: Record<ScoreReason, number> = {
  fieldAdded: 10,
  activityLogged: 2,
  dailyOpen: 1,
  zoneResolved: 5,
  applicationSubmitted: 20,
};

export const MAX_SCORED_FIELDS = 5;
export const MAX_SCORED_ACTIVITIES_PER_DAY = 5;

export const tierSchema = z.enum(['bronze', 'silver', 'gold']);

export type Tier = z.infer<typeof tierSchema>;

export const MIN_POINTS_BY_TIER: Record<Tier, number> = { bronze: 0, silver: 200, gold: 500 };

export function getTier(points: number): Tier {
  if (points >= MIN_POINTS_BY_TIER.gold) return 'gold';
  return points >= MIN_POINTS_BY_TIER.silver ? 'silver' : 'bronze';
}

/** Null at the highest tier. */
export function getNextTier(points: number): { tier: Tier; missingPoints: number } | null {
  const tier = tierSchema.options.find((option) => points < MIN_POINTS_BY_TIER[option]);
  return tier ? { tier, missingPoints: MIN_POINTS_BY_TIER[tier] - points } : null;
}

export function isTierAtLeast(tier: Tier, minTier: Tier): boolean {
  return MIN_POINTS_BY_TIER[tier] >= MIN_POINTS_BY_TIER[minTier];
}
