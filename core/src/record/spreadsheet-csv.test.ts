import { expect, test } from 'vitest';

import { formatSpreadsheetCsv } from './spreadsheet-csv';

const formatOneCell = (text: string) => formatSpreadsheetCsv([[text]]).slice(1);

test('the file has a byte order mark, semicolons, decimal commas and CRLF line ends', () => {
  const csv = formatSpreadsheetCsv([
    ['Ürün', 'Tarih', 'Miktar', 'Maliyet'],
    ['Buğday', { date: '2026-03-12' }, null, 1250.5],
  ]);

  expect(csv).toBe('\uFEFFÜrün;Tarih;Miktar;Maliyet\r\nBuğday;2026-03-12;;1250,5');
});

test.each([
  '=1+1',
  '+905321112233',
  '-5 derece',
  '@SUM(A1)',
  '101/5',
  '007',
  '1E5',
  '12 Mart',
  '750 TL',
  'DOĞRU',
])('the text %s gets an apostrophe', (text) => {
  expect(formatOneCell(text)).toBe(`'${text}`);
});

test.each(['Aşağı tarla', '3 torba üre', 'Ekim', 'pH=7'])('the text %s is unchanged', (text) => {
  expect(formatOneCell(text)).toBe(text);
});

test('a formula of several lines gets an apostrophe', () => {
  expect(formatOneCell('=1+1\n+2')).toBe(`"'=1+1\n+2"`);
});

test('semicolons, quotes and line breaks stay inside their cell', () => {
  expect(formatOneCell('a;=b "c"\n=d')).toBe('"a;=b ""c""\n=d"');
});
