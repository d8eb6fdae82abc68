import Papa from 'papaparse';

import type { CalendarDate } from '../calendar/calendar-date';
import { toNumberText } from '../numbers/parse-number';
import { foldText } from '../text/fold-text';

/** A string is always text, whatever it looks like. */
export type Cell = string | number | { date: CalendarDate } | null | undefined;

/** Without it, Excel reads the file in the system's code page and garbles Turkish letters. */
const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA_START = /^\s*[=+\-@]/;
const BOOLEAN = /^(dogru|yanlis|true|false)$/;

/** The folded words that a spreadsheet accepts in a number, a date or a time. */
const VALUE_WORDS = new Set(
  `ocak subat mart nisan mayis haziran temmuz agustos eylul ekim kasim aralik
  january february march april may june july august september october november december
  am pm tl e`
    .split(/\s+/)
    .flatMap((word) => [word, word.slice(0, 3)]),
);

/** CSV as a spreadsheet with Turkish regional settings reads it: semicolons and decimal commas. */
export function formatSpreadsheetCsv(rows: Cell[][]): string {
  return BYTE_ORDER_MARK + formatCsvRows(rows);
}

/** For rows that continue a file which `formatSpreadsheetCsv` began. */
export function formatCsvRows(rows: Cell[][]): string {
  const textRows = rows.map((row) => row.map(formatCell));
  return Papa.unparse(textRows, { delimiter: ';' });
}

function formatCell(cell: Cell): string {
  if (typeof cell === 'string') return isReadAsText(cell) ? cell : `'${cell}`;
  return typeof cell === 'number' ? toNumberText(cell, 'tr') : (cell?.date ?? '');
}

// Quoting does not stop a spreadsheet from running `=1+1` or from turning `12/5` into a date.
function isReadAsText(text: string): boolean {
  const foldedText = foldText(text);
  if (FORMULA_START.test(text) || BOOLEAN.test(foldedText)) return false;
  const words = foldedText.match(/[a-z]+/g) ?? [];
  return !/\d/.test(text) || words.some((word) => !VALUE_WORDS.has(word));
}
