import { computeAreaHa, computeDistanceM } from '@farm/core/geometry/geodesic';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { addPass, CLOUD_CLASS, resetImagery } from '../../../../test/support/test-scenes';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import {
  createFieldWithZone,
  createSettledField,
  LOSS_PATCH,
} from '../../../../test/support/test-zones';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => resetImagery(server, '2026-06-15T09:00:00Z'));
afterAll(() => server.stop());

describe('a drop of 0.2 over 0.1 ha', () => {
  it('is one open zone', async () => {
    const field = await createFieldWithZone(server);

    const [scene] = await field.listScenes();
    expect(await field.listZones()).toMatchObject([
      { fieldId: field.id, sceneId: scene.id, areaHa: 0.1, firstSeen: '2026-06-11', state: 'open' },
    ]);
  });

  it('is outlined where its pixels lie', async () => {
    const field = await createFieldWithZone(server);

    const [{ polygon, centroid }] = await field.listZones();

    expect(computeAreaHa(polygon)).toBeCloseTo(0.1, 3);
    expect(computeDistanceM([centroid.longitude, centroid.latitude], [32.8, 37.6])).toBeLessThan(
      25,
    );
  });

  it('is listed as a red patch of its own scene only', async () => {
    const field = await createFieldWithZone(server);
    const [{ id, polygon }] = await field.listZones();

    const scenes = await field.listScenes();

    expect(scenes.map(({ zones }) => zones)).toEqual([
      [{ id, polygon, areaHa: 0.1, cause: 'wildlife', firstSeen: '2026-06-11', state: 'open' }],
      [],
    ]);
  });
});

describe('the drop rule, from an index of 0.70', () => {
  const square = { widthPx: 2, heightPx: 2, index: 0.4 };

  it.each([
    { name: 'a fall of exactly 0.15', patches: [{ ...LOSS_PATCH, index: 0.55 }], expected: [0.1] },
    { name: 'a fall of 0.149', patches: [{ ...LOSS_PATCH, index: 0.551 }], expected: [] },
    { name: '5 pixels', patches: [{ widthPx: 5, heightPx: 1, index: 0.4 }], expected: [0.05] },
    { name: '4 pixels', patches: [square], expected: [] },
    {
      name: 'two squares of 4 pixels that meet at a corner',
      patches: [
        { ...square, columnPx: -2, rowPx: -2 },
        { ...square, columnPx: 0, rowPx: 0 },
      ],
      expected: [],
    },
    {
      name: 'a fall under cloud',
      patches: [{ widthPx: 4, heightPx: 4, index: 0.1, sceneClass: CLOUD_CLASS }],
      expected: [],
    },
  ])('gives zones of $expected ha for $name', async ({ patches, expected }) => {
    addPass(server, '2026-06-01', { index: 0.7 });
    addPass(server, '2026-06-11', { index: 0.7, patches });

    const field = await createSettledField(server);

    expect((await field.listZones()).map(({ areaHa }) => areaHa)).toEqual(expected);
  });
});

describe('cloud over a field of 20 by 10 pixels', () => {
  const fourRows = { widthPx: 40, heightPx: 4, rowPx: -4, sceneClass: CLOUD_CLASS };
  const oneMoreCell = { widthPx: 2, heightPx: 2, columnPx: 6, rowPx: 0, sceneClass: CLOUD_CLASS };
  const loss = { ...LOSS_PATCH, rowPx: 0 };

  it('does not hide a drop at exactly 40%', async () => {
    addPass(server, '2026-06-01');
    addPass(server, '2026-06-06', { patches: [fourRows, loss] });

    const field = await createSettledField(server);

    expect((await field.listScenes())[0]).toMatchObject({ cloudPct: 40, zones: [{ areaHa: 0.1 }] });
  });

  it('defers the drop to the next ready scene above 40%', async () => {
    addPass(server, '2026-06-01');
    addPass(server, '2026-06-06', { patches: [fourRows, oneMoreCell, loss] });
    addPass(server, '2026-06-11', { patches: [loss] });

    const field = await createSettledField(server);

    expect(await field.listZones()).toMatchObject([{ firstSeen: '2026-06-11', areaHa: 0.1 }]);
  });
});

