import { z } from 'zod';

import { binaryBodySchema, idParamsSchema, idSchema, type RouteTable } from '../api/route';
import {
  importRequestSchema,
  inspectionRequestSchema,
  inspectionResultSchema,
  previewRequestSchema,
  previewResultSchema,
} from './import-schemas';
import { priceMarketSchema } from './mapping-schemas';
import { MAX_SHEET_BYTES } from './sheet-limits';

const SHEET_TIMEOUT_MS = 180_000;

export const priceImportRoutes = {
  listPriceMarkets: {
    method: 'GET',
    path: '/staff/api/price-markets',
    summary: 'The markets that have a mapping, last imported first',
    access: 'editor',
    response: { kind: 'json', schema: z.array(priceMarketSchema) },
  },
  uploadPriceSheet: {
    method: 'POST',
    path: '/staff/api/price-sheets',
    summary: 'Keeps a CSV or XLSX file for a day, for its uploader to inspect, preview and import',
    access: 'editor',
    body: binaryBodySchema,
    upload: { maxBytes: MAX_SHEET_BYTES, tooLargeCode: 'bodyTooLarge' },
    response: { kind: 'json', schema: z.object({ id: idSchema }), status: 201 },
  },
  inspectPriceSheet: {
    method: 'POST',
    path: '/staff/api/price-sheets/:id/inspection',
    summary: "A sheet's columns, first rows and products, with suggestions for its mapping",
    access: 'editor',
    params: idParamsSchema,
    body: inspectionRequestSchema,
    timeoutMs: SHEET_TIMEOUT_MS,
    response: { kind: 'json', schema: inspectionResultSchema },
  },
  previewPriceImport: {
    method: 'POST',
    path: '/staff/api/price-sheets/:id/preview',
    summary: 'What an import would add, change, query and skip. Stores nothing',
    access: 'editor',
    params: idParamsSchema,
    body: previewRequestSchema,
    timeoutMs: SHEET_TIMEOUT_MS,
    response: { kind: 'json', schema: previewResultSchema },
  },
  importPrices: {
    method: 'POST',
    path: '/staff/api/price-sheets/:id/import',
    summary: "Stores a sheet's prices and the market's mapping in one transaction",
    access: 'editor',
    params: idParamsSchema,
    body: importRequestSchema,
    timeoutMs: SHEET_TIMEOUT_MS,
    response: { kind: 'json', schema: previewResultSchema },
  },
} as const satisfies RouteTable;
