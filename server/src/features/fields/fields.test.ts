import { randomUUID } from 'node:crypto';

import { CROPS } from '@farm/core/crops/crop';
import { findSeasonOn } from '@farm/core/fields/season';
import { createPolygon } from '@farm/core/geometry/polygon';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { isReferenceDataMissing, readReferenceJson } from '../../../../test/support/reference-data';
import {
  buildFieldInput,
  createRectangle,
  createTestField,
} from '../../../../test/support/test-fields';
import {
  startTestServer,
  type TestProducer,
  type TestServer,
} from '../../../../test/support/test-server';
import { createApi } from '../../api';
import { readOwnedField } from './field-store';

let server: TestServer;
let producer: TestProducer;

beforeAll(async () => {
  server = await startTestServer();
});

beforeEach(async () => {
  producer = await server.signUp();
});

afterAll(() => server.stop());

function updateField(id: string, body: object) {
  return producer.api.updateField({ params: { id }, body });
}

function readStoredField(id: string) {
  return readOwnedField(server.services.db, producer.profile.id, id);
}

async function readBoundaryVersion(id: string) {
  const query = server.services.db.selectFrom('fields').select('boundaryVersion');
  return (await query.where('id', '=', id).executeTakeFirstOrThrow()).boundaryVersion;
}

/** Sends the requests concurrently, and returns the problem codes of those that fail. */
async function createFields(fieldCount: number, overrides = {}) {
  const requests = Array.from({ length: fieldCount }, () => createTestField(producer, overrides));
  const results = await Promise.allSettled(requests);
  return results.flatMap((result) =>
    result.status === 'rejected' ? [result.reason.problem.code] : [],
  );
}

async function insertFieldCopies(id: string, copyCount: number) {
  const columns = sql`owner_id, name, irrigated, polygon, area_ha, bounds,
    center_latitude, center_longitude, created_at, updated_at`;
  await sql`
    with copies as (
      insert into fields (${columns})
      select ${columns} from fields, generate_series(1, ${copyCount}) where id = ${id}
      returning id, owner_id
    )
    insert into seasons (field_id, owner_id, crop, start_date)
    select id, owner_id, 'maize', '2026-04-20' from copies
  `.execute(server.services.db);
}

describe('creating a field', () => {
  test('returns the input with its area and season', async () => {
    expect(await createTestField(producer)).toMatchObject({
      ...buildFieldInput(),
      ownerId: producer.profile.id,
      areaHa: expect.closeTo(2, 3),
      center: { longitude: expect.closeTo(32.8, 6), latitude: expect.closeTo(37.6, 6) },
      season: { crop: 'maize', start: '2026-04-15', end: '2026-11-10' },
    });
  });

  test('uses the usual start when there is no sowing date', async () => {
    const field = await createTestField(producer, { crop: 'wheat', sowingDate: undefined });
    expect(field).toMatchObject({ sowingDate: null, season: { start: '2025-11-01' } });
  });

  test.each([
    [
      'polygon',
      'tooFewVertices',
      createPolygon([
        [
          [32.8, 37.6],
          [32.9, 37.6],
        ],
      ]),
    ],
    ['polygon', 'invalidPolygon', undefined],
    ['sowingDate', 'sowingDateTooLate', '2027-06-16'],
  ])('rejects %s with %s and stores nothing', async (path, message, value) => {
    await expect(createTestField(producer, { [path]: value })).rejects.toMatchObject({
      problem: { status: 400, errors: [{ path, message }] },
    });
    expect(await producer.api.listFields()).toEqual([]);
  });

  test('makes one field from concurrent requests with one id', async () => {
    expect(await createFields(8, { id: randomUUID() })).toEqual([]);
    expect(await producer.api.listFields()).toMatchObject([{ name: 'Lower field' }]);
    expect(await producer.api.getScore()).toMatchObject({ points: 10 });
  });

  test('applies the changes in a repeated request', async () => {
    const { id } = await createTestField(producer);
    await createTestField(producer, { id, name: 'Upper field' });
    expect(await producer.api.listFields()).toMatchObject([{ id, name: 'Upper field' }]);
  });

  test.skipIf(isReferenceDataMissing)('measures real fields within 0.1%', async () => {
    const { features } = readReferenceJson('sites/flanders/fields.geojson');
    expect(features).toHaveLength(10);
    for (const { geometry, properties } of features) {
      const { areaHa: expectedAreaHa, ...input } = properties;
      const field = await createTestField(producer, { ...input, polygon: geometry });
      expect(Math.abs(field.areaHa / expectedAreaHa - 1)).toBeLessThan(0.001);
    }
  });
});

describe("another owner's field id", () => {
  test.each(['POST', 'PATCH', 'DELETE'])('%s answers 404 and changes nothing', async (method) => {
    const { id } = await createTestField(producer);
    const { token, api } = await server.signUp();
    const path = method === 'POST' ? '/fields' : `/fields/${id}`;
    const body = buildFieldInput({ id, name: 'Changed' });

    const response = await server.sendRequest(method, path, { token, body });

    expect(response.status).toBe(404);
    expect(await producer.api.listFields()).toMatchObject([{ name: 'Lower field' }]);
    expect(await api.listFields()).toEqual([]);
  });
});

