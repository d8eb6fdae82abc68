import {
  createGeneratedScene,
  type Pixel,
  type Reflectance,
  SCENE_CLASSES,
} from './generated-scene';
import {
  type AssetName,
  createSceneId,
  type ImagerySource,
  type SourceScene,
} from './imagery-source';
import {
  type Bounds,
  createProjection,
  getBounds,
  getBoundsCenter,
  intersectBounds,
  PIXEL_SIZE_M,
  type Point,
  type TileGrid,
} from './tile-grid';

/** What is left out comes from the scene for a patch, and from a healthy crop for a scene. */
interface Surface extends Partial<Reflectance> {
  /** NDVI. As it falls, red rises, near-infrared falls and blue rises half as much as red. */
  index?: number;
  /** Reaches `index` by changing near-infrared alone. */
  isNirOnly?: boolean;
  /** Stored at 20 m, so it fits a patch exactly only when its offsets and sizes are even. */
  sceneClass?: number;
  isNoData?: boolean;
}

/** A rectangle of 10 m pixels. */
interface ScriptedPatch extends Surface {
  widthPx: number;
  heightPx: number;
  /** Longitude and latitude; the polygon's middle by default. It snaps to a 20 m pixel corner. */
  anchor?: Point;
  /** The west edge, in pixels east of the anchor. By default the patch is centred on it. */
  columnPx?: number;
  /** The north edge, in pixels south of the anchor. By default the patch is centred on it. */
  rowPx?: number;
}

export interface ScriptedScene extends Surface {
  /** A GeoJSON polygon. By default the tile is in its UTM zone, and covers it with a margin. */
  polygon: { coordinates: number[][][] };
  capturedAt: string;
  /** A later patch covers an earlier one. */
  patches?: ScriptedPatch[];
  /** Repeating an id replaces that item, as reprocessing does. */
  id?: string;
  generatedAt?: string;
  hasOffset?: boolean;
  grid?: Partial<TileGrid>;
  /** A multiple of 32. */
  blockSizePx?: number;
  missingAssets?: AssetName[];
}

export interface ScriptedSource extends ImagerySource {
  addScene: (script: ScriptedScene) => SourceScene;
  clearScenes: () => void;
}

const DEFAULT_INDEX = 0.75;
const DEFAULT_BLOCK_SIZE_PX = 64;
const TILE_MARGIN_M = 1280;
const ANCHOR_STEP_M = 20;
const NO_DATA_PIXEL: Pixel = { reflectance: {}, sceneClass: SCENE_CLASSES.noData };

/** Red and near-infrared sum to 0.4, so an index with three decimals is stored exactly. */
function getCropReflectance(index: number): Reflectance {
  const red = 0.2 * (1 - index);
  return { blue: 0.01 + red / 2, green: 0.04 + red / 2, red, nir: 0.2 * (1 + index) };
}

function applyIndex({ index, isNirOnly }: Surface, base: Reflectance): Reflectance {
  if (index === undefined) return base;
  if (isNirOnly) return { ...base, nir: (base.red * (1 + index)) / (1 - index) };
  return getCropReflectance(index);
}

function resolveReflectance(surface: Surface, base: Reflectance): Reflectance {
  const { blue, green, red, nir } = { ...applyIndex(surface, base), ...surface };
  return { blue, green, red, nir };
}

function getUtmEpsg([longitude, latitude]: Point) {
  return (latitude < 0 ? 32701 : 32601) + Math.floor((longitude + 180) / 6);
}

function createTileGrid(
  epsg: number,
  [minX, minY, maxX, maxY]: Bounds,
  {
    originXM = (Math.floor(minX / TILE_MARGIN_M) - 1) * TILE_MARGIN_M,
    originYM = (Math.ceil(maxY / TILE_MARGIN_M) + 1) * TILE_MARGIN_M,
    widthPx = 2 * Math.ceil((maxX + TILE_MARGIN_M - originXM) / ANCHOR_STEP_M),
    heightPx = 2 * Math.ceil((originYM - minY + TILE_MARGIN_M) / ANCHOR_STEP_M),
  }: Partial<TileGrid> = {},
): TileGrid {
  return { epsg, originXM, originYM, widthPx, heightPx };
}

function getPatchBounds(patch: ScriptedPatch, defaultAnchor: Point, grid: TileGrid): Bounds {
  const {
    widthPx,
    heightPx,
    anchor = defaultAnchor,
    columnPx = -Math.floor(widthPx / 2),
    rowPx = -Math.floor(heightPx / 2),
  } = patch;
  const snapCoordinate = (valueM: number, originM: number) =>
    originM + Math.round((valueM - originM) / ANCHOR_STEP_M) * ANCHOR_STEP_M;
  const [anchorXM, anchorYM] = createProjection(grid.epsg).forward(anchor);
  const minX = snapCoordinate(anchorXM, grid.originXM) + columnPx * PIXEL_SIZE_M;
  const maxY = snapCoordinate(anchorYM, grid.originYM) - rowPx * PIXEL_SIZE_M;
  return [minX, maxY - heightPx * PIXEL_SIZE_M, minX + widthPx * PIXEL_SIZE_M, maxY];
}

function createPixelSampler(script: ScriptedScene, center: Point, grid: TileGrid) {
  const sceneReflectance = resolveReflectance(script, getCropReflectance(DEFAULT_INDEX));
  const createPixel = (surface: Surface, reflectance: Reflectance): Pixel => {
    const sceneClass = surface.sceneClass ?? script.sceneClass ?? SCENE_CLASSES.vegetation;
    return surface.isNoData ? NO_DATA_PIXEL : { reflectance, sceneClass };
  };
  const scenePixel = createPixel(script, sceneReflectance);
  const patches = (script.patches ?? []).map((patch) => ({
    bounds: getPatchBounds(patch, center, grid),
    pixel: createPixel(patch, resolveReflectance(patch, sceneReflectance)),
  }));

  return (xM: number, yM: number) =>
    patches.findLast(({ bounds }) => intersectBounds(bounds, [xM, yM, xM, yM]))?.pixel ??
    scenePixel;
}

function createScriptedScene(script: ScriptedScene, sceneNumber: number) {
  const vertices = script.polygon.coordinates.flat();
  const center = getBoundsCenter(getBounds(vertices));
  const epsg = script.grid?.epsg ?? getUtmEpsg(center);
  const projection = createProjection(epsg);
  const boundsM = getBounds(vertices.map((vertex) => projection.forward(vertex)));
  const grid = createTileGrid(epsg, boundsM, script.grid);
  const capturedAt = new Date(script.capturedAt);
  const getPixel = createPixelSampler(script, center, grid);

  return createGeneratedScene({
    id: script.id ?? `${createSceneId(grid, capturedAt)}_${sceneNumber}`,
    capturedAt,
    generatedAt: new Date(script.generatedAt ?? capturedAt),
    grid,
    blockSizePx: script.blockSizePx ?? DEFAULT_BLOCK_SIZE_PX,
    hasOffset: script.hasOffset,
    missingAssets: script.missingAssets,
    createSampler: () => getPixel,
  });
}

/** A catalogue for tests, empty until they add scenes. */
export function createScriptedSource(): ScriptedSource {
  const scenesById = new Map<string, SourceScene>();
  let addedSceneCount = 0;

  return {
    listScenes: () => [...scenesById.values()],
    addScene: (script) => {
      addedSceneCount += 1;
      const scene = createScriptedScene(script, addedSceneCount);
      scenesById.set(scene.id, scene);
      return scene;
    },
    clearScenes: () => scenesById.clear(),
  };
}
