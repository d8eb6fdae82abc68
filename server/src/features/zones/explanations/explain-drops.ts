import type { DropDetail, DropExplanation } from '@farm/core/zones/schemas';
import { sumBy } from 'es-toolkit';

import { findPatches, type Patch } from '../../../raster/drop-patches';
import { computeBandNdvi } from '../../../raster/vegetation-index';
import { explainLocalAtmosphere, explainSharedAtmosphere } from './atmosphere';
import {
  type BandChange,
  computeNdviFall,
  type GridPair,
  listComparableIndexes,
  measureMeanChange,
  measureMedianChange,
} from './band-change';
import { type Comparison, FIELD_VARIATION_NDVI } from './comparison';
import type { CropPhase } from './crop-phase';
import { explainEdge } from './edge';
import { explainClearedField, explainSharedFall, explainWorkedBlock } from './harvest';

/** The drop rule's own threshold, applied to the fall against the field. */
const MIN_CORE_EXCESS_NDVI = 0.15;

export const EXPLANATION_BY_DETAIL: Record<DropDetail, DropExplanation> = {
  outsideSeason: 'harvest',
  ripening: 'harvest',
  cutting: 'harvest',
  tillage: 'harvest',
  haze: 'atmosphere',
  shadow: 'atmosphere',
  cloudEdge: 'atmosphere',
  boundary: 'edge',
};

/** For each of a scene's drops, the reason why it is no loss, or null if it is red. */
export function explainDrops(
  patches: Patch[],
  grids: GridPair,
  phase: CropPhase,
): (DropDetail | null)[] {
  const indexes = listComparableIndexes(grids);
  const comparison = {
    grids,
    phase,
    field: measureMedianChange(grids, indexes),
    droppedShare: sumBy(patches, ({ pixels }) => pixels.length) / indexes.length,
  };
  return patches.map((patch) => {
    const detail = explainPatch(patch, comparison);
    return detail && !hasUnexplainedCore(patch, comparison) ? detail : null;
  });
}

function explainPatch(patch: Patch, comparison: Comparison): DropDetail | null {
  const { pixels } = patch;
  const change = measureMeanChange(comparison.grids, pixels);
  const detail =
    computeExcessFall(change, comparison) > FIELD_VARIATION_NDVI
      ? (explainLocalAtmosphere(change, pixels, comparison) ?? explainClearedField(comparison))
      : (explainSharedAtmosphere(change, pixels, comparison) ??
        explainSharedFall(patch, comparison));
  return detail ?? explainEdge(patch, comparison) ?? explainWorkedBlock(patch, comparison);
}

/** A loss inside a large hazy or ripening patch hardly moves that patch's means. */
function hasUnexplainedCore({ pixels }: Patch, comparison: Comparison): boolean {
  const corePixels = pixels.filter((pixel) => {
    const change = measureMeanChange(comparison.grids, [pixel]);
    return (
      computeExcessFall(change, comparison) >= MIN_CORE_EXCESS_NDVI &&
      explainLocalAtmosphere(change, [pixel], comparison) === null
    );
  });
  return findPatches(corePixels).some((core) => explainPatch(core, comparison) === null);
}

/** The NDVI fall beyond that of the field, counting only the part below the field's level. */
function computeExcessFall(change: BandChange, { field }: Comparison): number {
  return Math.min(
    computeNdviFall(change) - computeNdviFall(field),
    computeBandNdvi(field.after) - computeBandNdvi(change.after),
  );
}
