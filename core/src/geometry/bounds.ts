import type { Coordinates, Polygon, Position } from './polygon';

/** Degrees. Across the antimeridian `east` is above 180, so that `west <= east` always holds. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function computeBounds(polygon: Polygon): Bounds {
  const positions = unwrapLongitudes(polygon).coordinates.flat();
  const longitudes = positions.map(([longitude]) => longitude);
  const latitudes = positions.map(([, latitude]) => latitude);
  return {
    west: Math.min(...longitudes),
    south: Math.min(...latitudes),
    east: Math.max(...longitudes),
    north: Math.max(...latitudes),
  };
}

export function extendBounds(bounds: Bounds, [longitude, latitude]: Position): Bounds {
  return {
    west: Math.min(bounds.west, longitude),
    south: Math.min(bounds.south, latitude),
    east: Math.max(bounds.east, longitude),
    north: Math.max(bounds.north, latitude),
  };
}

/** The center of the bounds. It may lie outside a concave polygon. */
export function computeCenter(polygon: Polygon): Coordinates {
  const { west, south, east, north } = computeBounds(polygon);
  const longitude = (west + east) / 2;
  return {
    latitude: (south + north) / 2,
    longitude: longitude > 180 ? longitude - 360 : longitude,
  };
}

/** Makes a polygon across the antimeridian continuous, for planar tests: -179 becomes 181. */
export function unwrapLongitudes(polygon: Polygon): Polygon {
  const longitudes = polygon.coordinates.flat().map(([longitude]) => longitude);
  const [firstLongitude = 0] = longitudes;
  if (longitudes.every((longitude) => Math.abs(longitude - firstLongitude) <= 180)) return polygon;
  const coordinates = polygon.coordinates.map((ring) =>
    ring.map(([longitude, latitude]): Position => [
      longitude < 0 ? longitude + 360 : longitude,
      latitude,
    ]),
  );
  return { type: 'Polygon', coordinates };
}
