import { toColumnKey } from '@farm/core/prices/column-key';
import type { ColumnRole, MappedColumn } from '@farm/core/prices/mapped-columns';

import { HEADER_SEARCH_ROW_COUNT, isNumericCell, type SheetCell } from './sheet-rows';

/** The usual column keys of each role, best first. */
const KEY_PATTERNS: Record<ColumnRole, RegExp[]> = {
  product: [
    /^(mal|urun|product|item)(adi|cinsi|name)$/,
    /^(mal|urun|cinsi?|product|item|crop|commodity)$/,
  ],
  price: [/^(ort|ortalama|average|avg)(fiyat|ucret|price|$)/, /^(fiyat|ucret|price|value|kapanis)/],
  date: [/^(islem|bulten)?(tarihi?|date)$/],
  year: [/^(yil|year)$/],
  month: [/^(ay|months?)$/],
  unit: [/^(birimi?|unit)$/],
};

/** The score of a row that has every mapped column. */
export const COMPLETE_HEADER_SCORE = Infinity;
const KNOWN_NAME_SCORE = 1000;

export function findColumnIndexes(header: SheetCell[], name: string): number[] {
  const key = toColumnKey(name);
  return header.flatMap((cell, index) => (toColumnKey(cell) === key ? [index] : []));
}

export function suggestColumn(role: ColumnRole, names: string[]): string | undefined {
  return KEY_PATTERNS[role].flatMap((pattern) =>
    names.filter((name) => pattern.test(toColumnKey(name))),
  )[0];
}

/** The first row with every mapped column, else with the most known names, else the most labels. */
export function findHeader(rows: { cells: SheetCell[] }[], columns: MappedColumn[]) {
  const mappedKeys = columns.map(({ name }) => toColumnKey(name));
  const scores = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ cells }) => scoreHeader(cells, mappedKeys));
  const score = Math.max(0, ...scores);
  return { index: scores.indexOf(score), score };
}

function scoreHeader(cells: SheetCell[], mappedKeys: string[]): number {
  const keys = cells.filter((cell) => cell !== '' && !isNumericCell(cell)).map(toColumnKey);
  if (mappedKeys.length > 0 && mappedKeys.every((key) => keys.includes(key))) {
    return COMPLETE_HEADER_SCORE;
  }
  if (keys.length < 2) return 0;

  const patterns = Object.values(KEY_PATTERNS).flat();
  const knownKeys = keys.filter(
    (key) => mappedKeys.includes(key) || patterns.some((pattern) => pattern.test(key)),
  );
  return knownKeys.length * KNOWN_NAME_SCORE + keys.length;
}
