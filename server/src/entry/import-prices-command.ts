import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { parseArgs } from 'node:util';

import { calendarDateSchema } from '@farm/core/calendar/calendar-date';
import type { ImportPreview, SheetRefusal } from '@farm/core/prices/import-schemas';
import { describeSheetFault } from '@farm/core/prices/sheet-fault';
import { MAX_SHEET_BYTES } from '@farm/core/prices/sheet-limits';
import { attempt } from 'es-toolkit';

import { findMarket } from '../features/prices/import/market-store';
import type { SheetServices } from '../features/prices/import/read-sheet';
import { importPrices, previewPriceImport } from '../features/staff/import-prices';
import { UsageError } from './usage-error';

const USAGE = 'Usage: npm start -- import-prices MARKET FILE [--date YYYY-MM-DD] [--dry-run]';
const EXIT_CODES = { imported: 0, refused: 3, needsReview: 4 };

export async function runImportPricesCommand(services: SheetServices, args: string[]) {
  const { market, path, sheetDate, isDryRun } = parseArguments(args);
  const stored = await findMarket(services.db, market);
  if (!stored) {
    throw new UsageError(
      `Market "${market}" has no mapping. Import its first sheet in the back office`,
    );
  }
  const { mapping } = stored;
  if (mapping.date.kind === 'sheet') {
    const { data: date } = calendarDateSchema.safeParse(sheetDate);
    if (!date || date > services.clock.getToday()) {
      throw new UsageError(`Market "${market}" needs --date YYYY-MM-DD, today at the latest`);
    }
  } else if (sheetDate !== undefined) {
    throw new UsageError(`Market "${market}" reads dates from the sheet, so it takes no --date`);
  }

  const bytes = await readBoundedFile(path);
  if (bytes.length > MAX_SHEET_BYTES) return reportFaults([{ cause: 'fileTooLarge' }]);

  const request = { market, mapping, sheetDate };
  const result = isDryRun
    ? await previewPriceImport(services, bytes, request)
    : await importPrices(services, bytes, { ...request, acceptedKeys: [], staffId: null });
  return result.status === 'refused' ? reportFaults(result.faults) : reportImport(result, isDryRun);
}

function parseArguments(args: string[]) {
  const options = {
    date: { type: 'string' },
    'dry-run': { type: 'boolean', default: false },
  } as const;
  const [, parsed] = attempt(() => parseArgs({ args, options, allowPositionals: true }));
  const [market, path, ...surplus] = parsed?.positionals ?? [];
  if (!parsed || !market || !path || surplus.length > 0) throw new UsageError(USAGE);
  return { market, path, sheetDate: parsed.values.date, isDryRun: parsed.values['dry-run'] };
}

/** Reads at most one byte beyond the limit. */
function readBoundedFile(path: string): Promise<Buffer> {
  return buffer(createReadStream(path, { end: MAX_SHEET_BYTES })).catch((error: unknown) => {
    throw new UsageError(`Cannot read "${path}". ${String(error)}`);
  });
}

function reportFaults(faults: SheetRefusal['faults']) {
  const lines = faults.map((fault) => describeSheetFault(fault, 'en'));
  return { exitCode: EXIT_CODES.refused, lines: ['Refused. Nothing was stored.', ...lines] };
}

function reportImport(preview: ImportPreview, isDryRun: boolean) {
  const { added, changed, unchanged, queried, skipped, newProducts } = preview;
  const hasPrices = [added, changed, unchanged, queried].some(({ count }) => count > 0);
  const reviewLines = [
    ...queried.rows.map(
      ({ rowNumber, product, date, pricePerKg, reference }) =>
        `Row ${rowNumber}: ${product} on ${date} is left out. ${pricePerKg} a kg is far from ${String(reference?.pricePerKg)}.`,
    ),
    ...newProducts.map((name) => `New product "${name}" is left out. It has no crop yet.`),
    ...(hasPrices ? [] : ['The sheet has no price of a mapped product.']),
  ];
  const lines = [
    ...(isDryRun ? ['Dry run. Nothing was stored.'] : []),
    `Added ${added.count}, changed ${changed.count}, unchanged ${unchanged.count}, queried ${queried.count}.`,
    ...skipped.map(({ reason, count }) => `Skipped ${count}: ${reason}.`),
  ];
  if (reviewLines.length === 0) return { exitCode: EXIT_CODES.imported, lines };
  return {
    exitCode: EXIT_CODES.needsReview,
    lines: [...lines, ...reviewLines, 'Import this file in the back office to review it.'],
  };
}
