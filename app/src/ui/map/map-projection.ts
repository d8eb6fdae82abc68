import type { Bounds } from '@farm/core/geometry/bounds';
import type { Position } from '@farm/core/geometry/polygon';

import type { MapViewport } from '../../services/map';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 19;

/** MapLibre's world is this many dp wide at zoom 0. */
const WORLD_SIZE = 512;
const FIT_PADDING = 24;
/** Keeps fitted bounds clear of the buttons along the map's right edge. */
const FIT_PADDING_RIGHT = 68;
const MAX_FIT_ZOOM = 17.5;

/** In dp from the map's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export type MapCamera = MapViewport | { bounds: Bounds; padding?: number };

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

export function projectPosition(position: Position, viewport: MapViewport, size: MapSize) {
  const point = toWorldPoint(position, viewport.zoom);
  const center = toWorldPoint(viewport.center, viewport.zoom);
  return { x: point.x - center.x + size.width / 2, y: point.y - center.y + size.height / 2 };
}

/** Returns the position that lies `offset` dp from `position` on screen. */
export function offsetPosition(position: Position, offset: ScreenPoint, zoom: number): Position {
  const point = toWorldPoint(position, zoom);
  return fromWorldPoint({ x: point.x + offset.x, y: point.y + offset.y }, zoom);
}

export function resolveCamera(camera: MapCamera, size: MapSize): MapViewport {
  if ('center' in camera) return camera;
  const padding = camera.padding ?? FIT_PADDING;
  const paddingRight = camera.padding ?? FIT_PADDING_RIGHT;
  const { west, south, east, north } = camera.bounds;
  const topLeft = toWorldPoint([west, north], 0);
  const bottomRight = toWorldPoint([east, south], 0);
  const innerWidth = Math.max(size.width - padding - paddingRight, size.width / 3);
  const innerHeight = Math.max(size.height - 2 * padding, size.height / 3);
  const scale = Math.min(
    innerWidth / (bottomRight.x - topLeft.x),
    innerHeight / (bottomRight.y - topLeft.y),
  );
  const zoom = clampZoom(Math.min(Math.log2(scale), MAX_FIT_ZOOM));
  const center = { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 };
  const offset = { x: (paddingRight - padding) / 2, y: 0 };
  return { center: offsetPosition(fromWorldPoint(center, 0), offset, zoom), zoom };
}

// Web Mercator. The phone's engine projects only asynchronously, which is too slow for a drag.
function toWorldPoint([longitude, latitude]: Position, zoom: number): ScreenPoint {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  const northing = Math.asinh(Math.tan((latitude * Math.PI) / 180));
  return {
    x: (0.5 + longitude / 360) * worldSize,
    y: (0.5 - northing / (2 * Math.PI)) * worldSize,
  };
}

function fromWorldPoint({ x, y }: ScreenPoint, zoom: number): Position {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  const northing = (0.5 - y / worldSize) * 2 * Math.PI;
  return [(x / worldSize - 0.5) * 360, (Math.atan(Math.sinh(northing)) * 180) / Math.PI];
}
