import { calendarDateSchema } from '@farm/core/calendar/calendar-date';
import { type Cell, formatCsvRows, formatSpreadsheetCsv } from '@farm/core/record/spreadsheet-csv';

export type RowBatches = AsyncIterable<object[]> | object[][];

/** The headings are the first row's keys, so a table with no rows gives an empty file. */
export async function* streamCsv(batches: RowBatches): AsyncGenerator<string> {
  let hasHeadings = false;
  for await (const rows of batches) {
    const [firstRow] = rows;
    if (!firstRow) continue;
    if (!hasHeadings) yield formatSpreadsheetCsv([Object.keys(firstRow)]);
    hasHeadings = true;
    yield `\r\n${formatCsvRows(rows.map((row) => Object.values(row).map(toCell)))}`;
  }
}

function toCell(value: unknown): Cell {
  if (value === null || typeof value === 'number') return value;
  if (value instanceof Date) return value.toISOString();
  if (typeof value === 'boolean') return Number(value);
  if (typeof value !== 'string') return JSON.stringify(value);
  return calendarDateSchema.safeParse(value).success ? { date: value } : value;
}
