import type { priceImportRoutes } from '@farm/core/prices/import-routes';

import type { Handlers } from '../../http/handlers';
import { listMarkets } from '../prices/import/market-store';
import { readSheetInspection, type SheetServices } from '../prices/import/read-sheet';
import { loadSheet, saveSheet } from '../prices/import/sheet-store';
import { importPrices, previewPriceImport } from './import-prices';

export function createPriceImportHandlers(
  services: SheetServices,
): Handlers<typeof priceImportRoutes> {
  const { db } = services;

  return {
    listPriceMarkets: () => listMarkets(db),

    uploadPriceSheet: ({ caller: { staffId }, body }) => saveSheet(db, staffId, body),

    inspectPriceSheet: async ({ caller: { staffId }, params: { id }, body }) =>
      readSheetInspection(services, await loadSheet(db, staffId, id), body),

    previewPriceImport: async ({ caller: { staffId }, params: { id }, body }) =>
      previewPriceImport(services, await loadSheet(db, staffId, id), body),

    importPrices: async ({ caller: { staffId }, params: { id }, body }) =>
      importPrices(services, await loadSheet(db, staffId, id), { ...body, staffId }),
  };
}
