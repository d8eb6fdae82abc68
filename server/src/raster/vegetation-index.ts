import type { SceneGrid } from './scene-grid';

// Atmospheric correction leaves dark pixels slightly below zero. Counting them as zero keeps NDVI
// within -1..1, and a pixel that is black in both bands gets 0 / 1.

function subtractBands(nir = 0, red = 0) {
  return Math.max(nir, 0) - Math.max(red, 0);
}

function addBands(nir = 0, red = 0) {
  return Math.max(Math.max(nir, 0) + Math.max(red, 0), 1);
}

export function getNdviNumerator({ red, nir }: SceneGrid, pixelIndex: number) {
  return subtractBands(nir[pixelIndex], red[pixelIndex]);
}

/** Always positive. */
export function getNdviDenominator({ red, nir }: SceneGrid, pixelIndex: number) {
  return addBands(nir[pixelIndex], red[pixelIndex]);
}

export function computeNdvi(grid: SceneGrid, pixelIndex: number) {
  return getNdviNumerator(grid, pixelIndex) / getNdviDenominator(grid, pixelIndex);
}

export function computeBandNdvi({ red, nir }: { red: number; nir: number }) {
  return subtractBands(nir, red) / addBands(nir, red);
}
