import { isDeepStrictEqual } from 'node:util';

import { SQUARE_METERS_PER_HECTARE } from '@farm/core/numbers/hectare';

import { groupConnectedPixels } from './connected-pixels';
import { type Footprint, type FootprintPixel, selectPixels } from './footprint';
import { PIXEL_SIZE_M } from './pixel-window';
import type { NdviGrid } from './scene-grid';
import { getNdviDenominator, getNdviNumerator } from './vegetation-index';

const MIN_DROP_HUNDREDTHS = 15;
/** 0.05 ha. */
const MIN_PATCH_PIXELS = 5;
const PIXELS_PER_HA = SQUARE_METERS_PER_HECTARE / PIXEL_SIZE_M ** 2;

export interface Patch {
  /** 4-connected, in index order. */
  pixels: FootprintPixel[];
  areaHa: number;
}

/** Every patch of 0.05 ha or more, usable in both grids, whose NDVI fell by 0.15 or more. */
export function findDropPatches(previous: NdviGrid, current: NdviGrid): Patch[] {
  if (!isSameFootprint(previous.footprint, current.footprint)) {
    throw new Error('The previous and current scene grids have different footprints');
  }
  return findPatches(selectPixels(current.footprint, createDropTest(previous, current)));
}

/** The 4-connected groups that cover 0.05 ha or more. `pixels` must be in index order. */
export function findPatches(pixels: FootprintPixel[]): Patch[] {
  if (pixels.length < MIN_PATCH_PIXELS) return [];
  return groupConnectedPixels(pixels)
    .filter((group) => group.length >= MIN_PATCH_PIXELS)
    .map((group) => ({ pixels: group, areaHa: group.length / PIXELS_PER_HA }));
}

function createDropTest(previous: NdviGrid, current: NdviGrid) {
  const { red: previousRed, nir: previousNir, usable: previousUsable } = previous;
  const { red, nir, usable } = current;
  return (index: number) =>
    hasDropped(
      previousRed[index] ?? 0,
      previousNir[index] ?? 0,
      red[index] ?? 0,
      nir[index] ?? 0,
    ) &&
    previousUsable[index] === 1 &&
    usable[index] === 1;
}

/** Cross-multiplied, so it is exact: in floating point, 0.70 - 0.55 is less than 0.15. */
function hasDropped(previousRed: number, previousNir: number, red: number, nir: number) {
  const previousDenominator = getNdviDenominator(previousRed, previousNir);
  const denominator = getNdviDenominator(red, nir);
  const dropNumerator =
    getNdviNumerator(previousRed, previousNir) * denominator -
    getNdviNumerator(red, nir) * previousDenominator;
  return 100 * dropNumerator >= MIN_DROP_HUNDREDTHS * previousDenominator * denominator;
}

function isSameFootprint(a: Footprint, b: Footprint) {
  return (
    a === b || (a.window.epsg === b.window.epsg && isDeepStrictEqual(a.packedSpans, b.packedSpans))
  );
}
