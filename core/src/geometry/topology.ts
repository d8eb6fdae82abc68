import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { kinks } from '@turf/kinks';

import { unwrapLongitudes } from './bounds';
import type { Polygon, Ring } from './polygon';

/** Whether a ring crosses or touches itself. Quadratic in the vertex count. */
export function hasSelfCrossing(polygon: Polygon): boolean {
  return unwrapLongitudes(polygon).coordinates.some((ring) => countIntersections([ring]) > 0);
}

/** Whether each hole is inside the outer ring and outside the others. Quadratic in the vertex count. */
export function hasValidHoles(polygon: Polygon): boolean {
  const [outerRing = [], ...holes] = unwrapLongitudes(polygon).coordinates;
  return holes.every(
    (hole, index) =>
      hasVertexInside(hole, outerRing) &&
      !areRingsCrossing(hole, outerRing) &&
      holes.slice(0, index).every((otherHole) => areRingsDisjoint(hole, otherHole)),
  );
}

/** A linear test for rings that do not cross. It takes two vertices, since one may touch the ring. */
export function isHoleStartInside(hole: Ring, outerRing: Ring): boolean {
  return hasVertexInside(hole.slice(0, 2), outerRing);
}

function areRingsDisjoint(first: Ring, second: Ring): boolean {
  return (
    !areRingsCrossing(first, second) &&
    !hasVertexInside(first, second) &&
    !hasVertexInside(second, first)
  );
}

// OGC Simple Features lets two rings touch at one point. Rings that cross meet at two or more.
function areRingsCrossing(first: Ring, second: Ring): boolean {
  return countIntersections([first, second]) > 1;
}

function hasVertexInside(ring: Ring, container: Ring): boolean {
  const polygon: Polygon = { type: 'Polygon', coordinates: [container] };
  return ring.some((vertex) => booleanPointInPolygon(vertex, polygon, { ignoreBoundary: true }));
}

function countIntersections(rings: Ring[]): number {
  const { features } = kinks({ type: 'Polygon', coordinates: rings });
  return new Set(features.map(({ geometry }) => String(geometry.coordinates))).size;
}
