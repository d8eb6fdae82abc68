import type { Point } from '../tile-grid';

const EQUATOR_LENGTH_M = 40_075_017;
const TRUE_SCALE_LATITUDE = 39;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const WORLD_SIZE_M = EQUATOR_LENGTH_M * Math.cos(TRUE_SCALE_LATITUDE * RADIANS_PER_DEGREE);

/**
 * The landscape lies on Web Mercator, scaled to true metres in central Türkiye. One plane for all
 * of it makes every UTM zone and the base map show the same parcels.
 */
export function projectToLand([longitude, latitude]: Point): Point {
  const mercatorY = Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE));
  return [(longitude / 360) * WORLD_SIZE_M, (mercatorY / (2 * Math.PI)) * WORLD_SIZE_M];
}
