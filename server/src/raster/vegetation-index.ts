import type { SceneGrid } from './scene-grid';

// Atmospheric correction leaves dark pixels slightly below zero. Counting them as zero keeps NDVI
// within -1..1, and a pixel that is black in both bands gets 0 / 1.

export function getNdviNumerator(red: number, nir: number) {
  return Math.max(nir, 0) - Math.max(red, 0);
}

/** Always positive. */
export function getNdviDenominator(red: number, nir: number) {
  return Math.max(Math.max(nir, 0) + Math.max(red, 0), 1);
}

export function computeNdvi({ red, nir }: SceneGrid, pixelIndex: number) {
  return computeBandNdvi({ red: red[pixelIndex] ?? 0, nir: nir[pixelIndex] ?? 0 });
}

export function computeBandNdvi({ red, nir }: { red: number; nir: number }) {
  return getNdviNumerator(red, nir) / getNdviDenominator(red, nir);
}
