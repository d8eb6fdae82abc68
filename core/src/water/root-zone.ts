import { clamp } from 'es-toolkit';

import { removeFloatError } from '../numbers/round-number';
import type { WaterLimits } from '../soil/water-limits';

export interface RootZone {
  /** TAW: the water between field capacity and wilting point. */
  totalAvailableMm: number;
  /** RAW: the depletion above which the crop is stressed. */
  readilyAvailableMm: number;
}

/** FAO-56 equations 82 and 83. */
export function computeRootZone(
  { fieldCapacityPct, wiltingPointPct }: WaterLimits,
  rootDepthM: number,
  depletionFraction: number,
): RootZone {
  const rootDepthMm = 1000 * rootDepthM;
  const totalAvailableMm = (rootDepthMm * (fieldCapacityPct - wiltingPointPct)) / 100;
  return { totalAvailableMm, readilyAvailableMm: depletionFraction * totalAvailableMm };
}

export function isSoilMoistureLow(rootZone: RootZone, depletionMm: number): boolean {
  return removeFloatError(depletionMm - rootZone.readilyAvailableMm) > 0;
}

/** The depletion at the end of a day, by FAO-56 equation 85. Water above field capacity drains. */
export function advanceDepletion(
  rootZone: RootZone,
  startDepletionMm: number,
  day: { cropDemandMm: number; addedWaterMm: number },
): number {
  const usedWaterMm = getStressCoefficient(rootZone, startDepletionMm) * day.cropDemandMm;
  const depletionMm = startDepletionMm - day.addedWaterMm + usedWaterMm;
  return clamp(depletionMm, 0, rootZone.totalAvailableMm);
}

/** Ks, by FAO-56 equation 84. */
function getStressCoefficient(rootZone: RootZone, depletionMm: number): number {
  if (!isSoilMoistureLow(rootZone, depletionMm)) return 1;
  const { totalAvailableMm, readilyAvailableMm } = rootZone;
  return (totalAvailableMm - depletionMm) / (totalAvailableMm - readilyAvailableMm);
}
