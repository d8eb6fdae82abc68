import { zipSync } from 'fflate';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { buildXlsx } from '../../../../../test/support/build-xlsx';
import { buildCsv, SHEET_HEADER, SHEET_MAPPING } from '../../../../../test/support/test-sheets';
import { extractPrices } from './extract-prices';

const HEADER = 'Date;Product;Unit;Price';
const WHEAT = '2024-02-01;Wheat;kg;9.35';
const MAIZE = '2024-02-13;Mısır;tonne;8250.5';
const CLEAN = `${HEADER}\n${WHEAT}\n${MAIZE}\n`;
const EXPECTED = ['wheat 2024-02-01 9.35', 'maize 2024-02-13 8.2505'];
const XLSX_ROWS = [
  SHEET_HEADER,
  [new Date('2024-02-01T00:00Z'), 'Wheat', 'kg', 9.350000000000001],
  [new Date('2024-02-13T23:30Z'), 'Mısır', 'tonne', '8.250,50'],
];

afterEach(() => vi.unstubAllEnvs());

function readSheet(content: string | Uint8Array, overrides = {}) {
  const mapping = { ...SHEET_MAPPING, ...overrides };
  const options = { sheetDate: null, today: '2024-06-15', timeZone: 'Europe/Istanbul' };
  return extractPrices({ bytes: Buffer.from(content), mapping, ...options });
}

/** The sheet's prices, or else its faults. */
async function readOutcome(content: string | Uint8Array, overrides = {}) {
  const sheet = await readSheet(content, overrides);
  if (sheet.status === 'refused') return sheet.faults;
  return sheet.series.flatMap(({ crop, prices }) =>
    prices.map(({ date, pricePerKg }) => `${crop} ${date} ${pricePerKg}`),
  );
}

test.each([
  ['no peculiarity', CLEAN],
  ['commas', CLEAN.replaceAll(';', ',')],
  ['tabs', CLEAN.replaceAll(';', '\t')],
  ['a sep= line', `sep=~\n${CLEAN.replaceAll(';', '~')}`],
  ['a byte-order mark and mixed line ends', `\uFEFF${HEADER}\r\n${WHEAT}\r${MAIZE}\n`],
  ['capitals', CLEAN.toUpperCase()],
  ['stray spaces', CLEAN.replaceAll(';', '\u00A0; \u200B')],
  ['empty rows', CLEAN.replaceAll('\n', '\n\n;;;\n')],
  ['decimal commas', CLEAN.replaceAll('.', ',')],
  ['currency signs', CLEAN.replace('9.35', '₺9,35').replace('8250.5', '8.250,50 TL')],
  ['day-first dates', CLEAN.replace(/2024-02-(\d\d)/g, '$1/02/2024')],
  ['month-first dates', CLEAN.replace(/2024-02-(\d\d)/g, '2/$1/2024')],
  ['a title', `Exchange, daily prices, grain, feed, seed\nDate;13.02.2024\n\n${CLEAN}`],
  ['a total and a note', `${CLEAN}Total;;;8259.85\nSource: the exchange`],
  ['a repeated header', `${HEADER}\n${WHEAT}\n${HEADER}\n${MAIZE}`],
  ['a reordered header', `${HEADER}\n${WHEAT}\nPRICE;UNIT;PRODUCT;DATE\n8250.5;t;Mısır;2024-02-13`],
  ['an empty column of the same name', `date;${HEADER}\n;${WHEAT}\n;${MAIZE}`],
  ['two tables side by side', `${HEADER};;${HEADER}\n${WHEAT};;${MAIZE}`],
  ['XLSX date and number cells', buildXlsx({ Prices: XLSX_ROWS })],
  ['a cover worksheet', buildXlsx({ Cover: [['Exchange', 'Bulletin']], Prices: XLSX_ROWS })],
])('a sheet with %s gives the clean prices', async (_name, content) => {
  expect(await readOutcome(content)).toEqual(EXPECTED);
});

