import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createRectangle } from '../../../test/support/test-fields';
import { createPolygon, type Position } from '../geometry/polygon';
import { boundarySchema, findBoundaryProblem } from './boundary';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

/** One unit is 0.001°, or about 100 m. */
function toPosition(x: number, y: number): Position {
  return [32.8 + x / 1000, 37.6 + y / 1000];
}

/** Each ring is written as `x,y x,y …`. */
function parsePolygon(...rings: string[]) {
  const parseVertex = (text: string) => {
    const [x = 0, y = 0] = text.split(',').map(Number);
    return toPosition(x, y);
  };
  return createPolygon(rings.map((ring) => ring.split(' ').map(parseVertex)));
}

/** Vertices at equal angles around a center, which cannot cross whatever the radii. */
function createStarVertices(radii: number[]) {
  return radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length;
    return toPosition(radius * Math.cos(angle), radius * Math.sin(angle));
  });
}

function createCircleVertices(vertexCount: number, radius = 2) {
  return createStarVertices(Array.from({ length: vertexCount }, () => radius));
}

const SQUARE = '0,0 6,0 6,6 0,6';

describe('findBoundaryProblem', () => {
  test.each([
    [0, 'tooFewVertices'],
    [2, 'tooFewVertices'],
    [3, null],
    [100, null],
    [101, 'tooManyVertices'],
    [200_000, 'tooManyVertices'],
  ])('%i vertices give %s', (vertexCount, expected) => {
    expect(findBoundaryProblem(createPolygon([createCircleVertices(vertexCount)]))).toBe(expected);
  });

  test('counts the vertices of holes towards the limit', () => {
    const polygon = createPolygon([createCircleVertices(98), createCircleVertices(3, 1)]);
    expect(findBoundaryProblem(polygon)).toBe('tooManyVertices');
  });

  test.each([
    [49.9, 20, 'areaTooSmall'],
    [50, 20, null],
    [4999, 2000, null],
    [5001, 2000, 'areaTooLarge'],
    [19_900, 10, null],
    [20_100, 10, 'boundaryTooLong'],
  ])('a rectangle of %d by %d m gives %s', (widthM, heightM, expected) => {
    expect(findBoundaryProblem(createRectangle({ widthM, heightM }))).toBe(expected);
  });

  test.each([
    ['no ring', 'tooFewVertices', []],
    ['two points, each repeated', 'tooFewVertices', ['0,0 0,0 1,1 1,1']],
    ['three collinear points', 'areaTooSmall', ['0,0 0,1 0,2']],
    ['crossing edges', 'selfCrossing', ['0,0 2,2 2,0 0,2']],
    ['a vertex visited twice', 'selfCrossing', ['0,0 2,0 1,1 2,2 0,2 1,1']],
    ['an edge that doubles back', 'selfCrossing', ['0,0 4,0 2,0 2,2 0,2']],
    ['a concave ring', null, ['0,0 4,0 4,4 2,1 0,4']],
    ['several vertices along one diagonal', null, ['0,0 1,1 2,2 3,3 4,4 5,5 0,5']],
    ['two separate holes', null, [SQUARE, '1,1 2,1 2,2', '4,4 5,4 5,5']],
    ['a hole that touches the outer ring once', null, [SQUARE, '0,0 2,1 1,2']],
    ['a hole outside the outer ring', 'invalidHole', [SQUARE, '7,7 8,7 8,8']],
    ['a hole across the outer ring', 'invalidHole', [SQUARE, '5,1 7,1 7,2']],
    ['a hole equal to the outer ring', 'invalidHole', [SQUARE, SQUARE]],
    ['overlapping holes', 'invalidHole', [SQUARE, '1,2 5,2 5,3 1,3', '2,1 3,1 3,5 2,5']],
    ['nested holes', 'invalidHole', [SQUARE, '2,2 3,2 3,3', '1,1 5,1 5,5 1,5']],
    ['a self-crossing hole', 'selfCrossing', [SQUARE, '1,1 3,3 3,1 1,3']],
  ])('%s: %s', (_description, expected, rings) => {
    expect(findBoundaryProblem(parsePolygon(...rings))).toBe(expected);
  });

  test('rejects a ring that is not closed', () => {
    const polygon = { type: 'Polygon' as const, coordinates: [createCircleVertices(4)] };
    expect(findBoundaryProblem(polygon)).toBe('ringNotClosed');
  });

  test('accepts a concave field across the antimeridian', () => {
    const vertices: Position[] = [
      [179.998, -16.8],
      [-179.998, -16.8],
      [-179.998, -16.796],
      [179.999, -16.799],
      [179.998, -16.796],
    ];
    expect(findBoundaryProblem(createPolygon([vertices]))).toBeNull();
  });

  test('accepts every star-shaped ring in either winding', () => {
    const radiusLists = fc.array(fc.integer({ min: 1, max: 10 }), {
      minLength: 3,
      maxLength: 100,
      size: 'max',
    });
    const property = fc.property(radiusLists, fc.boolean(), (radii, isClockwise) => {
      const vertices = createStarVertices(radii);
      if (isClockwise) vertices.reverse();
      expect(findBoundaryProblem(createPolygon([vertices]))).toBeNull();
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('rejects every convex ring with two adjacent vertices swapped', () => {
    const property = fc.property(
      fc.integer({ min: 4, max: 100 }),
      fc.nat(),
      (vertexCount, offset) => {
        const vertices = createCircleVertices(vertexCount);
        const index = offset % (vertexCount - 1);
        vertices.splice(index, 2, ...vertices.slice(index, index + 2).reverse());
        expect(findBoundaryProblem(createPolygon([vertices]))).toBe('selfCrossing');
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('boundarySchema', () => {
  test('drops repeated points', () => {
    expect(boundarySchema.parse(parsePolygon('0,0 0,0 6,0 6,6 6,6 0,6 0,0'))).toEqual(
      parsePolygon(SQUARE),
    );
  });

  test('drops altitudes', () => {
    const square = parsePolygon(SQUARE);
    const coordinates = square.coordinates.map((ring) =>
      ring.map((position) => [...position, 1010]),
    );
    expect(boundarySchema.parse({ ...square, coordinates })).toEqual(square);
  });

  test('refuses 200,000 positions without parsing them', () => {
    const polygon = { type: 'Polygon', coordinates: [Array(200_000).fill('malformed')] };
    expect(boundarySchema.safeParse(polygon).error?.issues).toMatchObject([
      { message: 'tooManyVertices' },
    ]);
  });

  test('keeps holes', () => {
    const polygon = parsePolygon(SQUARE, '1,1 2,1 2,2');
    expect(boundarySchema.parse(polygon)).toEqual(polygon);
  });

  test.each([
    ['null', null],
    ['another geometry type', { type: 'Point', coordinates: [32, 37] }],
    ['a latitude above 90', createRectangle({ latitude: 91 })],
    ['a longitude above 180', createRectangle({ longitude: 181 })],
    ['NaN', createRectangle({ longitude: NaN })],
    ['100 malformed positions', { type: 'Polygon', coordinates: [Array(100).fill(0)] }],
  ])('reports %s as one invalidPolygon', (_description, value) => {
    expect(boundarySchema.safeParse(value).error?.issues).toMatchObject([
      { message: 'invalidPolygon' },
    ]);
  });
});
