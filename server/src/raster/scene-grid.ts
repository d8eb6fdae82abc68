import type { Footprint } from './footprint';
import { type ClassRaster, createClassRaster, getClassWindow } from './scene-classes';
import { allocateArray } from './slab';

export const BAND_NAMES = ['red', 'nir', 'blue'] as const;
export type BandName = (typeof BAND_NAMES)[number];

/** Marks a missing band value. 0 cannot, because it is a valid reflectance. */
export const NO_DATA = -32_768;

/**
 * One field's pixels on one date. Bands and `usable` are addressed by the footprint's pixel index.
 * The classes are valid within `getClassWindow(footprint.window)`. Their raster can be larger, and
 * shared with other grids.
 */
export interface SceneGrid extends ClassRaster {
  footprint: Footprint;
  /** Like `nir` and `blue`: reflectance × 10,000 with no offset. It can be negative. */
  red: Int16Array;
  nir: Int16Array;
  blue: Int16Array;
  /** 1 for a usable pixel, else 0. */
  usable: Uint8Array;
}

/** What the drop rule needs of a grid. */
export type NdviGrid = Pick<SceneGrid, 'footprint' | 'red' | 'nir' | 'usable'>;

/** The bands and `usable` are zero-filled, and so are the classes by default. */
export function createSceneGrid(
  footprint: Footprint,
  { classWindow, sceneClasses } = createClassRaster(getClassWindow(footprint.window)),
): SceneGrid {
  const { pixelCount } = footprint;
  return {
    footprint,
    red: allocateArray(Int16Array, pixelCount),
    nir: allocateArray(Int16Array, pixelCount),
    blue: allocateArray(Int16Array, pixelCount),
    usable: allocateArray(Uint8Array, pixelCount),
    classWindow,
    sceneClasses,
  };
}