it('raises no zone when only the reflectance offset changes', async () => {
  addPass(server, '2026-06-01', { red: 0.05, nir: 0.4, hasOffset: false });
  addPass(server, '2026-06-11', { red: 0.05, nir: 0.4, hasOffset: true });

  const field = await createSettledField(server);

  const expected = { meanIndex: expect.closeTo(0.78), zones: [], explained: [] };
  expect(await field.listScenes()).toMatchObject([expected, expected]);
});

describe('a zone', () => {
  const GROWN_LOSS = [LOSS_PATCH, { widthPx: 5, heightPx: 2, columnPx: 1, index: 0.3 }];

  it('is extended by a new pass, whose scene lists its own patch', async () => {
    const field = await createFieldWithZone(server);
    const [{ id }] = await field.listZones();

    addPass(server, '2026-06-15', { patches: GROWN_LOSS });
    await server.runJob('sweepImagery');

    expect(await field.listZones()).toMatchObject([
      { id, areaHa: 0.16, firstSeen: '2026-06-11', lastSeen: '2026-06-15' },
    ]);
    expect((await field.listScenes())[0].zones).toMatchObject([
      { id, areaHa: 0.1, firstSeen: '2026-06-11' },
    ]);
  });

  it('is the same from scenes of 1, 11 and then 6 June as in date order', async () => {
    const patchesByDay = { '06': [LOSS_PATCH], '11': GROWN_LOSS };
    async function listZonesAfter(days: (keyof typeof patchesByDay)[]) {
      await resetImagery(server, '2026-06-11T09:00:00Z');
      addPass(server, '2026-06-01');
      const field = await createSettledField(server);
      for (const day of days) {
        addPass(server, `2026-06-${day}`, { patches: patchesByDay[day] });
        await server.runJob('sweepImagery');
      }
      return (await field.listZones()).map(({ id, fieldId, sceneId, ...zone }) => zone);
    }

    const expected = await listZonesAfter(['06', '11']);

    expect(expected).toMatchObject([{ firstSeen: '2026-06-06', areaHa: 0.16 }]);
    expect(await listZonesAfter(['11', '06'])).toEqual(expected);
  });

  it('is closed by the server when it has recovered', async () => {
    const field = await createFieldWithZone(server);

    addPass(server, '2026-06-15');
    await server.runJob('sweepImagery');

    expect(await field.listZones()).toMatchObject([
      { state: 'resolved', closedBy: 'server', closedReason: 'recovered', closedOn: '2026-06-15' },
    ]);
  });

  it.each([
    {
      name: 'stays open at 30 days outside the season',
      sowingDate: '2026-06-14',
      today: '2026-07-11',
      expected: null,
    },
    {
      name: 'expires at 31 days outside the season',
      sowingDate: '2026-06-14',
      today: '2026-07-12',
      expected: 'expired',
    },
    {
      name: 'stays open at 31 days within the season',
      sowingDate: '2026-04-15',
      today: '2026-07-12',
      expected: null,
    },
  ])('$name', async ({ sowingDate, today, expected }) => {
    const field = await createFieldWithZone(server, { sowingDate });

    server.clock.set(`${today}T09:00:00Z`);
    await server.runJob('sweepZones');

    expect(await field.listZones()).toMatchObject([{ closedReason: expected }]);
  });
});

it('lists zones newest first, page by page', async () => {
  const [west, middle, east] = [-8, -2, 4].map((columnPx) => ({ ...LOSS_PATCH, columnPx }));
  addPass(server, '2026-06-01');
  addPass(server, '2026-06-06', { patches: [west, middle] });
  addPass(server, '2026-06-11', { patches: [west, middle, east] });
  const { id, producer } = await createSettledField(server);

  const first = await producer.api.listZones({ params: { id }, query: { limit: 2 } });
  const second = await producer.api.listZones({
    params: { id },
    query: { cursor: first.nextCursor },
  });

  const zones = [...first.items, ...second.items];
  expect(zones.map(({ firstSeen }) => firstSeen)).toEqual([
    '2026-06-11',
    '2026-06-06',
    '2026-06-06',
  ]);
  expect(new Set(zones.map((zone) => zone.id)).size).toBe(3);
});
