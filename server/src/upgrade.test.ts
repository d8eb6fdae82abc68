import { randomUUID } from 'node:crypto';

import { runMigrations } from 'graphile-worker';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/database/database-admin';
import { readDatabaseUrl } from '../../dev/database/database-url';
import { createRectangle } from '../../test/support/test-fields';
import { listInbox, putWeather } from '../../test/support/test-notifications';
import { addPass } from '../../test/support/test-scenes';
import { startTestServer, type TestServer } from '../../test/support/test-server';
import { createPool } from './db/database';
import { createMigrator, migrateDatabase } from './db/migrate';
import { createLogger } from './entry/create-logger';
import { listAllPrices } from './features/prices/staff-price-list';

const OLD_MIGRATION_NAME = '0011-application-records.sql';
const CONTACT = 'producer@example.com';
const FIELD_ID = randomUUID();
const OLD_PAYLOAD = JSON.stringify({ fieldIds: [FIELD_ID] });

/** A field that awaits its zones and has a gap in its history, a price, and two zone jobs. */
const INSERT_OLD_ROWS = `
  insert into profiles (email, language, created_at) values ('${CONTACT}', 'en', now());
  insert into fields (
    id, owner_id, name, irrigated, polygon, area_ha, bounds, center_latitude, center_longitude,
    created_at, updated_at
  )
  select '${FIELD_ID}', id, 'Field A', false,
    '${JSON.stringify(createRectangle({ longitude: 32.8, latitude: 37.6 }))}', 1,
    '(32.8,37.6),(32.801,37.601)', 37.6, 32.8, now(), now()
  from profiles;
  insert into seasons (owner_id, field_id, crop, start_date)
  select owner_id, id, 'maize', '2026-04-15' from fields;
  update field_imagery
  set scenes_changed_from = '2026-06-11', history_read_from = '2025-06-15', history_due_at = null;
  insert into scenes (
    field_id, owner_id, captured_at, origin, item_id, item_generated_at, usable_pixel_count,
    status, cloud_pct
  )
  select id, owner_id, '2026-06-11', 'history', 'item', now(), 0, 'cloudy', 100 from fields;

  insert into price_series (crop, market, grade, market_key, grade_key)
  values ('wheat', 'Konya', '', 'konya', '');
  insert into prices (series_id, date, price_per_kg) select id, '2026-06-01', 9 from price_series;

  select graphile_worker.add_job('updateZones', '${OLD_PAYLOAD}');
  select graphile_worker.permanently_fail_jobs(array[id])
  from graphile_worker.add_job('updateZoneCauses', '${OLD_PAYLOAD}')`;

let database: TemporaryDatabase;
let server: TestServer;

beforeAll(async () => {
  database = await createTemporaryDatabase(readDatabaseUrl());
  const pool = createPool(database.url, 2, createLogger('warn'));
  await runMigrations({ pgPool: pool });
  await createMigrator(pool).migrateTo(OLD_MIGRATION_NAME);
  await pool.query(INSERT_OLD_ROWS);
  await migrateDatabase(pool);
  await pool.end();
  server = await startTestServer({ databaseUrl: database.url, now: '2026-06-15T05:00:00+03:00' });
  await server.settle();
});
afterAll(async () => {
  await server.stop();
  await database.drop();
});

test('the climate check reaches a field from before the upgrade', async () => {
  await putWeather(server, { time: ['2026-06-18'], temperature_2m_min: [-2] });
  server.clock.set('2026-06-15T06:00:00+03:00');

  await server.runJob('sweepAlerts');

  const producer = await server.signUp({ contact: CONTACT });
  expect(await listInbox(producer)).toMatchObject([{ title: 'Frost alert' }]);
});

test('the price search finds a market from before the upgrade', async () => {
  const { items } = await listAllPrices(server.services.db, { search: 'onya', limit: 10 });

  expect(items).toMatchObject([{ market: 'Konya', pricePerKg: 9 }]);
});

test('the sweep does the work of a zone job from before the upgrade', async () => {
  await server.runJob('sweepZones');

  const query = server.services.db.selectFrom('fieldImagery').select('scenesChangedFrom');
  expect(await query.execute()).toEqual([{ scenesChangedFrom: null }]);
});

test('the sweep reads the gap in a history from before the upgrade', async () => {
  addPass(server, '2026-01-20');

  await server.runJob('sweepImagery');

  const { api } = await server.signUp({ contact: CONTACT });
  const { items } = await api.listScenes({ params: { id: FIELD_ID }, query: {} });
  expect(items).toMatchObject([{ capturedAt: '2026-06-11' }, { capturedAt: '2026-01-20' }]);
});

test('no job from before the upgrade keeps a field id in the queue', async () => {
  const { rows } = await server.services.pool.query(
    'select payload from graphile_worker._private_jobs',
  );

  expect(JSON.stringify(rows)).not.toContain(FIELD_ID);
});
