import { createOutlineShapes } from './boundary-shapes';

test('a boundary whose crossing halves cancel to no area is drawn as a line', () => {
  const ring = [
    [0, 0],
    [1, 1],
    [1, 0],
    [0, 1],
    [0, 0],
  ];

  const shapes = createOutlineShapes({ type: 'Polygon', coordinates: [ring] }, false);

  expect(shapes).toMatchObject([{ geometry: { type: 'LineString', coordinates: ring } }]);
});
