import { expect, test } from 'vitest';

import { computeChartLayout } from './chart-layout';

function computeLayout(values: (number | null)[], includedValues?: number[]) {
  const series = values.map((value) => ({ points: [{ date: '2026-06-01', value }] }));
  const period = { start: '2026-06-01', end: '2026-06-03' };
  return computeChartLayout({ series, period, includedValues, formatValue: String }, 300, 14);
}

test('the value axis covers every series and the included values', () => {
  const { valueTicks } = computeLayout([12, null, 38], [0]);

  expect(valueTicks.map(({ label }) => label)).toEqual(['0', '10', '20', '30', '40']);
});

test('a period of a few days has one tick a day', () => {
  expect(computeLayout([1]).dateTicks).toEqual(['2026-06-01', '2026-06-02', '2026-06-03']);
});

test('a constant series is drawn halfway up the plot', () => {
  const { getY, plot } = computeLayout([5]);

  expect(getY(5)).toBe((plot.top + plot.bottom) / 2);
});

test('two months on a phone have a tick every second week', () => {
  const period = { start: '2026-04-15', end: '2026-06-14' };
  const data = { series: [], period, includedValues: [0, 4], formatValue: String };

  const { dateTicks } = computeChartLayout(data, 296, 14);

  expect(dateTicks).toEqual(['2026-04-19', '2026-05-03', '2026-05-17', '2026-05-31', '2026-06-14']);
});
