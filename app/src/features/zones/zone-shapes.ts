import type { Polygon } from '@farm/core/geometry/polygon';

import type { MapShape } from '../../services/map';
import { lightTheme } from '../../ui/theme';
import type { LiveGuidance } from './use-guidance';
import type { VisibleZone } from './visible-zones';

// Imagery is the same in dark mode, so the shapes on it are too.
const { outline, signal, surface, text, water } = lightTheme.colors;

const POSITION_RADIUS = 11;

export type ShapeStyle = Omit<MapShape, 'geometry'>;

export const ZONE_STYLE: ShapeStyle = { color: '#E5001F', casingColor: surface, fillOpacity: 0.5 };

/** Dashed, so that it differs from a zone by more than its colour. */
export const EXPLAINED_DROP_STYLE: ShapeStyle = {
  color: outline,
  casingColor: surface,
  fillOpacity: 0.88,
  isDashed: true,
};

export function createBoundaryShape(geometry: Polygon): MapShape {
  return { geometry, color: surface, casingColor: text };
}

export function createZoneShape(geometry: Polygon) {
  return { geometry, ...ZONE_STYLE };
}

export function createExplainedDropShape(id: string, geometry: Polygon): MapShape {
  return { id, geometry, ...EXPLAINED_DROP_STYLE };
}

export function createPressableZoneShapes(zones: VisibleZone[]): MapShape[] {
  return zones.flatMap(({ zone: { id }, outlines, innerPatches }) => [
    ...outlines.map((polygon) => ({ ...createZoneShape(polygon), id })),
    ...innerPatches.map((polygon) => ({ ...createZoneShape(polygon), casingColor: 'transparent' })),
  ]);
}

/** The user's position, grey when stale, and the line from it to the zone. */
export function createGuidanceShapes({ fix, quality, target }: LiveGuidance): MapShape[] {
  const point: MapShape = {
    geometry: { type: 'Point', coordinates: fix.position },
    color: quality === 'stale' ? outline : water,
    casingColor: surface,
    radius: POSITION_RADIUS,
  };
  if (!target) return [point];
  const line: MapShape = {
    geometry: { type: 'LineString', coordinates: [fix.position, target.position] },
    color: signal,
    casingColor: text,
  };
  return [line, point];
}
