import type { Patch } from '../../raster/drop-patches';
import { computeNdvi } from '../../raster/vegetation-index';
import { type GridPair, listComparableIndexes } from './explanations/band-change';

/** For each patch, the median NDVI fall of the field's other pixels, or null if there are none. */
export function computeRestNdviFalls(patches: Patch[], grids: GridPair): (number | null)[] {
  const listSortedFalls = (indexes: number[]) =>
    new Float64Array(
      indexes.map((index) => computeNdvi(grids.before, index) - computeNdvi(grids.after, index)),
    ).sort();
  // Sorted once, as a large field can have hundreds of patches.
  const fieldFalls = listSortedFalls(listComparableIndexes(grids));
  return patches.map(({ pixels }) =>
    findMedianWithout(fieldFalls, listSortedFalls(pixels.map(({ index }) => index))),
  );
}

/** Both arrays are ascending, and `excluded` is a subset of `values`. */
function findMedianWithout(values: Float64Array, excluded: Float64Array): number | null {
  let rank = Math.floor((values.length - excluded.length) / 2);
  for (const value of excluded) {
    if (value <= (values[rank] ?? Infinity)) rank++;
  }
  return values[rank] ?? null;
}
