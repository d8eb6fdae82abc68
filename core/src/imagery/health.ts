const GOOD_MIN_INDEX = 0.6;
const FAIR_MIN_INDEX = 0.3;

export type Health = 'good' | 'fair' | 'poor';

export function classifyHealth(meanIndex: number): Health {
  if (meanIndex >= GOOD_MIN_INDEX) return 'good';
  return meanIndex >= FAIR_MIN_INDEX ? 'fair' : 'poor';
}

/**
 * The colour stops of the overlay and its legend, evenly spaced and interpolated linearly in sRGB.
 * Each is darker than the previous one, so the order survives colour blindness.
 */
export const HEALTH_RAMP = [
  { index: 0, color: '#F3E9C6' },
  { index: 0.15, color: '#E3D58F' },
  { index: 0.3, color: '#B9C765' },
  { index: 0.45, color: '#7FB254' },
  { index: 0.6, color: '#409651' },
  { index: 0.75, color: '#137358' },
  { index: 0.9, color: '#064A4F' },
] as const;
