import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { waitForBlockedQuery } from '../../../../test/support/database-locks';
import { pauseNextRead } from '../../../../test/support/paused-read';
import { createRectangle } from '../../../../test/support/test-fields';
import {
  addPass,
  countImageryRequests,
  createWatchedField,
  resetImagery,
} from '../../../../test/support/test-scenes';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import type { DatabaseTransaction } from '../../db/database';
import { lockFields } from '../fields/field-revisions';
import { rasterizeFields, selectImageryFields } from './field-grids';
import { claimHistoryStep } from './history-queue';

const NOW = '2026-06-15T09:00:00Z';
/** Its history takes two older steps. */
const LONG_SEASON = { crop: 'alfalfa', sowingDate: '2025-03-01' };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => resetImagery(server, NOW));
afterAll(() => server.stop());

describe('the depth of a history', () => {
  const DAYS = [
    '2026-06-11',
    '2025-06-15',
    '2025-06-14',
    '2025-03-01',
    '2025-02-28',
    '2024-06-15',
    '2024-06-14',
  ];

  it.each([
    ['12 months for a later sowing date', '2026-04-15', '2025-06-15'],
    ['12 months without a sowing date', undefined, '2025-06-15'],
    ['to an earlier sowing date', '2025-03-01', '2025-03-01'],
    ['24 months at most', '2024-01-10', '2024-06-15'],
  ])('reaches back %s', async (_depth, sowingDate, firstDay) => {
    for (const day of DAYS) addPass(server, day);

    const field = await createWatchedField(server, { crop: 'alfalfa', sowingDate });
    await server.settle();

    expect(await field.listSceneDays()).toEqual(DAYS.filter((day) => day >= firstDay));
  });

  it('grows when the sowing date is corrected to an earlier one', async () => {
    addPass(server, '2025-03-01');
    const field = await createWatchedField(server);
    await server.settle();

    await field.updateField({ sowingDate: '2025-03-01' });
    await server.settle();

    expect(await field.listSceneDays()).toEqual(['2025-03-01']);
  });

  it('misses no day where two steps meet', async () => {
    const days = [
      '2026-05-02',
      '2026-05-01',
      '2026-04-30',
      '2025-06-06',
      '2025-06-05',
      '2025-06-04',
    ];
    for (const day of days) addPass(server, day);

    const field = await createWatchedField(server, LONG_SEASON);
    await server.settle();

    expect(await field.listSceneDays()).toEqual(days);
  });
});

describe('the cost of a history', () => {
  /** Fails the fields' first searches, so that all of them are waiting when the sweep runs. */
  async function countAssetRequestsForWaitingFields(fieldCount: number) {
    await resetImagery(server, NOW);
    addPass(server, '2026-05-20');
    addPass(server, '2026-01-20');
    server.standIns.imagery.setFault({ kind: 'status', status: 503 });
    for (let index = 0; index < fieldCount; index++) await createWatchedField(server);
    await server.settle();
    server.standIns.imagery.setFault(undefined);
    return countImageryRequests(server, /assets/, () => server.runJob('sweepImagery'));
  }

  it('is the same for three waiting fields on the same blocks as for one', async () => {
    const requestCountForOne = await countAssetRequestsForWaitingFields(1);

    expect(requestCountForOne).toBeGreaterThan(0);
    expect(await countAssetRequestsForWaitingFields(3)).toBe(requestCountForOne);
  });

  it('is two searches for the 12 months of a single field', async () => {
    const searchCount = await countImageryRequests(server, /search/, async () => {
      await createWatchedField(server);
      await server.settle();
    });

    expect(searchCount).toBe(2);
  });

  describe('once the daily budget is spent', () => {
    const DAYS = ['2026-06-11', '2026-01-20', '2025-04-20'];
    let firstField: Awaited<ReturnType<typeof createWatchedField>>;

    beforeEach(async () => {
      const budget = vi
        .spyOn(server.services.settings, 'IMAGERY_HISTORY_GB_PER_DAY', 'get')
        .mockReturnValue(1e-9);
      for (const day of DAYS) addPass(server, day);
      firstField = await createWatchedField(server, LONG_SEASON);
      await server.settle();
      return () => budget.mockRestore();
    });

    it('reads only the newest scenes of a new field', async () => {
      const field = await createWatchedField(server);
      await server.settle();

      expect(await field.listSceneDays()).toEqual(['2026-06-11']);
    });

    it('continues on the next day', async () => {
      expect(await firstField.getOverview()).toMatchObject({ isReadingImagery: true });

      server.clock.set('2026-06-16T09:00:00Z');
      await server.runJob('sweepImagery');

      expect(await firstField.listSceneDays()).toEqual(DAYS);
      expect(await firstField.getOverview()).toMatchObject({ isReadingImagery: false });
    });
  });
});

