import type { Check } from './phenology/schemas';
import type { RecordedSeason } from './schemas';

export function getCropCheck({ cropCheck, cropCheckReason }: RecordedSeason): Check {
  return { verdict: cropCheck, reason: cropCheckReason };
}
