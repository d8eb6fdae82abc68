import type { ImportPreview, SheetRefusal, SkipReason } from '@farm/core/prices/import-schemas';
import { listMappedColumns } from '@farm/core/prices/mapped-columns';
import type { SheetFault } from '@farm/core/prices/sheet-fault';

import { listRecords, type SheetRecord } from './list-records';
import { checkProductCount } from './product-names';
import { readTable } from './read-table';
import type { ParseOptions } from './record-parser';
import { createSeriesCollector, type SheetSeries } from './series-collector';
import { SheetError, toRefusal } from './sheet-error';

const MAX_FAULT_COUNT = 20;
const MAX_LISTED_ROWS_PER_REASON = 50;

export interface SheetPrices extends Pick<ImportPreview, 'status' | 'skipped' | 'newProducts'> {
  series: SheetSeries[];
}

/** Runs in a worker thread. */
export async function extractPrices({
  bytes,
  ...options
}: ParseOptions & { bytes: Uint8Array }): Promise<SheetPrices | SheetRefusal> {
  try {
    const table = await readTable(bytes, options.mapping);
    if (table.matchingWorksheets.length > 1) {
      throw new SheetError({
        cause: 'severalWorksheets',
        value: table.matchingWorksheets.join(', '),
      });
    }
    return collectPrices(listRecords(table, listMappedColumns(options.mapping)), options);
  } catch (error) {
    return toRefusal(error);
  }
}

function collectPrices(records: SheetRecord[], options: ParseOptions): SheetPrices | SheetRefusal {
  const collector = createSeriesCollector(records, options);
  const skipped = new Map<SkipReason, SheetPrices['skipped'][number]>();
  const faults: SheetFault[] = [];
  for (const record of records) {
    try {
      const reason = collector.addRecord(record);
      if (!reason) continue;
      const group = skipped.get(reason) ?? { reason, count: 0, rows: [] };
      skipped.set(reason, group);
      group.count += 1;
      if (group.count <= MAX_LISTED_ROWS_PER_REASON) {
        group.rows.push({ rowNumber: record.rowNumber, product: String(record.product) });
      }
    } catch (error) {
      faults.push(...toRefusal(error).faults);
      if (faults.length === MAX_FAULT_COUNT) break;
    }
  }
  if (faults.length > 0) return { status: 'refused', faults };

  const newProducts = collector.listNewProducts();
  checkProductCount(newProducts.length, options.mapping.productColumn);
  return {
    status: 'ready',
    series: collector.listSeries(),
    skipped: [...skipped.values()],
    newProducts,
  };
}
