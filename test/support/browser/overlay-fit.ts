import { decode } from 'fast-png';

const MIN_OVERLAY_CHROMA = 25;
const MIN_BOUNDARY_LEVEL = 250;

/**
 * Compares the coloured pixels of a map screenshot with the area inside its white boundary line.
 * The map must have no base map and no zones, and its center must lie inside the boundary.
 */
export function measureOverlayFit(screenshot: Buffer) {
  const { data, channels, width, height } = decode(screenshot);
  const getColor = (index: number) => data.subarray(index * channels, index * channels + 3);
  const overlay = Array.from({ length: width * height }, (_pixel, index) => index).filter(
    (index) => Math.max(...getColor(index)) - Math.min(...getColor(index)) >= MIN_OVERLAY_CHROMA,
  );

  // A flood fill: iterating a Set also visits the entries added on the way.
  const interior = new Set([Math.floor(height / 2) * width + Math.floor(width / 2)]);
  for (const index of interior) {
    for (const neighbor of [index - 1, index + 1, index - width, index + width]) {
      if (neighbor >= 0 && Math.min(...getColor(neighbor)) < MIN_BOUNDARY_LEVEL)
        interior.add(neighbor);
    }
  }

  const computeCentroid = (indexes: number[]) => ({
    x: indexes.reduce((sum, index) => sum + (index % width), 0) / indexes.length,
    y: indexes.reduce((sum, index) => sum + Math.floor(index / width), 0) / indexes.length,
  });
  const overlayCentroid = computeCentroid(overlay);
  const interiorCentroid = computeCentroid([...interior]);
  const sharedCount = overlay.filter((index) => interior.has(index)).length;
  return {
    intersectionOverUnion: sharedCount / (overlay.length + interior.size - sharedCount),
    centroidOffsetPx: Math.hypot(
      overlayCentroid.x - interiorCentroid.x,
      overlayCentroid.y - interiorCentroid.y,
    ),
  };
}
