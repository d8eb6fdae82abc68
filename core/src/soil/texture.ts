import { removeFloatError } from '../numbers/round-number';
import type { Topsoil } from './topsoil';

export const SOIL_TEXTURES = [
  'sand',
  'loamy sand',
  'sandy loam',
  'loam',
  'silt loam',
  'silt',
  'sandy clay loam',
  'clay loam',
  'silty clay loam',
  'sandy clay',
  'silty clay',
  'clay',
] as const;

export type SoilTexture = (typeof SOIL_TEXTURES)[number];

/** The USDA texture class, or null if a share is unknown. The shares need not sum to 100. */
export function classifyTexture({
  sandPct,
  siltPct,
  clayPct,
}: Pick<Topsoil, 'sandPct' | 'siltPct' | 'clayPct'>): SoilTexture | null {
  if (sandPct === null || siltPct === null || clayPct === null) return null;
  const totalPct = sandPct + siltPct + clayPct;
  const normalizeShare = (share: number) => removeFloatError((100 * share) / totalPct);
  const sand = normalizeShare(sandPct);
  const silt = normalizeShare(siltPct);
  const clay = normalizeShare(clayPct);

  // Each rule omits the conditions that the rules above it have already excluded.
  if (normalizeShare(siltPct + 1.5 * clayPct) < 15) return 'sand';
  if (normalizeShare(siltPct + 2 * clayPct) < 30) return 'loamy sand';
  if (clay >= 35 && sand > 45) return 'sandy clay';
  if (clay >= 40) return silt >= 40 ? 'silty clay' : 'clay';
  if (clay >= 20 && silt < 28 && sand > 45) return 'sandy clay loam';
  if (clay >= 27) return sand > 20 ? 'clay loam' : 'silty clay loam';
  if (silt >= 80 && clay < 12) return 'silt';
  if (silt >= 50) return 'silt loam';
  if (clay >= 7 && sand <= 52) return 'loam';
  return 'sandy loam';
}
