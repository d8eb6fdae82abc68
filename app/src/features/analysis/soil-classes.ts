import type { SoilTexture } from '@farm/core/soil/texture';

export const TEXTURE_GROUPS = ['light', 'medium', 'heavy'] as const;

export const GROUPS_BY_TEXTURE: Record<SoilTexture, (typeof TEXTURE_GROUPS)[number]> = {
  sand: 'light',
  'loamy sand': 'light',
  'sandy loam': 'light',
  loam: 'medium',
  'silt loam': 'medium',
  silt: 'medium',
  'sandy clay loam': 'medium',
  'clay loam': 'heavy',
  'silty clay loam': 'heavy',
  'sandy clay': 'heavy',
  'silty clay': 'heavy',
  clay: 'heavy',
};

export const PH_CLASSES = ['acidic', 'neutral', 'alkaline'] as const;

const MIN_NEUTRAL_PH = 6.5;
const MAX_NEUTRAL_PH = 7.5;

export function classifyPh(ph: number): (typeof PH_CLASSES)[number] {
  if (ph < MIN_NEUTRAL_PH) return 'acidic';
  return ph > MAX_NEUTRAL_PH ? 'alkaline' : 'neutral';
}