describe('a history in progress', () => {
  it('commits each scene without waiting for a slower one', async () => {
    addPass(server, '2026-06-06');
    pauseNextRead(server, addPass(server, '2026-06-11'));

    const field = await createWatchedField(server);

    await expect.poll(field.listSceneDays).toEqual(['2026-06-06']);
  });

  it('stores nothing of the old boundary after a redraw', async () => {
    const newPolygon = createRectangle({ longitude: 32.9 });
    addPass(server, '2026-06-06', { polygon: newPolygon });
    const { paused, resumeRead } = pauseNextRead(server, addPass(server, '2026-06-11'));
    const field = await createWatchedField(server);
    await paused;

    await field.updateField({ polygon: newPolygon });
    resumeRead();
    await server.settle();

    expect(await field.listSceneDays()).toEqual(['2026-06-06']);
  });

  it("does not choose a redrawn field's grid among the old boundary's tiles", async () => {
    const { db, imagery, clock } = server.services;
    const field = await createWatchedField(server);
    await server.settle();
    const claimedFields = await selectImageryFields(db).execute();
    await field.updateField({ polygon: createRectangle({ widthM: 260 }) });
    await server.settle();
    addPass(server, '2026-06-11');
    const query = { bbox: [32, 37, 33, 38], from: new Date('2026-06-01'), to: clock.now() };
    const [{ window: tile }] = await imagery.searchItems(query);

    await rasterizeFields(db, claimedFields, [tile]);

    expect(await selectImageryFields(db).execute()).toMatchObject([{ footprint: null }]);
  });

  it('stores nothing of a deleted field in a new field with the same id', async () => {
    const newPolygon = createRectangle({ longitude: 32.9 });
    addPass(server, '2026-06-06', { polygon: newPolygon });
    const { paused, resumeRead } = pauseNextRead(server, addPass(server, '2026-06-11'));
    const { id, deleteField } = await createWatchedField(server);
    await paused;

    await deleteField();
    const newField = await createWatchedField(server, { id, polygon: newPolygon });
    resumeRead();
    await server.settle();

    expect(await newField.listSceneDays()).toEqual(['2026-06-06']);
  });

  it('ends without a scene or an error after a deletion', async () => {
    const { paused, resumeRead } = pauseNextRead(server, addPass(server, '2026-06-11'));
    const field = await createWatchedField(server);
    await paused;
    const firstLogIndex = server.logLines.length;

    await field.deleteField();
    resumeRead();
    await server.settle();

    expect(await server.services.db.selectFrom('scenes').select('id').execute()).toEqual([]);
    expect(server.logLines.slice(firstLogIndex).join()).not.toMatch(/failed/i);
  });
});

describe('a redrawn boundary', () => {
  it('has its complete history replaced', async () => {
    const newPolygon = createRectangle({ longitude: 32.9 });
    addPass(server, '2026-06-11', { index: 0.8 });
    addPass(server, '2026-01-20', { index: 0.8 });
    addPass(server, '2026-01-20', { index: 0.3, polygon: newPolygon });
    const field = await createWatchedField(server);
    await server.settle();

    await field.updateField({ polygon: newPolygon });
    await server.settle();

    expect(await field.listScenes()).toMatchObject([
      { capturedAt: '2026-01-20', meanIndex: expect.closeTo(0.3, 3) },
    ]);
  });
});

describe('the claim of an older step', () => {
  /** Claims a field that is read back to 1 January, while `change` commits on it. */
  async function claimDuring(change: (trx: DatabaseTransaction) => Promise<unknown>) {
    const { db, clock } = server.services;
    const { id } = await createWatchedField(server);
    await server.settle();
    await db
      .updateTable('fieldImagery')
      .set({ historyReadFrom: '2026-01-01', historyDueAt: new Date(0) })
      .execute();
    const trx = await db.startTransaction().execute();
    await lockFields(trx, [id]);
    await change(trx);

    const step = claimHistoryStep(db, 'older', clock.getToday());
    await waitForBlockedQuery(server);
    await trx.commit().execute();
    return step;
  }

  it('leaves out a field that was redrawn meanwhile', async () => {
    const step = await claimDuring((trx) =>
      sql`update fields set boundary_version = boundary_version + 1`.execute(trx),
    );

    expect(step).toMatchObject({ fields: [] });
  });

  it('reaches the newest unread day of the fields that it locked', async () => {
    const step = await claimDuring((trx) =>
      trx.updateTable('fieldImagery').set({ historyReadFrom: '2026-05-01' }).execute(),
    );

    expect(step).toMatchObject({ until: '2026-05-01' });
  });
});
