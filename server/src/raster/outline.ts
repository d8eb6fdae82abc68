import type { Polygon } from '@farm/core/geometry/polygon';

import { type GridPoint, unprojectFromPixelGrid } from './pixel-window';

/** A pixel side, directed so that its pixel lies on the left. */
interface Edge {
  from: GridPoint;
  to: GridPoint;
  /** An index into SIDES. */
  direction: number;
}

/** Counterclockwise: the west side runs south, then the south, east and north sides follow. */
const SIDES = [
  { neighbor: [-1, 0], from: [0, 0], to: [0, 1] },
  { neighbor: [0, 1], from: [0, 1], to: [1, 1] },
  { neighbor: [1, 0], from: [1, 1], to: [1, 0] },
  { neighbor: [0, -1], from: [1, 0], to: [0, 0] },
] as const;

/**
 * Right, straight, left. Where two pixels touch only at a corner, the right turn keeps a ring on
 * one side of that corner: a hole may touch the shell, but a ring that touches itself is invalid.
 */
const TURN_ORDER = [3, 0, 1];

/** Keys are small integers that repeat every 16,384 pixels, which is more than a tile's side. */
const KEY_BITS_PER_AXIS = 14;
const KEY_AXIS_MASK = 2 ** KEY_BITS_PER_AXIS - 1;

/**
 * The exact outline of 4-connected `pixels` in the zone `epsg`, as a valid GeoJSON polygon: a
 * counterclockwise shell, then clockwise holes.
 */
export function traceOutline(pixels: readonly GridPoint[], epsg: number): Polygon {
  const edges = collectBorderEdges(pixels);
  const unvisited = new Set(edges.values());
  const rings: GridPoint[][] = [];

  for (const firstEdge of unvisited) {
    const corners: GridPoint[] = [];
    let edge = firstEdge;
    while (unvisited.delete(edge)) {
      const nextEdge = findNextEdge(edges, edge);
      if (nextEdge.direction !== edge.direction) corners.push(edge.to);
      edge = nextEdge;
    }
    rings.push([...corners, ...corners.slice(0, 1)]);
  }
  return {
    type: 'Polygon',
    coordinates: rings.map((ring) => ring.map((corner) => unprojectFromPixelGrid(epsg, corner))),
  };
}

/** The first edge belongs to the first pixel in row-major order, and so to the shell. */
function collectBorderEdges(pixels: readonly GridPoint[]) {
  const pixelKeys = new Set(pixels.map(getPointKey));
  const edges = new Map<number, Edge>();
  for (const pixel of pixels.toSorted((a, b) => a.row - b.row || a.column - b.column)) {
    for (const [direction, side] of SIDES.entries()) {
      if (pixelKeys.has(getPointKey(movePoint(pixel, side.neighbor)))) continue;
      const from = movePoint(pixel, side.from);
      edges.set(getEdgeKey(from, direction), { from, to: movePoint(pixel, side.to), direction });
    }
  }
  return edges;
}

function findNextEdge(edges: Map<number, Edge>, { to, direction }: Edge) {
  for (const turn of TURN_ORDER) {
    const edge = edges.get(getEdgeKey(to, (direction + turn) % SIDES.length));
    if (edge) return edge;
  }
  throw new Error(`The outline is open at column ${to.column}, row ${to.row}`);
}

function movePoint({ column, row }: GridPoint, [columns, rows]: readonly [number, number]) {
  return { column: column + columns, row: row + rows };
}

function getPointKey({ column, row }: GridPoint) {
  return ((row & KEY_AXIS_MASK) << KEY_BITS_PER_AXIS) | (column & KEY_AXIS_MASK);
}

function getEdgeKey(from: GridPoint, direction: number) {
  return getPointKey(from) * SIDES.length + direction;
}
