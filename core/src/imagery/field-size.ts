const MIN_PIXELS_TO_JUDGE = 10;

/** `pixelCount` is null until the field's first scene is read. */
export function isTooSmallToJudge(pixelCount: number | null): boolean {
  return pixelCount !== null && pixelCount < MIN_PIXELS_TO_JUDGE;
}
