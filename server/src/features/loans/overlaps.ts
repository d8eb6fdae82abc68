import { type Bounds, computeBounds, unwrapLongitudes } from '@farm/core/geometry/bounds';
import { computeAreaHa } from '@farm/core/geometry/geodesic';
import { createPolygon, type Polygon, polygonSchema } from '@farm/core/geometry/polygon';
import type { Overlap } from '@farm/core/loans/review-schemas';
import type { Submission } from '@farm/core/loans/schemas';
import { roundNumber } from '@farm/core/numbers/round-number';
import { intersect } from '@turf/intersect';
import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { buildOverlapCondition } from '../imagery/bounding-box';

/** Of the smaller field, so that a boundary drawn around many small fields is flagged too. */
const MAX_UNFLAGGED_OVERLAP_PCT = 20;
/** Keeps the clipping linear when one boundary was drawn hundreds of times. */
const MAX_OVERLAPS_PER_FIELD = 5;

interface Boundary {
  id: string;
  ownerId: string;
  name: string;
  polygon: Polygon;
  areaHa: number;
  bounds: Bounds;
}

/**
 * The overlaps of each of `frozenFields`, by its id: with anyone's present fields, and with the
 * other frozen ones, so that a deletion or a redraw after submission hides nothing.
 */
export async function findOverlaps(
  db: Database,
  ownerId: string,
  frozenFields: Submission['fields'],
): Promise<Map<string, Overlap[]>> {
  const boundaries = frozenFields.map((field) => addBounds({ ...field, ownerId }));
  const overlapsByFieldId = new Map<string, Overlap[]>();
  // A query for each field holds only its neighbors in memory, and lets other requests run between.
  for (const boundary of boundaries) {
    const candidates = [...(await listNeighbors(db, boundary)), ...boundaries];
    overlapsByFieldId.set(boundary.id, measureOverlaps(boundary, candidates));
  }
  return overlapsByFieldId;
}

/** Other accounts' fields come first, largest first, so that lesser ones cannot use up the limit. */
async function listNeighbors(db: Database, { ownerId, bounds }: Boundary): Promise<Boundary[]> {
  const fields = await db
    .selectFrom('fields')
    .select(['id', 'ownerId', 'name', 'areaHa', sql<Polygon>`polygon`.as('polygon')])
    .where(buildOverlapCondition('bounds', bounds))
    .orderBy((eb) => eb('ownerId', '=', ownerId))
    .orderBy('areaHa', 'desc')
    .orderBy('sequenceNumber')
    .execute();
  return fields.map(addBounds);
}

function addBounds(field: Omit<Boundary, 'bounds'>): Boundary {
  return { ...field, bounds: computeBounds(field.polygon) };
}

function measureOverlaps(boundary: Boundary, candidates: Boundary[]): Overlap[] {
  const overlapsById = new Map<string, Overlap>();
  for (const other of candidates) {
    const isOwnField = other.ownerId === boundary.ownerId;
    if ((isOwnField && other.id === boundary.id) || overlapsById.has(other.id)) continue;
    const smallerAreaHa = Math.min(boundary.areaHa, other.areaHa);
    const upperBoundHa = computeSharedBoundsAreaHa(boundary.bounds, other.bounds);
    if (computeSharePct(upperBoundHa, smallerAreaHa) <= MAX_UNFLAGGED_OVERLAP_PCT) continue;

    const sharedPolygons = intersectPolygons([boundary.polygon, other.polygon]);
    const sharedAreaHa = sumBy(sharedPolygons, computeAreaHa);
    if (computeSharePct(sharedAreaHa, smallerAreaHa) <= MAX_UNFLAGGED_OVERLAP_PCT) continue;

    const overlapPct = computeSharePct(sharedAreaHa, boundary.areaHa);
    const ownFieldName = isOwnField ? other.name : null;
    overlapsById.set(other.id, { overlapPct, ownFieldName, sharedPolygons });
    if (overlapsById.size === MAX_OVERLAPS_PER_FIELD) break;
  }
  return [...overlapsById.values()];
}

function computeSharePct(partHa: number, wholeHa: number): number {
  return roundNumber((100 * partHa) / wholeHa, 1);
}

function computeSharedBoundsAreaHa(first: Bounds, second: Bounds): number {
  const west = Math.max(first.west, second.west);
  const south = Math.max(first.south, second.south);
  const east = Math.min(first.east, second.east);
  const north = Math.min(first.north, second.north);
  if (west >= east || south >= north) return 0;
  return computeAreaHa(
    createPolygon([
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
      ],
    ]),
  );
}

function intersectPolygons(polygons: Polygon[]): Polygon[] {
  const features = polygons.map((polygon) => ({
    type: 'Feature' as const,
    properties: {},
    geometry: unwrapLongitudes(polygon),
  }));
  const shared = intersect({ type: 'FeatureCollection', features })?.geometry;
  if (!shared) return [];
  const parts = shared.type === 'Polygon' ? [shared.coordinates] : shared.coordinates;
  return parts.map((coordinates) => polygonSchema.parse({ type: 'Polygon', coordinates }));
}
