import type { Position, Ring } from '@farm/core/geometry/polygon';

import { computeSignedArea, listEdges } from './planar';

/** Keeps the sweep linear. A surveyed outline needs a few comparisons for each edge. */
const MAX_COMPARISONS_PER_EDGE = 200;

interface Edge {
  ring: Ring;
  index: number;
  start: Position;
  end: Position;
  west: number;
  east: number;
  south: number;
  north: number;
}

/**
 * Sweeps rings too large for the quadratic check of a field's boundary from west to east.
 * They must have no repeated vertices. A result is certain; null is not, once the budget is spent.
 */
export function findCrossing(rings: Ring[]): 'selfCrossing' | 'invalidHole' | null {
  const edges = rings.flatMap(createEdges).sort((first, second) => first.west - second.west);
  let remainingComparisons = edges.length * MAX_COMPARISONS_PER_EDGE;
  let activeEdges: Edge[] = [];
  for (const edge of edges) {
    activeEdges = activeEdges.filter(({ east }) => east >= edge.west);
    const crossedEdge = activeEdges.find((other) => areEdgesCrossing(edge, other));
    if (crossedEdge) return crossedEdge.ring === edge.ring ? 'selfCrossing' : 'invalidHole';
    remainingComparisons -= activeEdges.length;
    if (remainingComparisons < 0) break;
    activeEdges.push(edge);
  }
  return null;
}

function createEdges(ring: Ring): Edge[] {
  return listEdges(ring).map(([start, end], index) => ({
    ring,
    index,
    start,
    end,
    west: Math.min(start[0], end[0]),
    east: Math.max(start[0], end[0]),
    south: Math.min(start[1], end[1]),
    north: Math.max(start[1], end[1]),
  }));
}

/** The edges overlap from west to east. Two rings may touch, but a ring may not touch itself. */
function areEdgesCrossing(first: Edge, second: Edge): boolean {
  if (first.south > second.north || second.south > first.north) return false;
  const separation = Math.max(compareSides(first, second), compareSides(second, first));
  if (first.ring !== second.ring) return separation < 0;
  const indexDistance = Math.abs(first.index - second.index);
  const areAdjacent = indexDistance === 1 || indexDistance === first.ring.length - 2;
  return separation <= 0 && !areAdjacent;
}

/** -1 when the ends of `other` lie on opposite sides of the edge's line, 0 when one is on it, else 1. */
function compareSides({ start, end }: Edge, other: Edge): number {
  return Math.sign(
    computeSignedArea(start, end, other.start) * computeSignedArea(start, end, other.end),
  );
}
