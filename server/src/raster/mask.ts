import { range } from 'es-toolkit';

import type { GridPoint } from './pixel-window';
import { CLASS_CELL_SIZE_M, NO_DATA, type SceneGrid, toClassCell } from './scene-grid';

const NO_DATA_CLASS = 0;
const DEFECTIVE_CLASS = 1;
/** Cloud shadow, cloud (8, 9), cirrus, and snow, as cloud is often classed so. */
const CLOUD_CLASSES = [3, 8, 9, 10, 11];
const UNUSABLE_CLASSES = [NO_DATA_CLASS, DEFECTIVE_CLASS, ...CLOUD_CLASSES];
const USABLE_BY_CLASS = Uint8Array.from({ length: 256 }, (_, sceneClass) =>
  UNUSABLE_CLASSES.includes(sceneClass) ? 0 : 1,
);

export interface MaskCounts {
  usablePixelCount: number;
  /** Pixels that the item shows at all, cloudy or not. 0 means that it misses the field. */
  coveredPixelCount: number;
}

/**
 * Sets `grid.usable`. A band that is not read yet is zero-filled and masks nothing, so before the
 * bands are read this gives the mask of the scene classes alone.
 */
export function updateMask(grid: SceneGrid): MaskCounts {
  const { footprint, red, nir, blue, usable, classWindow, sceneClasses } = grid;
  let usablePixelCount = 0;
  let coveredPixelCount = 0;

  for (const { row, startColumn, endColumn, firstIndex } of footprint.spans) {
    const rowOffset = (toClassCell(row) - classWindow.row) * classWindow.width - classWindow.column;
    for (let column = startColumn, index = firstIndex; column < endColumn; column++, index++) {
      const hasBands = red[index] !== NO_DATA && nir[index] !== NO_DATA && blue[index] !== NO_DATA;
      const sceneClass = hasBands
        ? (sceneClasses[rowOffset + toClassCell(column)] ?? 0)
        : NO_DATA_CLASS;
      const usableFlag = USABLE_BY_CLASS[sceneClass] ?? 0;
      usable[index] = usableFlag;
      usablePixelCount += usableFlag;
      if (sceneClass !== NO_DATA_CLASS) coveredPixelCount++;
    }
  }
  return { usablePixelCount, coveredPixelCount };
}

/** Whether cloud or its shadow is classed within `distanceM`, at most 200, of the pixels' bounds. */
export function hasCloudWithin(grid: SceneGrid, pixels: GridPoint[], distanceM: number): boolean {
  const { classWindow, sceneClasses } = grid;
  const marginCells = Math.floor(distanceM / CLASS_CELL_SIZE_M);
  const listCells = (axis: keyof GridPoint) => {
    const cells = pixels.map((pixel) => toClassCell(pixel[axis]) - classWindow[axis]);
    const firstCell = cells.reduce((a, b) => Math.min(a, b));
    const lastCell = cells.reduce((a, b) => Math.max(a, b));
    return range(firstCell - marginCells, lastCell + marginCells + 1);
  };
  const columns = listCells('column');
  return listCells('row').some((row) =>
    columns.some((column) =>
      CLOUD_CLASSES.includes(sceneClasses[row * classWindow.width + column] ?? NO_DATA_CLASS),
    ),
  );
}
