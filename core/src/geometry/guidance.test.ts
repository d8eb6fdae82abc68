import { describe, expect, test } from 'vitest';

import { classifyFix, computeGuidance, getCompassPoint, isArrival } from './guidance';
import { createPolygon, type Position } from './polygon';

// The lengths of one degree on WGS 84 at 40 degrees north.
const METERS_PER_LONGITUDE_DEGREE = 85_394;
const METERS_PER_LATITUDE_DEGREE = 111_035;

function createPosition(eastM: number, northM: number): Position {
  return [33 + eastM / METERS_PER_LONGITUDE_DEGREE, 40 + northM / METERS_PER_LATITUDE_DEGREE];
}

function createSquare(halfSideM: number): Position[] {
  return [
    createPosition(-halfSideM, -halfSideM),
    createPosition(halfSideM, -halfSideM),
    createPosition(halfSideM, halfSideM),
    createPosition(-halfSideM, halfSideM),
  ];
}

describe('guidance to a 100 m square with a 60 m hole', () => {
  const polygon = createPolygon([createSquare(50), createSquare(30)]);

  test.each([
    { origin: 'the south', eastM: 20, northM: -150, distanceM: 100, compassPoint: 'n' },
    { origin: 'the east', eastM: 64, northM: 10, distanceM: 14, compassPoint: 'w' },
    { origin: 'just outside', eastM: -50.5, northM: 0, distanceM: 0.5, compassPoint: 'e' },
    { origin: 'beyond a corner', eastM: 80, northM: 90, distanceM: 50, compassPoint: 'sw' },
    { origin: 'the hole', eastM: 0, northM: -10, distanceM: 20, compassPoint: 's' },
  ])('from $origin is $distanceM m to the nearest edge', ({ eastM, northM, ...expected }) => {
    const { distanceM, target } = computeGuidance(createPosition(eastM, northM), polygon);

    expect(distanceM).toBeCloseTo(expected.distanceM, 1);
    expect(getCompassPoint(target.bearingDeg)).toBe(expected.compassPoint);
  });

  test('measures the bearing clockwise from north', () => {
    const { target } = computeGuidance(createPosition(80, -90), polygon);

    // 30 m west and 40 m north: 360 - atan(3 / 4).
    expect(target.bearingDeg).toBeCloseTo(323.13, 1);
  });

  test('is 0 m, with no direction, just inside the edge', () => {
    const guidance = computeGuidance(createPosition(-49.5, 0), polygon);

    expect(guidance).toEqual({ distanceM: 0, target: null });
  });
});

test.each([
  { accuracyM: 15, ageMs: 10_000, expected: 'good' },
  { accuracyM: 15.1, ageMs: 0, expected: 'weak' },
  { accuracyM: null, ageMs: 0, expected: 'weak' },
  { accuracyM: 3, ageMs: 10_001, expected: 'stale' },
  { accuracyM: 80, ageMs: 10_001, expected: 'stale' },
])('a fix accurate to $accuracyM m and $ageMs ms old is $expected', (row) => {
  const fix = { position: createPosition(0, 0), accuracyM: row.accuracyM };

  expect(classifyFix(fix, row.ageMs)).toBe(row.expected);
});

test.each([
  [0, 'good', true],
  [15, 'good', true],
  [15.1, 'good', false],
  [0, 'weak', false],
  [0, 'stale', false],
] as const)('arrival at %d m on a %s fix is %s', (distanceM, quality, expected) => {
  expect(isArrival(distanceM, quality)).toBe(expected);
});

test.each([
  [22.4, 'n'],
  [22.5, 'ne'],
  [337.4, 'nw'],
  [337.5, 'n'],
])('a bearing of %d degrees is the compass point %s', (bearingDeg, expected) => {
  expect(getCompassPoint(bearingDeg)).toBe(expected);
});
