import { getCellIndex, type GridRectangle } from './pixel-window';
import { allocateArray } from './slab';

export const CLASS_CELL_SIZE_M = 20;
/** Haze and shadow reach beyond the cloud mask, so classes are kept this far around a field. */
const CLASS_MARGIN_CELLS = 200 / CLASS_CELL_SIZE_M;

export interface ClassRaster {
  /** In 20 m cells. */
  classWindow: GridRectangle;
  /** The Sentinel-2 scene class of each cell of `classWindow`, row-major; 0 outside the tile. */
  sceneClasses: Uint8Array;
}

/** The column or row of the 20 m cell that holds a 10 m pixel's column or row. */
export function toClassCell(pixelCoordinate: number) {
  return pixelCoordinate >> 1;
}

/** The cells of `pixels` and of their surroundings. */
export function getClassWindow(pixels: GridRectangle): GridRectangle {
  const column = toClassCell(pixels.column) - CLASS_MARGIN_CELLS;
  const row = toClassCell(pixels.row) - CLASS_MARGIN_CELLS;
  const lastColumn = toClassCell(pixels.column + pixels.width - 1) + CLASS_MARGIN_CELLS;
  const lastRow = toClassCell(pixels.row + pixels.height - 1) + CLASS_MARGIN_CELLS;
  return { column, row, width: lastColumn - column + 1, height: lastRow - row + 1 };
}

/** Every cell is 0. */
export function createClassRaster(classWindow: GridRectangle): ClassRaster {
  const sceneClasses = allocateArray(Uint8Array, classWindow.width * classWindow.height);
  return { classWindow, sceneClasses };
}

/** `cells` must lie within both rasters. */
export function copyClasses(source: ClassRaster, target: ClassRaster, cells: GridRectangle) {
  const { column, width } = cells;
  for (let row = cells.row; row < cells.row + cells.height; row++) {
    const start = getCellIndex(source.classWindow, column, row);
    const rowClasses = source.sceneClasses.subarray(start, start + width);
    target.sceneClasses.set(rowClasses, getCellIndex(target.classWindow, column, row));
  }
}
