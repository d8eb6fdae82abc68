import type { CropPhase } from '@farm/server/features/zones/explanations/crop-phase';
import { explainDrops } from '@farm/server/features/zones/explanations/explain-drops';
import { findDropPatches } from '@farm/server/raster/drop-patches';
import { range } from 'es-toolkit';

import { createTestGrid } from './test-grids';
import { CLOUD_CLASS } from './test-scenes';

/** Reflectance × 10,000. */
type Bands = Record<'blue' | 'red' | 'nir', number>;

export type Rectangle = [column: number, row: number, width: number, height: number];

/** The whole field's bands, then rectangles that cover it and each other. */
export type Layers = [Bands, ...[Rectangle, Bands][]];

/** 0.1 ha in the middle of the default field. */
export const MIDDLE: Rectangle = [8, 4, 5, 2];

/** As the index falls, red rises, near-infrared falls, and blue rises half as much as red. */
export function createCrop(ndvi: number): Bands {
  const red = Math.round(2000 * (1 - ndvi));
  return { blue: 100 + red / 2, red, nir: 4000 - red };
}

export function lowerNir(bands: Bands, ndvi: number): Bands {
  return { ...bands, nir: (bands.red * (1 + ndvi)) / (1 - ndvi) };
}

export function addHaze({ blue, red, nir }: Bands): Bands {
  return { blue: blue + 800, red: red + 700, nir: nir + 100 };
}

function paintGrid([fieldBands, ...layers]: Layers, widthPx = 20, heightPx = 10) {
  const getBands = (x: number, y: number) =>
    layers.findLast(
      ([[column, row, width, height]]) =>
        x >= column && x < column + width && y >= row && y < row + height,
    )?.[1] ?? fieldBands;
  return createTestGrid(range(heightPx).map((y) => range(widthPx).map((x) => getBands(x, y))));
}

interface DropOptions {
  before?: Layers;
  phase?: CropPhase;
  widthPx?: number;
  heightPx?: number;
  /** Classes a line of cloud this far north of the field. */
  cloudDistanceM?: number;
}

/** The explanation of each drop, by default from an index of 0.8 on 2 ha in mid-growth. */
export function explainScene(after: Layers, options: DropOptions = {}) {
  const { before = [createCrop(0.8)], phase = 'fullCanopy', widthPx, heightPx } = options;
  const grids = {
    before: paintGrid(before, widthPx, heightPx),
    after: paintGrid(after, widthPx, heightPx),
  };
  if (options.cloudDistanceM !== undefined) {
    const { sceneClasses, classWindow } = grids.after;
    const firstCell = ((200 - options.cloudDistanceM) / 20) * classWindow.width;
    sceneClasses.fill(CLOUD_CLASS, firstCell, firstCell + classWindow.width);
  }
  const patches = findDropPatches(grids.before, grids.after);
  return explainDrops(patches, grids, phase).map((detail) => detail ?? 'red');
}
