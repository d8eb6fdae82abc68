import { expect, test } from 'vitest';

import { listDays } from '../calendar/calendar-date';
import { toDailySeries } from '../weather/daily-weather';
import { computeAttention } from './attention';

const MILD_DAY = { maxTemperatureC: 20, minTemperatureC: 10, precipitationMm: 0, et0Mm: 3 };
const HEAT = { maxTemperatureC: 37 };
const FROST = { minTemperatureC: -2 };

/** Identical fields with an outlook of 15 to 21 June. `weather` is keyed by date. */
function buildInput({
  today = '2026-06-15',
  fieldCount = 1,
  weather = {},
  zoneDate = '',
  shortageDate = '',
  isStale = false,
} = {}) {
  const days = listDays('2026-06-15', '2026-06-21').map((date) => ({
    date,
    ...MILD_DAY,
    ...weather[date],
  }));
  const fields = Array.from({ length: fieldCount }, (_item, index) => ({
    id: `field-${index}`,
    name: `Field ${index}`,
    openZones: zoneDate ? [{ id: `zone-${index}`, firstSeen: zoneDate }] : [],
  }));
  const shortage = shortageDate ? { date: shortageDate } : null;
  const irrigation = { status: 'advised', shortage, throughDate: '2026-06-21' };
  const outlook = {
    forecasts: [{ daily: toDailySeries(days), isStale }],
    fields: fields.map(({ id }) => ({ fieldId: id, forecastIndex: 0, irrigation })),
  };
  return { today, fields, outlook, handledZoneIds: [] };
}

function listRows(input: ReturnType<typeof buildInput>) {
  return computeAttention(input).groups.map(({ kind, firstItem }) => `${kind} ${firstItem.date}`);
}

test('a mild forecast needs no attention', () => {
  expect(computeAttention(buildInput())).toEqual({ groups: [], isForecastComplete: true });
});

test.each([
  ['2026-06-15', []],
  ['2026-06-16', ['heat 2026-06-18']],
  ['2026-06-18', ['heat 2026-06-18']],
  ['2026-06-19', []],
])('on %s, a stored forecast of heat on 18 June gives %j', (today, expected) => {
  expect(listRows(buildInput({ today, weather: { '2026-06-18': HEAT } }))).toEqual(expected);
});

test.each([
  ['2026-06-15', []],
  ['2026-06-16', ['irrigation 2026-06-18']],
  ['2026-06-20', ['irrigation 2026-06-20']],
  ['2026-06-22', []],
])('on %s, a stored shortage on 18 June gives %j', (today, expected) => {
  expect(listRows(buildInput({ today, shortageDate: '2026-06-18' }))).toEqual(expected);
});

test.each([
  ['2026-06-01', ['zone 2026-06-01']],
  ['2026-05-31', []],
])('on 15 June, a zone first seen on %s gives %j', (zoneDate, expected) => {
  expect(listRows(buildInput({ zoneDate }))).toEqual(expected);
});

test('omits a zone with an unsent resolution', () => {
  const input = buildInput({ zoneDate: '2026-06-14' });
  expect(listRows({ ...input, handledZoneIds: ['zone-0'] })).toEqual([]);
});

test('omits a deleted field that the outlook still names', () => {
  const input = buildInput({ weather: { '2026-06-16': HEAT } });
  expect(listRows({ ...input, fields: [] })).toEqual([]);
});

test('500 fields give one row a kind: hazards by date, then zones, then irrigation', () => {
  const input = buildInput({
    fieldCount: 500,
    weather: { '2026-06-16': HEAT, '2026-06-17': FROST },
    zoneDate: '2026-06-14',
    shortageDate: '2026-06-15',
  });

  expect(listRows(input)).toEqual([
    'heat 2026-06-16',
    'frost 2026-06-17',
    'zone 2026-06-14',
    'irrigation 2026-06-15',
  ]);
});

test.each([
  ['is missing', { ...buildInput(), outlook: undefined }],
  ['has a null', buildInput({ weather: { '2026-06-16': { minTemperatureC: null } } })],
  ['ends too early', buildInput({ today: '2026-06-20' })],
  ['the provider failed to refresh', buildInput({ isStale: true })],
])('a forecast that %s is incomplete', (_description, input) => {
  expect(computeAttention(input).isForecastComplete).toBe(false);
});
