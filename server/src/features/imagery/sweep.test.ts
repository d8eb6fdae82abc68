import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { createRectangle } from '../../../../test/support/test-fields';
import {
  addPass,
  countImageryRequests,
  createWatchedField,
  resetImagery,
} from '../../../../test/support/test-scenes';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import { createStacImageryProvider } from '../../providers/imagery/stac-imagery-provider';
import { readImageryItem } from './read-imagery-item';

const NOW = '2026-06-15T09:00:00Z';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => resetImagery(server, NOW));
afterAll(() => server.stop());

function runSweep() {
  return server.runJob('sweepImagery');
}

async function createSettledField(polygon = createRectangle()) {
  const field = await createWatchedField(server, { polygon });
  await server.settle();
  return field;
}

describe('the sweep', () => {
  it('records whether a scene came from history or from a new pass', async () => {
    addPass(server, '2026-06-11');
    await createSettledField();
    addPass(server, '2026-06-15');

    await runSweep();

    const scenes = server.services.db.selectFrom('scenes').select('origin').orderBy('capturedAt');
    expect(await scenes.execute()).toEqual([{ origin: 'history' }, { origin: 'pass' }]);
  });

  it('finds an item that is listed nine days late', async () => {
    addPass(server, '2026-06-11');
    const field = await createSettledField();
    await runSweep();
    addPass(server, '2026-06-06');

    await runSweep();

    expect(await field.listSceneDays()).toEqual(['2026-06-11', '2026-06-06']);
  });

  it('catches up after months of downtime', async () => {
    const days = ['2026-09-01', '2026-07-20', '2026-06-16'];
    const field = await createSettledField();
    for (const day of days) addPass(server, day);

    server.clock.set('2026-09-05T09:00:00Z');
    await runSweep();

    expect(await field.listSceneDays()).toEqual(days);
  });

  it('finds a new pass in the southern and western hemispheres', async () => {
    const polygon = createRectangle({ longitude: -60.5, latitude: -33.5 });
    const field = await createSettledField(polygon);
    addPass(server, '2026-06-11', { polygon });

    await runSweep();

    expect(await field.listSceneDays()).toEqual(['2026-06-11']);
  });

  it('fetches no file when nothing is new', async () => {
    addPass(server, '2026-06-11');
    await createSettledField();

    expect(await countImageryRequests(server, /assets/, runSweep)).toBe(0);
  });

  it('searches once for all the fields of an area', async () => {
    for (const longitude of [32.1, 32.5, 32.9])
      await createSettledField(createRectangle({ longitude }));

    expect(await countImageryRequests(server, /search/, runSweep)).toBe(1);
  });

  it('stops searching an area whose last field is deleted', async () => {
    const field = await createSettledField();
    await field.deleteField();

    expect(await countImageryRequests(server, /search/, runSweep)).toBe(0);
  });

  it('raises the revision of a field that gets a scene', async () => {
    addPass(server, '2026-06-11');
    const field = await createSettledField();
    const { revision } = await field.getOverview();
    addPass(server, '2026-06-15');

    await runSweep();

    expect((await field.getOverview()).revision).toBeGreaterThan(revision);
  });

  it('stores one scene when the same item is read twice at once', async () => {
    const field = await createSettledField();
    const { id } = addPass(server, '2026-06-11');
    server.standIns.imagery.setFault({ kind: 'status', status: 503, urlPattern: /assets/ });
    await runSweep();
    server.standIns.imagery.setFault(undefined);

    await Promise.all([readImageryItem(server.services, id), readImageryItem(server.services, id)]);

    expect(await field.listScenes()).toMatchObject([{ capturedAt: '2026-06-11', version: 1 }]);
  });
});

describe.each([
  ['a cut-off band file', { kind: 'truncate', urlPattern: /B08/ }],
  ['a cut-off search reply', { kind: 'truncate', urlPattern: /search/ }],
  ['an unavailable catalogue', { kind: 'status', status: 503 }],
] as const)('%s', (_name, fault) => {
  it("stores nothing of a new field's history until a retry succeeds", async () => {
    addPass(server, '2026-05-20');
    addPass(server, '2025-08-20');
    server.standIns.imagery.setFault(fault);
    const field = await createSettledField();
    expect(await field.listScenes()).toEqual([]);

    server.standIns.imagery.setFault(undefined);
    await runSweep();

    expect(await field.listSceneDays()).toEqual(['2026-05-20', '2025-08-20']);
  });

  it('stores nothing of a new pass until a retry succeeds, even weeks later', async () => {
    const field = await createSettledField();
    addPass(server, '2026-06-11');
    server.standIns.imagery.setFault(fault);
    await runSweep();
    expect(await field.listScenes()).toEqual([]);

    server.standIns.imagery.setFault(undefined);
    server.clock.set('2026-08-01T09:00:00Z');
    await runSweep();

    expect(await field.listSceneDays()).toEqual(['2026-06-11']);
  });
});

describe('a file host that hangs', () => {
  it('times out, stores nothing, and is retried', async () => {
    const { imagery, settings, log } = server.services;
    const field = await createSettledField();
    addPass(server, '2026-06-11');
    const shortTimeoutProvider = createStacImageryProvider(settings, log, 100);
    const spy = vi.spyOn(imagery, 'readItem').mockImplementation(shortTimeoutProvider.readItem);
    server.standIns.imagery.setFault({ kind: 'hang', urlPattern: /B04/ });
    await runSweep();
    spy.mockRestore();
    expect(await field.listScenes()).toEqual([]);

    server.standIns.imagery.setFault(undefined);
    await runSweep();

    expect(await field.listSceneDays()).toEqual(['2026-06-11']);
  });
});

describe('one unreadable item', () => {
  function addUnreadablePass(day: string) {
    addPass(server, day, { id: 'unreadable' });
    server.standIns.imagery.setFault({ kind: 'status', status: 404, urlPattern: /unreadable/ });
  }

  it('does not hold back the rest of a history', async () => {
    addUnreadablePass('2026-06-11');
    addPass(server, '2026-06-06');
    addPass(server, '2025-08-20');

    const field = await createSettledField();

    expect(await field.listSceneDays()).toEqual(['2026-06-06', '2025-08-20']);
  });

  it('does not hold back later passes', async () => {
    const field = await createSettledField();
    addUnreadablePass('2026-06-06');
    addPass(server, '2026-06-11');

    await runSweep();

    expect(await field.listSceneDays()).toEqual(['2026-06-11']);
  });
});
