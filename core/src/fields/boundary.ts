import { z } from 'zod';

import { computeCenter } from '../geometry/bounds';
import { computeAreaHa, computeDistanceM } from '../geometry/geodesic';
import {
  createPolygon,
  isRingClosed,
  listVertices,
  type Polygon,
  type Position,
} from '../geometry/polygon';
import { hasSelfCrossing, hasValidHoles } from '../geometry/topology';

export const MIN_RING_VERTICES = 3;
/** Over all rings, holes included. */
export const MAX_VERTICES = 100;
/** Rings plus positions, repeated ones included. A larger input is refused before it is parsed. */
const MAX_INPUT_ELEMENTS = 5000;
const MIN_AREA_HA = 0.1;
const MAX_AREA_HA = 1000;
/** Imagery is read over a field's bounds, which a sliver of valid area could stretch without limit. */
const MAX_LENGTH_M = 20_000;

export const boundaryProblemSchema = z.enum([
  'invalidPolygon',
  'tooFewVertices',
  'tooManyVertices',
  'ringNotClosed',
  'selfCrossing',
  'invalidHole',
  'areaTooSmall',
  'areaTooLarge',
  'boundaryTooLong',
]);

export type BoundaryProblem = z.infer<typeof boundaryProblemSchema>;

/** The first rule of a field's boundary that `polygon` breaks, or null. */
export function findBoundaryProblem(polygon: Polygon): BoundaryProblem | null {
  const vertexLists = polygon.coordinates.map(listVertices);
  if (vertexLists.length === 0) return 'tooFewVertices';
  if (vertexLists.some(({ length }) => length < MIN_RING_VERTICES)) return 'tooFewVertices';
  // This check bounds the cost of the quadratic ones below.
  if (vertexLists.flat().length > MAX_VERTICES) return 'tooManyVertices';
  if (!polygon.coordinates.every(isRingClosed)) return 'ringNotClosed';

  const boundary = createPolygon(vertexLists);
  if (hasSelfCrossing(boundary)) return 'selfCrossing';
  if (!hasValidHoles(boundary)) return 'invalidHole';

  const areaProblem = findAreaProblem(computeFieldAreaHa(boundary));
  return areaProblem ?? (isTooLong(boundary) ? 'boundaryTooLong' : null);
}

export function findAreaProblem(areaHa: number): BoundaryProblem | null {
  if (areaHa < MIN_AREA_HA) return 'areaTooSmall';
  return areaHa > MAX_AREA_HA ? 'areaTooLarge' : null;
}

/** Rounded to a square meter, so that the limits apply to the figure that is stored. */
export function computeFieldAreaHa(boundary: Polygon): number {
  return Number(computeAreaHa(boundary).toFixed(4));
}

function isTooLong(boundary: Polygon): boolean {
  const { longitude, latitude } = computeCenter(boundary);
  return boundary.coordinates
    .flat()
    .some((vertex) => computeDistanceM([longitude, latitude], vertex) > MAX_LENGTH_M / 2);
}

// GeoJSON allows an altitude, which is dropped.
const inputPositionSchema = z
  .tuple([z.number().min(-180).max(180), z.number().min(-90).max(90), z.number().optional()])
  .transform(([longitude, latitude]): Position => [longitude, latitude]);

const inputRingsSchema = z.array(z.array(inputPositionSchema));

const inputPolygonSchema = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(z.unknown()),
});

function parseBoundary(value: unknown): Polygon | BoundaryProblem {
  const uncheckedRings = inputPolygonSchema.safeParse(value).data?.coordinates;
  if (!uncheckedRings) return 'invalidPolygon';
  if (uncheckedRings.length + uncheckedRings.flat().length > MAX_INPUT_ELEMENTS)
    return 'tooManyVertices';
  const { data: coordinates } = inputRingsSchema.safeParse(uncheckedRings);
  if (!coordinates) return 'invalidPolygon';
  const problem = findBoundaryProblem({ type: 'Polygon', coordinates });
  return problem ?? createPolygon(coordinates.map(listVertices));
}

/** Reports one `BoundaryProblem`, however many positions are invalid. Drops repeated points. */
export const boundarySchema = z
  .custom<Polygon>()
  .transform((value, context) => {
    const result = parseBoundary(value);
    if (typeof result !== 'string') return result;
    context.addIssue(result);
    return value;
  })
  .meta({
    type: 'object',
    description: `A GeoJSON Polygon of ${MIN_RING_VERTICES} to ${MAX_VERTICES} vertices and ${MIN_AREA_HA} to ${MAX_AREA_HA} ha`,
  });
