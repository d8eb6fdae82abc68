import { expect, onTestFinished, test } from 'vitest';

import { getReferencePath, isReferenceDataMissing } from '../../../test/support/reference-data';
import { startWeatherStandIn } from './weather-stand-in';

const clock = { now: () => new Date('2019-11-30T12:00:00Z') };

async function fetchKonyaArchive(start: string, end: string, siteDirectory?: string) {
  const standIn = await startWeatherStandIn({ clock, siteDirectory });
  onTestFinished(() => standIn.stop());
  const query = 'latitude=37.9&longitude=32.5&daily=temperature_2m_max,precipitation_sum';
  return fetch(`${standIn.url}/v1/archive?${query}&start_date=${start}&end_date=${end}`);
}

test('a simulated year on the Konya plain is semi-arid', async () => {
  const { daily } = await (await fetchKonyaArchive('2018-01-01', '2018-12-31')).json();

  const totalMm = daily.precipitation_sum.reduce((sumMm: number, dayMm: number) => sumMm + dayMm);
  expect(totalMm).toBeGreaterThan(200);
  expect(totalMm).toBeLessThan(500);
});

test("an archive range after the clock's date is refused", async () => {
  const response = await fetchKonyaArchive('2019-11-01', '2019-12-01');

  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({
    error: true,
    reason: expect.stringContaining('2019-11-30'),
  });
});

test.skipIf(isReferenceDataMissing)(
  "a site's recorded weather replaces the simulation",
  async () => {
    const response = await fetchKonyaArchive(
      '2018-08-01',
      '2018-08-02',
      getReferencePath('sites/flanders'),
    );

    expect((await response.json()).daily.temperature_2m_max).toEqual([27.09, 29.04]);
  },
);
