import { z } from 'zod';

import { createRequiredTextSchema } from '../text/text-schema';
import { priceInputSchema } from './schemas';
import { MAX_CELL_LENGTH } from './sheet-limits';

/** More than one sheet may hold, because a mapping also keeps the products of other seasons. */
const MAX_MAPPED_PRODUCT_COUNT = 5000;

export const SHEET_ENCODINGS = ['utf-8', 'windows-1254', 'utf-16le'] as const;

const nameSchema = createRequiredTextSchema(MAX_CELL_LENGTH);

export const sheetLayoutSchema = z.object({
  /** Applies to CSV only. */
  encoding: z.enum(SHEET_ENCODINGS),
  /** Applies to XLSX only. Null selects the one worksheet that has the columns. */
  worksheet: nameSchema.nullable(),
  productColumn: nameSchema,
  priceColumn: nameSchema,
  date: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('column'), column: nameSchema }),
    /** A monthly price is dated the first of its month. */
    z.object({ kind: z.literal('yearMonth'), yearColumn: nameSchema, monthColumn: nameSchema }),
    /** Each import supplies `sheetDate`. */
    z.object({ kind: z.literal('sheet') }),
  ]),
  unit: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('column'), column: nameSchema }),
    z.object({ kind: z.literal('fixed'), unit: z.enum(['kg', 'tonne']) }),
  ]),
  /** Decides `01/02/2024` where the rest of its column does not. */
  dateOrder: z.enum(['dayFirst', 'monthFirst']).nullable(),
  /** Decides `1.234` where the rest of its column does not. */
  decimalMark: z.enum(['comma', 'point']).nullable(),
});

export type SheetLayout = z.infer<typeof sheetLayoutSchema>;

export const productMappingSchema = z.object({
  /** Compared by `foldText`. */
  name: nameSchema,
  /** Null for a product that the editor chose to ignore. */
  crop: priceInputSchema.shape.crop.nullable(),
  grade: priceInputSchema.shape.grade,
});

export type ProductMapping = z.infer<typeof productMappingSchema>;

export const priceMappingSchema = sheetLayoutSchema.extend({
  products: z.array(productMappingSchema).max(MAX_MAPPED_PRODUCT_COUNT, 'tooLong'),
});

export type PriceMapping = z.infer<typeof priceMappingSchema>;

export const priceMarketSchema = z.object({
  market: priceInputSchema.shape.market,
  mapping: priceMappingSchema,
  /** The last import that changed a price or the mapping. */
  importedAt: z.iso.datetime(),
});

export type PriceMarket = z.infer<typeof priceMarketSchema>;
