import type { BandChange, GridPair } from './band-change';
import type { CropPhase } from './crop-phase';

/** Healthy parts of a field differ by about 0.1, and the smallest drop, 0.15, must exceed this. */
export const FIELD_VARIATION_NDVI = 0.12;

/** What the rules know of a field on two dates. It is the same for every drop of the scene. */
export interface Comparison {
  grids: GridPair;
  /** The field's median pixel. */
  field: BandChange;
  /** The share of the pixels usable on both dates that lie in a drop. */
  droppedShare: number;
  phase: CropPhase;
}
