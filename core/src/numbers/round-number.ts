export function roundNumber(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

/** For comparing a computed measurement with a threshold: 0.1 + 0.2 becomes exactly 0.3. */
export function removeFloatError(value: number): number {
  return roundNumber(value, 6);
}
