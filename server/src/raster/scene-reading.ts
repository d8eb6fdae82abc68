import { type MaskCounts, updateMask } from './mask';
import type { SceneGrid } from './scene-grid';
import { computeBandNdvi } from './vegetation-index';

const MAX_READY_CLOUD_PCT = 40;

/** What one catalogue item shows of one field. The figures are not rounded. */
export type SceneReading = MaskCounts & { cloudPct: number } & (
    { status: 'cloudy' } | { status: 'ready'; meanIndex: number; grid: SceneGrid }
  );

/** A field with no pixel has nothing usable, and so counts as cloudy. */
export function isCloudy(usablePixelCount: number, pixelCount: number) {
  const unusablePixelCount = pixelCount - usablePixelCount;
  return pixelCount === 0 || 100 * unusablePixelCount > MAX_READY_CLOUD_PCT * pixelCount;
}

/** Computes the figures of `grid`. It is masked first, unless the counts of its mask are given. */
export function measureScene(
  grid: SceneGrid,
  { usablePixelCount, coveredPixelCount } = updateMask(grid),
): SceneReading {
  const { pixelCount } = grid.footprint;
  const cloudPct = pixelCount === 0 ? 100 : (100 * (pixelCount - usablePixelCount)) / pixelCount;
  if (isCloudy(usablePixelCount, pixelCount)) {
    return { status: 'cloudy', cloudPct, usablePixelCount, coveredPixelCount };
  }

  const meanIndex = sumUsableNdvi(grid) / usablePixelCount;
  return { status: 'ready', cloudPct, usablePixelCount, coveredPixelCount, meanIndex, grid };
}

function sumUsableNdvi({ footprint: { pixelCount }, red, nir, usable }: SceneGrid) {
  let sum = 0;
  for (let index = 0; index < pixelCount; index++) {
    if (usable[index] === 1) sum += computeBandNdvi({ red: red[index] ?? 0, nir: nir[index] ?? 0 });
  }
  return sum;
}
