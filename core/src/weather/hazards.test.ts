import { expect, it } from 'vitest';

import { hasHazard, hasUnknownHazard, listHazards } from './hazards';

const MILD_DAY = {
  date: '2026-06-15',
  maxTemperatureC: 20,
  minTemperatureC: 10,
  precipitationMm: 0,
  et0Mm: 3,
};

it.each([
  [{ minTemperatureC: 0 }, []],
  [{ minTemperatureC: -0.1 }, ['frost']],
  [{ maxTemperatureC: 34.9 }, []],
  [{ maxTemperatureC: 35 }, ['heat']],
  [{ precipitationMm: 29.9 }, []],
  [{ precipitationMm: 30 }, ['heavyRain']],
])('a day with %j has the hazards %j', (values, expected) => {
  expect(listHazards({ ...MILD_DAY, ...values })).toEqual(expected);
});

it('a hazard whose value is missing is unknown', () => {
  expect(hasHazard({ ...MILD_DAY, minTemperatureC: null }, 'frost')).toBeNull();
});

it('a missing ET0 leaves every hazard known', () => {
  expect(hasUnknownHazard({ ...MILD_DAY, et0Mm: null })).toBe(false);
});
