import type { Polygon } from '@farm/core/geometry/polygon';
import { ZONE_COLOR } from '@farm/core/look/palette';
import type { ExplainedDrop } from '@farm/core/zones/schemas';

import type { MapShape } from '../../services/map';
import { lightTheme } from '../../ui/theme';
import type { LiveGuidance } from './use-guidance';
import type { VisibleZone } from './visible-zones';

// Imagery is the same in dark mode, so the shapes on it are too.
const { outline, signal, surface, text, water } = lightTheme.colors;

const POSITION_RADIUS = 11;

export type ShapeStyle = Omit<MapShape, 'geometry'>;

export const ZONE_STYLE: ShapeStyle = { color: ZONE_COLOR, casingColor: surface, fillOpacity: 0.5 };

/** Dashed, so that it differs from a zone by more than its colour. */
export const EXPLAINED_DROP_STYLE: ShapeStyle = {
  color: outline,
  casingColor: surface,
  fillOpacity: 0.88,
  isDashed: true,
};

/** A drop over this share of its field is only tinted, or it would hide the scene's health colours. */
const MAX_OPAQUE_FIELD_SHARE = 0.25;
const TINT_FILL_OPACITY = 0.35;

export function createBoundaryShape(geometry: Polygon): MapShape {
  return { geometry, color: surface, casingColor: text };
}

export function createZoneShape(geometry: Polygon) {
  return { geometry, ...ZONE_STYLE };
}

export function createExplainedDropShape(
  id: string,
  { polygon, areaHa }: ExplainedDrop,
  fieldAreaHa: number,
): MapShape {
  const shape = { id, geometry: polygon, ...EXPLAINED_DROP_STYLE };
  const isLarge = areaHa > MAX_OPAQUE_FIELD_SHARE * fieldAreaHa;
  return isLarge ? { ...shape, fillOpacity: TINT_FILL_OPACITY } : shape;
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
