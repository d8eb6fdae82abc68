import type { Position, Ring } from '@farm/core/geometry/polygon';
import { sumBy } from 'es-toolkit';

/** In square degrees: positive for a left turn, negative for a right turn, and 0 on a line. */
export function computeSignedArea(first: Position, second: Position, third: Position): number {
  const crossProduct =
    (second[0] - first[0]) * (third[1] - first[1]) - (second[1] - first[1]) * (third[0] - first[0]);
  return crossProduct / 2;
}

/** In square degrees, which serves to compare areas within one field. Positive if counterclockwise. */
export function computeSignedRingArea(ring: Ring): number {
  const [origin = [0, 0]] = ring;
  return sumBy(listEdges(ring), ([start, end]) => computeSignedArea(origin, start, end));
}

export function listEdges(ring: Ring): [start: Position, end: Position][] {
  return ring.slice(1).map((end, index) => [ring[index] ?? end, end]);
}
