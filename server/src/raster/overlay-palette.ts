import { HEALTH_RAMP } from '@farm/core/imagery/health';

const STEPS_BETWEEN_STOPS = 15;
const OPAQUE = 255;
const RAMP_INDEXES = HEALTH_RAMP.map((stop) => stop.index);
const MIN_RAMP_INDEX = Math.min(...RAMP_INDEXES);
const MAX_RAMP_INDEX = Math.max(...RAMP_INDEXES);

const RAMP_COLORS = HEALTH_RAMP.flatMap(({ color }, stopIndex) => {
  const nextStop = HEALTH_RAMP[stopIndex + 1];
  if (!nextStop) return [mixColors(color, color, 0)];
  return Array.from({ length: STEPS_BETWEEN_STOPS }, (_, step) =>
    mixColors(color, nextStop.color, step / STEPS_BETWEEN_STOPS),
  );
});

export const HATCH_BACKGROUND_ENTRY = 1;
export const HATCH_LINE_ENTRY = 2;
const FIRST_RAMP_ENTRY = 3;

/** RGBA entries. Entry 0 is transparent, so a zero-filled image shows nothing. */
export const OVERLAY_PALETTE = [
  [0, 0, 0, 0],
  [240, 242, 245, OPAQUE],
  [160, 168, 178, OPAQUE],
  ...RAMP_COLORS,
];

/** An `ndvi` beyond either end of the ramp gets that end's entry. */
export function getRampEntry(ndvi: number) {
  const fraction = (ndvi - MIN_RAMP_INDEX) / (MAX_RAMP_INDEX - MIN_RAMP_INDEX);
  return (
    FIRST_RAMP_ENTRY + Math.round(Math.min(Math.max(fraction, 0), 1) * (RAMP_COLORS.length - 1))
  );
}

function mixColors(fromHex: string, toHex: string, fraction: number) {
  const channels = [1, 3, 5].map((offset) => {
    const from = parseInt(fromHex.slice(offset, offset + 2), 16);
    const to = parseInt(toHex.slice(offset, offset + 2), 16);
    return Math.round(from + (to - from) * fraction);
  });
  return [...channels, OPAQUE];
}
