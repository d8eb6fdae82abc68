import { range, sumBy } from 'es-toolkit';

import { getSpan } from './footprint';
import { getCellIndex, type GridPoint } from './pixel-window';
import { CLASS_CELL_SIZE_M, toClassCell } from './scene-classes';
import { NO_DATA, type SceneGrid } from './scene-grid';

const NO_DATA_CLASS = 0;
const DEFECTIVE_CLASS = 1;
/** Cloud shadow, cloud (8, 9), cirrus, and snow, as cloud is often classed so. */
const CLOUD_CLASSES = [3, 8, 9, 10, 11];
const UNUSABLE_CLASSES = [NO_DATA_CLASS, DEFECTIVE_CLASS, ...CLOUD_CLASSES];
/** A set of bits, which is faster to test than an array. */
const UNUSABLE_CLASS_BITS = sumBy(UNUSABLE_CLASSES, (sceneClass) => 1 << sceneClass);

export interface MaskCounts {
  usablePixelCount: number;
  /** Pixels that the item shows at all, cloudy or not. 0 means that it misses the field. */
  coveredPixelCount: number;
}

/** Sets `grid.usable` from the scene classes and the bands. */
export function updateMask(grid: SceneGrid): MaskCounts {
  return maskPixels(grid, { checksBands: true });
}

/** Sets `grid.usable` from the scene classes alone, as if no band lacked data. */
export function maskByClasses(grid: SceneGrid): MaskCounts {
  return maskPixels(grid, { checksBands: false });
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

function maskPixels(grid: SceneGrid, { checksBands }: { checksBands: boolean }): MaskCounts {
  const { footprint, usable, classWindow, sceneClasses } = grid;
  let usablePixelCount = footprint.pixelCount;
  let coveredPixelCount = footprint.pixelCount;
  usable.fill(1);

  for (let spanIndex = 0; spanIndex < footprint.spanCount; spanIndex++) {
    const { row, startColumn, endColumn, firstIndex } = getSpan(footprint, spanIndex);
    const rowOffset = getCellIndex(classWindow, 0, toClassCell(row));
    const firstCell = rowOffset + toClassCell(startColumn);
    const lastCell = rowOffset + toClassCell(endColumn - 1);
    if (!checksBands && areCellsUsable(sceneClasses, firstCell, lastCell)) continue;

    for (let column = startColumn, index = firstIndex; column < endColumn; column++, index++) {
      const cellClass = sceneClasses[rowOffset + toClassCell(column)] ?? 0;
      const sceneClass = checksBands && lacksBandData(grid, index) ? NO_DATA_CLASS : cellClass;
      if (isUsableClass(sceneClass)) continue;
      usable[index] = 0;
      usablePixelCount--;
      if (sceneClass === NO_DATA_CLASS) coveredPixelCount--;
    }
  }
  return { usablePixelCount, coveredPixelCount };
}

function areCellsUsable(sceneClasses: Uint8Array, firstIndex: number, lastIndex: number) {
  for (let index = firstIndex; index <= lastIndex; index++) {
    if (!isUsableClass(sceneClasses[index] ?? NO_DATA_CLASS)) return false;
  }
  return true;
}

function isUsableClass(sceneClass: number) {
  return (UNUSABLE_CLASS_BITS & (1 << sceneClass)) === 0;
}

function lacksBandData({ red, nir, blue }: SceneGrid, index: number) {
  return red[index] === NO_DATA || nir[index] === NO_DATA || blue[index] === NO_DATA;
}
