/** A repeatable value in [0, 1) that varies smoothly with `x` and `y`, over distances of about 1. */
export function sampleSmoothNoise(seed: number, x: number, y = 0): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const sampleRow = (rowIndex: number) =>
    interpolate(
      hashIntegers(seed, column, rowIndex),
      hashIntegers(seed, column + 1, rowIndex),
      x - column,
    );
  return interpolate(sampleRow(row), sampleRow(row + 1), y - row);
}

function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

function hashIntegers(...integers: number[]): number {
  let hash = 0x9e3779b9;
  for (const integer of integers) {
    hash = Math.imul(hash ^ integer, 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    hash ^= hash >>> 16;
  }
  return (hash >>> 0) / 2 ** 32;
}
