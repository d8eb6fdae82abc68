import { meanBy } from 'es-toolkit';
import quickselect from 'quickselect';

import type { FootprintPixel } from '../../../raster/footprint';
import type { BandName, SceneGrid } from '../../../raster/scene-grid';
import { computeBandNdvi } from '../../../raster/vegetation-index';

/** Reflectance × 10,000. */
type Bands = Record<BandName, number>;

/** A patch or a field, in the baseline and in the judged scene. */
export interface BandChange {
  before: Bands;
  after: Bands;
}

export interface GridPair {
  before: SceneGrid;
  after: SceneGrid;
}

export function measureMeanChange(grids: GridPair, pixels: FootprintPixel[]): BandChange {
  const computeMeans = (grid: SceneGrid) =>
    mapBands((name) => meanBy(pixels, ({ index }) => grid[name][index] ?? 0));
  return { before: computeMeans(grids.before), after: computeMeans(grids.after) };
}

/** The pixels that are usable on both dates. */
export function listComparableIndexes({ before, after }: GridPair): number[] {
  const indexes = [];
  for (let index = 0; index < after.usable.length; index++) {
    if (before.usable[index] === 1 && after.usable[index] === 1) indexes.push(index);
  }
  return indexes;
}

/**
 * Each band's median over `indexes`, which a loss on up to half of them hardly moves. Of two middle
 * values it takes the greener one, so that the bands never mix lost and healthy pixels.
 */
export function measureMedianChange({ before, after }: GridPair, indexes: number[]): BandChange {
  const computeMedian = (grid: SceneGrid, name: BandName) => {
    const band = grid[name];
    const values = indexes.map((index) => band[index] ?? 0);
    const middleRank = (values.length - 1) / 2;
    const rank = name === 'nir' ? Math.ceil(middleRank) : Math.floor(middleRank);
    quickselect(values, rank);
    return values[rank] ?? 0;
  };
  return {
    before: mapBands((name) => computeMedian(before, name)),
    after: mapBands((name) => computeMedian(after, name)),
  };
}

/**
 * What is left of a patch's change without that of its field. Haze adds light to the dark visible
 * bands, so they are shifted; illumination scales the bright near-infrared, so it is divided.
 */
export function removeFieldChange({ before, after }: BandChange, field: BandChange): BandChange {
  return {
    before,
    after: {
      blue: after.blue - getRise(field, 'blue'),
      red: after.red - getRise(field, 'red'),
      nir: (after.nir * field.before.nir) / Math.max(field.after.nir, 1),
    },
  };
}

export function getRise({ before, after }: BandChange, name: BandName): number {
  return after[name] - before[name];
}

export function computeNdviFall({ before, after }: BandChange): number {
  return computeBandNdvi(before) - computeBandNdvi(after);
}

function mapBands(getValue: (name: BandName) => number): Bands {
  return { blue: getValue('blue'), red: getValue('red'), nir: getValue('nir') };
}
