import { classifyTexture, type SoilTexture } from './texture';
import type { Topsoil } from './topsoil';

/** Water content by volume. Plants can use what lies between the two limits. */
export interface WaterLimits {
  fieldCapacityPct: number;
  wiltingPointPct: number;
}

const LOAM = { fieldCapacityPct: 25, wiltingPointPct: 12 };
const SILTY_CLAY_LOAM = { fieldCapacityPct: 33.5, wiltingPointPct: 20.5 };
const CLAY = { fieldCapacityPct: 36, wiltingPointPct: 22 };

/** Midpoints of the ranges in FAO-56 (2025 revision), Table 7.5. */
const WATER_LIMITS_BY_TEXTURE: Record<SoilTexture, WaterLimits> = {
  sand: { fieldCapacityPct: 12, wiltingPointPct: 4.5 },
  'loamy sand': { fieldCapacityPct: 15, wiltingPointPct: 6.5 },
  'sandy loam': { fieldCapacityPct: 23, wiltingPointPct: 11 },
  loam: LOAM,
  'silt loam': { fieldCapacityPct: 29, wiltingPointPct: 15 },
  silt: { fieldCapacityPct: 32, wiltingPointPct: 17 },
  'silty clay loam': SILTY_CLAY_LOAM,
  'silty clay': { fieldCapacityPct: 36, wiltingPointPct: 23 },
  clay: CLAY,
  // The table has no row for these three classes, so each borrows a similar one.
  'clay loam': SILTY_CLAY_LOAM,
  'sandy clay loam': LOAM,
  'sandy clay': CLAY,
};

/** The soil map's own limits, else those of its texture, else loam's. */
export function getWaterLimits(topsoil: Topsoil | null): WaterLimits {
  if (!topsoil) return LOAM;
  const { fieldCapacityPct, wiltingPointPct } = topsoil;
  // The map predicts each limit separately, so they can be in the wrong order.
  if (fieldCapacityPct !== null && wiltingPointPct !== null && fieldCapacityPct > wiltingPointPct) {
    return { fieldCapacityPct, wiltingPointPct };
  }
  return WATER_LIMITS_BY_TEXTURE[classifyTexture(topsoil) ?? 'loam'];
}
