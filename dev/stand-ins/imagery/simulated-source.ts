import { DAY_MS } from '@farm/core/calendar/durations';

import type { CreateSampler } from './generated-geotiff';
import { createGeneratedScene, type Pixel } from './generated-scene';
import { createSceneId, type ImagerySource, type SceneQuery } from './imagery-source';
import { renderMapTile } from './landscape/aerial-view';
import { projectToLand } from './landscape/land-coordinates';
import { createSatelliteSampler } from './landscape/satellite-view';
import {
  type Bounds,
  createProjection,
  getBounds,
  getBoundsRing,
  getTileRing,
  intersectBounds,
  type TileGrid,
} from './tile-grid';

/** Türkiye's part of each UTM zone, in longitude and latitude. */
const UTM_ZONES: { epsg: number; bounds: Bounds }[] = [
  { epsg: 32635, bounds: [25.5, 35.5, 30, 42.5] },
  { epsg: 32636, bounds: [30, 35.5, 36, 42.5] },
  { epsg: 32637, bounds: [36, 35.5, 42, 42.5] },
  { epsg: 32638, bounds: [42, 35.5, 45, 42.5] },
];

// Small blocks are cheap to compute, and small tiles keep their table of offsets short.
// Tiles overlap by 5.12 km, so that a field of 1,000 ha lies whole in one of them.
const BLOCK_SIZE_PX = 64;
const TILE_SIZE_PX = 2560;
const TILE_SPACING_M = 20_480;

const REVISIT_DAYS = 5;
const FIRST_PASS_MS = Date.parse('1970-01-01T08:40:00Z');

function listIntegers(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function listTiles(queryBounds: Bounds): TileGrid[] {
  return UTM_ZONES.flatMap(({ epsg, bounds: zoneBounds }) => {
    const bounds = intersectBounds(queryBounds, zoneBounds);
    if (!bounds) return [];
    const projection = createProjection(epsg);
    const [minX, minY, maxX, maxY] = getBounds(
      getBoundsRing(bounds).map((corner) => projection.forward(corner)),
    );
    return listTileOrigins(minX, maxX)
      .flatMap((originXM) =>
        listTileOrigins(minY, maxY).map((originYM) => ({
          epsg,
          originXM,
          originYM,
          widthPx: TILE_SIZE_PX,
          heightPx: TILE_SIZE_PX,
        })),
      )
      .filter((grid) => intersectBounds(bounds, getBounds(getTileRing(grid))));
  });
}

/** Includes one more at each end, as a tile reaches past the next origin. */
function listTileOrigins(minM: number, maxM: number) {
  return listIntegers(
    Math.floor(minM / TILE_SPACING_M) - 1,
    Math.ceil(maxM / TILE_SPACING_M) + 1,
  ).map((tileIndex) => tileIndex * TILE_SPACING_M);
}

function listPassDays(from: Date, to: Date) {
  const countPasses = (until: Date) => (until.getTime() - FIRST_PASS_MS) / (REVISIT_DAYS * DAY_MS);
  return listIntegers(Math.ceil(countPasses(from)), Math.floor(countPasses(to))).map(
    (passIndex) => passIndex * REVISIT_DAYS,
  );
}

/** Within a block the projection is linear to a few centimetres, so three points define it. */
function createBlockSampler(epsg: number, epochDay: number): CreateSampler<Pixel> {
  return ([blockXM, blockYM]) => {
    const getPixel = createSatelliteSampler(epochDay);
    const projection = createProjection(epsg);
    const [landX, landY] = projectToLand(projection.inverse([blockXM, blockYM]));
    const [eastX, eastY] = projectToLand(projection.inverse([blockXM + 1, blockYM]));
    const [northX, northY] = projectToLand(projection.inverse([blockXM, blockYM + 1]));
    return (xM, yM) =>
      getPixel(
        landX + (xM - blockXM) * (eastX - landX) + (yM - blockYM) * (northX - landX),
        landY + (xM - blockXM) * (eastY - landY) + (yM - blockYM) * (northY - landY),
      );
  };
}

function createScene(grid: TileGrid, epochDay: number) {
  const capturedAt = new Date(FIRST_PASS_MS + epochDay * DAY_MS);
  return createGeneratedScene({
    id: createSceneId(grid, capturedAt),
    capturedAt,
    generatedAt: capturedAt,
    grid,
    blockSizePx: BLOCK_SIZE_PX,
    createSampler: createBlockSampler(grid.epsg, epochDay),
  });
}

function listScenes({ bounds, from, to }: SceneQuery) {
  const passDays = listPassDays(from, to);
  return listTiles(bounds).flatMap((grid) => passDays.map((day) => createScene(grid, day)));
}

/** One seeded landscape over all of Türkiye, with a pass every five days. */
export function createSimulatedSource(): ImagerySource {
  return { listScenes, renderMapTile };
}
