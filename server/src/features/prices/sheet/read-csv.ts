import { isAscii, isUtf8 } from 'node:buffer';

import type { MappedColumn } from '@farm/core/prices/mapped-columns';
import type { SheetLayout } from '@farm/core/prices/mapping-schemas';
import { attempt, maxBy } from 'es-toolkit';
import Papa from 'papaparse';

import { findHeader } from './columns';
import { SheetError } from './sheet-error';
import { checkRowCount, createSheetRow, type SheetRow } from './sheet-rows';

const DELIMITERS = [';', '\t', ',', '|'] as const;
const DELIMITER_LINE = /^"?sep=(.).*\n/i;
/** Bounds the array that the parser allocates for one row. */
const MAX_LINE_LENGTH = 100_000;
/** A spreadsheet can save every row of its grid, however empty. */
const MAX_EMPTY_ROW_COUNT = 2 ** 20;

export function readCsv(
  bytes: Uint8Array,
  encoding: SheetLayout['encoding'],
  columns: MappedColumn[],
): SheetRow[] {
  const fileText = decodeText(bytes, encoding).replace(/\r\n?/g, '\n');
  for (const [line] of fileText.matchAll(/.+/g)) {
    if (line.length > MAX_LINE_LENGTH) throw new SheetError({ cause: 'tooManyColumns' });
  }
  const text = fileText.replace(DELIMITER_LINE, '');
  const delimiter = DELIMITER_LINE.exec(fileText)?.[1] ?? findDelimiter(text, columns);
  // Normalizing the cells takes most of the time, so it starts only when the row count is known.
  return parseFilledRows(text, delimiter).flatMap(
    ({ cells, rowNumber }) => createSheetRow(cells, rowNumber) ?? [],
  );
}

function decodeText(bytes: Uint8Array, encoding: SheetLayout['encoding']): string {
  const [, text] = attempt(() => new TextDecoder(encoding, { fatal: true }).decode(bytes));
  // Windows-1254 decodes any bytes, and would garble every Turkish letter of a UTF-8 file.
  const isGarbled = encoding === 'windows-1254' && isUtf8(bytes) && !isAscii(bytes);
  if (text === null || isGarbled) throw new SheetError({ cause: 'wrongEncoding', value: encoding });
  return text;
}

/** Papa Parse's own guess counts fields, which a title or decimal commas mislead. */
function findDelimiter(text: string, columns: MappedColumn[]): string {
  return maxBy(DELIMITERS, (delimiter) => {
    const options = { delimiter, skipEmptyLines: 'greedy' } as const;
    const { data } = Papa.parse<string[]>(text.slice(0, MAX_LINE_LENGTH), options);
    const rows = data.map((cells) => ({ cells }));
    return findHeader(rows, columns).score;
  });
}

function parseFilledRows(text: string, delimiter: string): SheetRow[] {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, so no limit could stop it.
    fastMode: false,
    step: ({ data, errors }) => {
      rowNumber += 1;
      if (errors.length > 0) throw new SheetError({ cause: 'brokenQuotes', rowNumber });
      if (data.some((cell) => cell.trim() !== '')) rows.push({ rowNumber, cells: data });
      checkRowCount(rows.length);
      checkRowCount(rowNumber, MAX_EMPTY_ROW_COUNT);
    },
  });
  return rows;
}
