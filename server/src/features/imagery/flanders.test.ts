import { readFileSync } from 'node:fs';

import type { Scene } from '@farm/core/imagery/schemas';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  getReferencePath,
  isReferenceDataMissing,
  readReferenceJson,
} from '../../../../test/support/reference-data';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';

const NOW = '2019-11-30T12:00:00Z';
const TWELVE_MONTHS_EARLIER = '2018-11-30';

describe.skipIf(isReferenceDataMissing)('recorded Sentinel-2 scenes, against rasterio', () => {
  let server: TestServer;
  const scenesByKey = new Map<string, Scene>();
  const expectedRows: { key: string; cloudPct: number; meanIndex: number }[] = [];

  beforeAll(async () => {
    server = await startTestServer({ now: NOW, site: getReferencePath('sites/flanders') });
    const { api } = await server.signUp();
    const fields = [];
    for (const { geometry, properties } of readReferenceJson('sites/flanders/fields.geojson')
      .features) {
      const { name, crop, sowingDate, irrigated } = properties;
      fields.push(
        await api.createField({ body: { name, crop, sowingDate, irrigated, polygon: geometry } }),
      );
    }
    await server.settle();

    const csv = readFileSync(getReferencePath('sites/flanders/expected.csv'), 'utf8');
    const csvRows = csv.split('\n').map((line) => line.split(','));
    for (const { id, name, sowingDate } of fields) {
      const { items } = await api.listScenes({ params: { id }, query: {} });
      for (const scene of items) scenesByKey.set(`${name} ${scene.capturedAt}`, scene);
      for (const [fieldName, date, , cloudPct, meanIndex] of csvRows) {
        if (fieldName !== name || (date < TWELVE_MONTHS_EARLIER && date < sowingDate)) continue;
        expectedRows.push({
          key: `${name} ${date}`,
          cloudPct: Number(cloudPct),
          meanIndex: Number(meanIndex),
        });
      }
    }
  });
  afterAll(() => server.stop());

  function findWorstDifference(rows: typeof expectedRows, figure: 'cloudPct' | 'meanIndex') {
    return Math.max(
      ...rows.map((row) => Math.abs((scenesByKey.get(row.key)?.[figure] ?? NaN) - row[figure])),
    );
  }

  it('has one scene for each row within the history, and no other', () => {
    expect(expectedRows).not.toHaveLength(0);
    expect([...scenesByKey.keys()].sort()).toEqual(expectedRows.map((row) => row.key).sort());
  });

  it('agrees on cloudPct within 0.5', () => {
    expect(findWorstDifference(expectedRows, 'cloudPct')).toBeLessThanOrEqual(0.5);
  });

  it('agrees on meanIndex within 0.002 on ready scenes', () => {
    const readyRows = expectedRows.filter((row) => row.cloudPct <= 40);

    expect(findWorstDifference(readyRows, 'meanIndex')).toBeLessThanOrEqual(0.002);
  });
});
