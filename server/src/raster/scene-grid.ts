import type { Footprint } from './footprint';
import type { GridRectangle } from './pixel-window';

export const BAND_NAMES = ['red', 'nir', 'blue'] as const;
export type BandName = (typeof BAND_NAMES)[number];

/** Marks a missing band value. 0 cannot, because it is a valid reflectance. */
export const NO_DATA = -32_768;

export const CLASS_CELL_SIZE_M = 20;
/** Haze and shadow reach beyond the cloud mask, so classes are kept this far around a field. */
const CLASS_MARGIN_CELLS = 200 / CLASS_CELL_SIZE_M;

/** One field's pixels on one date. Bands and `usable` are addressed by the footprint's pixel index. */
export interface SceneGrid {
  footprint: Footprint;
  /** Like `nir` and `blue`: reflectance × 10,000 with no offset. It can be negative. */
  red: Int16Array;
  nir: Int16Array;
  blue: Int16Array;
  /** 1 for a usable pixel, else 0. */
  usable: Uint8Array;
  /** The field and its surroundings, in 20 m cells. */
  classWindow: GridRectangle;
  /** The Sentinel-2 scene class of each cell of `classWindow`, row-major; 0 outside the tile. */
  sceneClasses: Uint8Array;
}

/** A zero-filled grid. Its arrays share one allocation, since a pass creates one grid a field. */
export function createSceneGrid(footprint: Footprint): SceneGrid {
  const { pixelCount } = footprint;
  const classWindow = getClassWindow(footprint.window);
  const bandBytes = pixelCount * Int16Array.BYTES_PER_ELEMENT;
  const classesOffset = 3 * bandBytes + pixelCount;
  const buffer = new ArrayBuffer(classesOffset + classWindow.width * classWindow.height);
  return {
    footprint,
    red: new Int16Array(buffer, 0, pixelCount),
    nir: new Int16Array(buffer, bandBytes, pixelCount),
    blue: new Int16Array(buffer, 2 * bandBytes, pixelCount),
    usable: new Uint8Array(buffer, 3 * bandBytes, pixelCount),
    classWindow,
    sceneClasses: new Uint8Array(buffer, classesOffset),
  };
}

/** The column or row of the 20 m cell that holds a 10 m pixel's column or row. */
export function toClassCell(pixelCoordinate: number) {
  return pixelCoordinate >> 1;
}

export function getClassWindow(pixels: GridRectangle): GridRectangle {
  const column = toClassCell(pixels.column) - CLASS_MARGIN_CELLS;
  const row = toClassCell(pixels.row) - CLASS_MARGIN_CELLS;
  const lastColumn = toClassCell(pixels.column + pixels.width - 1) + CLASS_MARGIN_CELLS;
  const lastRow = toClassCell(pixels.row + pixels.height - 1) + CLASS_MARGIN_CELLS;
  return { column, row, width: lastColumn - column + 1, height: lastRow - row + 1 };
}
