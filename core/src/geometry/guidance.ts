import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { nearestPointOnLine } from '@turf/nearest-point-on-line';

import { computeBearingDeg, computeDistanceM } from './geodesic';
import type { Polygon, Position } from './polygon';

const ARRIVAL_DISTANCE_M = 15;
/** A fix whose error exceeds the arrival distance cannot confirm an arrival. */
const MAX_ACCURACY_M = ARRIVAL_DISTANCE_M;
export const MAX_FIX_AGE_MS = 10_000;

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export interface Fix {
  position: Position;
  /** The radius of uncertainty. Null when the device does not report one. */
  accuracyM: number | null;
}

export type FixQuality = 'good' | 'weak' | 'stale';

export interface Guidance {
  /** To the nearest edge, and 0 inside the polygon. */
  distanceM: number;
  /** The nearest point of the edge. Null inside the polygon. */
  target: { position: Position; bearingDeg: number } | null;
}

/** The straight line from `position` to `polygon`. A hole is outside, and its ring is an edge. */
export function computeGuidance(position: Position, polygon: Polygon): Guidance {
  if (booleanPointInPolygon(position, polygon)) return { distanceM: 0, target: null };
  const edges = { type: 'MultiLineString' as const, coordinates: polygon.coordinates };
  const nearest = nearestPointOnLine(edges, position).geometry.coordinates as Position;
  return {
    distanceM: computeDistanceM(position, nearest),
    target: { position: nearest, bearingDeg: computeBearingDeg(position, nearest) },
  };
}

export function classifyFix({ accuracyM }: Fix, ageMs: number): FixQuality {
  if (ageMs > MAX_FIX_AGE_MS) return 'stale';
  return accuracyM !== null && accuracyM <= MAX_ACCURACY_M ? 'good' : 'weak';
}

export function isArrival(distanceM: number, quality: FixQuality): boolean {
  return quality === 'good' && distanceM <= ARRIVAL_DISTANCE_M;
}

/** The nearest of the eight compass points, for a `bearingDeg` from 0 to 360. */
export function getCompassPoint(bearingDeg: number) {
  // From 337.5 degrees the index is one past the end, which is north again.
  return COMPASS_POINTS[Math.round((bearingDeg / 360) * COMPASS_POINTS.length)] ?? 'n';
}
