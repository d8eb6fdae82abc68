import type { GridPoint } from './pixel-window';

/**
 * Splits `pixels`, which must be in row-major order, into 4-connected groups that keep this order.
 * It is a union-find over the array's indexes, in which a group's root is its first pixel.
 */
export function groupConnectedPixels<Pixel extends GridPoint>(pixels: Pixel[]): Pixel[][] {
  const parents = pixels.map((_pixel, index) => index);
  let northIndex = 0;
  pixels.forEach(({ column, row }, index) => {
    if (index > 0 && comparePixel(pixels[index - 1], column - 1, row) === 0) {
      mergeGroups(parents, index - 1, index);
    }
    while (comparePixel(pixels[northIndex], column, row - 1) < 0) northIndex++;
    if (comparePixel(pixels[northIndex], column, row - 1) === 0) {
      mergeGroups(parents, northIndex, index);
    }
  });

  const groupsByRoot = new Map<number, Pixel[]>();
  pixels.forEach((pixel, index) => {
    const root = findRoot(parents, index);
    if (root === index) groupsByRoot.set(root, [pixel]);
    else groupsByRoot.get(root)?.push(pixel);
  });
  return [...groupsByRoot.values()];
}

/** Negative when `pixel` precedes the position in row-major order, and 0 when it lies there. */
function comparePixel(pixel: GridPoint | undefined, column: number, row: number) {
  return pixel ? pixel.row - row || pixel.column - column : 1;
}

function mergeGroups(parents: number[], firstIndex: number, secondIndex: number) {
  const firstRoot = findRoot(parents, firstIndex);
  const secondRoot = findRoot(parents, secondIndex);
  parents[Math.max(firstRoot, secondRoot)] = Math.min(firstRoot, secondRoot);
}

/** Also halves the path, which keeps later searches short. */
function findRoot(parents: number[], startIndex: number) {
  let index = startIndex;
  while (parents[index] !== index) {
    const grandparent = parents[parents[index] ?? 0] ?? 0;
    parents[index] = grandparent;
    index = grandparent;
  }
  return index;
}
