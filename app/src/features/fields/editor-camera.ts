import type { Field } from '@farm/core/fields/schemas';
import { computeBounds } from '@farm/core/geometry/bounds';
import type { Coordinates, Position } from '@farm/core/geometry/polygon';
import type { Place } from '@farm/core/places/search-places';

import type { MapCamera } from '../../ui/map/map-projection';

/** Below this zoom a thumb covers about a kilometer, so a press zooms in and adds no point. */
export const MIN_DRAWING_ZOOM = 11;

export const COUNTRY_CAMERA: MapCamera = {
  bounds: { west: 25.6, south: 35.8, east: 44.9, north: 42.2 },
  padding: 0,
};

const PROVINCE_ZOOM = 10;
const DISTRICT_ZOOM = 14;
const NEARBY_FIELDS_ZOOM = 15;
const MARKER_ZOOM = 16;
const PRESS_ZOOM_STEP = 4;

/** Keeps every point clear of the status panel and the zoom buttons, in dp at a font scale of 1. */
const EDITING_PADDING = 92;

export interface SearchTarget {
  camera: MapCamera;
  marker?: Position;
}

/** The edited field, else the surroundings of the newest of `otherFields`, else Türkiye. */
export function getInitialCamera(
  field: Field | undefined,
  otherFields: Field[],
  fontScale: number,
): MapCamera {
  if (field) return { bounds: computeBounds(field.polygon), padding: EDITING_PADDING * fontScale };
  const center = otherFields[0]?.center;
  if (center) return { center: [center.longitude, center.latitude], zoom: NEARBY_FIELDS_ZOOM };
  return COUNTRY_CAMERA;
}

export function getPlaceTarget({ longitude, latitude, district }: Place): SearchTarget {
  const zoom = district === null ? PROVINCE_ZOOM : DISTRICT_ZOOM;
  return { camera: { center: [longitude, latitude], zoom } };
}

export function getCoordinatesTarget({ longitude, latitude }: Coordinates): SearchTarget {
  const position: Position = [longitude, latitude];
  return { camera: { center: position, zoom: MARKER_ZOOM }, marker: position };
}

export function getCloserCamera(center: Position, zoom: number): MapCamera {
  return { center, zoom: zoom + PRESS_ZOOM_STEP };
}
