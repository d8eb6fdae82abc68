import { encode } from 'fast-png';

import { listSpans } from './footprint';
import {
  getRampEntry,
  HATCH_BACKGROUND_ENTRY,
  HATCH_LINE_ENTRY,
  OVERLAY_PALETTE,
} from './overlay-palette';
import type { SceneGrid } from './scene-grid';
import { computeNdvi } from './vegetation-index';

/** Image views interpolate, so a small field is enlarged towards this size to keep its pixels crisp. */
const TARGET_SIZE_PX = 512;
const HATCH_PERIOD_PX = 16;
const HATCH_LINE_PX = 4;

/**
 * The health image of `grid.footprint.window`; `getWindowCorners` gives its position on a map.
 * Pixels outside the field are transparent, and unusable ones are hatched in grey.
 */
export function renderOverlayPng(grid: SceneGrid): Buffer {
  const { window } = grid.footprint;
  const scale = Math.max(Math.floor(TARGET_SIZE_PX / Math.max(window.width, window.height)), 1);
  const width = window.width * scale;
  const height = window.height * scale;
  const data = new Uint8Array(width * height);

  const paintPixel = (left: number, top: number, index: number) => {
    const rampEntry = grid.usable[index] === 1 ? getRampEntry(computeNdvi(grid, index)) : undefined;
    for (let y = top; y < top + scale; y++) {
      for (let x = left; x < left + scale; x++)
        data[y * width + x] = rampEntry ?? getHatchEntry(x, y);
    }
  };
  for (const { row, startColumn, endColumn, firstIndex } of listSpans(grid.footprint)) {
    for (let column = startColumn, index = firstIndex; column < endColumn; column++, index++) {
      paintPixel((column - window.column) * scale, (row - window.row) * scale, index);
    }
  }
  return Buffer.from(encode({ width, height, data, channels: 1, palette: OVERLAY_PALETTE }));
}

function getHatchEntry(x: number, y: number) {
  return (x + y) % HATCH_PERIOD_PX < HATCH_LINE_PX ? HATCH_LINE_ENTRY : HATCH_BACKGROUND_ENTRY;
}
