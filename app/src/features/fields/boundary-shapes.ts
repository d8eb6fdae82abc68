import type { Polygon, Position } from '@farm/core/geometry/polygon';

import type { MapShape } from '../../services/map';
import { lightTheme } from '../../ui/theme';
import { getOuterVertices } from './boundary-edits';

// The base map is the same in dark mode, so the shapes are too.
const { signal, onSignal, surface, danger, mutedText, water } = lightTheme.colors;

export const VALID_APPEARANCE = { color: signal, casingColor: onSignal, fillOpacity: 0.25 };
export const INVALID_APPEARANCE = { color: danger, casingColor: surface };
export const OTHER_FIELD_APPEARANCE = { color: surface, casingColor: mutedText, fillOpacity: 0.3 };
const POINT_APPEARANCE = { color: surface, casingColor: onSignal };
const SELECTED_POINT_APPEARANCE = { color: signal, casingColor: onSignal, radius: 13 };

export function createOtherFieldShape(geometry: Polygon): MapShape {
  return { geometry, ...OTHER_FIELD_APPEARANCE };
}

/** A ring around a dot, so that it is not mistaken for a vertex. */
export function createMarkerShapes(coordinates: Position): MapShape[] {
  const geometry = { type: 'Point', coordinates } as const;
  return [
    { geometry, color: water, casingColor: surface, radius: 12 },
    { geometry, color: surface, casingColor: surface, radius: 2 },
  ];
}

/** Lines, because the engine omits a polygon whose crossing halves cancel to no area. */
export function createInvalidOutlineShapes({ coordinates: rings }: Polygon): MapShape[] {
  return rings
    .filter((ring) => ring.length >= 2)
    .map((coordinates) => ({
      geometry: { type: 'LineString', coordinates },
      ...INVALID_APPEARANCE,
    }));
}

/** No shape for under two points, a line for two, and an area from three. */
export function createOutlineShapes(boundary: Polygon, isValid: boolean): MapShape[] {
  const vertices = getOuterVertices(boundary);
  if (vertices.length < 2) return [];
  if (!isValid) return createInvalidOutlineShapes(boundary);
  const geometry: MapShape['geometry'] =
    vertices.length === 2 ? { type: 'LineString', coordinates: vertices } : boundary;
  return [{ geometry, ...VALID_APPEARANCE }];
}

export function createPointShapes(boundary: Polygon, selectedIndex?: number): MapShape[] {
  return getOuterVertices(boundary).map((coordinates, index) => ({
    geometry: { type: 'Point', coordinates },
    ...(index === selectedIndex ? SELECTED_POINT_APPEARANCE : POINT_APPEARANCE),
  }));
}
