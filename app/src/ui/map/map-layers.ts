import type { LayerSpecification } from '@maplibre/maplibre-react-native';
import type { Feature, FeatureCollection } from 'geojson';

import type { MapShape } from '../../services/map';

export const SHAPE_SOURCE_ID = 'overlay-shapes';
export const IMAGE_SOURCE_ID = 'overlay-image';
export const LOWEST_SHAPE_LAYER_ID = 'overlay-fill';

/** A press this near a shape, in dp, counts as a press on it. */
export const PRESS_TOLERANCE = 16;

const DEFAULT_POINT_RADIUS = 8;

export const shapeLayers = [
  {
    id: LOWEST_SHAPE_LAYER_ID,
    source: SHAPE_SOURCE_ID,
    type: 'fill',
    filter: ['==', ['get', 'kind'], 'area'],
    paint: { 'fill-color': ['get', 'color'], 'fill-opacity': ['get', 'fillOpacity'] },
  },
  {
    id: 'overlay-casing',
    source: SHAPE_SOURCE_ID,
    type: 'line',
    filter: ['!=', ['get', 'kind'], 'point'],
    layout: { 'line-join': 'round', 'line-cap': 'round' },
    paint: { 'line-color': ['get', 'casingColor'], 'line-width': 6 },
  },
  // A layer of its own, because MapLibre Native cannot read `line-dasharray` from a feature.
  {
    id: 'overlay-dashed-line',
    source: SHAPE_SOURCE_ID,
    type: 'line',
    filter: ['==', ['get', 'isDashed'], true],
    paint: { 'line-color': ['get', 'color'], 'line-width': 3, 'line-dasharray': [2, 1.5] },
  },
  {
    id: 'overlay-line',
    source: SHAPE_SOURCE_ID,
    type: 'line',
    filter: ['all', ['!=', ['get', 'kind'], 'point'], ['==', ['get', 'isDashed'], false]],
    layout: { 'line-join': 'round', 'line-cap': 'round' },
    paint: { 'line-color': ['get', 'color'], 'line-width': 3 },
  },
  {
    id: 'overlay-point',
    source: SHAPE_SOURCE_ID,
    type: 'circle',
    filter: ['==', ['get', 'kind'], 'point'],
    paint: {
      'circle-color': ['get', 'color'],
      'circle-radius': ['get', 'radius'],
      'circle-stroke-color': ['get', 'casingColor'],
      'circle-stroke-width': 2,
    },
  },
] as const satisfies LayerSpecification[];

export const imageLayer = {
  id: 'overlay-image',
  source: IMAGE_SOURCE_ID,
  type: 'raster',
  // Smoothing would suggest detail that the satellite did not record.
  paint: { 'raster-resampling': 'nearest', 'raster-fade-duration': 0 },
} satisfies LayerSpecification;

const SHAPE_KINDS = { Point: 'point', LineString: 'line', Polygon: 'area', MultiPolygon: 'area' };

export function toFeatureCollection(shapes: MapShape[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: shapes.map(
      ({
        geometry,
        fillOpacity = 0,
        isDashed = false,
        radius = DEFAULT_POINT_RADIUS,
        ...properties
      }) => ({
        type: 'Feature',
        geometry,
        properties: {
          ...properties,
          fillOpacity,
          isDashed,
          radius,
          kind: SHAPE_KINDS[geometry.type],
        },
      }),
    ),
  };
}

/** Returns the id of the first pressable shape among the features under a press. */
export function findShapeId(features: Pick<Feature, 'properties'>[]): string | undefined {
  return features
    .map((feature): unknown => feature.properties?.id)
    .find((id) => typeof id === 'string');
}
