import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { waitForBlockedQuery } from '../../../../../test/support/database-locks';
import { startTestServer } from '../../../../../test/support/test-server';
import { buildCsv, importSheet, SHEET_MAPPING } from '../../../../../test/support/test-sheets';
import { signInStaff } from '../../../../../test/support/test-staff';
import { lockMarket } from './market-store';
import { saveSeriesPrices } from './series-store';

const server = await startTestServer({ now: '2026-06-15T09:00:00Z' });
const { db } = server.services;
const { api, member } = await signInStaff(server, 'admin');

beforeEach(async () => {
  for (const table of ['prices', 'priceSeries', 'priceMarkets'])
    await db.deleteFrom(table).execute();
});
afterAll(() => server.stop());

/** One wheat price a day from `firstDay` of June 2026. */
function buildWheatSheet(prices: number[], firstDay = 1) {
  return buildCsv(...prices.map((price, index) => `${firstDay + index}.06.2026;Wheat;kg;${price}`));
}

async function listWheatPrices() {
  const prices = await server.createClient().listPrices({ query: { crop: 'wheat' } });
  return prices.map(({ pricePerKg }) => pricePerKg).reverse();
}

async function previewSheet(bytes: Uint8Array) {
  const params = await api.uploadPriceSheet({ body: bytes });
  return api.previewPriceImport({ params, body: { market: 'MARKET A', mapping: SHEET_MAPPING } });
}

function readTables() {
  const tables = ['prices', 'priceSeries', 'priceMarkets', 'auditEntries'];
  return Promise.all(tables.map((table) => db.selectFrom(table).selectAll().execute()));
}

test('a preview groups the prices by what an import would do', async () => {
  await importSheet(api, buildWheatSheet([9, 10]));
  expect(await previewSheet(buildWheatSheet([9, 11, 12, 12_000]))).toMatchObject({
    unchanged: { count: 1, rows: [{ rowNumber: 2 }] },
    changed: { count: 1, rows: [{ pricePerKg: 11, storedPricePerKg: 10 }] },
    added: { count: 1, rows: [{ date: '2026-06-03', pricePerKg: 12 }] },
    queried: { count: 1, rows: [{ reference: { date: '2026-06-03', pricePerKg: 12 } }] },
  });
});

test('a preview counts every row and lists the first ones', async () => {
  const lines = Array.from(
    { length: 300 },
    (_line, index) => `${2000 + (index % 20)}-01-${1 + Math.floor(index / 20)};Wheat;kg;9`,
  );
  const { added } = await previewSheet(buildCsv(...lines));
  expect([added.count, added.rows.length]).toEqual([300, 200]);
});

test.each([
  ['a preview', () => previewSheet(buildWheatSheet([9]))],
  ['a sheet with one bad row', () => importSheet(api, buildWheatSheet([9, -1]))],
])('%s stores nothing', async (_name, sendSheet) => {
  const before = await readTables();
  await sendSheet();
  expect(await readTables()).toEqual(before);
});

test('importing a file twice changes nothing', async () => {
  const sheet = buildWheatSheet([9350, 9.35, 9.4, 9400]);
  await importSheet(api, sheet);
  const before = await readTables();
  await importSheet(api, sheet);
  expect(await readTables()).toEqual(before);
});

test('of two simultaneous imports, one adds the prices', async () => {
  const sheet = buildWheatSheet([9, 10]);
  const results = await Promise.all([importSheet(api, sheet), importSheet(api, sheet)]);
  expect(results.map(({ added }) => added.count).sort()).toEqual([0, 2]);
});

test('a correction that started before an import changed its price is a conflict', async () => {
  const body = { crop: 'wheat', market: 'market a', grade: '', date: '2026-06-01', pricePerKg: 9 };
  const price = await api.createPrice({ body });
  await importSheet(api, buildWheatSheet([10]));
  await expect(api.updatePrice({ params: price, body: price })).rejects.toThrow('editConflict');
});

