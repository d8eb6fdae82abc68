import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { type Bounds, computeBounds } from './bounds';
import type { Polygon, Position } from './polygon';

const SAMPLES_PER_SIDE = 12;

export function containsPosition(polygon: Polygon, position: Position): boolean {
  return booleanPointInPolygon(position, polygon);
}

export function areBoundsOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.west < second.east &&
    second.west < first.east &&
    first.south < second.north &&
    second.south < first.north
  );
}

/** Whether over half of `polygon` lies in `container`, estimated from a grid of sample points. */
export function isMostlyInside(polygon: Polygon, container: Polygon): boolean {
  const samples = listGridPositions(computeBounds(polygon)).filter((position) =>
    containsPosition(polygon, position),
  );
  const sharedSamples = samples.filter((position) => containsPosition(container, position));
  return sharedSamples.length > samples.length / 2;
}

function listGridPositions({ west, south, east, north }: Bounds): Position[] {
  const fractions = Array.from(
    { length: SAMPLES_PER_SIDE },
    (_value, index) => (index + 0.5) / SAMPLES_PER_SIDE,
  );
  return fractions.flatMap((x) =>
    fractions.map((y): Position => [west + x * (east - west), south + y * (north - south)]),
  );
}
