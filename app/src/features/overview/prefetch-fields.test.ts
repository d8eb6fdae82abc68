import { createApiClient } from '@farm/core/api/client';
import { producerRoutes } from '@farm/core/api/route-table';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildScene, field } from '../../../test/field-responses';
import { openTestDatabase } from '../../../test/test-database';
import { createOfflineCache } from '../../offline/offline-cache';
import type { OwnerStore } from '../../offline/owner-store';
import { prefetchFields } from './prefetch-fields';

function buildField(id: string, revision = 1) {
  return { ...field, id, revision, latestScene: buildScene(`${id}${revision}`, 0.7) };
}

function listExpectedPaths(id: string, revision = 1) {
  const dataPaths = ['scenes', 'zones', 'activities', 'record'].map(
    (name) => `/fields/${id}/${name}`,
  );
  return [`/scenes/${id}${revision}/rasters/1`, ...dataPaths];
}

const manyFields = Array.from({ length: 50 }, (_item, index) => buildField(`f${index}-`));
const failConnection = () => Promise.reject(new TypeError('Network request failed'));

let store: OwnerStore;

beforeEach(async () => {
  store = { database: await openTestDatabase(), ownerId: 'owner' };
});

/** Prefetches as a newly started app does. `intercept` may replace the response to a path. */
async function runPrefetch(fields, intercept?: (path: string) => unknown) {
  const paths: string[] = [];
  const fetch = async (path: string) => {
    paths.push(path);
    const png = new Response('png', { headers: { 'content-type': 'image/png' } });
    return intercept?.(path) || (path.includes('rasters') ? png : Response.json([]));
  };
  const api = createApiClient(producerRoutes, { baseUrl: '', fetch });
  const cache = createOfflineCache(store);
  const [{ status }] = await Promise.allSettled([prefetchFields({ api, cache }, fields)]);
  const storedKeys = (await cache.listEntries()).map(({ queryKey }) => queryKey.join(' ')).sort();
  return { status, paths, storedKeys, cache };
}

test('a new field gets its latest raster, scenes, zones, activities and record', async () => {
  const { paths } = await runPrefetch([buildField('a')]);

  expect(paths).toEqual(listExpectedPaths('a'));
});

test('only a field whose revision went up is fetched again', async () => {
  await runPrefetch([buildField('a'), buildField('b')]);

  const { paths } = await runPrefetch([buildField('a'), buildField('b', 2)]);

  expect(paths).toEqual(listExpectedPaths('b', 2));
});

test('a run after a failure fetches only what is missing', async () => {
  await runPrefetch([buildField('a')], (path) => path.endsWith('activities') && failConnection());

  const { paths } = await runPrefetch([buildField('a')]);

  expect(paths).toEqual(['/fields/a/activities', '/fields/a/record']);
});

test('without a connection, a run fails after its first two requests', async () => {
  const { status, paths } = await runPrefetch(manyFields, failConnection);

  expect(status).toBe('rejected');
  expect(paths).toHaveLength(2);
});

test('fields that the server fails on do not block the others', async () => {
  const problem = { title: 'Error', status: 500, code: 'internalError', detail: 'Error' };

  const { storedKeys } = await runPrefetch(
    ['a', 'b', 'c'].map((id) => buildField(id)),
    (path) => /^\/fields\/[ab]\//.test(path) && Response.json(problem, { status: 500 }),
  );

  expect(storedKeys).toContain('field c activities');
});

test('prefetched data does not stay in memory', async () => {
  const { cache } = await runPrefetch(manyFields);

  await expect.poll(() => cache.queryClient.getQueryCache().getAll().length).toBe(0);
});

test("a deleted field's data is evicted", async () => {
  await runPrefetch([buildField('a'), buildField('b')]);

  const { storedKeys } = await runPrefetch([buildField('b')]);

  expect(storedKeys).toEqual([
    'field b activities',
    'field b raster /scenes/b1/rasters/1',
    'field b record',
    'field b scenesAndZones',
  ]);
});

test('a query that is not on a field is never evicted', async () => {
  createOfflineCache(store).queryClient.setQueryData(['profile'], {});

  expect((await runPrefetch([])).storedKeys).toEqual(['profile']);
});

test('a raster is evicted when a newer one is stored', async () => {
  await runPrefetch([buildField('a')]);

  const { storedKeys } = await runPrefetch([buildField('a', 2)]);

  expect(storedKeys.filter((key) => key.includes('raster'))).toEqual([
    'field a raster /scenes/a2/rasters/1',
  ]);
});

test('a raster stays while the stored scenes name it as their latest', async () => {
  await runPrefetch([buildField('a')]);

  const { storedKeys } = await runPrefetch(
    [buildField('a', 2)],
    (path) => path.endsWith('scenes') && failConnection(),
  );

  expect(storedKeys).toContain('field a raster /scenes/a1/rasters/1');
});

describe('the images before and after a zone', () => {
  const scenes = [8, 7, 6, 5, 4, 3, 2, 1].map((day) => buildScene(`day${day}`, 0.7));

  function buildZone(beforeDay: number, afterDay: number, state = 'open') {
    const [before, after] = [beforeDay, afterDay].map((day) => ({ capturedAt: `day${day}` }));
    return { state, evidence: { before, after } };
  }

  async function prefetchZones(zones, revision = 1) {
    const { paths, storedKeys } = await runPrefetch(
      [{ ...buildField('a', revision), redZoneCount: 1 }],
      (path) =>
        (path.endsWith('/scenes') && Response.json(scenes)) ||
        (path.endsWith('/zones') && Response.json(zones)),
    );
    const storedDays = storedKeys.flatMap((key) => /day(\d)/.exec(key)?.[1] ?? []).map(Number);
    return { paths, storedDays };
  }

  test('are stored for the newest zones, up to six for a field', async () => {
    const zones = [buildZone(7, 8), buildZone(5, 6), buildZone(3, 4), buildZone(1, 2)];

    expect((await prefetchZones(zones)).storedDays).toEqual([3, 4, 5, 6, 7, 8]);
  });

  test('stay stored without a further request', async () => {
    await prefetchZones([buildZone(1, 2)]);

    expect(await prefetchZones([buildZone(1, 2)])).toEqual({ paths: [], storedDays: [1, 2] });
  });

  test('are evicted once the zone is resolved', async () => {
    await prefetchZones([buildZone(3, 4), buildZone(1, 2)]);

    const { storedDays } = await prefetchZones([buildZone(3, 4), buildZone(1, 2, 'resolved')], 2);

    expect(storedDays).toEqual([3, 4]);
  });
});

test('only the 50 most recently stored photos are kept', async () => {
  const cache = createOfflineCache(store);
  for (let photoNumber = 1; photoNumber <= 51; photoNumber++) {
    await cache.updateData(['field', 'a', 'photo', photoNumber], (photo) => photo, 'jpeg');
  }

  const { storedKeys } = await runPrefetch([buildField('a')]);

  expect(storedKeys).not.toContain('field a photo 1');
  expect(storedKeys).toContain('field a photo 2');
});
