import { NO_DATA, type SceneGrid, toClassCell } from './scene-grid';

const NO_DATA_CLASS = 0;
/** No data, defective, cloud shadow, cloud (8, 9), cirrus, and snow, as cloud is often classed so. */
const UNUSABLE_CLASSES = [NO_DATA_CLASS, 1, 3, 8, 9, 10, 11];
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