test.each([
  ['windows-1254', Buffer.from(CLEAN.replaceAll('ı', '\xFD'), 'latin1')],
  ['utf-16le', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le')],
])('%s is read only when it is chosen', async (encoding, bytes) => {
  expect(await readOutcome(bytes, { encoding })).toEqual(EXPECTED);
  expect(await readOutcome(bytes)).toEqual([{ cause: 'wrongEncoding', value: 'utf-8' }]);
});

test('UTF-8 is refused when Windows-1254 is chosen', async () => {
  expect(await readOutcome(CLEAN, { encoding: 'windows-1254' })).toEqual([
    { cause: 'wrongEncoding', value: 'windows-1254' },
  ]);
});

test.each([
  ['01/02/2024;Wheat;kg;9', { cause: 'ambiguousDate', column: 'Date', value: '01/02/2024' }],
  ['2024-02-02;Wheat;kg;1.234', { cause: 'ambiguousPrice', column: 'Price', value: '1.234' }],
  ['31.02.2024;Wheat;kg;9', { cause: 'invalidDate', value: '31.02.2024' }],
  ['2024-06-16;Wheat;kg;9', { cause: 'futureDate' }],
  ['2024-02-02;Wheat;kg;$9', { cause: 'invalidPrice', value: '$9' }],
  ['2024-02-02;Wheat;kg;-9', { cause: 'invalidPrice' }],
  ['2024-02-02;Wheat;kg;100001', { cause: 'priceOutOfRange' }],
  ['2024-02-02;Wheat;ton;9350.125', { cause: 'tooManyDecimals' }],
  ['2024-02-02;Wheat;USD/ton;9', { cause: 'unknownUnit', value: 'USD/ton' }],
  [';Wheat;kg;9', { cause: 'emptyCell', column: 'Date' }],
  ['2024-02-02;;kg;9', { cause: 'emptyCell', column: 'Product' }],
  ['2024-02-02;Wheat;kg;9;35', { cause: 'extraCells' }],
  ['2024-02-02;"Wheat;kg;9', { cause: 'brokenQuotes' }],
  ['1.02.2024;WHEAT;kg;10', { cause: 'conflictingPrices', value: '10', otherRowNumber: 2 }],
])('the row %s is refused as %j', async (line, fault) => {
  const outcome = await readOutcome(buildCsv('2024-02-01;Wheat;kg;9', '', line));
  expect(outcome).toMatchObject([{ rowNumber: 4, ...fault }]);
});

test.each([
  ['missingColumn', CLEAN.replace('Price', 'Cost')],
  ['repeatedColumn', `${HEADER};Price\n${WHEAT};10`],
  ['sideBySideTables', `${HEADER};Product;Cost\n${WHEAT};Mısır;8`],
  ['sideBySideTables', `${HEADER};Product2;Price2\n${WHEAT};Mısır;8`],
  ['sideBySideTables', `${HEADER};;;;\n${WHEAT};${HEADER}\n;;;;${MAIZE}`],
  ['noTable', HEADER],
  ['noTable', ''],
  ['severalWorksheets', buildXlsx({ January: XLSX_ROWS, February: XLSX_ROWS })],
  ['unreadableFile', buildXlsx({ Prices: XLSX_ROWS }).subarray(0, 500)],
])('layout %# is refused as %s', async (cause, content) => {
  expect(await readOutcome(content)).toMatchObject([{ cause }]);
});

test.each([
  ['2024-02-02;Barley;kg;9', 'newProduct'],
  ['no date;Lettuce;kg;9', 'ignoredProduct'],
  ['2024-02-02;Mısır;ADET;9', 'soldByPiece'],
  ['2024-02-02;Wheat;kg;-', 'noPrice'],
  ['2024-02-02;Wheat;kg;0,00', 'noPrice'],
  ['2024-02-01;Wheat;TL/ton;9350', 'duplicateRow'],
  [';GENEL TOPLAM;;9', 'notAProduct'],
])('the row %s is skipped as %s', async (line, reason) => {
  const { skipped } = await readSheet(buildCsv(WHEAT, line));
  expect(skipped).toMatchObject([{ reason, count: 1, rows: [{ rowNumber: 3 }] }]);
});

describe('an ambiguous value', () => {
  test.each([
    ['9,5', 'wheat 2024-02-01 1234'],
    ['9.5', 'wheat 2024-02-01 1.234'],
  ])('follows %s elsewhere in its column', async (otherPrice, expected) => {
    const sheet = buildCsv('2024-02-01;Wheat;kg;1.234', `2024-02-01;Lettuce;kg;${otherPrice}`);
    expect(await readOutcome(sheet)).toEqual([expected]);
  });

  test("follows the editor's choice", async () => {
    const choices = { dateOrder: 'monthFirst', decimalMark: 'comma' };
    const outcome = await readOutcome(buildCsv('01/02/2024;Wheat;ton;9.350'), choices);
    expect(outcome).toEqual(['wheat 2024-01-02 9.35']);
  });

  test("is refused when its column contradicts the editor's choice", async () => {
    const sheet = buildCsv(WHEAT, '2024-02-02;Wheat;kg;9.350');
    expect(await readOutcome(sheet, { decimalMark: 'comma' })).toMatchObject([
      { cause: 'ambiguousPrice' },
    ]);
  });
});

test.each(['2024;Şubat', '2024;FEB', '2024;2', '2024.0;2.0'])(
  'the year and month %s are the first of February',
  async (cells) => {
    const date = { kind: 'yearMonth', yearColumn: 'Year', monthColumn: 'Month' };
    const sheet = `Year;Month;Product;Unit;Price\n${cells};Wheat;kg;9.35`;
    expect(await readOutcome(sheet, { date })).toEqual(['wheat 2024-02-01 9.35']);
  },
);

test("a formula's error is not read as a day without a price", async () => {
  const rows = [SHEET_HEADER, ['2024-02-01', 'Wheat', 'kg', { type: 'e', text: '#REF!' }]];
  expect(await readOutcome(buildXlsx({ Prices: rows }))).toMatchObject([
    { cause: 'invalidPrice', value: '#REF!' },
  ]);
});

test('the chosen worksheet is read', async () => {
  const workbook = buildXlsx({ January: XLSX_ROWS.slice(0, 2), February: XLSX_ROWS });
  expect(await readOutcome(workbook, { worksheet: 'February' })).toEqual(EXPECTED);
});

test("an ISO date cell keeps its day in the server's time zone", async () => {
  vi.stubEnv('TZ', 'Europe/Istanbul');
  const rows = [SHEET_HEADER, [{ type: 'd', text: '2024-02-01T00:00:00' }, 'Wheat', 'kg', 9.35]];
  expect(await readOutcome(buildXlsx({ Prices: rows }))).toEqual(['wheat 2024-02-01 9.35']);
});

test.each([
  ['tooManyRows', `${HEADER}${'\n1'.repeat(200_001)}`],
  ['tooManyColumns', ';'.repeat(1_000_000)],
])('a file beyond a limit is refused as %s', async (cause, content) => {
  expect(await readOutcome(content)).toMatchObject([{ cause }]);
});

test('a CSV is not read beyond the row limit', async () => {
  const sheet = `${HEADER}${'\n1'.repeat(201_000)}\n"unclosed quote`;
  expect(await readOutcome(sheet)).toEqual([{ cause: 'tooManyRows', limit: 200_000 }]);
});

test('a worksheet beyond the row limit is refused before its workbook is parsed', async () => {
  const xml = Buffer.from('<row><c></c></row>'.repeat(201_000));
  const archive = zipSync({ 'sheet.xml': xml }, { level: 0 });
  expect(await readOutcome(archive)).toEqual([{ cause: 'tooManyRows', limit: 200_000 }]);
});

test('empty rows do not count towards the row limit', async () => {
  expect(await readOutcome(`${CLEAN}${' ;\n'.repeat(201_000)}`)).toEqual(EXPECTED);
});

test('a workbook that states over 100 MB of content is refused', async () => {
  const workbook = Buffer.from(buildXlsx({ Prices: XLSX_ROWS }));
  const lastEntrySizeOffset = workbook.lastIndexOf('PK\x01\x02') + 24;
  workbook.writeUInt32LE(101 * 1024 * 1024, lastEntrySizeOffset);
  expect(await readOutcome(workbook)).toEqual([{ cause: 'unpackedTooLarge' }]);
});
