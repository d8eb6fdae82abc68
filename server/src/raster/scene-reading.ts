import { type MaskCounts, updateMask } from './mask';
import type { SceneGrid } from './scene-grid';
import { computeNdvi } from './vegetation-index';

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

/** Masks `grid` and computes its figures. */
export function measureScene(grid: SceneGrid): SceneReading {
  const { usablePixelCount, coveredPixelCount } = updateMask(grid);
  const { pixelCount } = grid.footprint;
  const cloudPct = pixelCount === 0 ? 100 : (100 * (pixelCount - usablePixelCount)) / pixelCount;
  if (isCloudy(usablePixelCount, pixelCount)) {
    return { status: 'cloudy', cloudPct, usablePixelCount, coveredPixelCount };
  }

  let ndviSum = 0;
  for (let index = 0; index < pixelCount; index++) {
    if (grid.usable[index] === 1) ndviSum += computeNdvi(grid, index);
  }
  const meanIndex = ndviSum / usablePixelCount;
  return { status: 'ready', cloudPct, usablePixelCount, coveredPixelCount, meanIndex, grid };
}
