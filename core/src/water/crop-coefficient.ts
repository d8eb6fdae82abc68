import { clamp } from 'es-toolkit';

import type { CropFigures } from '../crops/crop-table';

/** Kc by FAO-56 equation 66. The sowing day is day 1, and Kc stays at its end value after the last. */
export function getCropCoefficient(
  { kc, stageDays }: Pick<CropFigures, 'kc' | 'stageDays'>,
  growthDay: number,
): number {
  const lastMidStageDay = stageDays.initial + stageDays.development + stageDays.mid;
  return growthDay <= lastMidStageDay
    ? interpolateClamped(
        kc.initial,
        kc.mid,
        (growthDay - stageDays.initial) / stageDays.development,
      )
    : interpolateClamped(kc.mid, kc.end, (growthDay - lastMidStageDay) / stageDays.late);
}

function interpolateClamped(start: number, end: number, fraction: number): number {
  return start + (end - start) * clamp(fraction, 0, 1);
}
