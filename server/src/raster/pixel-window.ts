import type { Position } from '@farm/core/geometry/polygon';

import { projectToUtm, unprojectFromUtm } from './utm';

export const PIXEL_SIZE_M = 10;
/** Seven decimals of a degree are about 1 cm. */
const DEGREE_PRECISION = 1e7;

/**
 * A position on a UTM zone's grid: column = easting / cell size, row = -northing / cell size.
 * Every tile of a zone lies on this one grid. Integers are the north-west corners of cells.
 */
export interface GridPoint {
  column: number;
  row: number;
}

/** A rectangle of grid cells, from its north-west cell. */
export interface GridRectangle extends GridPoint {
  width: number;
  height: number;
}

/** A rectangle of 10 m pixels in the UTM zone `epsg`. */
export interface PixelWindow extends GridRectangle {
  epsg: number;
}

export function projectToPixelGrid(epsg: number, longitude: number, latitude: number): GridPoint {
  const { eastingM, northingM } = projectToUtm(epsg, longitude, latitude);
  return { column: eastingM / PIXEL_SIZE_M, row: -northingM / PIXEL_SIZE_M };
}

export function unprojectFromPixelGrid(epsg: number, { column, row }: GridPoint): Position {
  const point = { eastingM: column * PIXEL_SIZE_M, northingM: -row * PIXEL_SIZE_M };
  const [longitude, latitude] = unprojectFromUtm(epsg, point);
  return [roundDegrees(longitude), roundDegrees(latitude)];
}

/** Top left, top right, bottom right, bottom left: the order of a MapLibre image source. */
export function getWindowCorners(window: PixelWindow): [Position, Position, Position, Position] {
  const { epsg, column, row, width, height } = window;
  return [
    unprojectFromPixelGrid(epsg, { column, row }),
    unprojectFromPixelGrid(epsg, { column: column + width, row }),
    unprojectFromPixelGrid(epsg, { column: column + width, row: row + height }),
    unprojectFromPixelGrid(epsg, { column, row: row + height }),
  ];
}

/** The shared cells, or undefined when there are none. */
export function intersectRectangles(a: GridRectangle, b: GridRectangle): GridRectangle | undefined {
  const column = Math.max(a.column, b.column);
  const row = Math.max(a.row, b.row);
  const width = Math.min(a.column + a.width, b.column + b.width) - column;
  const height = Math.min(a.row + a.height, b.row + b.height) - row;
  return width > 0 && height > 0 ? { column, row, width, height } : undefined;
}

/** The smallest rectangle that holds both. */
export function encloseRectangles(a: GridRectangle, b: GridRectangle): GridRectangle {
  const column = Math.min(a.column, b.column);
  const row = Math.min(a.row, b.row);
  const width = Math.max(a.column + a.width, b.column + b.width) - column;
  const height = Math.max(a.row + a.height, b.row + b.height) - row;
  return { column, row, width, height };
}

/** The index of a cell in a row-major array over `rectangle`. */
export function getCellIndex(rectangle: GridRectangle, column: number, row: number) {
  return (row - rectangle.row) * rectangle.width + column - rectangle.column;
}

function roundDegrees(degrees: number) {
  return Math.round(degrees * DEGREE_PRECISION) / DEGREE_PRECISION;
}
