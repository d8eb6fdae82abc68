import type { Patch } from '../../../raster/drop-patches';
import { computeBandNdvi } from '../../../raster/vegetation-index';
import { computeNdviFall } from './band-change';
import type { Comparison } from './comparison';

/** Below this a field shows more soil or straw than green leaves. */
const MIN_CANOPY_NDVI = 0.5;
const MIN_FULLY_GREEN_NDVI = 0.75;
/** Ripening starts slowly, so at first it takes less than this from a fully green crop. */
const MAX_GRADUAL_RIPENING_FALL_NDVI = 0.25;
const MIN_BLOCK_DROPPED_SHARE = 0.25;
const MIN_BLOCK_AREA_HA = 0.25;

/** For pixels that fell with their field, or only down to its level. */
export function explainSharedFall(patch: Patch, comparison: Comparison) {
  const { field, phase } = comparison;
  const expectedCause = getExpectedCause(comparison);
  if (expectedCause) return expectedCause;
  // In mid-growth, a sudden fall of the whole field is hail, frost, flood or drought.
  if (hasMostlyDropped(comparison)) return null;
  // What was greener than a mostly bare field was weeds or volunteers.
  if (!hasCanopy(field.before) && !hasCanopy(field.after)) return 'tillage';
  // A full canopy fades slowly from flowering on, and its fastest parts cross the drop threshold.
  return phase === 'fullCanopy' && !isBlock(patch, comparison) ? 'ripening' : null;
}

/** A field that lost its canopy when that was due has no green crop left to lose. */
export function explainClearedField(comparison: Comparison) {
  const isCleared = hasMostlyDropped(comparison) && !hasCanopy(comparison.field.after);
  return isCleared ? getExpectedCause(comparison) : null;
}

/** Machines clear a field in large blocks over several days, while animals take small patches. */
export function explainWorkedBlock(patch: Patch, comparison: Comparison) {
  return isBlock(patch, comparison) ? getExpectedCause(comparison) : null;
}

/** Why the calendar expects the field to lose its green, or null if it does not. */
function getExpectedCause({ phase, field }: Comparison) {
  if (phase === 'greening' || phase === 'fullCanopy') return null;
  if (phase !== 'gradualRipening') return phase;
  const wasFullyGreen = computeBandNdvi(field.before) > MIN_FULLY_GREEN_NDVI;
  return wasFullyGreen && computeNdviFall(field) > MAX_GRADUAL_RIPENING_FALL_NDVI
    ? null
    : 'ripening';
}

function isBlock({ areaHa }: Patch, { droppedShare }: Comparison) {
  return areaHa >= MIN_BLOCK_AREA_HA && droppedShare >= MIN_BLOCK_DROPPED_SHARE;
}

function hasMostlyDropped({ droppedShare }: Comparison) {
  return droppedShare > 1 / 2;
}

function hasCanopy(bands: { red: number; nir: number }) {
  return computeBandNdvi(bands) >= MIN_CANOPY_NDVI;
}
