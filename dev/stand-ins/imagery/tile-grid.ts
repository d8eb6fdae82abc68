import proj4 from 'proj4';

export const PIXEL_SIZE_M = 10;

export type Point = [x: number, y: number];
export type Bounds = [minX: number, minY: number, maxX: number, maxY: number];

/** A tile's 10 m pixels in UTM. The origin is its north-west corner. */
export interface TileGrid {
  epsg: number;
  originXM: number;
  originYM: number;
  widthPx: number;
  heightPx: number;
}

/** `forward` takes longitude and latitude to metres, and `inverse` takes them back. */
export function createProjection(epsg: number) {
  return proj4(`EPSG:${epsg}`);
}

export function getBounds(points: readonly (readonly number[])[]): Bounds {
  const xs = points.flatMap((point) => point.slice(0, 1));
  const ys = points.flatMap((point) => point.slice(1, 2));
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

export function getBoundsCenter([minX, minY, maxX, maxY]: Bounds): Point {
  return [(minX + maxX) / 2, (minY + maxY) / 2];
}

export function getBoundsRing([minX, minY, maxX, maxY]: Bounds): Point[] {
  return [
    [minX, maxY],
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ];
}

export function intersectBounds(first: Bounds, second: Bounds): Bounds | undefined {
  const minX = Math.max(first[0], second[0]);
  const minY = Math.max(first[1], second[1]);
  const maxX = Math.min(first[2], second[2]);
  const maxY = Math.min(first[3], second[3]);
  return minX <= maxX && minY <= maxY ? [minX, minY, maxX, maxY] : undefined;
}

/** The tile's outline as a closed ring of longitudes and latitudes. */
export function getTileRing({ epsg, originXM, originYM, widthPx, heightPx }: TileGrid) {
  const projection = createProjection(epsg);
  return getBoundsRing([
    originXM,
    originYM - heightPx * PIXEL_SIZE_M,
    originXM + widthPx * PIXEL_SIZE_M,
    originYM,
  ]).map((corner) => projection.inverse(corner));
}

/** Takes the place of an MGRS code, as these tiles are not on the MGRS grid. */
export function getTileName({ epsg, originXM, originYM }: TileGrid) {
  return `${epsg % 100}E${originXM}N${originYM}`;
}
