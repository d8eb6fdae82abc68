import { readFileSync } from 'node:fs';

import { sumBy } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import {
  getReferencePath,
  isReferenceDataMissing,
} from '../../../../../test/support/reference-data';
import { startTestServer, type TestServer } from '../../../../../test/support/test-server';
import { SHEET_MAPPING } from '../../../../../test/support/test-sheets';
import { signInStaff, type TestStaff } from '../../../../../test/support/test-staff';

const POTATO = { crop: 'potato', grade: 'CALMA' };
const SHEETS = [
  {
    file: 'izmir-2022.csv',
    rowCount: 1499,
    prices: [{ ...POTATO, date: '2022-01-03', pricePerKg: 4 }],
  },
  {
    file: 'izmir-2024.csv',
    rowCount: 1499,
    prices: [{ ...POTATO, date: '2024-01-10', pricePerKg: 15 }],
  },
  {
    file: 'izmir-2026.csv',
    rowCount: 1499,
    prices: [{ ...POTATO, date: '2026-01-09', pricePerKg: 13 }],
  },
  {
    file: 'izmir-2025-bulletin.csv',
    choices: { encoding: 'windows-1254' },
    rowCount: 16,
    prices: [
      { crop: 'tomato', grade: 'BEEF', date: '2025-01-01', pricePerKg: 30 },
      { crop: 'tomato', grade: 'PEMBE', date: '2025-01-01', pricePerKg: 52.5 },
    ],
  },
  {
    file: 'faostat-per-tonne.csv',
    choices: { unit: { kind: 'fixed', unit: 'tonne' } },
    rowCount: 468,
    prices: [{ crop: 'barley', grade: '', date: '2010-01-01', pricePerKg: 0.369 }],
  },
];

describe.skipIf(isReferenceDataMissing)('published price sheets', () => {
  let server: TestServer;
  let editor: TestStaff;

  beforeAll(async () => {
    server = await startTestServer();
    editor = await signInStaff(server, 'editor');
  });
  afterAll(() => server.stop());

  async function importAsSuggested(file: string, choices = {}) {
    const { api } = editor;
    const params = await api.uploadPriceSheet({
      body: readFileSync(getReferencePath(`prices/${file}`)),
    });
    const sheet = await api.inspectPriceSheet({ params, body: { encoding: 'utf-8', ...choices } });
    const products = sheet.products.map(({ name, suggestion }) => ({ name, ...suggestion }));
    const mapping = { ...SHEET_MAPPING, ...choices, ...sheet.suggestedLayout, products };
    const sheetDate = sheet.suggestedSheetDate ?? undefined;
    return api.importPrices({
      params,
      body: { market: file, mapping, sheetDate, acceptedKeys: [] },
    });
  }

  describe.each(SHEETS)(
    '$file with the suggested mapping',
    ({ file, choices, rowCount, prices }) => {
      let result;

      beforeAll(async () => {
        result = await importAsSuggested(file, choices);
      });

      test.each(prices)('stores $crop $grade at $pricePerKg a kg on $date', async (price) => {
        const { items } = await editor.api.listAllPrices({
          query: { date: price.date, search: file },
        });
        expect(items).toContainEqual(expect.objectContaining(price));
      });

      test('adds or skips every row', () => {
        expect(result.added.count + sumBy(result.skipped, ({ count }) => count)).toBe(rowCount);
      });
    },
  );
});
