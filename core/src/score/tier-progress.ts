import { getNextTier, getTier, MIN_POINTS_BY_TIER } from './score-rules';

/** From 0 at the start of the current tier to 1 at the next. Always 1 at the highest tier. */
export function computeTierProgress(points: number): number {
  const nextTier = getNextTier(points);
  if (!nextTier) return 1;
  const pointsInTier = points - MIN_POINTS_BY_TIER[getTier(points)];
  return pointsInTier / (pointsInTier + nextTier.missingPoints);
}
