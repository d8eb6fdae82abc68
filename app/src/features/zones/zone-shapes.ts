import type { MapShape } from '../../services/map';
import { lightTheme } from '../../ui/theme';
import type { VisibleZone } from './visible-zones';

// Imagery is the same in dark mode, so the shapes on it are too.
const { signal, surface } = lightTheme.colors;

const ZONE_APPEARANCE = { color: '#E5001F', casingColor: surface, fillOpacity: 0.5 };
const SELECTED_APPEARANCE = { ...ZONE_APPEARANCE, casingColor: signal, fillOpacity: 0.9 };
const INNER_PATCH_APPEARANCE = { ...ZONE_APPEARANCE, casingColor: 'transparent' };

export function createZoneShapes(zones: VisibleZone[], selectedZoneId?: string): MapShape[] {
  return zones.flatMap(({ zone: { id }, outlines, innerPatches }) => {
    const appearance = id === selectedZoneId ? SELECTED_APPEARANCE : ZONE_APPEARANCE;
    return [
      ...outlines.map((geometry) => ({ id, geometry, ...appearance })),
      ...innerPatches.map((geometry) => ({ geometry, ...INNER_PATCH_APPEARANCE })),
    ];
  });
}
