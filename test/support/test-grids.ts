import { createPolygon, type Position } from '@farm/core/geometry/polygon';
import { computeFootprint } from '@farm/server/raster/footprint';
import { updateMask } from '@farm/server/raster/mask';
import { createSceneGrid } from '@farm/server/raster/scene-grid';
import proj4 from 'proj4';

/** Test coordinates are pixels east (x) and south (y) of this tile's north-west corner, near Konya. */
export const TEST_TILE = { epsg: 32_636, originXM: 480_000, originYM: 4_160_000 };

const VEGETATION_CLASS = 4;
const projection = proj4(`EPSG:${TEST_TILE.epsg}`);

export function toPosition([x, y]: Position): Position {
  return projection.inverse([TEST_TILE.originXM + 10 * x, TEST_TILE.originYM - 10 * y]);
}

export function toGridPoint([x, y]: Position) {
  return { column: TEST_TILE.originXM / 10 + x, row: -TEST_TILE.originYM / 10 + y };
}

/** Rounded to a hundredth of a pixel. */
export function toTilePoint(position: Position): Position {
  const [eastingM, northingM] = projection.forward(position);
  const roundToPixels = (distanceM: number) => Math.round(distanceM * 10) / 100 + 0;
  return [
    roundToPixels(eastingM - TEST_TILE.originXM),
    roundToPixels(TEST_TILE.originYM - northingM),
  ];
}

export function createPixelRing(x: number, y: number, width: number, height: number) {
  const corners: Position[] = [
    [x, y],
    [x, y + height],
    [x + width, y + height],
    [x + width, y],
  ];
  return corners.map(toPosition);
}

export function createRectangleFootprint(x: number, y: number, width: number, height: number) {
  return computeFootprint(createPolygon([createPixelRing(x, y, width, height)]), TEST_TILE.epsg);
}

/** Red and near-infrared that sum to 20,000, so an index with four decimals is exact. */
export function createPixel(ndvi: number) {
  const nir = Math.round(10_000 * (1 + ndvi));
  return { red: 20_000 - nir, nir };
}

/** A masked rectangular grid at the tile's corner. */
export function createTestGrid(
  rows: { red: number; nir: number; blue?: number }[][],
  sceneClass = VEGETATION_CLASS,
) {
  const grid = createSceneGrid(createRectangleFootprint(0, 0, rows[0]?.length ?? 0, rows.length));
  grid.red.set(rows.flat().map(({ red }) => red));
  grid.nir.set(rows.flat().map(({ nir }) => nir));
  grid.blue.set(rows.flat().map(({ blue = 0 }) => blue));
  grid.sceneClasses.fill(sceneClass);
  updateMask(grid);
  return grid;
}
