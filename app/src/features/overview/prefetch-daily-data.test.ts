import { createApiClient } from '@farm/core/api/client';
import { producerRoutes } from '@farm/core/api/route-table';
import { beforeEach, expect, test } from 'vitest';

import { field } from '../../../test/field-responses';
import { openTestDatabase } from '../../../test/test-database';
import { createApiWeatherSource } from '../../device/api-weather-source';
import { createOfflineCache } from '../../offline/offline-cache';
import type { OwnerStore } from '../../offline/owner-store';
import { prefetchDailyData } from './prefetch-daily-data';

const DAILY_PATHS = ['/weather/forecast', '/weather/history', '/fields/field-a/analysis'];

let store: OwnerStore;

/** Prefetches as a newly started app does, and returns the requested paths. */
async function runPrefetch(today: string, overrides: object = {}) {
  const paths: string[] = [];
  const fetch = async (url: string) => {
    paths.push(url.split('?')[0]);
    return Response.json({});
  };
  const api = createApiClient(producerRoutes, { baseUrl: '', fetch });
  const weatherSource = createApiWeatherSource(api);
  const cache = createOfflineCache(store);
  await prefetchDailyData({ api, cache, weatherSource, today }, [{ ...field, ...overrides }]);
  return paths;
}

beforeEach(async () => {
  store = { database: await openTestDatabase(), ownerId: 'owner' };
  await runPrefetch('2026-06-15');
});

test('a new revision on the same day fetches nothing', async () => {
  expect(await runPrefetch('2026-06-15', { revision: 2 })).toEqual([]);
});

test('a new day fetches the forecast, the history and the analysis', async () => {
  expect(await runPrefetch('2026-06-16')).toEqual(DAILY_PATHS);
});

test('a moved field is fetched again on the same day', async () => {
  const center = { latitude: 38, longitude: 33 };

  expect(await runPrefetch('2026-06-15', { center })).toEqual(DAILY_PATHS);
});

test('a corrected sowing date fetches only the analysis', async () => {
  const seasonRecords = [
    { crop: 'maize', sowingDate: '2026-05-01', startDate: '2026-05-01', endDate: null },
  ];

  expect(await runPrefetch('2026-06-15', { seasonRecords })).toEqual(['/fields/field-a/analysis']);
});
