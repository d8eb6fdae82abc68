import type { Polygon } from '@farm/core/geometry/polygon';
import { lightPalette, ZONE_COLOR } from '@farm/core/look/palette';
import { Layer, Source } from 'react-map-gl/maplibre';

const LINE_WIDTH_PX = 3;
const CASING_WIDTH_PX = 6;
/** In line widths. */
const DASH_PATTERN = [2, 1.5];

// The base map is the same in dark mode, so the shapes on it are too.
const { signal, surface, text, water } = lightPalette;

const STYLE_BY_KIND = {
  overlap: { color: water, casingColor: 'transparent', fillOpacity: 0.4, isDashed: false },
  zone: { color: ZONE_COLOR, casingColor: surface, fillOpacity: 0.5, isDashed: false },
  frozenBoundary: { color: surface, casingColor: text, fillOpacity: 0, isDashed: false },
  presentBoundary: { color: signal, casingColor: text, fillOpacity: 0, isDashed: true },
};

export interface ShapeGroup {
  kind: keyof typeof STYLE_BY_KIND;
  polygons: Polygon[];
}

export function ShapeLayers({ kind, polygons }: ShapeGroup) {
  const { color, casingColor, fillOpacity, isDashed } = STYLE_BY_KIND[kind];
  const coordinates = polygons.map((polygon) => polygon.coordinates);

  return (
    <Source id={kind} type="geojson" data={{ type: 'MultiPolygon', coordinates }}>
      <Layer type="fill" paint={{ 'fill-color': color, 'fill-opacity': fillOpacity }} />
      <Layer
        type="line"
        layout={{ 'line-join': 'round' }}
        paint={{ 'line-color': casingColor, 'line-width': CASING_WIDTH_PX }}
      />
      <Layer
        type="line"
        layout={{ 'line-join': 'round' }}
        paint={{
          'line-color': color,
          'line-width': LINE_WIDTH_PX,
          ...(isDashed && { 'line-dasharray': DASH_PATTERN }),
        }}
      />
    </Source>
  );
}

/** The legend's sample of a shape. */
export function ShapeSwatch({ kind }: Pick<ShapeGroup, 'kind'>) {
  const { color, casingColor, fillOpacity, isDashed } = STYLE_BY_KIND[kind];
  const dashArray = DASH_PATTERN.map((length) => length * LINE_WIDTH_PX).join();
  const path = fillOpacity > 0 ? 'M4 3h22v10H4Z' : 'M3 8h28';

  return (
    <svg width={34} height={16} aria-hidden fill={color} fillOpacity={fillOpacity}>
      <path d={path} stroke={casingColor} strokeWidth={CASING_WIDTH_PX} strokeLinecap="round" />
      <path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={LINE_WIDTH_PX}
        strokeDasharray={isDashed ? dashArray : undefined}
      />
    </svg>
  );
}
