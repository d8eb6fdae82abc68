import { createPolygon, type Position } from '@farm/core/geometry/polygon';
import { expect, test } from 'vitest';

import { getOuterVertices, insertVertex, moveVertex, removeVertex } from './boundary-edits';

const southWest: Position = [32.8, 37.6];
const southEast: Position = [32.81, 37.6];
const northEast: Position = [32.81, 37.601];
const northWest: Position = [32.8, 37.601];
const strip = createPolygon([[southWest, southEast, northEast, northWest]]);

test('a point beside a short edge is inserted into that edge', () => {
  const point: Position = [32.8102, 37.6005];

  expect(getOuterVertices(insertVertex(strip, point))).toEqual([
    southWest,
    southEast,
    point,
    northEast,
    northWest,
  ]);
});

test('a point on the closing edge becomes the last vertex', () => {
  const point: Position = [32.8, 37.6005];

  expect(getOuterVertices(insertVertex(strip, point))).toEqual([
    southWest,
    southEast,
    northEast,
    northWest,
    point,
  ]);
});

test('moving the first vertex keeps the ring closed', () => {
  const point: Position = [32.799, 37.599];

  expect(moveVertex(strip, 0, point).coordinates).toEqual([
    [point, southEast, northEast, northWest, point],
  ]);
});

test('removing the first vertex keeps the ring closed', () => {
  expect(removeVertex(strip, 0).coordinates).toEqual([
    [southEast, northEast, northWest, southEast],
  ]);
});