test('a correction into a series that a running import adds does not deadlock with it', async () => {
  const body = { crop: 'wheat', market: 'Market A', grade: '', date: '2026-06-01', pricePerKg: 9 };
  const price = await api.createPrice({ body });
  const series = { crop: 'wheat', prices: [{ date: '2026-06-01', pricePerKg: 10 }] };

  const { correction } = await db.transaction().execute(async (trx) => {
    await lockMarket(trx, 'Market A');
    await saveSeriesPrices(trx, 'Market A', { ...series, grade: '' });
    const correction = api
      .updatePrice({ params: price, body: { ...price, grade: 'Durum' } })
      .catch((error) => error.problem);
    await waitForBlockedQuery(server);
    await saveSeriesPrices(trx, 'Market A', { ...series, grade: 'Durum' });
    return { correction };
  });

  expect(await correction).toMatchObject({ code: 'editConflict' });
});

test("an import remembers the market's mapping", async () => {
  await importSheet(api, buildWheatSheet([9]));
  const mapping = { ...SHEET_MAPPING, dateOrder: 'dayFirst' };
  await importSheet(api, buildWheatSheet([9]), { market: 'MARKET A', mapping });
  expect(await api.listPriceMarkets()).toMatchObject([{ market: 'Market A', mapping }]);
});

test('an import is audited', async () => {
  await importSheet(api, buildWheatSheet([9, 10, 9000]), {
    market: 'Market B',
    acceptedKeys: 'all',
  });
  const { items } = await api.listAuditEntries({ query: { targetId: 'Market B' } });
  expect(items).toMatchObject([
    {
      action: 'pricesImported',
      staffId: member.id,
      details: { addedCount: 3, acceptedQueryCount: 1 },
    },
  ]);
});

describe('a price far from the last one', () => {
  test.each([
    [[49.99], [10, 49.99]],
    [[50], [10]],
    [[2], [10]],
    [[9000, 9100, 9200], [10]],
    [
      [9000, 11],
      [10, 11],
    ],
  ])('after 10, the sheet %j leaves %j', async (prices, expected) => {
    await importSheet(api, buildWheatSheet([10]));
    await importSheet(api, buildWheatSheet(prices, 2));
    expect(await listWheatPrices()).toEqual(expected);
  });

  test('is left out when it would replace a stored price', async () => {
    await importSheet(api, buildWheatSheet([10]));
    await importSheet(api, buildWheatSheet([10_000]));
    expect(await listWheatPrices()).toEqual([10]);
  });

  test("is left out when the only stored price is on one of the sheet's later days", async () => {
    await importSheet(api, buildWheatSheet([10], 3));
    await importSheet(api, buildWheatSheet([9000, 9500, 10_000]));
    expect(await listWheatPrices()).toEqual([10]);
  });

  test('is left out when it opens a new series', async () => {
    await importSheet(api, buildWheatSheet([9000, 9, 10]));
    expect(await listWheatPrices()).toEqual([9, 10]);
  });

  test('is stored once the editor accepts it', async () => {
    const sheet = buildWheatSheet([9, 10, 60, 9000]);
    const { queried } = await previewSheet(sheet);
    await importSheet(api, sheet, { acceptedKeys: [queried.rows[0].key] });
    expect(await listWheatPrices()).toEqual([9, 10, 60]);
  });
});

test.each([
  [undefined, 'required'],
  ['2026-06-16', 'futureDate'],
])('the sheet date %s is refused as %s', async (sheetDate, message) => {
  const mapping = { ...SHEET_MAPPING, date: { kind: 'sheet' } };
  await expect(importSheet(api, buildWheatSheet([9]), { mapping, sheetDate })).rejects.toThrow(
    message,
  );
});

test("another editor's upload is not found", async () => {
  const params = await api.uploadPriceSheet({ body: buildWheatSheet([9]) });
  const editor = await signInStaff(server, 'editor');
  const inspection = editor.api.inspectPriceSheet({ params, body: { encoding: 'utf-8' } });
  await expect(inspection).rejects.toThrow('notFound');
});

test('an upload deletes the expired ones', async () => {
  await api.uploadPriceSheet({ body: buildWheatSheet([9]) });
  await db
    .updateTable('priceSheets')
    .set({ expiresAt: new Date(0) })
    .execute();
  const upload = await api.uploadPriceSheet({ body: buildWheatSheet([9]) });
  expect(await db.selectFrom('priceSheets').select('id').execute()).toEqual([upload]);
});
