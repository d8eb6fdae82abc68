const DEKAR_PER_HECTARE = 10;

export function toDekar(areaHa: number): number {
  return areaHa * DEKAR_PER_HECTARE;
}
