import { computeFieldAreaHa } from '@farm/core/fields/boundary';
import { computeBounds, computeCenter } from '@farm/core/geometry/bounds';
import type { Polygon } from '@farm/core/geometry/polygon';
import { sql } from 'kysely';

/** The polygon's column in `fields`, with every column derived from it. */
export function buildBoundaryColumns(polygon: Polygon) {
  const { west, south, east, north } = computeBounds(polygon);
  const center = computeCenter(polygon);
  return {
    polygon: JSON.stringify(polygon),
    areaHa: computeFieldAreaHa(polygon),
    bounds: sql<string>`box(point(${west}, ${south}), point(${east}, ${north}))`,
    centerLatitude: center.latitude,
    centerLongitude: center.longitude,
  };
}
