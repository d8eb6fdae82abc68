import geographicLib from 'geographiclib-geodesic';

import { SQUARE_METERS_PER_HECTARE } from '../numbers/hectare';
import type { Polygon, Position, Ring } from './polygon';

const { WGS84 } = geographicLib.Geodesic;

/** The area on the WGS 84 ellipsoid, less the holes. Rings may have either winding. */
export function computeAreaHa({ coordinates: [outerRing = [], ...holes] }: Polygon): number {
  const holeAreaM2 = holes.reduce((sum, hole) => sum + computeRingAreaM2(hole), 0);
  return (computeRingAreaM2(outerRing) - holeAreaM2) / SQUARE_METERS_PER_HECTARE;
}

function computeRingAreaM2(ring: Ring): number {
  const accumulator = WGS84.Polygon();
  for (const [longitude, latitude] of ring) accumulator.AddPoint(latitude, longitude);
  // Unsigned, a clockwise ring would measure the rest of the Earth.
  const { area: signedAreaM2 = 0 } = accumulator.Compute(false, true);
  return Math.abs(signedAreaM2);
}

export function computeDistanceM(start: Position, end: Position): number {
  const { s12: distanceM = 0 } = WGS84.Inverse(start[1], start[0], end[1], end[0]);
  return distanceM;
}

/** The initial bearing, clockwise from true north: at least 0 and under 360. */
export function computeBearingDeg(start: Position, end: Position): number {
  const { azi1: azimuthDeg = 0 } = WGS84.Inverse(start[1], start[0], end[1], end[0]);
  return (azimuthDeg + 360) % 360;
}
