import { type Footprint, type FootprintPixel, selectPixels } from './footprint';
import { PIXEL_SIZE_M } from './pixel-window';
import type { SceneGrid } from './scene-grid';
import { getNdviDenominator, getNdviNumerator } from './vegetation-index';

const MIN_DROP_HUNDREDTHS = 15;
/** 0.05 ha. */
const MIN_PATCH_PIXELS = 5;
const PIXELS_PER_HA = 10_000 / PIXEL_SIZE_M ** 2;

export interface Patch {
  /** 4-connected, in index order. */
  pixels: FootprintPixel[];
  areaHa: number;
}

/** Every patch of 0.05 ha or more, usable in both grids, whose NDVI fell by 0.15 or more. */
export function findDropPatches(previous: SceneGrid, current: SceneGrid): Patch[] {
  if (!isSameFootprint(previous.footprint, current.footprint)) {
    throw new Error('The previous and current scene grids have different footprints');
  }
  const pixels = selectPixels(current.footprint, (index) => hasDropped(previous, current, index));
  return findPatches(pixels, current.footprint);
}

/** The 4-connected groups of `pixels` that cover 0.05 ha or more. */
export function findPatches(pixels: FootprintPixel[], footprint: Footprint): Patch[] {
  if (pixels.length < MIN_PATCH_PIXELS) return [];
  return groupConnectedPixels(pixels, footprint)
    .filter((group) => group.length >= MIN_PATCH_PIXELS)
    .map((group) => ({
      pixels: group.sort((a, b) => a.index - b.index),
      areaHa: group.length / PIXELS_PER_HA,
    }));
}

/** Cross-multiplied, so it is exact: in floating point, 0.70 - 0.55 is less than 0.15. */
function hasDropped(previous: SceneGrid, current: SceneGrid, index: number) {
  if (previous.usable[index] === 0 || current.usable[index] === 0) return false;
  const previousDenominator = getNdviDenominator(previous, index);
  const currentDenominator = getNdviDenominator(current, index);
  const dropNumerator =
    getNdviNumerator(previous, index) * currentDenominator -
    getNdviNumerator(current, index) * previousDenominator;
  return 100 * dropNumerator >= MIN_DROP_HUNDREDTHS * previousDenominator * currentDenominator;
}

function groupConnectedPixels(pixels: FootprintPixel[], { window }: Footprint) {
  // The spare column keeps the end of one row from neighbouring the start of the next.
  const stride = window.width + 1;
  const neighborSteps = [-stride, -1, 1, stride];
  const getKey = ({ column, row }: FootprintPixel) =>
    (row - window.row) * stride + column - window.column;
  const unvisited = new Map<number, FootprintPixel>();
  for (const pixel of pixels) unvisited.set(getKey(pixel), pixel);

  const groups: FootprintPixel[][] = [];
  for (const [seedKey, seed] of unvisited) {
    unvisited.delete(seedKey);
    const group = [seed];
    // Breadth-first search: the iterator also visits the pixels that the loop appends.
    for (const pixel of group) {
      for (const step of neighborSteps) {
        const key = getKey(pixel) + step;
        const neighbor = unvisited.get(key);
        if (!neighbor) continue;
        unvisited.delete(key);
        group.push(neighbor);
      }
    }
    groups.push(group);
  }
  return groups;
}

function isSameFootprint(a: Footprint, b: Footprint) {
  return (
    a.window.epsg === b.window.epsg &&
    a.spans.length === b.spans.length &&
    a.spans.every(({ row, startColumn, endColumn }, index) => {
      const span = b.spans[index];
      return span?.row === row && span.startColumn === startColumn && span.endColumn === endColumn;
    })
  );
}
