import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { Registry } from 'prom-client';
import { afterAll, describe, expect, test } from 'vitest';

import { startTestServer } from '../../../test/support/test-server';
import { buildCsv, importSheet } from '../../../test/support/test-sheets';
import { signInStaff } from '../../../test/support/test-staff';
import { createFieldWithZone } from '../../../test/support/test-zones';
import { createApi } from '../api';
import { createDatabase, createPool } from '../db/database';
import { createMonitoringServer } from './monitoring-server';
import { recordRequestDurations } from './request-metrics';

const DAY_SECONDS = 86_400;
// Noon in the bank's time zone.
const NOW = '2026-06-15T09:00:00Z';

const server = await startTestServer({ now: NOW });
const frozenClock = { ...server.services.clock, now: () => new Date(NOW) };
const registry = new Registry();

afterAll(() => server.stop());

function sendProbe(path: string, { db = server.services.db, isAcceptingWork = true } = {}) {
  const services = { ...server.services, db, clock: frozenClock };
  return createMonitoringServer(services, registry, () => isAcceptingWork).inject(path);
}

async function scrapeLines(options = {}) {
  return (await sendProbe('/metrics', options)).body.split('\n');
}

test('the public port serves no metrics', async () => {
  expect((await server.sendRequest('GET', '/metrics')).status).toBe(404);
});

test('a running process is ready', async () => {
  expect((await sendProbe('/ready')).statusCode).toBe(200);
});

test('a process that is starting or stopping is not ready', async () => {
  expect((await sendProbe('/ready', { isAcceptingWork: false })).statusCode).toBe(503);
});

describe('without a database', async () => {
  const pool = createPool(server.databaseUrl, 1, server.services.log);
  await pool.end();
  const db = createDatabase(pool);

  test.each([
    ['/live', 200],
    ['/ready', 503],
  ])('%s answers %i', async (path, expectedStatus) => {
    expect((await sendProbe(path, { db })).statusCode).toBe(expectedStatus);
  });

  test('a scrape reports the outage', async () => {
    expect(await scrapeLines({ db })).toContain('farm_database_up 0');
  });
});

test('data that never arrived has an infinite age', async () => {
  await server.services.db.deleteFrom('prices').execute();

  expect(await scrapeLines()).toContain('farm_data_age_seconds{kind="price"} +Inf');
});

test("ages count from the start of the day in the bank's time zone", async () => {
  await createFieldWithZone(server);
  await server.runJob('checkClimate');
  await importSheet((await signInStaff(server)).api, buildCsv('2026-06-13;Wheat;kg;9'));

  expect(await scrapeLines()).toEqual(
    expect.arrayContaining([
      `farm_data_age_seconds{kind="alert_run"} ${0.5 * DAY_SECONDS}`,
      `farm_data_age_seconds{kind="price"} ${2.5 * DAY_SECONDS}`,
      `farm_data_age_seconds{kind="scene"} ${4.5 * DAY_SECONDS}`,
    ]),
  );
});

test.each([
  ['due', sql`attempts = 0`],
  ['scheduled', sql`run_at = now() + interval '1 hour'`],
  ['running', sql`locked_at = now(), locked_by = 'worker'`],
  ['retrying', sql`attempts = 1, last_error = 'timeout'`],
  ['failed', sql`attempts = max_attempts, last_error = 'timeout'`],
])('a %s job is counted in its state', async (state, assignments) => {
  // The job stays uncommitted, so no worker sees it.
  const trx = await server.services.db.startTransaction().execute();
  await sql`select graphile_worker.add_job('probe', job_key => 'probe')`.execute(trx);
  await sql`update graphile_worker._private_jobs set ${assignments} where key = 'probe'`.execute(
    trx,
  );
  const lines = await scrapeLines({ db: trx });
  await trx.rollback().execute();

  expect(lines).toContain(`farm_jobs{task="probe",state="${state}"} 1`);
});

test('request durations are labelled with the route pattern, never the path', async () => {
  const api = await createApi(server.services);
  recordRequestDurations(api, registry);

  await api.inject(`/fields/${randomUUID()}`);
  await api.inject({ method: 'POST', url: '/boundaries' });
  await api.inject('/unknown');

  expect((await scrapeLines()).filter((line) => line.includes('seconds_count'))).toEqual([
    'farm_http_request_duration_seconds_count{method="GET",route="/fields/:id",status="401"} 1',
    'farm_http_request_duration_seconds_count{method="POST",route="/boundaries",status="401"} 1',
    'farm_http_request_duration_seconds_count{method="GET",route="unmatched",status="404"} 1',
  ]);
});
