import { encode } from 'fast-png';

import { MAP_TILE_SIZE_PX, type MapTileAddress } from '../imagery-source';
import { getGround } from './ground';
import { WORLD_SIZE_M } from './land-coordinates';
import { getFraction, getNoise, interpolate, SEEDS } from './noise';
import { getTrackFraction } from './parcels';

type Color = [red: number, green: number, blue: number];

const SOIL_COLOR: Color = [168, 144, 104];
const CANOPY_COLOR: Color = [44, 84, 42];
const TRACK_COLOR: Color = [184, 170, 140];
const DRY_TERRAIN_COLOR: Color = [156, 140, 100];
const GREEN_TERRAIN_COLOR: Color = [74, 98, 58];

/** Late June, when ripe cereals stand out from the summer crops. */
const PHOTO_EPOCH_DAY = 174;
const TRAMLINE_SPACING_M = 9;
/** Parcels fade into the terrain between these pixel sizes, as they would turn into speckle. */
const PARCEL_FADE_START_M = 12;
const PARCEL_FADE_END_M = 160;

function mixColors(from: Color, to: Color, fraction: number): Color {
  return [
    interpolate(from[0], to[0], fraction),
    interpolate(from[1], to[1], fraction),
    interpolate(from[2], to[2], fraction),
  ];
}

function scaleColor(color: Color, brightness: number): Color {
  return [color[0] * brightness, color[1] * brightness, color[2] * brightness];
}

function getParcelColor(xM: number, yM: number, pixelSizeM: number) {
  const { parcel, cover, soilBrightness } = getGround(xM, yM, PHOTO_EPOCH_DAY);
  const tramlineContrast = 0.025 * getFraction(TRAMLINE_SPACING_M / 2, 0, pixelSizeM);
  const tramline = tramlineContrast * Math.sin((2 * Math.PI * parcel.acrossM) / TRAMLINE_SPACING_M);
  const grain = 0.08 * (getNoise(SEEDS.grain, xM, yM, 2 * pixelSizeM) - 0.5);
  const cropColor = mixColors(scaleColor(SOIL_COLOR, soilBrightness), CANOPY_COLOR, cover);
  const color = mixColors(cropColor, TRACK_COLOR, getTrackFraction(parcel, pixelSizeM));
  return scaleColor(color, 1 + tramline + grain);
}

function getTerrainColor(xM: number, yM: number) {
  const greenness =
    0.5 * getNoise(SEEDS.terrain, xM, yM, 110_000) +
    0.3 * getNoise(SEEDS.terrain, xM, yM, 23_000) +
    0.2 * getNoise(SEEDS.terrain, xM, yM, 5000);
  return mixColors(DRY_TERRAIN_COLOR, GREEN_TERRAIN_COLOR, greenness);
}

function getColor(xM: number, yM: number, pixelSizeM: number) {
  const terrainFraction = getFraction(PARCEL_FADE_START_M, PARCEL_FADE_END_M, pixelSizeM);
  if (terrainFraction === 0) return getParcelColor(xM, yM, pixelSizeM);
  if (terrainFraction === 1) return getTerrainColor(xM, yM);
  return mixColors(getParcelColor(xM, yM, pixelSizeM), getTerrainColor(xM, yM), terrainFraction);
}

/** A Web Mercator tile of the landscape, without cloud or damage, as a PNG. */
export function renderMapTile({ zoom, column, row }: MapTileAddress) {
  const tileSizeM = WORLD_SIZE_M / 2 ** zoom;
  const pixelSizeM = tileSizeM / MAP_TILE_SIZE_PX;
  const westM = column * tileSizeM - WORLD_SIZE_M / 2;
  const northM = WORLD_SIZE_M / 2 - row * tileSizeM;

  const channels = 3;
  const data = new Uint8ClampedArray(MAP_TILE_SIZE_PX ** 2 * channels);
  for (let rowPx = 0; rowPx < MAP_TILE_SIZE_PX; rowPx++) {
    const yM = northM - (rowPx + 0.5) * pixelSizeM;
    for (let columnPx = 0; columnPx < MAP_TILE_SIZE_PX; columnPx++) {
      const color = getColor(westM + (columnPx + 0.5) * pixelSizeM, yM, pixelSizeM);
      data.set(color, (rowPx * MAP_TILE_SIZE_PX + columnPx) * channels);
    }
  }
  const image = { width: MAP_TILE_SIZE_PX, height: MAP_TILE_SIZE_PX, channels, data };
  // Tiles travel over loopback, where compression costs more time than it saves.
  return Buffer.from(encode(image, { zlib: { level: 0 } }));
}
