import { parseNumberInNotation } from '@farm/core/numbers/parse-number';
import type { SheetLayout } from '@farm/core/prices/mapping-schemas';
import { foldText } from '@farm/core/text/fold-text';

import type { SheetCell } from './sheet-rows';

/** A spreadsheet shows this many digits of a float, which hides the error of its formulas. */
const SPREADSHEET_PRECISION = 15;
/** As a program prints a float: with an exponent, or with all its digits. */
const PRINTED_FLOAT = /^\d+(([.,]\d+)?e[+-]?\d+|[.,]\d{10,})$/i;
const NO_PRICE = /^([-–—]*|n\/?a|null|yok)$/i;

const UNIT_PATTERNS = [
  ['kg', /^(kg|kilo|kilograms?)$/],
  ['tonne', /^(t|mt|tons?|tonnes?)$/],
  ['piece', /^(ad|adet|tane|bag|demet|kasa|koli|cuval|paket|pcs?|pieces?|each|bunch|box)$/],
] as const;

/** 0 for a cell that says there is no price, as exchanges write it for a day without trade. */
export function parsePriceCell(
  cell: SheetCell,
  decimalMark: NonNullable<SheetLayout['decimalMark']>,
): number | null {
  if (typeof cell === 'number')
    return cell < 0 ? null : Number(cell.toPrecision(SPREADSHEET_PRECISION));
  if (NO_PRICE.test(cell)) return 0;
  if (PRINTED_FLOAT.test(cell)) return parsePriceCell(Number(cell.replace(',', '.')), decimalMark);
  return parseNumberInNotation(cell, decimalMark === 'comma' ? 'tr' : 'en');
}

export function parseUnitCell(cell: SheetCell) {
  const word = foldText(String(cell))
    .replace(/[\s.()/]/g, '')
    .replace(/^(tl|try|₺|lira)/, '');
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0] ?? null;
}
