import { areBoundsOverlapping } from '@farm/core/geometry/coverage';
import { clamp } from 'es-toolkit';
import { fromArrayBuffer } from 'geotiff';

import type { SoilGrid } from '../../features/soil/soil-provider';

interface Coverage {
  /** West, south, east and north, in the coverage's own coordinate system. */
  boundingBox: number[];
  widthPx: number;
  heightPx: number;
  /** Row by row from the north-west corner. */
  values: (number | null)[];
}

export async function decodeCoverage(geoTiff: ArrayBuffer): Promise<Coverage> {
  const image = await (await fromArrayBuffer(geoTiff)).getImage();
  const pixels = await image.readRasters({ samples: [0], interleave: true });
  return {
    boundingBox: image.getBoundingBox(),
    widthPx: image.getWidth(),
    heightPx: image.getHeight(),
    // The WCS writes an empty cell as 0 with no nodata tag; the source files use -32768.
    values: Array.from(pixels, (value) => (value > 0 ? value : null)),
  };
}

/** The pixel nearest to the center of each cell of `grid`, since the server chooses the pixel size. */
export function resampleCoverage(coverage: Coverage, grid: SoilGrid): (number | null)[] {
  const { boundingBox, widthPx, heightPx, values } = coverage;
  const [west = NaN, south = NaN, east = NaN, north = NaN] = boundingBox;
  if (!areBoundsOverlapping({ west, south, east, north }, grid)) {
    throw new Error(`Coverage bounding box ${boundingBox.join()} is outside the requested subset`);
  }

  const { cellsPerSide } = grid;
  const columnsPx = listCellCenters(grid.west, grid.east, cellsPerSide).map((longitude) =>
    toPixelIndex((longitude - west) / (east - west), widthPx),
  );
  const rowsPx = listCellCenters(grid.south, grid.north, cellsPerSide).map((latitude) =>
    toPixelIndex((north - latitude) / (north - south), heightPx),
  );
  return rowsPx.flatMap((rowPx) =>
    columnsPx.map((columnPx) => values[rowPx * widthPx + columnPx] ?? null),
  );
}

function listCellCenters(start: number, end: number, cellCount: number): number[] {
  const cellSize = (end - start) / cellCount;
  return Array.from({ length: cellCount }, (_item, index) => start + (index + 0.5) * cellSize);
}

function toPixelIndex(fraction: number, pixelCount: number): number {
  return clamp(Math.floor(fraction * pixelCount), 0, pixelCount - 1);
}
