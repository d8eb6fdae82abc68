import { computeDistanceM } from '@farm/core/geometry/geodesic';
import { createPolygon, type Polygon, type Position } from '@farm/core/geometry/polygon';

export const EMPTY_BOUNDARY = createPolygon([[]]);

/** Keeps repeated points, so that an index stays valid while one point is dragged over another. */
export function getOuterVertices({ coordinates: [outerRing = []] }: Polygon): Position[] {
  return outerRing.slice(0, -1);
}

export function appendVertex(boundary: Polygon, position: Position): Polygon {
  return replaceOuterVertices(boundary, [...getOuterVertices(boundary), position]);
}

/** Inserts `position` into the edge that it lengthens least. */
export function insertVertex(boundary: Polygon, position: Position): Polygon {
  const vertices = getOuterVertices(boundary);
  const addedLengthsM = vertices.map((start, index) => {
    const end = vertices[(index + 1) % vertices.length] ?? start;
    const newLengthM = computeDistanceM(start, position) + computeDistanceM(position, end);
    return newLengthM - computeDistanceM(start, end);
  });
  const edgeIndex = addedLengthsM.indexOf(Math.min(...addedLengthsM));
  vertices.splice(edgeIndex + 1, 0, position);
  return replaceOuterVertices(boundary, vertices);
}

export function moveVertex(boundary: Polygon, index: number, position: Position): Polygon {
  const vertices = getOuterVertices(boundary);
  vertices[index] = position;
  return replaceOuterVertices(boundary, vertices);
}

export function removeVertex(boundary: Polygon, index: number): Polygon {
  const vertices = getOuterVertices(boundary);
  vertices.splice(index, 1);
  return replaceOuterVertices(boundary, vertices);
}

function replaceOuterVertices(boundary: Polygon, vertices: Position[]): Polygon {
  const holes = boundary.coordinates.slice(1);
  return { type: 'Polygon', coordinates: [...createPolygon([vertices]).coordinates, ...holes] };
}
