import { createHash } from 'node:crypto';

import type {
  ImportPreview,
  ImportRequest,
  PreviewRequest,
  SheetRefusal,
} from '@farm/core/prices/import-schemas';
import { isEqual } from 'es-toolkit';

import { ProblemError } from '../../http/problem-error';
import { findMarket, lockMarket, saveMarket } from '../prices/import/market-store';
import { planImport } from '../prices/import/plan-import';
import { readSheetPrices, type SheetServices } from '../prices/import/read-sheet';
import { saveSeriesPrices } from '../prices/import/series-store';
import { recordAuditEntry } from './audit-log';

export async function previewPriceImport(
  services: SheetServices,
  bytes: Uint8Array,
  request: PreviewRequest,
): Promise<ImportPreview | SheetRefusal> {
  const sheet = await readSheetPrices(services, bytes, request);
  if (sheet.status === 'refused') return sheet;
  const { preview } = await planImport(services.db, sheet, { ...request, acceptedKeys: [] });
  return preview;
}

/** `staffId` is null for the server command. An import that changes nothing writes nothing. */
export async function importPrices(
  services: SheetServices,
  bytes: Uint8Array,
  { staffId, ...request }: ImportRequest & { staffId: string | null },
): Promise<ImportPreview | SheetRefusal> {
  const sheet = await readSheetPrices(services, bytes, request);
  if (sheet.status === 'refused') return sheet;

  return services.db.transaction().execute(async (trx) => {
    await lockMarket(trx, request.market);
    const stored = await findMarket(trx, request.market);
    const { market } = stored ?? request;
    const isMappingChanged = !isEqual(stored?.mapping, request.mapping);
    if (isMappingChanged && staffId === null) {
      throw new ProblemError(
        'editConflict',
        `The mapping of "${market}" changed during the import`,
      );
    }
    const { preview, writes, acceptedQueryCount } = await planImport(trx, sheet, request);
    if (writes.length === 0 && !isMappingChanged) return preview;

    for (const series of writes) await saveSeriesPrices(trx, market, series);
    const now = services.clock.now();
    await saveMarket(trx, { market, mapping: request.mapping, importedAt: now.toISOString() });
    const details = {
      market,
      addedCount: preview.added.count,
      changedCount: preview.changed.count,
      acceptedQueryCount,
      withheldCount: preview.queried.count,
      isMappingChanged,
      fileSha256: createHash('sha256').update(bytes).digest('hex'),
    };
    await recordAuditEntry(
      trx,
      { staffId, action: 'pricesImported', targetId: market, details },
      now,
    );
    return preview;
  });
}
