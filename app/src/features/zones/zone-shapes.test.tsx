import { createExplainedDropShape } from './zone-shapes';

const FIELD_AREA_HA = 2;

test('shows the health colours through a drop of the whole field', () => {
  const shape = createExplainedDropShape('drop', { areaHa: FIELD_AREA_HA }, FIELD_AREA_HA);

  expect(shape.fillOpacity).toBeLessThan(0.5);
});

test('covers a small drop in grey', () => {
  const shape = createExplainedDropShape('drop', { areaHa: 0.1 }, FIELD_AREA_HA);

  expect(shape.fillOpacity).toBeGreaterThan(0.75);
});
