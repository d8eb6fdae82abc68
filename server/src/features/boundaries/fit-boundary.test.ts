import { boundarySchema } from '@farm/core/fields/boundary';
import { expect, test } from 'vitest';

import { createRadialRing, createSquareRing } from '../../../../test/support/boundary-files';
import { fitBoundary } from './fit-boundary';

const CIRCLE = createRadialRing(1000);

test('leaves a boundary of 100 vertices as it is', () => {
  const ring = createRadialRing(100);
  expect(fitBoundary([ring]).polygon.coordinates).toEqual([ring]);
});

test.each([101, 1000, 200_000])(
  'brings %i vertices to a valid boundary of the same area',
  (count) => {
    const { polygon, areaHa, originalVertexCount } = fitBoundary([createRadialRing(count)]);
    expect(boundarySchema.safeParse(polygon).success).toBe(true);
    expect(Math.abs(areaHa / Math.PI - 1)).toBeLessThan(0.005);
    expect(originalVertexCount).toBe(count);
  },
);

test('keeps a hole that nearly touches the outer ring inside it', () => {
  const [northVertex] = CIRCLE;
  const hole = createSquareRing([northVertex[0], northVertex[1] - 2e-7], 1e-7);
  const { polygon, problem } = fitBoundary([CIRCLE, hole]);
  expect(problem).toBeUndefined();
  expect(polygon.coordinates).toHaveLength(2);
});

test.each([
  [
    'a star of 150 points',
    'tooManyVertices',
    [createRadialRing(300, (index) => (index % 2 ? 50 : 200))],
  ],
  [
    'a loop that simplifying would remove',
    'selfCrossing',
    [CIRCLE.with(10, CIRCLE[11]).with(11, CIRCLE[10])],
  ],
  ['a hole outside the outer ring', 'invalidHole', [CIRCLE, createSquareRing([33, 37], 0.0001)]],
  ['a hole across the outer ring', 'invalidHole', [CIRCLE, createSquareRing([32.8, 37.6], 0.001)]],
  ['a circle of 0.03 ha', 'areaTooSmall', [createRadialRing(300, () => 10)]],
  ['a circle of 1,257 ha', 'areaTooLarge', [createRadialRing(300, () => 2000)]],
])('over 100 vertices, lists %s as %s', (_shape, problem, rings) => {
  expect(fitBoundary(rings).problem).toBe(problem);
});