describe('holding limits', () => {
  test('concurrent requests stop at 500 fields', async () => {
    await insertFieldCopies((await createTestField(producer)).id, 494);
    expect(await createFields(7)).toEqual(['tooManyFields', 'tooManyFields']);
    expect(await producer.api.listFields()).toHaveLength(500);
  });

  const polygonOf990Ha = createRectangle({ widthM: 3300, heightM: 3000 });

  test('concurrent requests to separate API instances stop at 20,000 ha', async () => {
    await createFields(19, { polygon: polygonOf990Ha });
    const instances = await Promise.all([1, 2, 3].map(() => createApi(server.services)));
    await Promise.all(instances.map(async (instance) => instance.ready()));
    const request = {
      method: 'POST' as const,
      url: '/fields',
      headers: { authorization: `Bearer ${producer.token}` },
      body: buildFieldInput({ polygon: polygonOf990Ha }),
    };

    const responses = await Promise.all(instances.map((instance) => instance.inject(request)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([201, 409, 409]);
  });

  test('a redraw from 19,999 to 20,001 ha in total is rolled back', async () => {
    await createFields(20, { polygon: polygonOf990Ha });
    const polygon = createRectangle({ widthM: 1990, heightM: 1000 });
    const { id } = await createTestField(producer, { polygon });
    const boundaryVersion = await readBoundaryVersion(id);

    const redraw = updateField(id, { polygon: createRectangle({ widthM: 2010, heightM: 1000 }) });

    await expect(redraw).rejects.toMatchObject({ problem: { code: 'totalAreaTooLarge' } });
    expect(await readStoredField(id)).toMatchObject({ polygon });
    expect(await readBoundaryVersion(id)).toBe(boundaryVersion);
  });
});

describe('updating a field', () => {
  test('changes only the given properties, and increments the revision', async () => {
    const { id, revision } = await createTestField(producer);
    const field = await updateField(id, { name: 'Upper field' });
    expect(field).toMatchObject(buildFieldInput({ name: 'Upper field' }));
    expect(field.revision).toBeGreaterThan(revision);
  });

  test('stores every crop', async () => {
    const { id } = await createTestField(producer);
    for (const crop of CROPS) expect(await updateField(id, { crop })).toMatchObject({ crop });
  });

  test('a redraw changes the area and the boundary version', async () => {
    const { id } = await createTestField(producer);
    const boundaryVersion = await readBoundaryVersion(id);
    await updateField(id, { polygon: createRectangle({ widthM: 300 }) });
    expect(await readStoredField(id)).toMatchObject({ areaHa: expect.closeTo(3, 3) });
    expect(await readBoundaryVersion(id)).not.toBe(boundaryVersion);
  });

  test('a redraw changes a boundary version that the previous release incremented', async () => {
    const { id } = await createTestField(producer);
    const boundaryVersion = (await readBoundaryVersion(id)) + 1;
    const { db } = server.services;
    await db.updateTable('fields').set({ boundaryVersion }).where('id', '=', id).execute();

    await updateField(id, { polygon: createRectangle({ widthM: 300 }) });

    expect(await readBoundaryVersion(id)).not.toBe(boundaryVersion);
  });

  test('saving the same polygon is not a redraw', async () => {
    const { id } = await createTestField(producer);
    const boundaryVersion = await readBoundaryVersion(id);
    await updateField(id, buildFieldInput({ name: 'Upper field' }));
    expect(await readBoundaryVersion(id)).toBe(boundaryVersion);
  });

  test('a sowing date 90 days later corrects the current season', async () => {
    const { id } = await createTestField(producer);
    await updateField(id, { crop: 'potato', sowingDate: '2026-07-14' });
    expect((await readStoredField(id)).seasons).toMatchObject([
      { crop: 'potato', startDate: '2026-07-14' },
    ]);
  });

  test('a sowing date 91 days later opens a season and keeps the old one', async () => {
    const { id } = await createTestField(producer);
    await updateField(id, { crop: 'potato', sowingDate: '2026-07-15' });
    expect((await readStoredField(id)).seasons).toMatchObject([
      { crop: 'maize', startDate: '2026-04-15' },
      { crop: 'potato', startDate: '2026-07-15' },
    ]);
  });

  test('a planned season stops an undated annual from recurring', async () => {
    const { id } = await createTestField(producer, { crop: 'wheat', sowingDate: null });
    await updateField(id, { crop: 'maize', sowingDate: '2027-04-20' });
    expect(findSeasonOn((await readStoredField(id)).seasons, '2027-01-15')).toBeNull();
  });

  test('a null sowing date clears the date', async () => {
    const { id } = await createTestField(producer);
    expect(await updateField(id, { sowingDate: null })).toMatchObject({
      sowingDate: null,
      season: { start: '2026-04-20' },
    });
  });
});

test('a deleted field answers 404', async () => {
  const { id } = await createTestField(producer);
  await producer.api.deleteField({ params: { id } });
  await expect(producer.api.getField({ params: { id } })).rejects.toMatchObject({
    problem: { status: 404 },
  });
});
