import { createPolygon, type Position, type Ring } from '@farm/core/geometry/polygon';
import { sumBy } from 'es-toolkit';
import TinyQueue from 'tinyqueue';

import { computeSignedArea, computeSignedRingArea } from './planar';

/** Gains and losses of land cancel out in the area, so their sum has a limit that keeps the shape. */
const MAX_MOVED_AREA_RATIO = 0.1;
/** The check for crossings is quadratic, so it covers only the last removals, which are the largest. */
const MAX_CHECKED_VERTICES = 500;

interface SimplificationLimits {
  maxVertexCount: number;
  maxAreaChangeRatio: number;
}

/** A node of a ring's circular list. */
class Vertex {
  readonly position: Position;
  previous: Vertex = this;
  next: Vertex = this;

  constructor(position: Position) {
    this.position = position;
  }
}

/** The triangle that removing `vertex` adds to or takes from the polygon. */
interface Removal {
  vertex: Vertex;
  previous: Vertex;
  next: Vertex;
  lostArea: number;
}

/**
 * Visvalingam-Whyatt over all rings at once: removes the vertex with the smallest triangle, unless
 * that would cross an edge or change the area too much. Null when the limits cannot be met.
 */
export function simplifyRings(rings: Ring[], limits: SimplificationLimits): Ring[] | null {
  const [outerRing = [], ...holes] = rings;
  const area = computeRingArea(outerRing) - sumBy(holes, computeRingArea);
  const vertexLists = rings.map((ring) => linkVertices(ring, ring !== outerRing));
  const vertices = new Set(vertexLists.flat());
  const queue = new TinyQueue(
    [...vertices].map(planRemoval),
    (first, second) => Math.abs(first.lostArea) - Math.abs(second.lostArea),
  );
  const deferredRemovals: Removal[] = [];
  let totalLostArea = 0;
  let totalMovedArea = 0;

  while (vertices.size > limits.maxVertexCount) {
    const removal = queue.pop();
    if (!removal) return null;
    const { vertex, previous, next, lostArea } = removal;
    const isStale = !vertices.has(vertex) || vertex.previous !== previous || vertex.next !== next;
    const isTriangle = next.next === previous;
    if (isStale || isTriangle) continue;

    const isAreaKept = Math.abs(totalLostArea + lostArea) < area * limits.maxAreaChangeRatio;
    if (!isAreaKept || coversOtherVertex(removal, vertices)) {
      deferredRemovals.push(removal);
      if (deferredRemovals.length > MAX_CHECKED_VERTICES) return null;
      continue;
    }
    totalLostArea += lostArea;
    totalMovedArea += Math.abs(lostArea);
    if (totalMovedArea > area * MAX_MOVED_AREA_RATIO) return null;

    vertices.delete(vertex);
    linkPair(previous, next);
    queue.push(planRemoval(previous));
    queue.push(planRemoval(next));
    for (const deferredRemoval of deferredRemovals.splice(0)) queue.push(deferredRemoval);
  }
  const keptPositions = vertexLists.map((list) =>
    list.filter((vertex) => vertices.has(vertex)).map(({ position }) => position),
  );
  return createPolygon(keptPositions).coordinates;
}

function computeRingArea(ring: Ring): number {
  return Math.abs(computeSignedRingArea(ring));
}

/** Links the vertices so that the polygon's interior is on their left. */
function linkVertices(ring: Ring, isHole: boolean): Vertex[] {
  const vertices = ring.slice(0, -1).map((position) => new Vertex(position));
  const isCounterclockwise = computeSignedRingArea(ring) > 0;
  if (isCounterclockwise === isHole) vertices.reverse();
  vertices.forEach((vertex, index) => linkPair(vertices.at(index - 1) ?? vertex, vertex));
  return vertices;
}

function linkPair(first: Vertex, second: Vertex): void {
  first.next = second;
  second.previous = first;
}

function planRemoval(vertex: Vertex): Removal {
  const { previous, position, next } = vertex;
  const lostArea = computeSignedArea(previous.position, position, next.position);
  return { vertex, previous, next, lostArea };
}

function coversOtherVertex(removal: Removal, vertices: Set<Vertex>): boolean {
  const { vertex, previous, next, lostArea } = removal;
  if (vertices.size > MAX_CHECKED_VERTICES || lostArea === 0) return false;
  const isOnInnerSide = (start: Vertex, end: Vertex, { position }: Vertex) =>
    computeSignedArea(start.position, end.position, position) * lostArea >= 0;
  return [...vertices].some(
    (other) =>
      isOnInnerSide(next, previous, other) &&
      isOnInnerSide(previous, vertex, other) &&
      isOnInnerSide(vertex, next, other) &&
      ![previous, vertex, next].includes(other),
  );
}
