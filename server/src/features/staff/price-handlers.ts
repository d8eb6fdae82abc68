import type { StaffPrice } from '@farm/core/prices/schemas';
import type { staffPriceRoutes } from '@farm/core/prices/staff-routes';
import { omit } from 'es-toolkit';

import type { Handlers } from '../../http/handlers';
import type { SheetServices } from '../prices/import/read-sheet';
import { readPrice } from '../prices/price-store';
import { createPrice, deletePrice, updatePrice } from '../prices/price-writes';
import { listAllPrices } from '../prices/staff-price-list';
import { createAuditedWriter } from './audited-write';
import { createPriceImportHandlers } from './price-import-handlers';

export function createStaffPriceHandlers(
  services: SheetServices,
): Handlers<typeof staffPriceRoutes> {
  const { db, clock } = services;
  const runWrite = createAuditedWriter<StaffPrice>({ db, clock }, (price) =>
    omit(price, ['id', 'version']),
  );

  return {
    ...createPriceImportHandlers(services),

    listAllPrices: ({ query }) => listAllPrices(db, query),

    getPrice: ({ params }) => readPrice(db, params.id),

    createPrice: ({ caller, body }) =>
      runWrite(caller, 'priceCreated', (trx) => createPrice(trx, body, clock.getToday())),

    updatePrice: ({ caller, params: { id }, body }) =>
      runWrite(caller, 'priceUpdated', (trx) => updatePrice(trx, id, body, clock.getToday())),

    deletePrice: async ({ caller, params: { id } }) => {
      await runWrite(caller, 'priceDeleted', (trx) => deletePrice(trx, id));
    },
  };
}
