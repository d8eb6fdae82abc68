import type { TestProducer } from './test-server';

/** Farmland near Çumra, Konya. */
const DEFAULT_CENTER = { longitude: 32.8, latitude: 37.6 };

/** A rectangle aligned with north, 2 ha by default. Its sides follow the WGS 84 degree lengths. */
export function createRectangle({
  widthM = 200,
  heightM = 100,
  longitude = DEFAULT_CENTER.longitude,
  latitude = DEFAULT_CENTER.latitude,
} = {}) {
  const radians = (latitude * Math.PI) / 180;
  const halfWidth = widthM / 2 / (111_412.84 * Math.cos(radians) - 93.5 * Math.cos(3 * radians));
  const halfHeight = heightM / 2 / (111_132.92 - 559.82 * Math.cos(2 * radians));
  const [west, east] = [longitude - halfWidth, longitude + halfWidth];
  const [south, north] = [latitude - halfHeight, latitude + halfHeight];
  const ring: [number, number][] = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon' as const, coordinates: [ring] };
}

/** A rain-fed maize field that is in mid-growth at the test server's default time. */
export function buildFieldInput(overrides: Record<string, unknown> = {}) {
  return {
    name: 'Lower field',
    crop: 'maize' as const,
    sowingDate: '2026-04-15',
    irrigated: false,
    polygon: createRectangle(),
    ...overrides,
  };
}

export function createTestField(producer: TestProducer, overrides: Record<string, unknown> = {}) {
  return producer.api.createField({ body: buildFieldInput(overrides) });
}
