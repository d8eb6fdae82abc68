import type { Position } from '@farm/core/geometry/polygon';
import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { LineString, MultiPolygon, Point, Polygon } from 'geojson';
import type { ComponentType } from 'react';

export type MapStyle = StyleSpecification;

/** North is always up and the map is never tilted, so these two values fix the projection. */
export interface MapViewport {
  center: Position;
  zoom: number;
}

export interface MapShape {
  /** Passed to `onShapePress`. A shape without one cannot be pressed. */
  id?: string;
  geometry: Point | LineString | Polygon | MultiPolygon;
  color: string;
  /** Drawn around the line or point, so that it stands out on any background. */
  casingColor: string;
  /** Defaults to 0. */
  fillOpacity?: number;
  /** Of a line or an outline. Defaults to false. */
  isDashed?: boolean;
  /** Of a point, in dp. */
  radius?: number;
}

export interface MapImage {
  pngBase64: string;
  corners: [topLeft: Position, topRight: Position, bottomRight: Position, bottomLeft: Position];
}

export interface MapRendererProps {
  /** Constant while the renderer is mounted. */
  mapStyle: MapStyle;
  /** The renderer starts here, and jumps to each later value that it did not report itself. */
  viewport: MapViewport & { isReported?: boolean };
  /** Drawn above `image`, later ones on top. */
  shapes: MapShape[];
  image?: MapImage;
  /** Called when the camera comes to rest after a gesture. */
  onViewportChange: (viewport: MapViewport) => void;
  /** Called for a press that `onShapePress` does not take. Disables zoom by double tap. */
  onPress?: (position: Position) => void;
  onShapePress?: (shapeId: string) => void;
}

/** The platform's map engine. Screens use it through `MapView`. */
export type MapRenderer = ComponentType<MapRendererProps>;
