import { createApiClient } from '@farm/core/api/client';
import { producerRoutes } from '@farm/core/api/route-table';
import { beforeEach, expect, test } from 'vitest';

import { buildScene, field } from '../../../test/field-responses';
import { openTestDatabase } from '../../../test/test-database';
import { createOfflineCache } from '../../offline/offline-cache';
import type { OwnerStore } from '../../offline/owner-store';
import { prefetchFields } from './prefetch-fields';

function buildField(id: string, revision = 1) {
  return { ...field, id, revision, latestScene: buildScene(`${id}${revision}`, 0.7) };
}

function listExpectedPaths(id: string, revision = 1) {
  const dataPaths = ['scenes', 'zones', 'activities'].map((name) => `/fields/${id}/${name}`);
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

test('a new field gets its latest raster, scenes, zones and activities', async () => {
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

  expect(paths).toEqual(['/fields/a/activities']);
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

test('only the 50 most recently stored photos are kept', async () => {
  const cache = createOfflineCache(store);
  for (let photoNumber = 1; photoNumber <= 51; photoNumber++) {
    await cache.updateData(['field', 'a', 'photo', photoNumber], (photo) => photo, 'jpeg');
  }

  const { storedKeys } = await runPrefetch([buildField('a')]);

  expect(storedKeys).not.toContain('field a photo 1');
  expect(storedKeys).toContain('field a photo 2');
});
