import type { StaffApi } from '@farm/core/api/staff-route-table';
import type { ImportRequest } from '@farm/core/prices/import-schemas';
import type { PriceMapping } from '@farm/core/prices/mapping-schemas';

export const SHEET_HEADER = ['Date', 'Product', 'Unit', 'Price'];

export const SHEET_MAPPING: PriceMapping = {
  encoding: 'utf-8',
  worksheet: null,
  productColumn: 'Product',
  priceColumn: 'Price',
  date: { kind: 'column', column: 'Date' },
  unit: { kind: 'column', column: 'Unit' },
  dateOrder: null,
  decimalMark: null,
  products: [
    { name: 'Wheat', crop: 'wheat', grade: '' },
    { name: 'Mısır', crop: 'maize', grade: '' },
    { name: 'Lettuce', crop: null, grade: '' },
  ],
};

/** `lines` below `SHEET_HEADER`, separated by semicolons. */
export function buildCsv(...lines: string[]): Buffer {
  return Buffer.from([SHEET_HEADER.join(';'), ...lines].join('\n'));
}

export async function importSheet(
  api: StaffApi,
  bytes: Uint8Array,
  request: Partial<ImportRequest> = {},
) {
  const params = await api.uploadPriceSheet({ body: bytes });
  const body = { market: 'Market A', mapping: SHEET_MAPPING, acceptedKeys: [], ...request };
  return api.importPrices({ params, body });
}
