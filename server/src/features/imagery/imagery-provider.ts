import type { Footprint } from '../../raster/footprint';
import type { PixelWindow } from '../../raster/pixel-window';
import type { BandName } from '../../raster/scene-grid';
import type { SceneReading } from '../../raster/scene-reading';

/** In degrees. Across the antimeridian, `west` is greater than `east`. */
type BoundingBox = [west: number, south: number, east: number, north: number];

export interface ItemQuery {
  bbox: BoundingBox;
  from: Date;
  to: Date;
}

export interface BandAsset {
  name: BandName;
  url: string;
  /** Added to a stored number, gives reflectance × 10,000. */
  offset: number;
}

/** One tile of one satellite pass. */
export interface ImageryItem {
  id: string;
  capturedAt: Date;
  /** A reprocessed item keeps its id and has a later `generatedAt`. */
  generatedAt: Date;
  /** Encloses the part of the tile that has data. */
  bbox: BoundingBox;
  /** The whole tile, on its UTM zone's grid. */
  window: PixelWindow;
  sceneClassUrl: string;
  bands: BandAsset[];
}

export interface ReadTarget {
  /** Must be on the item's grid, `item.window.epsg`. */
  footprint: Footprint;
}

export interface ReadingBatch<Target> {
  readings: { target: Target; reading: SceneReading }[];
  /** Bytes fetched since the previous batch. */
  bytesRead: number;
}

export interface ImageryProvider {
  /** Every readable item that matches, newest first. Unreadable items are logged and left out. */
  searchItems: (query: ItemQuery) => Promise<ImageryItem[]>;
  /**
   * Yields one reading for each target that overlaps the tile, in one batch for each block, so that a
   * whole tile's grids are never in memory together. A failure throws; a yielded reading is complete.
   */
  readItem: <Target extends ReadTarget>(
    item: ImageryItem,
    targets: readonly Target[],
  ) => AsyncIterable<ReadingBatch<Target>>;
}
