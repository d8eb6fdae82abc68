import type { Parcel } from '@farm/core/boundaries/schemas';
import {
  type BoundaryProblem,
  computeFieldAreaHa,
  findAreaProblem,
  findBoundaryProblem,
  MAX_VERTICES,
  MIN_RING_VERTICES,
} from '@farm/core/fields/boundary';
import { unwrapLongitudes } from '@farm/core/geometry/bounds';
import {
  createPolygon,
  isRingClosed,
  listVertices,
  type Polygon,
  type Position,
  type Ring,
} from '@farm/core/geometry/polygon';
import { isHoleStartInside } from '@farm/core/geometry/topology';
import { sumBy } from 'es-toolkit';

import { findCrossing } from './find-crossing';
import { simplifyRings } from './simplify-rings';

const MAX_AREA_CHANGE_RATIO = 0.005;
/** The simplifier measures on a plane. This margin covers that, and the rounding of `areaHa`. */
const AREA_CHANGE_MARGIN = 0.0005;

export type FittedBoundary = Pick<Parcel, 'polygon' | 'areaHa' | 'problem' | 'originalVertexCount'>;

/** `rings` as a field's boundary, simplified if need be, or else with the reason they cannot be one. */
export function fitBoundary(rings: Ring[]): FittedBoundary {
  const vertexLists = rings.map(listVertices);
  const polygon = createPolygon(vertexLists);
  const areaHa = computeFieldAreaHa(polygon);
  const problem = rings.every(isRingClosed) ? findBoundaryProblem(polygon) : 'ringNotClosed';
  if (problem !== 'tooManyVertices') return { polygon, areaHa, problem: problem ?? undefined };

  const result = simplifyBoundary(polygon, areaHa);
  if (typeof result === 'string') return { polygon, areaHa, problem: result };
  const originalVertexCount = sumBy(vertexLists, ({ length }) => length);
  return { polygon: result, areaHa: computeFieldAreaHa(result), originalVertexCount };
}

function simplifyBoundary(polygon: Polygon, areaHa: number): Polygon | BoundaryProblem {
  const rings = unwrapLongitudes(polygon).coordinates;
  // Checked first, because simplifying can remove a crossing and hide that the file is wrong.
  const originalProblem = findCrossing(rings) ?? findHoleProblem(rings) ?? findAreaProblem(areaHa);
  if (originalProblem) return originalProblem;

  const simplifiedRings = simplifyRings(rings, {
    maxVertexCount: MAX_VERTICES,
    maxAreaChangeRatio: MAX_AREA_CHANGE_RATIO - AREA_CHANGE_MARGIN,
  });
  if (!simplifiedRings) return 'tooManyVertices';
  const simplified: Polygon = { type: 'Polygon', coordinates: simplifiedRings.map(wrapLongitudes) };
  const problem = findBoundaryProblem(simplified);
  // Any other problem was caused by the simplification, and is not one of the file's polygon.
  if (problem === 'boundaryTooLong') return problem;
  const areaChangeRatio = Math.abs(computeFieldAreaHa(simplified) / areaHa - 1);
  return problem || areaChangeRatio >= MAX_AREA_CHANGE_RATIO ? 'tooManyVertices' : simplified;
}

/** For rings that do not cross. */
function findHoleProblem(rings: Ring[]): BoundaryProblem | null {
  // Every hole is kept. This also bounds the cost of the check below.
  if (rings.length * MIN_RING_VERTICES > MAX_VERTICES) return 'tooManyVertices';
  const [outerRing = [], ...holes] = rings;
  return holes.every((hole) => isHoleStartInside(hole, outerRing)) ? null : 'invalidHole';
}

function wrapLongitudes(ring: Ring): Ring {
  return ring.map(([longitude, latitude]): Position => [
    longitude > 180 ? longitude - 360 : longitude,
    latitude,
  ]);
}
