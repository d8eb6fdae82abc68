import type { Bounds } from '@farm/core/geometry/bounds';
import type { Topsoil } from '@farm/core/soil/topsoil';

/** A square of longitude and latitude, divided into `cellsPerSide` by `cellsPerSide` cells. */
export interface SoilGrid extends Bounds {
  cellsPerSide: number;
}

/** For each property, the grid's cells row by row from its south-west corner. */
export type SoilLayers = Record<keyof Topsoil, (number | null)[]>;

export interface SoilProvider {
  /** Throws unless every layer arrived whole, so a null always means that the map has no value. */
  fetchLayers: (grid: SoilGrid) => Promise<SoilLayers>;
}
