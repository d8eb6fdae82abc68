import type { SceneGrid } from './scene-grid';

// Atmospheric correction leaves dark pixels slightly below zero. Counting them as zero keeps NDVI
// within -1..1, and a pixel that is black in both bands gets 0 / 1.

export function getNdviNumerator({ red, nir }: SceneGrid, pixelIndex: number) {
  return Math.max(nir[pixelIndex] ?? 0, 0) - Math.max(red[pixelIndex] ?? 0, 0);
}

/** Always positive. */
export function getNdviDenominator({ red, nir }: SceneGrid, pixelIndex: number) {
  return Math.max(Math.max(nir[pixelIndex] ?? 0, 0) + Math.max(red[pixelIndex] ?? 0, 0), 1);
}

export function computeNdvi(grid: SceneGrid, pixelIndex: number) {
  return getNdviNumerator(grid, pixelIndex) / getNdviDenominator(grid, pixelIndex);
}
