import {
  MAX_CELL_LENGTH,
  MAX_SHEET_COLUMN_COUNT,
  MAX_SHEET_ROW_COUNT,
} from '@farm/core/prices/sheet-limits';

import { SheetError } from './sheet-error';

/** The header is among this many first rows that are not empty. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** Text without a match, as most cells are, has nothing to normalize but its ends. */
const IRREGULAR_TEXT = /[^ -~çğıöşüÇĞİÖŞÜ]| {2}/;

/** Only XLSX has number cells. An empty cell is the empty string. */
export type SheetCell = string | number;

export interface SheetRow {
  rowNumber: number;
  cells: SheetCell[];
}

/** Null for an empty row. */
export function createSheetRow(values: SheetCell[], rowNumber: number): SheetRow | null {
  const cells = values.map((value) => (typeof value === 'string' ? normalizeText(value) : value));
  const columnCount = countFilledColumns(cells);
  if (columnCount > MAX_SHEET_COLUMN_COUNT) {
    throw new SheetError({ cause: 'tooManyColumns', rowNumber });
  }
  return columnCount === 0 ? null : { rowNumber, cells };
}

/** The columns up to and including the last cell that is not empty. */
function countFilledColumns(cells: SheetCell[]): number {
  return cells.findLastIndex((cell) => cell !== '') + 1;
}

/**
 * `rowCount` includes `exemptRowCount` rows to which the limit does not apply. By default those are
 * the most that a header and its title can take, so a reader can stop before the header is known.
 */
export function checkRowCount(rowCount: number, exemptRowCount = HEADER_SEARCH_ROW_COUNT): void {
  if (rowCount - exemptRowCount > MAX_SHEET_ROW_COUNT) {
    throw new SheetError({ cause: 'tooManyRows', limit: MAX_SHEET_ROW_COUNT });
  }
}

/** True for a number, and for a date that is written in digits. */
export function isNumericCell(cell: SheetCell): boolean {
  return typeof cell === 'number' || /^\d[\d\s.,/-]*$/.test(cell);
}

function normalizeText(text: string): string {
  const regularText = IRREGULAR_TEXT.test(text) ? normalizeCharacters(text) : text;
  return regularText.trim().slice(0, MAX_CELL_LENGTH);
}

function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Format}/gu, '')
    .replace(/[\s\p{Control}]+/gu, ' ');
}
