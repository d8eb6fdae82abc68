import type { Polygon } from '@farm/core/geometry/polygon';

import type { MapShape } from '../../services/map';
import { lightTheme } from '../../ui/theme';
import { getOuterVertices } from './boundary-edits';

// The base map is the same in dark mode, so the shapes are too.
const { signal, onSignal, surface, danger, mutedText } = lightTheme.colors;

const VALID_APPEARANCE = { color: signal, casingColor: onSignal, fillOpacity: 0.25 };
// No fill, because the engine cannot triangulate a ring that crosses itself.
const INVALID_APPEARANCE = { color: danger, casingColor: surface };
const OTHER_FIELD_APPEARANCE = { color: surface, casingColor: mutedText, fillOpacity: 0.3 };
const POINT_APPEARANCE = { color: surface, casingColor: onSignal };
const SELECTED_POINT_APPEARANCE = { color: signal, casingColor: onSignal, radius: 13 };

export function createOtherFieldShape(geometry: Polygon): MapShape {
  return { geometry, ...OTHER_FIELD_APPEARANCE };
}

/** No shape for under two points, a line for two, and an area from three. */
export function createOutlineShapes(boundary: Polygon, isValid: boolean): MapShape[] {
  const vertices = getOuterVertices(boundary);
  if (vertices.length < 2) return [];
  const geometry: MapShape['geometry'] =
    vertices.length === 2 ? { type: 'LineString', coordinates: vertices } : boundary;
  return [{ geometry, ...(isValid ? VALID_APPEARANCE : INVALID_APPEARANCE) }];
}

export function createPointShapes(boundary: Polygon, selectedIndex?: number): MapShape[] {
  return getOuterVertices(boundary).map((coordinates, index) => ({
    geometry: { type: 'Point', coordinates },
    ...(index === selectedIndex ? SELECTED_POINT_APPEARANCE : POINT_APPEARANCE),
  }));
}
