import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { deleteStoredWeather } from '../../../../dev/stored-weather';
import { createTestActivity } from '../../../../test/support/test-activities';
import { addPass, resetImagery } from '../../../../test/support/test-scenes';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import {
  createFieldWithZone,
  createSettledField,
  LOSS_PATCH,
} from '../../../../test/support/test-zones';
import { enqueueJob } from '../../jobs/enqueue-job';

/** Shallow roots: eight dry weeks use about twice the 30 mm or so that are readily available. */
const IRRIGATED_POTATO = { crop: 'potato', irrigated: true };
const PENDING = { cause: 'wildlife', causeBasis: { kind: 'pending' } };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await resetImagery(server, '2026-06-15T09:00:00Z');
  await deleteStoredWeather(server.services.db);
  server.standIns.weather.setFault(undefined);
  server.standIns.weather.setDaily({ time: [] });
  server.standIns.weather.requestUrls.length = 0;
});
afterAll(() => server.stop());

describe('the likely cause', () => {
  it('is irrigation on an irrigated field whose root zone is dry', async () => {
    const field = await createFieldWithZone(server, IRRIGATED_POTATO);

    const [{ cause, causeBasis }] = await field.listZones();

    expect(cause).toBe('irrigation');
    expect(causeBasis.depletionMm).toBeGreaterThan(causeBasis.readilyAvailableMm);
  });

  it('is wildlife on an irrigated field the day after heavy rain', async () => {
    server.standIns.weather.setDaily({ time: ['2026-06-10'], precipitation_sum: [150] });

    const field = await createFieldWithZone(server, IRRIGATED_POTATO);

    expect(await field.listZones()).toMatchObject([
      { cause: 'wildlife', causeBasis: { kind: 'waterBalance' } },
    ]);
  });

  it('is wildlife on a rain-fed field, with no request for weather', async () => {
    const field = await createFieldWithZone(server, { ...IRRIGATED_POTATO, irrigated: false });

    expect(await field.listZones()).toMatchObject([
      { cause: 'wildlife', causeBasis: { kind: 'notIrrigated' } },
    ]);
    expect(server.standIns.weather.requestUrls).toEqual([]);
  });

  it('is wildlife between seasons', async () => {
    const field = await createFieldWithZone(server, {
      ...IRRIGATED_POTATO,
      sowingDate: '2026-06-14',
    });

    expect(await field.listZones()).toMatchObject([
      { cause: 'wildlife', causeBasis: { kind: 'betweenSeasons' } },
    ]);
  });

  it('is corrected when the field is marked as irrigated', async () => {
    const field = await createFieldWithZone(server, { ...IRRIGATED_POTATO, irrigated: false });

    await field.updateField({ irrigated: true });
    await server.settle();

    expect((await field.listScenes())[0].zones).toMatchObject([{ cause: 'irrigation' }]);
  });
});

describe('an irrigation logged after the zone was found', () => {
  async function createIrrigatedField() {
    const field = await createFieldWithZone(server, IRRIGATED_POTATO);
    const activity = await createTestActivity(field.producer, field.id, {
      type: 'irrigation',
      date: '2026-06-10',
    });
    await server.settle();
    return { field, activity };
  }

  it('corrects the cause', async () => {
    const { field } = await createIrrigatedField();

    expect(await field.listZones()).toMatchObject([{ cause: 'wildlife' }]);
  });

  it('stops counting when it is deleted', async () => {
    const { field, activity } = await createIrrigatedField();

    await field.producer.api.deleteActivity({ params: activity });
    await server.settle();

    expect(await field.listZones()).toMatchObject([{ cause: 'irrigation' }]);
  });
});

describe('a failing weather provider', () => {
  it('delays the cause until the first sweep after it is back', async () => {
    server.standIns.weather.setFault({ kind: 'status', status: 503 });
    const field = await createFieldWithZone(server, IRRIGATED_POTATO);
    expect(await field.listZones()).toMatchObject([PENDING]);

    server.standIns.weather.setFault(undefined);
    await server.runJob('sweepZones');

    expect(await field.listZones()).toMatchObject([{ cause: 'irrigation' }]);
  });

  // Last, because only stopping the stand-in ends a hanging request.
  it('does not delay the next pass while it hangs', async () => {
    const pollOptions = { timeout: 10_000 };
    addPass(server, '2026-06-01');
    const field = await createSettledField(server, IRRIGATED_POTATO);
    server.standIns.weather.setFault({ kind: 'hang' });
    addPass(server, '2026-06-11', { patches: [LOSS_PATCH] });
    await enqueueJob(server.services.db, 'sweepImagery', {});
    await expect.poll(() => server.standIns.weather.requestUrls, pollOptions).not.toEqual([]);

    addPass(server, '2026-06-15', { patches: [{ ...LOSS_PATCH, index: 0.3 }] });
    await enqueueJob(server.services.db, 'sweepImagery', {});

    await expect
      .poll(field.listZones, pollOptions)
      .toMatchObject([{ ...PENDING, lastSeen: '2026-06-15' }]);
    await server.standIns.weather.stop();
  });
});
