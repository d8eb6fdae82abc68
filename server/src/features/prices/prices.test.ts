import { listDays } from '@farm/core/calendar/calendar-date';
import type { PriceInput, StaffPrice } from '@farm/core/prices/schemas';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { startTestServer } from '../../../../test/support/test-server';
import { buildCsv, importSheet } from '../../../../test/support/test-sheets';
import { signInStaff } from '../../../../test/support/test-staff';

const PRICE: PriceInput = {
  crop: 'wheat',
  market: 'İzmir',
  grade: '',
  date: '2026-06-15',
  pricePerKg: 9.35,
};

const server = await startTestServer({ now: '2026-06-15T09:00:00Z' });
const editor = await signInStaff(server, 'editor');

beforeEach(async () => {
  await server.services.db.deleteFrom('prices').execute();
  await server.services.db.deleteFrom('priceSeries').execute();
});
afterAll(() => server.stop());

function createPrice(overrides?: Partial<PriceInput>) {
  return editor.api.createPrice({ body: { ...PRICE, ...overrides } });
}

function updatePrice(price: StaffPrice, changes: Partial<PriceInput>) {
  return editor.api.updatePrice({ params: { id: price.id }, body: { ...price, ...changes } });
}

function listWheatPrices() {
  return server.createClient().listPrices({ query: { crop: 'wheat' } });
}

async function listWheatValues(property: keyof PriceInput) {
  return (await listWheatPrices()).map((price) => price[property]);
}

test.each([9.35, 0.369, 0.00001, 99_999.99999])(
  '%f a kg is returned exactly',
  async (pricePerKg) => {
    await createPrice({ pricePerKg });
    expect(await listWheatPrices()).toEqual([{ ...PRICE, pricePerKg, currency: 'TRY' }]);
  },
);

test("another crop's prices are omitted", async () => {
  await createPrice({ crop: 'barley' });
  expect(await listWheatPrices()).toEqual([]);
});

test('the list reaches 90 days back, newest first', async () => {
  const dates = ['2026-03-16', '2026-03-17', '2026-06-15', '2026-05-01'];
  await Promise.all(dates.map((date) => createPrice({ date })));

  expect(await listWheatValues('date')).toEqual(['2026-06-15', '2026-05-01', '2026-03-17']);
});

test('each grade keeps its latest two prices, however old', async () => {
  await Promise.all(
    ['2022-01-01', '2022-02-01', '2022-03-01'].map((date) => createPrice({ date })),
  );
  await Promise.all(
    ['2019-01-01', '2020-01-01', '2026-06-01'].map((date) => createPrice({ date, grade: 'Durum' })),
  );

  expect(await listWheatValues('date')).toEqual([
    '2026-06-01',
    '2022-03-01',
    '2022-02-01',
    '2020-01-01',
  ]);
});

test.each([
  ['pricePerKg', 0, 'priceOutOfRange'],
  ['pricePerKg', 0.123456, 'tooManyDecimals'],
  ['date', '2026-06-16', 'futureDate'],
  ['crop', 'fallow', 'unknownCrop'],
  ['market', ' ', 'required'],
])('%s %j is refused with %s', async (path, value, message) => {
  await expect(createPrice({ [path]: value })).rejects.toMatchObject({
    problem: { errors: [{ path, message }] },
  });
});

test('a second price for the same series and day is refused', async () => {
  await createPrice();
  await expect(createPrice({ pricePerKg: 10 })).rejects.toThrow('409 duplicatePrice');
});

test('a correction onto a day that has a price is refused', async () => {
  await createPrice();
  const earlierPrice = await createPrice({ date: '2026-06-14' });
  await expect(updatePrice(earlierPrice, { date: PRICE.date })).rejects.toThrow(
    '409 duplicatePrice',
  );
});

test("another spelling of a market joins that market's series", async () => {
  await createPrice();
  await createPrice({ market: 'IZMIR', date: '2026-06-14' });
  expect(await listWheatValues('market')).toEqual(['İzmir', 'İzmir']);
});

test("correcting a market's spelling respells its series", async () => {
  await createPrice({ market: 'izmir' });
  await updatePrice(await createPrice({ date: '2026-06-14' }), { market: 'İzmir' });
  expect(await listWheatValues('market')).toEqual(['İzmir', 'İzmir']);
});

test('a correction from an outdated version changes nothing', async () => {
  const price = await createPrice();
  await updatePrice(price, { pricePerKg: 9.5 });

  await expect(updatePrice(price, { pricePerKg: 9.6 })).rejects.toThrow('409 editConflict');
  expect(await listWheatValues('pricePerKg')).toEqual([9.5]);
});

test('a deleted price is omitted', async () => {
  const { id } = await createPrice();
  await editor.api.deletePrice({ params: { id } });
  expect(await listWheatPrices()).toEqual([]);
});

test('each write is audited with its editor and value', async () => {
  const { id } = await updatePrice(await createPrice(), { pricePerKg: 9.5 });
  await editor.api.deletePrice({ params: { id } });

  const admin = await signInStaff(server);
  const { items } = await admin.api.listAuditEntries({
    query: { targetId: id, staffId: editor.member.id },
  });
  expect(items.map(({ action, details }) => [action, details.pricePerKg])).toEqual([
    ['priceDeleted', 9.5],
    ['priceUpdated', 9.5],
    ['priceCreated', 9.35],
  ]);
});

test("the staff's search holds across pages", async () => {
  const prices = [
    await createPrice({ grade: 'Durum' }),
    await createPrice({ market: 'Konya' }),
    await createPrice(),
  ];
  const query = { search: 'IZM', limit: 1 };

  const first = await editor.api.listAllPrices({ query });
  const second = await editor.api.listAllPrices({ query: { ...query, cursor: first.nextCursor } });

  expect([...first.items, ...second.items]).toEqual([prices[2], prices[0]]);
});

describe.each([
  ['among the newest prices', '2026-06-15'],
  ['behind many newer prices', '2026-01-01'],
])('a crop %s', (_name, firstMaizeDate) => {
  const marketsOldestFirst = ['Afyon', 'Bolu', 'Bursa', 'Konya', 'Bolu', 'Afyon', 'Afyon', 'Afyon'];

  beforeEach(async () => {
    for (const [index, market] of marketsOldestFirst.entries()) {
      await createPrice({ market, date: `2025-06-0${index + 1}` });
    }
    const maizeLines = listDays(firstMaizeDate, '2026-06-15').map((date) => `${date};Mısır;kg;9`);
    await importSheet(editor.api, buildCsv(...maizeLines));
  });

  async function listPagedMarkets(filter: object) {
    const markets = [];
    let cursor: string | undefined;
    do {
      const page = await editor.api.listAllPrices({ query: { ...filter, limit: 2, cursor } });
      markets.push(...page.items.map(({ market }) => market));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return markets;
  }

  test('is listed newest first, from more series than a page holds', async () => {
    expect(await listPagedMarkets({ crop: 'wheat' })).toEqual(marketsOldestFirst.toReversed());
  });

  test("is found by the middle of its market's name", async () => {
    expect(await listPagedMarkets({ search: 'OL' })).toEqual(['Bolu', 'Bolu']);
  });
});
