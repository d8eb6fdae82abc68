import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { toColumnKey } from '@farm/core/prices/column-key';
import type {
  InspectionRequest,
  SheetInspection,
  SheetRefusal,
} from '@farm/core/prices/import-schemas';
import { foldText } from '@farm/core/text/fold-text';
import { compact, memoize, uniq, uniqBy } from 'es-toolkit';

import { findColumnIndexes } from './columns';
import { parseDateCell } from './parse-date-cell';
import { checkProductCount, isTotalLabel, suggestProduct } from './product-names';
import { readTable, type SheetTable } from './read-table';
import { toRefusal } from './sheet-error';
import type { SheetRow } from './sheet-rows';
import { suggestLayout } from './suggest-layout';

const SAMPLE_ROW_COUNT = 8;

/** Runs in a worker thread. */
export async function inspectSheet(input: {
  bytes: Uint8Array;
  choices: InspectionRequest;
  timeZone: string;
}): Promise<SheetInspection | SheetRefusal> {
  try {
    const table = await readTable(input.bytes, input.choices);
    const columns = uniqBy(compact(table.header.cells.map(String)), toColumnKey);
    const sampleRows = listSampleRows(table, columns);
    const suggestedLayout = suggestLayout({ columns, sampleRows }, input.choices);
    return {
      status: 'read',
      worksheets: table.worksheets,
      headerRowNumber: table.header.rowNumber,
      columns,
      sampleRows,
      suggestedLayout,
      suggestedSheetDate: findOnlyDate(table.titleRows, input.timeZone),
      products: listProducts(table, suggestedLayout),
    };
  } catch (error) {
    return toRefusal(error);
  }
}

function listSampleRows({ header, rows }: SheetTable, columns: string[]) {
  const indexesByColumn = columns.map((name) => findColumnIndexes(header.cells, name));
  return rows.slice(0, SAMPLE_ROW_COUNT).map((row) => ({
    rowNumber: row.rowNumber,
    cells: indexesByColumn.map(
      (indexes) => indexes.map((index) => getText(row, index)).find(Boolean) ?? '',
    ),
  }));
}

function findOnlyDate(titleRows: SheetRow[], timeZone: string): CalendarDate | null {
  const texts = titleRows.flatMap(({ cells }) => cells.map(String));
  const readings = [...texts, ...texts.flatMap((text) => text.split(' '))].flatMap((text) => [
    parseDateCell(text, 'dayFirst', timeZone),
    parseDateCell(text, 'monthFirst', timeZone),
  ]);
  const [date = null, otherDate] = uniq(compact(readings));
  return otherDate ? null : date;
}

function listProducts(
  { header, rows }: SheetTable,
  { productColumn, priceColumn, unit }: SheetInspection['suggestedLayout'],
): SheetInspection['products'] {
  if (!productColumn) return [];
  const productIndexes = findColumnIndexes(header.cells, productColumn);
  const priceIndexes = priceColumn ? findColumnIndexes(header.cells, priceColumn) : [];
  const unitIndexes = unit?.kind === 'column' ? findColumnIndexes(header.cells, unit.column) : [];
  const toKey = memoize(foldText);
  const productByKey = new Map<string, SheetInspection['products'][number]>();

  for (const row of rows) {
    for (const [tableIndex, index] of productIndexes.entries()) {
      const name = getText(row, index);
      const product = productByKey.get(toKey(name)) ?? {
        name,
        rowCount: 0,
        samplePrice: getText(row, priceIndexes[tableIndex]),
        sampleUnit: getText(row, unitIndexes[tableIndex]),
        suggestion: suggestProduct(name),
      };
      product.rowCount += 1;
      productByKey.set(toKey(name), product);
      checkProductCount(productByKey.size, productColumn);
    }
  }
  return [...productByKey.values()].filter(
    ({ name }) =>
      name !== '' && !isTotalLabel(name) && toColumnKey(name) !== toColumnKey(productColumn),
  );
}

function getText({ cells }: SheetRow, index: number | undefined): string {
  return index === undefined ? '' : String(cells[index] ?? '');
}
